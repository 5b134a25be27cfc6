import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { getLocalDayNumber } from '../../domain/history/dayNumbers';
import { createTimeline } from '../../domain/history/timeline';
import type { HistoryTotals } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { PeriodBrowser } from './PeriodBrowser';
import { PersonalBests } from './PersonalBests';
import { TotalsCard } from './TotalsCard';
import { useHistorySummary } from './useHistorySummary';
import { useToday } from './useToday';

interface ActivityOverviewProps {
  totals: HistoryTotals;
}

/** About the height of the chart's section, so that the first screenful does not jump. */
const LOADING_HEIGHT = 640;

/** The sections of Activity for a user who has earned minutes. */
export function ActivityOverview({ totals }: ActivityOverviewProps) {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const dayStart = useToday();
  const today = getLocalDayNumber(dayStart);
  const { summary, retryLoad, isRetrying } = useHistorySummary(dayStart);
  const timeline = useMemo(() => summary && createTimeline(summary, today), [summary, today]);

  return (
    <>
      {timeline ? (
        <PeriodBrowser timeline={timeline} isRetrying={isRetrying} onRetry={retryLoad} />
      ) : (
        <Card style={styles.loading}>
          <ActivityIndicator accessible aria-label={getText('activity.loading')} />
        </Card>
      )}
      {summary && <PersonalBests summary={summary} />}
      <TotalsCard totals={totals} />
      <ListSection footer={getText('activity.explanation')}>
        <ListRow
          icon={{ name: 'list', color: 'gray' }}
          title={getText('titles.ledger')}
          hasChevron
          onPress={() => navigation.navigate('Ledger')}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { height: LOADING_HEIGHT, justifyContent: 'center' },
});
