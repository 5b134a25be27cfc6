import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTranslator } from '../../hooks/useTranslator';
import { fixedColors } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

interface RepReadoutProps {
  repCount: number;
  minutes: number;
}

export function RepReadout({ repCount, minutes }: RepReadoutProps) {
  const { getText, formatNumber } = useTranslator();
  return (
    <View>
      <View accessible aria-label={getText('workout.repCount', { count: repCount })}>
        <AppText variant="repCount" isCentered isTabular>
          {formatNumber(repCount)}
        </AppText>
      </View>
      <View style={styles.minutes}>
        <AppText
          variant="smallTitle"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          color="highlight"
          isTabular
        >
          {getText('common.addedMinutes', { minutes })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  minutes: {
    ...corners.pill,
    alignSelf: 'center',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: fixedColors.ink,
  },
});
