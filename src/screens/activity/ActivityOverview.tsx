import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateLifetimeTotals } from '../../domain/history/historyTotals';
import { summarizeWeek } from '../../domain/history/weekSummary';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { EmptyActivityCard } from './EmptyActivityCard';
import { FormsCard } from './FormsCard';
import { TotalsCard } from './TotalsCard';
import { WeekCard } from './WeekCard';

interface ActivityOverviewProps {
  today: Date;
}

/** The cards above the ledger. They need only the recent records and the archive's totals. */
export const ActivityOverview = memo(function ActivityOverview({ today }: ActivityOverviewProps) {
  const data = useAppState((state) => state.data);
  const totals = calculateLifetimeTotals(data);
  const hasEarnings = totals.earnedMinutes > 0;
  return (
    <View style={styles.cards}>
      {hasEarnings ? <WeekCard {...summarizeWeek(data.ledger, today)} /> : <EmptyActivityCard />}
      <FormsCard />
      {hasEarnings && <TotalsCard totals={totals} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
