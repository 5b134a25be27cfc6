import type { SpendChoice } from '../../domain/wallet/spendQuote';
import type { ActionDependencies } from '../actionDependencies';
import type { SpendResult } from '../sync/lockSync';

export function createWalletActions(dependencies: ActionDependencies) {
  const { getState, setSessionState, runTransaction, database, lock } = dependencies;

  /** A call during a pending spend does nothing, so a double tap is charged once. */
  async function spendMinutes(choice: SpendChoice): Promise<SpendResult | { status: 'busy' }> {
    if (getState().pendingSpend !== null) return { status: 'busy' };
    setSessionState({ pendingSpend: choice });
    return lock.spendMinutes(choice).finally(() => setSessionState({ pendingSpend: null }));
  }

  /** Retries a failed write and synchronizes the wallet with the native lock. */
  async function reconcileLock(): Promise<void> {
    await Promise.all([database.saveChanges(), lock.synchronizeLock()]);
  }

  /** Counts a "Keep my minutes" for Activity. */
  function recordKeepEvent(): Promise<void> {
    return runTransaction(({ data, now, createId, commit }) => {
      const event = { id: createId(), at: now.toISOString() };
      commit({ ...data, keepEvents: [...data.keepEvents, event] });
    });
  }

  return { spendMinutes, recordKeepEvent, relockApps: lock.relockApps, reconcileLock };
}
