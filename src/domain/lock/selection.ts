import type { LockItemKind, LockSelection, PickedItems, Tier } from '../records';
import type { SelectionChange } from './pickedItems';

/** Above this many tokens of one kind, iOS shields nothing and reports no error. */
export const MAX_ITEMS_PER_KIND = 50;
const FREE_ITEM_LIMIT = 1;

export type SelectionValidity = 'valid' | 'empty' | 'tooManyItems' | 'requiresPro';

function countItemKinds(itemKinds: LockItemKind[]) {
  const countItems = (kind: LockItemKind) =>
    itemKinds.filter((itemKind) => itemKind === kind).length;
  return {
    appCount: countItems('app'),
    groupCount: countItems('group'),
    websiteCount: countItems('website'),
  };
}

/** For a saved selection, true means that Pro has lapsed. */
export function exceedsTierLimit(items: PickedItems, tier: Tier): boolean {
  return tier === 'free' && items.itemKinds.length > FREE_ITEM_LIMIT;
}

export function validatePickedItems(items: PickedItems, tier: Tier): SelectionValidity {
  const kindCounts = Object.values(countItemKinds(items.itemKinds));
  if (items.itemKinds.length === 0) return 'empty';
  if (Math.max(...kindCounts) > MAX_ITEMS_PER_KIND) return 'tooManyItems';
  return exceedsTierLimit(items, tier) ? 'requiresPro' : 'valid';
}

export function createLockSelection(
  { opaqueTokenData, itemKinds }: PickedItems,
  id: string,
  now: Date,
): LockSelection {
  return {
    id,
    opaqueTokenData,
    itemKinds,
    ...countItemKinds(itemKinds),
    keptItemIndex: null,
    isRevoked: false,
    updatedAt: now.toISOString(),
  };
}

/** After a lapse one item stays locked: the one that the user keeps, or else the first saved. */
export function getLockedItemIndexes(selection: LockSelection, tier: Tier): number[] {
  if (exceedsTierLimit(selection, tier)) return [selection.keptItemIndex ?? 0];
  return selection.itemKinds.map((_, index) => index);
}

export function isKeptItemChoicePending(selection: LockSelection | null, tier: Tier): boolean {
  return (
    selection !== null && exceedsTierLimit(selection, tier) && selection.keptItemIndex === null
  );
}

export function setKeptItem(selection: LockSelection, itemIndex: number): LockSelection {
  if (selection.itemKinds[itemIndex] === undefined) {
    throw new RangeError(
      `itemIndex must be from 0 to ${selection.itemKinds.length - 1}, received ${itemIndex}`,
    );
  }
  return { ...selection, keptItemIndex: itemIndex };
}

export function applySelectionChange(
  selection: LockSelection | null,
  change: SelectionChange,
  id: string,
  now: Date,
): LockSelection | null {
  switch (change.kind) {
    case 'replace':
      return createLockSelection(change.items, id, now);
    case 'clear':
      return null;
    case 'keep':
      return selection && setKeptItem(selection, change.itemIndex);
  }
}
