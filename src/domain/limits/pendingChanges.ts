import { addHours } from 'date-fns/addHours';

import type { LimitChange, Limits, PendingChange } from './limits';

/** Names what `change` changes. A later change with the same key replaces a pending one. */
export function getChangeKey(change: LimitChange): string {
  return 'range' in change ? `quietRange.${change.range.id}` : change.kind;
}

export function findPendingChange(limits: Limits, changeKey: string): PendingChange | undefined {
  return limits.pendingChanges.find(({ change }) => getChangeKey(change) === changeKey);
}

export function removePendingChange(limits: Limits, changeKey: string): Limits {
  const removedChange = findPendingChange(limits, changeKey);
  if (!removedChange) return limits;
  return {
    ...limits,
    pendingChanges: limits.pendingChanges.filter((pending) => pending !== removedChange),
  };
}

/** Repeating the change that already waits does not restart its wait. */
export function addPendingChange(limits: Limits, change: LimitChange, now: Date): Limits {
  const changeKey = getChangeKey(change);
  const earlierChange = findPendingChange(limits, changeKey)?.change;
  if (JSON.stringify(earlierChange) === JSON.stringify(change)) return limits;
  const { pendingChanges } = removePendingChange(limits, changeKey);
  return {
    ...limits,
    pendingChanges: [...pendingChanges, { change, requestedAt: now.toISOString() }],
  };
}

/** The current wait applies, so a longer one also delays the changes that already wait. */
export function getReadyTime({ rules }: Limits, { requestedAt }: PendingChange): Date {
  return addHours(new Date(requestedAt), rules.waitHours ?? 0);
}

/** Returns the pending change that `changeKey` names when its wait is over, and otherwise null. */
export function findReadyChange(limits: Limits, changeKey: string, now: Date): LimitChange | null {
  const pendingChange = findPendingChange(limits, changeKey);
  return pendingChange && now >= getReadyTime(limits, pendingChange) ? pendingChange.change : null;
}

export function isImportAllowed(limits: Limits, now: Date): boolean {
  return limits.rules.waitHours === null || findReadyChange(limits, 'import', now) !== null;
}
