import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { corners, sizes, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { PressableScale } from './PressableScale';

interface OptionTileProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One choice of a group, outlined in amber while it is selected. */
export function OptionTile({ label, isSelected, style, ...pressableProps }: OptionTileProps) {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.highlightFill, borderColor: palette.highlightBorder }
    : { backgroundColor: palette.card };
  return (
    <PressableScale
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, colors, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    ...corners.option,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
