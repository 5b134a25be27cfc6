import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import type { Palette } from '../theme/colors';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';

interface MinutesFigureProps {
  label: string;
  minutes: number;
  /** A short text at the end of the number's line, or below it where it does not fit. */
  remark?: { text: string; color: keyof Palette };
}

/** A card's large number of minutes, under its label. */
export function MinutesFigure({ label, minutes, remark }: MinutesFigureProps) {
  const { getText, formatNumber } = useTranslator();
  const description = `${label}: ${getText('common.minutes', { minutes })}`;
  return (
    <View
      accessible
      aria-label={remark ? `${description}. ${remark.text}` : description}
      style={styles.container}
    >
      <AppText variant="footnote" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="largeTitle" isTabular>
          {formatNumber(minutes)}
        </AppText>
        <AppText variant="subheadStrong" color="secondaryText" style={remark && styles.unit}>
          {getText('common.minuteUnit')}
        </AppText>
        {remark && (
          <AppText variant="footnoteStrong" color={remark.color} style={styles.container}>
            {remark.text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  unit: { flexGrow: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
