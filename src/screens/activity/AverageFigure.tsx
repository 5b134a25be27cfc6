import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MinutesFigure } from '../../components/MinutesFigure';
import type { PeriodReport } from '../../domain/history/periodReport';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { describeComparison } from './activityTexts';

interface AverageFigureProps {
  report: PeriodReport;
}

/** The daily average of open minutes. Only a fall is colored: a rise is stated neutrally. */
export function AverageFigure({ report }: AverageFigureProps) {
  const translator = useTranslator();
  const isLargeText = useIsLargeText();
  const { averageMinutes, previousAverageMinutes } = report;
  const isLower = previousAverageMinutes !== null && averageMinutes < previousAverageMinutes;
  const comparison = describeComparison(translator, report);
  return (
    <View style={!isLargeText && styles.row}>
      <MinutesFigure
        label={translator.getText('activity.average.label')}
        minutes={averageMinutes}
      />
      {comparison && (
        <AppText
          variant="footnoteStrong"
          color={isLower ? 'steps' : 'secondaryText'}
          style={!isLargeText && styles.comparison}
        >
          {comparison}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  comparison: { flex: 1, textAlign: 'right', paddingBottom: spacing.xs },
});
