import { discardAttemptItems } from '../billing/purchaseAttempts';
import type { SelectionChange } from '../lock/pickedItems';
import { applySelectionChange } from '../lock/selection';
import type { AppData, LockSelection } from '../records';
import { addPendingChange, removePendingChange } from './pendingChanges';

/** Returns the selection that a wait protects. A lost authorization leaves nothing to protect. */
export function getProtectedSelection({ limits, lockSelection }: AppData): LockSelection | null {
  return limits.rules.waitHours === null || lockSelection?.isRevoked ? null : lockSelection;
}

/** The first choice after a lapse is required of the user, so only a later one loosens the lock. */
export function replacesKeptItem({ keptItemIndex }: LockSelection, itemIndex: number): boolean {
  return keptItemIndex !== null && keptItemIndex !== itemIndex;
}

/** Removes every stored choice of items besides the selection, when it is outdated or invalid. */
export function discardStoredChoices(data: AppData): AppData {
  const limits = removePendingChange(data.limits, 'selection');
  return discardAttemptItems({ ...data, limits, clearedItems: null });
}

export function deferSelectionChange(
  data: AppData,
  selectionChange: SelectionChange,
  now: Date,
): AppData {
  const limits = addPendingChange(data.limits, { kind: 'selection', selectionChange }, now);
  return discardAttemptItems({ ...data, limits });
}

/** Applies `change` in place of a pending one. Cleared items stay stored, to be locked again. */
export function commitSelectionChange(
  data: AppData,
  change: SelectionChange,
  id: string,
  now: Date,
): AppData {
  const previousSelection = data.lockSelection;
  const lockSelection = applySelectionChange(previousSelection, change, id, now);
  if (change.kind === 'keep') {
    return { ...data, lockSelection, limits: removePendingChange(data.limits, 'selection') };
  }

  const newData = discardStoredChoices({ ...data, lockSelection });
  if (lockSelection || !previousSelection || previousSelection.isRevoked) return newData;
  const { opaqueTokenData, itemKinds } = previousSelection;
  return { ...newData, clearedItems: { opaqueTokenData, itemKinds } };
}
