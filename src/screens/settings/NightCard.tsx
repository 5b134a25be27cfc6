import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, nightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { PaletteContext } from '../../theme/usePalette';

interface NightCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with the night gradient. Its content uses the night palette in both appearances. */
export function NightCard({ style, children }: NightCardProps) {
  return (
    <PaletteContext value={nightPalette}>
      <LinearGradient {...gradients.nightCard} style={[styles.card, style]}>
        {children}
      </LinearGradient>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.card,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    overflow: 'hidden',
  },
});
