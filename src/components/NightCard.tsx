import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { gradients } from '../theme/colors';
import { corners, spacing } from '../theme/layout';
import { NightSky } from './NightSky';

/** A card with the night sky and the night palette, in both appearances. */
export function NightCard({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <NightSky>
      <LinearGradient {...gradients.nightCard} style={[styles.card, style]}>
        {children}
      </LinearGradient>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.card, padding: spacing.lg, overflow: 'hidden' },
});
