import { expireEntitlement } from '../domain/entitlement';
import { pullLockState, pushLockState } from './lockSync';
import { commitUpdate, saveData, type DataUpdate } from './persistence';
import { pushReminder } from './reminderSync';
import { reportUnexpectedError, type Runtime } from './runtime';

/**
 * Queues `task` between two steps: bringing the data up to date with the native journal and the
 * clock, and sending the resulting lock, Shield and reminder to the system.
 */
export function runTransaction<Result>(
  runtime: Runtime,
  task: () => Promise<Result>,
): Promise<Result> {
  return runtime.enqueueTask(async () => {
    const { loadStatus, hasUnsavedChanges } = runtime.getState();
    if (loadStatus !== 'ready') {
      throw new Error(`runTransaction requires loadStatus "ready", received "${loadStatus}"`);
    }
    if (hasUnsavedChanges) await saveData(runtime);
    await pullLockState(runtime);
    await commitUpdate(runtime, expireEntitlement);

    const result = await task();

    await Promise.all([
      pushLockState(runtime),
      pushReminder(runtime).catch((error: unknown) => reportUnexpectedError(runtime, error)),
    ]);
    return result;
  });
}

/** Runs a transaction that consists of one data update. */
export function updateData(runtime: Runtime, update: DataUpdate): Promise<void> {
  return runTransaction(runtime, () => commitUpdate(runtime, update));
}
