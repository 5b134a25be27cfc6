import { useEffect, useState } from 'react';

import { mergeHistories } from '../../domain/archiving';
import { removeLastMonth } from '../../domain/monthRange';
import type { History } from '../../domain/records';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';

/** Returns the recent history, which `loadOlderEntries` extends from the monthly archives. */
export function usePagedHistory() {
  const { system } = useServices();
  const { readArchivedMonth } = useActions();
  const data = useAppState((state) => state.data);
  const [history, setHistory] = useState<History>(data);
  const [unreadMonths, setUnreadMonths] = useState(data.archive.monthRange);
  const [requestedEntryCount, setRequestedEntryCount] = useState(0);
  const [hasReadError, setHasReadError] = useState(false);

  // `history` only grows, so it keeps a record that moves to the archive while the screen is open.
  const [mergedLedger, setMergedLedger] = useState(data.ledger);
  if (data.ledger !== mergedLedger) {
    setMergedLedger(data.ledger);
    setHistory((loadedHistory) => mergeHistories(loadedHistory, data));
  }

  // Reading continues past a month that adds no entry.
  const isLoading =
    unreadMonths !== null && !hasReadError && history.ledger.length < requestedEntryCount;

  useEffect(() => {
    if (!isLoading) return;
    readArchivedMonth(unreadMonths.last).then(
      (archivedHistory) => {
        setHistory((loadedHistory) => mergeHistories(archivedHistory, loadedHistory));
        setUnreadMonths(removeLastMonth(unreadMonths));
      },
      (error: unknown) => {
        system.logError('readArchivedMonth', error);
        setHasReadError(true);
      },
    );
  }, [isLoading, readArchivedMonth, system, unreadMonths]);

  return {
    history,
    isLoading,
    hasReadError,
    loadOlderEntries: () => setRequestedEntryCount(history.ledger.length + 1),
    retryRead: () => setHasReadError(false),
  };
}
