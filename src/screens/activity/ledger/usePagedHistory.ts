import { useMemo, useState } from 'react';

import { mergeHistories } from '../../../domain/history/archiving';
import type { History, MonthKey } from '../../../domain/records';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useServices } from '../../../services/ServicesContext';
import { useActions, useAppState } from '../../../store/StoreContext';

/** Returns the recent history, which `loadOlderEntries` extends from the monthly archives. */
export function usePagedHistory() {
  const { operatingSystem } = useServices();
  const { readArchivedMonth } = useActions();
  const data = useAppState((state) => state.data);
  // The initial value keeps the records that move to an archive while the screen is open.
  const [loadedHistory, setLoadedHistory] = useState<History>(data);
  const [readMonths, setReadMonths] = useState<MonthKey[]>([]);
  const [failedMonths, setFailedMonths] = useState<MonthKey[]>([]);
  const history = useMemo(() => mergeHistories(loadedHistory, data), [loadedHistory, data]);

  /** Resolves to the number of ledger entries in the archive of `month`. */
  async function readMonth(month: MonthKey): Promise<number> {
    const archive = await readArchivedMonth(month).catch((error: unknown) =>
      operatingSystem.logError('readArchivedMonth', error),
    );
    setReadMonths((months) => [...months, month]);
    if (!archive || archive.isIncomplete) setFailedMonths((months) => [...months, month]);
    if (archive) setLoadedHistory((newer) => mergeHistories(archive.data, newer));
    return archive?.data.ledger.length ?? 0;
  }

  const [loadOlderEntries, isLoadingOlder] = useAsyncHandler(async () => {
    const unreadMonths = data.archive.months.filter((month) => !readMonths.includes(month));
    for (const month of unreadMonths.reverse()) {
      if ((await readMonth(month)) > 0) return;
    }
  });

  const [retryRead, isRetrying] = useAsyncHandler(async () => {
    setFailedMonths([]);
    for (const month of failedMonths) await readMonth(month);
  });

  const isLoading = isLoadingOlder || isRetrying;
  return { history, isLoading, failedMonths, loadOlderEntries, retryRead };
}
