import {
  commitSelectionChange,
  deferSelectionChange,
  getProtectedSelection,
  replacesKeptItem,
} from '../../domain/limits/selectionWait';
import type { SelectionChange } from '../../domain/lock/pickedItems';
import type { ActionContext } from '../actionContext';

async function requiresWait(
  { getState, services }: ActionContext,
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
  { runTransaction, setSessionState, lock }: ActionContext,
  change: SelectionChange,
): Promise<void> {
  if (change.kind === 'clear') await lock.relockApps();
  setSessionState({ pendingItems: null });
  await runTransaction(({ data, now, createId, commit }) =>
    commit(commitSelectionChange(data, change, createId(), now)),
  );
  await lock.synchronize();
}

/**
 * Every change that the user makes to the selection passes through this function. While a wait is
 * set, a change that unlocks any item is stored as pending.
 */
export async function changeSelection(
  context: ActionContext,
  change: SelectionChange,
): Promise<'applied' | 'pending'> {
  if (!(await requiresWait(context, change))) {
    await applySelectionChangeNow(context, change);
    return 'applied';
  }
  if (!(await context.lock.synchronizeClock())) {
    throw new Error(
      `The wait for change.kind "${change.kind}" cannot start without a clock reading`,
    );
  }
  context.setSessionState({ pendingItems: null });
  await context.runTransaction(({ data, now, commit }) =>
    commit(deferSelectionChange(data, change, now)),
  );
  return 'pending';
}
