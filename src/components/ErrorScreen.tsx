import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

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

/** A failure that replaces the navigator, so it sets the status bar itself. */
export function ErrorScreen({ icon, title, message, actions }: ErrorScreenProps) {
  return (
    <NightScreen actions={actions}>
      <StatusBar style="light" />
      <HeroMessage illustration={<HaloIcon name={icon} />} title={title} message={message} />
    </NightScreen>
  );
}
