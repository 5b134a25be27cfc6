import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListSection } from '../../components/ListSection';
import { EXERCISES, type HistoryTotals } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';

const TOTAL_KEYS = ['earnedMinutes', 'spentMinutes', 'stepCount', 'completedResetCount'] as const;

interface TotalsCardProps {
  totals: HistoryTotals;
}

export function TotalsCard({ totals }: TotalsCardProps) {
  const { getText, formatNumber } = useTranslator();
  const width = useIsLargeText() ? '100%' : '50%';
  const figures = [
    ...TOTAL_KEYS.map((key) => ({ label: getText(`activity.totals.${key}`), total: totals[key] })),
    ...EXERCISES.map((exercise) => ({
      label: getText(`exercises.${exercise}`),
      total: totals.repCounts[exercise] ?? 0,
    })).filter(({ total }) => total > 0),
  ];
  return (
    <ListSection header={getText('activity.totals.title')}>
      <View style={styles.grid}>
        {figures.map(({ label, total }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatNumber(total)}`}
            style={{ width }}
          >
            <AppText variant="smallTitle">{formatNumber(total)}</AppText>
            <AppText variant="footnote" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, padding: spacing.lg },
});
