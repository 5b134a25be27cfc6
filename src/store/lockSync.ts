import { importLockJournal } from '../domain/lockJournal';
import { getLockedItemIndexes } from '../domain/selection';
import { commitUpdate } from './persistence';
import { tryOperation, type Runtime } from './runtime';
import { createShieldSnapshot } from './shieldSnapshot';

/** Imports the native layer's spends and relocks into the wallet. */
export async function pullLockState(runtime: Runtime): Promise<void> {
  const { screenTime } = runtime.services;
  const isImported = await tryOperation(runtime, 'reconcileLock', async () => {
    const journal = await screenTime.reconcileLock();
    await commitUpdate(runtime, (data) => importLockJournal(data, journal));
    const isWindowUnpaid =
      journal.isUnlocked && runtime.getState().data.wallet.unlockState === 'locked';
    if (isWindowUnpaid) await screenTime.relock();
  });
  runtime.setState({ hasJournalError: !isImported });
}

/** Derives the lock and the Shield's content from the app's state and sends them to the native layer. */
export async function pushLockState(runtime: Runtime): Promise<void> {
  const { screenTime } = runtime.services;
  const state = runtime.getState();
  const { lockSelection, entitlement } = state.data;
  const itemIndexes = lockSelection ? getLockedItemIndexes(lockSelection, entitlement.tier) : [];

  const isApplied = await tryOperation(runtime, 'applyLock', async () => {
    await screenTime.applyLock(lockSelection?.opaqueTokenData ?? null, itemIndexes);
    // The snapshot deletes the imported events, which a restart needs until they are saved.
    if (!state.hasUnsavedChanges) await screenTime.setShieldSnapshot(createShieldSnapshot(state));
  });
  runtime.setState({ hasLockError: !isApplied });
}
