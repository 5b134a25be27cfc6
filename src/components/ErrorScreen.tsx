import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../theme/colors';
import { sizes } from '../theme/layout';
import { HeroMessage } from './HeroMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { NightScreen } from './NightScreen';

interface ErrorScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actions: ReactNode;
}

const OUTER_HALO_SIZE = 216;
const INNER_HALO_SIZE = 152;

/** A failure that replaces the navigator, so it sets the status bar itself. */
export function ErrorScreen({ icon, title, message, actions }: ErrorScreenProps) {
  return (
    <NightScreen actions={actions}>
      <StatusBar style="light" />
      <HeroMessage
        illustration={
          <View style={styles.halo}>
            <View style={[styles.halo, styles.innerHalo]}>
              <IconTile name={icon} color="violet" size={sizes.heroIconTile} />
            </View>
          </View>
        }
        title={title}
        message={message}
      />
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: OUTER_HALO_SIZE,
    height: OUTER_HALO_SIZE,
    borderRadius: OUTER_HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.violetHalo,
  },
  innerHalo: { width: INNER_HALO_SIZE, height: INNER_HALO_SIZE },
});
