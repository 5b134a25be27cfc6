import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { gradients, type Gradient } from '../theme/colors';
import { NightSky } from './NightSky';

interface NightBackgroundProps extends Pick<ViewProps, 'style' | 'children'> {
  gradient?: Gradient;
}

/** Fills a screen with the night sky. `NightScreen` adds the usual scrolling layout. */
export function NightBackground({
  gradient = gradients.night,
  style,
  children,
}: NightBackgroundProps) {
  return (
    <NightSky>
      <LinearGradient {...gradient} style={[styles.screen, style]}>
        {children}
      </LinearGradient>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
