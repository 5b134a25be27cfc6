import { quoteSpend, type SpendChoice } from '../../domain/wallet';
import { pullLockState } from '../lockSync';
import { saveData } from '../persistence';
import { tryOperation, type Runtime } from '../runtime';
import { selectLockStatus } from '../selectors';
import { runTransaction, updateData } from '../transaction';

export type SpendResult =
  | { status: 'unlocked'; minutes: number; endsAt: Date }
  | { status: 'nothingToSpend' | 'saveFailed' | 'unlockFailed' };

/**
 * The native layer commits each spend and relock together with its window, and the wallet imports
 * the record afterwards. A process killed at any step leaves either the minutes or the window.
 */
export function createWalletActions(runtime: Runtime) {
  const { screenTime, clock } = runtime.services;
  let spendInProgress: Promise<SpendResult> | null = null;

  async function executeSpend(choice: SpendChoice): Promise<SpendResult> {
    const lockStatus = selectLockStatus(runtime.getState());
    if (lockStatus !== 'locked' && lockStatus !== 'unlocked') return { status: 'unlockFailed' };
    // A spend requires writable storage, which only a write can verify.
    if (!(await saveData(runtime))) return { status: 'saveFailed' };

    const { minutes, endsAt } = quoteSpend(
      runtime.getState().data.wallet,
      choice,
      clock.getCurrentTime(),
    );
    if (minutes === 0) return { status: 'nothingToSpend' };

    const isUnlocked = await tryOperation(runtime, 'unlock', () =>
      screenTime.unlock(endsAt, minutes),
    );
    await pullLockState(runtime);
    return isUnlocked ? { status: 'unlocked', minutes, endsAt } : { status: 'unlockFailed' };
  }

  /** A call during a pending spend returns its promise, so a double tap is charged once. */
  function spendMinutes(choice: SpendChoice): Promise<SpendResult> {
    spendInProgress ??= runTransaction(runtime, () => executeSpend(choice)).finally(() => {
      spendInProgress = null;
    });
    return spendInProgress;
  }

  /** Ends the unlock window and refunds its unused whole minutes. */
  function relockApps(): Promise<void> {
    return runTransaction(runtime, async () => {
      await screenTime.relock();
      await pullLockState(runtime);
    });
  }

  /** Retries a failed write and synchronizes the wallet with the native lock. */
  function reconcileLock(): Promise<void> {
    return updateData(runtime, (data) => data);
  }

  return { spendMinutes, relockApps, reconcileLock };
}
