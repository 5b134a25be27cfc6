import { useContext } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import type { Palette } from '../theme/colors';
import { DynamicTypeContext } from '../theme/DynamicTypeContext';
import { textStyles, type TextVariant } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { calculateFontScaleLimit } from './fontScaleLimit';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  isCentered?: boolean;
  /** Gives each digit the same width, for a figure that changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const { ScaledText } = useContext(DynamicTypeContext);
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  return (
    <ScaledText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? calculateFontScaleLimit(variant, text)}
      lineBreakStrategyIOS="standard"
      style={[
        textStyles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
