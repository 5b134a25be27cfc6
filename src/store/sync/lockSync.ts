import { followClock } from '../../domain/limits/clockTracking';
import { setLimits } from '../../domain/limits/limits';
import { findWindowCut } from '../../domain/limits/windowCut';
import { importLockJournal } from '../../domain/lock/lockJournal';
import { getLockedItemIndexes } from '../../domain/lock/selection';
import type { AppData } from '../../domain/records';
import { quoteSpend, type SpendChoice } from '../../domain/wallet/spendQuote';
import type { StoreServices } from '../../services/services';
import type { StateStore } from '../appState';
import type { Database } from '../database/createDatabase';
import { selectLockStatus, selectTranslator } from '../selectors';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';
import { createChangeSender } from './changeSender';
import { createShieldSnapshot } from './shieldSnapshot';
import { subscribeToInputs } from './subscribeToInputs';

export type SpendResult =
  | { status: 'unlocked'; minutes: number; endsAt: Date }
  | { status: 'nothingToSpend' | 'saveFailed' | 'unlockFailed' };

export type LockSync = ReturnType<typeof createLockSync>;

function describeLock({ lockSelection, entitlement }: AppData) {
  return {
    // Picking the same items again after a revocation must apply them again.
    selectionId: lockSelection?.id,
    token: lockSelection?.opaqueTokenData ?? null,
    itemIndexes: lockSelection ? getLockedItemIndexes(lockSelection, entitlement.tier) : [],
  };
}

/**
 * The only writer of the native lock. Its operations run one at a time, in a queue that no
 * transaction waits for, and it sends each relevant change of the state by itself.
 *
 * The native layer commits each spend and relock together with its window, and the wallet imports
 * the event afterwards. A process killed at any step leaves either the minutes or the window.
 */
export function createLockSync(
  stateStore: StateStore,
  services: StoreServices,
  database: Database,
) {
  const { screenTime, clock } = services;
  const { getState, setState } = stateStore;
  const enqueueOperation = createTaskQueue();
  const lockSender = createChangeSender(({ token, itemIndexes }: ReturnType<typeof describeLock>) =>
    screenTime.applyLock(token, itemIndexes),
  );
  const snapshotSender = createChangeSender(screenTime.setShieldSnapshot);

  async function importJournal(): Promise<void> {
    const [journal, clockReading] = await Promise.all([
      screenTime.reconcileLock(),
      screenTime.readClock(),
    ]);
    if (!journal.hasLockedItems) lockSender.invalidate();
    if (!journal.hasSnapshot) snapshotSender.invalidate();
    if (journal.events.some(({ kind }) => kind === 'revoke')) setState({ pendingItems: null });
    await database.runTransaction(({ data, now, createId, commit }) => {
      const adjustedData = setLimits(data, followClock(data.limits, clockReading));
      commit(importLockJournal(adjustedData, journal, createId(), now));
    });
    const isWindowUnpaid = journal.window && getState().data.wallet.unlockState === 'locked';
    if (isWindowUnpaid) await screenTime.relock();
  }

  /** Shortens or ends a window that the limits no longer allow, and imports its refund. */
  async function enforceLimits(): Promise<void> {
    const endsAt = findWindowCut(getState().data, clock.getCurrentTime());
    if (!endsAt) return;
    await screenTime.shortenWindow(endsAt);
    await importJournal();
  }

  async function sendChanges(): Promise<void> {
    const isSent = await tryOperation(services, 'applyLock', async () => {
      await lockSender.sendIfChanged(describeLock(getState().data));
      // The snapshot deletes the imported events, which a restart needs until they are saved.
      const { data, savedData } = getState();
      if (!savedData) return;
      // A limit applies from memory, so it reaches the Shield even when it cannot be saved.
      const shieldData = { ...savedData, limits: data.limits };
      await snapshotSender.sendIfChanged(
        createShieldSnapshot(shieldData, selectTranslator(getState())),
      );
    });
    setState({ hasLockError: !isSent });
  }

  async function synchronizeLock(): Promise<void> {
    const isImported = await tryOperation(services, 'reconcileLock', () =>
      importJournal().then(enforceLimits),
    );
    setState({ hasJournalError: !isImported });
    await sendChanges();
  }

  function markExceptionRequest(isExceptionRequested: boolean): Promise<void> {
    return database.runTransaction(({ data, commit }) => {
      if (data.limits.isExceptionRequested === isExceptionRequested) return;
      commit({ ...data, limits: { ...data.limits, isExceptionRequested } });
    });
  }

  async function spendMinutes(choice: SpendChoice): Promise<SpendResult> {
    await synchronizeLock();
    const lockStatus = selectLockStatus(getState());
    if (lockStatus !== 'locked' && lockStatus !== 'unlocked') return { status: 'unlockFailed' };
    await markExceptionRequest(choice === 'exception');
    if (!(await database.verifyStorage())) return { status: 'saveFailed' };

    const { minutes, endsAt } = quoteSpend(getState().data, choice, clock.getCurrentTime());
    if (minutes === 0) return { status: 'nothingToSpend' };

    const isUnlocked = await tryOperation(services, 'unlock', () =>
      screenTime.unlock(endsAt, minutes),
    );
    await synchronizeLock();
    return isUnlocked ? { status: 'unlocked', minutes, endsAt } : { status: 'unlockFailed' };
  }

  async function relockApps(): Promise<void> {
    await screenTime.relock().finally(synchronizeLock);
  }

  subscribeToInputs(
    stateStore,
    ({ data, savedData, deviceLocale }) => [
      data.lockSelection,
      data.entitlement.tier,
      data.limits.rules,
      data.settings.language,
      savedData,
      deviceLocale,
    ],
    coalesceTask(enqueueOperation, sendChanges),
  );

  const requestSynchronization = coalesceTask(enqueueOperation, synchronizeLock);

  return {
    /** Imports the journal and sends what the native layer lacks. A failure sets an error flag. */
    synchronizeLock: requestSynchronization,
    /** Resolves to whether the limits now follow the device's clock, which a wait depends on. */
    synchronizeClock: () => requestSynchronization().then(() => !getState().hasJournalError),
    spendMinutes: (choice: SpendChoice) => enqueueOperation(() => spendMinutes(choice)),
    /** Ends the unlock window and refunds its unused whole minutes. */
    relockApps: () => enqueueOperation(relockApps),
  };
}
