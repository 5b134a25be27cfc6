import { useEffect, useState } from 'react';

import { mergeHistories } from '../../domain/history/archiving';
import type { History, MonthKey } from '../../domain/records';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';

/** Returns the recent history, which `loadOlderEntries` extends from the monthly archives. */
export function usePagedHistory() {
  const { operatingSystem } = useServices();
  const { readArchivedMonth } = useActions();
  const data = useAppState((state) => state.data);
  const [history, setHistory] = useState<History>(data);
  const [unreadMonths, setUnreadMonths] = useState(data.archive.months);
  const [requestedEntryCount, setRequestedEntryCount] = useState(0);
  const [failedMonths, setFailedMonths] = useState<MonthKey[]>([]);

  // `history` only grows, so it keeps a record that moves to the archive while the screen is open.
  const [mergedLedger, setMergedLedger] = useState(data.ledger);
  if (data.ledger !== mergedLedger) {
    setMergedLedger(data.ledger);
    setHistory((loadedHistory) => mergeHistories(loadedHistory, data));
  }

  // Reading continues past a month that adds no entry or does not load.
  const nextMonth = history.ledger.length < requestedEntryCount ? unreadMonths.at(-1) : undefined;

  useEffect(() => {
    if (!nextMonth) return;
    void readArchivedMonth(nextMonth)
      .catch((error: unknown) => operatingSystem.logError('readArchivedMonth', error))
      .then((archive) => {
        if (archive) setHistory((loadedHistory) => mergeHistories(archive.data, loadedHistory));
        if (!archive || archive.isIncomplete) setFailedMonths((months) => [...months, nextMonth]);
        setUnreadMonths((months) => months.filter((month) => month !== nextMonth));
      });
  }, [nextMonth, readArchivedMonth, operatingSystem]);

  function loadOlderEntries(): void {
    setRequestedEntryCount(history.ledger.length + 1);
  }

  function retryRead(): void {
    setUnreadMonths([...unreadMonths, ...failedMonths].sort());
    setFailedMonths([]);
    loadOlderEntries();
  }

  return { history, isLoading: nextMonth !== undefined, failedMonths, loadOlderEntries, retryRead };
}
