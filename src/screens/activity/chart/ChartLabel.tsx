import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '../../../components/AppText';

interface ChartLabelProps {
  text: string;
  isStrong?: boolean;
  style?: StyleProp<TextStyle>;
}

/** The room that a label needs at `MAX_FONT_SCALE`. */
export const LABEL_HEIGHT = 20;
/** A column cannot widen. The readout gives the same values at every text size. */
const MAX_FONT_SCALE = 1.1;

export function ChartLabel({ text, isStrong, style }: ChartLabelProps) {
  return (
    <AppText
      aria-hidden
      variant={isStrong ? 'footnoteStrong' : 'footnote'}
      color={isStrong ? 'text' : 'secondaryText'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { pointerEvents: 'none' },
});
