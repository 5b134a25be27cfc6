import { useCallback, useEffect, useState } from 'react';

import type { FullSummary } from '../../domain/history/timeline';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useActions, useAppState } from '../../store/StoreContext';

/**
 * Follows the summary of the whole history; `summary` is null until the first load ends. It loads
 * again when `dayStart` changes, as it does with the time zone.
 */
export function useHistorySummary(dayStart: Date) {
  const { loadHistorySummary, reportError } = useActions();
  const ledger = useAppState((state) => state.data.ledger);
  const stepDays = useAppState((state) => state.data.stepDays);
  const keepEvents = useAppState((state) => state.data.keepEvents);
  const [summary, setSummary] = useState<FullSummary | null>(null);

  const loadSummary = useCallback(
    () => loadHistorySummary().then(setSummary),
    [loadHistorySummary],
  );
  useEffect(() => {
    loadSummary().catch(reportError);
  }, [loadSummary, reportError, ledger, stepDays, keepEvents, dayStart]);

  const [retryLoad, isRetrying] = useAsyncHandler(loadSummary);
  return { summary, retryLoad, isRetrying };
}
