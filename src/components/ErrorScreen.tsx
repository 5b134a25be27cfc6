import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { HaloIcon } from './HaloIcon';
import { HeroMessage } from './HeroMessage';
import type { IconName } from './Icon';
import { NightScreen } from './NightScreen';

interface ErrorScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actions: ReactNode;
}

/** A failure that replaces the navigator, so it needs its own native screen for the status bar. */
export function ErrorScreen({ icon, title, message, actions }: ErrorScreenProps) {
  return (
    <ScreenStack style={StyleSheet.absoluteFill}>
      <ScreenStackItem
        screenId="error"
        statusBarStyle="light"
        headerConfig={{ hidden: true }}
        style={StyleSheet.absoluteFill}
      >
        <NightScreen actions={actions}>
          <HeroMessage illustration={<HaloIcon name={icon} />} title={title} message={message} />
        </NightScreen>
      </ScreenStackItem>
    </ScreenStack>
  );
}
