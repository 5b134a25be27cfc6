import { useMemo } from 'react';
import { SectionList, StyleSheet, type SectionListRenderItemInfo } from 'react-native';

import { groupLedgerByDay, type LedgerItem } from '../../../domain/history/ledgerDays';
import { spacing } from '../../../theme/layout';
import { useToday } from '../useToday';
import { LedgerDayHeader } from './LedgerDayHeader';
import { LedgerFooter } from './LedgerFooter';
import { LedgerRow } from './LedgerRow';
import { usePagedHistory } from './usePagedHistory';

/** Distance from the end of the list, in screen heights, at which older entries start to load. */
const LOAD_THRESHOLD = 1;
/** The mounted rows, in screen heights. A row has 10 to 13 native nodes, so 3 exceeds 500 nodes. */
const WINDOW_SIZE = 2;

export function LedgerScreen() {
  const today = useToday();
  const { history, isLoading, failedMonths, loadOlderEntries, retryRead } = usePagedHistory();
  const sections = useMemo(
    () =>
      groupLedgerByDay(history, today).map((day) => ({ key: day.startsAt, data: day.items, day })),
    [history, today],
  );

  return (
    <SectionList
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
      sections={sections}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderLedgerRow}
      renderSectionHeader={({ section }) => <LedgerDayHeader day={section.day} today={today} />}
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
      ListFooterComponent={
        <LedgerFooter isLoading={isLoading} failedMonths={failedMonths} onRetry={retryRead} />
      }
      onEndReached={loadOlderEntries}
      onEndReachedThreshold={LOAD_THRESHOLD}
    />
  );
}

function renderLedgerRow({ item, index, section }: SectionListRenderItemInfo<LedgerItem>) {
  return <LedgerRow {...item} isFirst={index === 0} isLast={index === section.data.length - 1} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
