import type { SpendChoice } from '../../domain/wallet/wallet';
import type { ActionContext } from '../actionContext';
import type { SpendResult } from '../sync/lockSync';

export function createWalletActions({ getState, setSessionState, database, lock }: ActionContext) {
  /** A call during a pending spend does nothing, so a double tap is charged once. */
  async function spendMinutes(choice: SpendChoice): Promise<SpendResult | { status: 'busy' }> {
    if (getState().pendingSpend !== null) return { status: 'busy' };
    setSessionState({ pendingSpend: choice });
    return lock.spendMinutes(choice).finally(() => setSessionState({ pendingSpend: null }));
  }

  /** Retries a failed write and synchronizes the wallet with the native lock. */
  async function reconcileLock(): Promise<void> {
    await Promise.all([database.saveChanges(), lock.synchronize()]);
  }

  return { spendMinutes, relockApps: lock.relockApps, reconcileLock };
}
