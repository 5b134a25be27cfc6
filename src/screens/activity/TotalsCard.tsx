import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { HistoryTotals } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';

const COLUMNS = [
  ['earnedMinutes', 'spentMinutes'],
  ['pushupCount', 'squatCount'],
  ['stepCount', 'completedResetCount'],
] as const;

interface TotalsCardProps {
  totals: HistoryTotals;
}

export function TotalsCard({ totals }: TotalsCardProps) {
  const { getText, formatNumber } = useTranslator();
  const isLargeText = useIsLargeText();
  const { pushup: pushupCount = 0, squat: squatCount = 0 } = totals.repCounts;
  const figures = { ...totals, pushupCount, squatCount };
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="headline">
        {getText('activity.totals.title')}
      </AppText>
      <View style={[styles.columns, !isLargeText && styles.row]}>
        {COLUMNS.map((totalKeys) => (
          <View key={totalKeys[0]} style={styles.column}>
            {totalKeys.map((totalKey) => {
              const label = getText(`activity.totals.${totalKey}`);
              const value = formatNumber(figures[totalKey]);
              return (
                <View key={totalKey} accessible aria-label={`${label}: ${value}`}>
                  <AppText variant="smallTitle">{value}</AppText>
                  <AppText variant="footnote" color="secondaryText">
                    {label}
                  </AppText>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  columns: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, gap: spacing.sm },
});
