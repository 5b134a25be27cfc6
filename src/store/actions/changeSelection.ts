import {
  commitSelectionChange,
  deferSelectionChange,
  getProtectedSelection,
  replacesKeptItem,
} from '../../domain/limits/selectionWait';
import type { SelectionChange } from '../../domain/lock/pickedItems';
import type { ActionDependencies } from '../actionDependencies';

async function requiresWait(
  { getState, services }: ActionDependencies,
  change: SelectionChange,
): Promise<boolean> {
  const selection = getProtectedSelection(getState().data);
  if (!selection) return false;
  if (change.kind === 'clear') return true;
  if (change.kind === 'keep') return replacesKeptItem(selection, change.itemIndex);
  return !(await services.screenTime.containsItems(
    change.items.opaqueTokenData,
    selection.opaqueTokenData,
  ));
}

/** Resolves once the lock's status is known. Clearing ends an open window first, with its refund. */
export async function applySelectionChangeNow(
  { runTransaction, setSessionState, lock }: ActionDependencies,
  change: SelectionChange,
): Promise<void> {
  if (change.kind === 'clear') await lock.relockApps();
  setSessionState({ pendingItems: null });
  await runTransaction(({ data, now, createId, commit }) =>
    commit(commitSelectionChange(data, change, createId(), now)),
  );
  await lock.synchronizeLock();
}

/**
 * Every change that the user makes to the selection passes through this function. While a wait is
 * set, a change that unlocks any item is stored as pending.
 */
export async function changeSelection(
  dependencies: ActionDependencies,
  change: SelectionChange,
): Promise<'applied' | 'pending'> {
  if (!(await requiresWait(dependencies, change))) {
    await applySelectionChangeNow(dependencies, change);
    return 'applied';
  }
  if (!(await dependencies.lock.synchronizeClock())) {
    throw new Error(
      `The wait for change.kind "${change.kind}" cannot start without a clock reading`,
    );
  }
  dependencies.setSessionState({ pendingItems: null });
  await dependencies.runTransaction(({ data, now, commit }) =>
    commit(deferSelectionChange(data, change, now)),
  );
  return 'pending';
}
