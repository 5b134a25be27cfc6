import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';

interface MinutesFigureProps {
  label: string;
  minutes: number;
}

/** A card's large number of minutes, under its label. */
export function MinutesFigure({ label, minutes }: MinutesFigureProps) {
  const { getText, formatNumber } = useTranslator();
  return (
    <View
      accessible
      aria-label={`${label}: ${getText('common.minutes', { minutes })}`}
      style={styles.container}
    >
      <AppText variant="footnote" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="largeTitle" isTabular>
          {formatNumber(minutes)}
        </AppText>
        <AppText variant="subheadStrong" color="secondaryText">
          {getText('common.minuteUnit')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
