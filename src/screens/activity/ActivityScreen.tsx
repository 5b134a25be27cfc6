import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { calculateLifetimeTotals } from '../../domain/history/historyTotals';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { ActivityOverview } from './ActivityOverview';
import { EmptyActivityCard } from './EmptyActivityCard';
import { FormsCard } from './FormsCard';

export function ActivityScreen() {
  const data = useAppState((state) => state.data);
  const totals = useMemo(() => calculateLifetimeTotals(data), [data]);

  // The large title collapses only when the scroll view is the screen's first native view.
  return (
    <ScrollView contentInsetAdjustmentBehavior="automatic" contentContainerStyle={styles.content}>
      {totals.earnedMinutes > 0 ? <ActivityOverview totals={totals} /> : <EmptyActivityCard />}
      <FormsCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxxl,
  },
});
