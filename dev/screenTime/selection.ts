import { MAX_ITEMS_PER_KIND } from '../../src/domain/lock/selection';
import type { PickedItems } from '../../src/domain/records';
import type { PickerTexts } from '../../src/services/screenTime';
import { createPickedItems, decodeItemIds } from '../sampleItems';
import type { SimulatedScreenTimeStore } from './state';

/** The ids of the selected items; null when the user cancels. */
type PickerResult = string[] | null;

export function createFakePicker(store: SimulatedScreenTimeStore) {
  let nextResult: PickerResult | undefined;
  let resolveRequest: ((result: PickerResult) => void) | undefined;

  async function waitForResult(itemIds: string[], texts: PickerTexts): Promise<PickerResult> {
    const scriptedResult = nextResult;
    nextResult = undefined;
    if (scriptedResult !== undefined) return scriptedResult;

    return new Promise((resolve) => {
      resolveRequest = resolve;
      store.setState({ pickerRequest: { itemIds, texts } });
    });
  }

  return {
    async presentPicker(token: string | null, texts: PickerTexts): Promise<PickedItems | null> {
      const previousIds = filterValidIds(store, token === null ? [] : decodeItemIds(token));
      const selectedIds = await waitForResult(previousIds, texts);
      if (selectedIds === null) return null;

      const { validItemIds } = store.getState();
      if (validItemIds) store.setState({ validItemIds: [...validItemIds, ...selectedIds] });
      const keptIds = previousIds.filter((itemId) => selectedIds.includes(itemId));
      return createPickedItems([...new Set([...keptIds, ...selectedIds])]);
    },
    setNextPickerResult(result: PickerResult) {
      nextResult = result;
    },
    completePicker(result: PickerResult) {
      store.setState({ pickerRequest: null });
      resolveRequest?.(result);
    },
  };
}

export function setLockedItems(
  store: SimulatedScreenTimeStore,
  token: string | null,
  itemIndexes: number[],
): void {
  const itemIds = token === null ? [] : selectItemIds(decodeItemIds(token), itemIndexes);
  assertWithinSystemLimit(itemIds);
  store.setState({ lockedItemIds: filterValidIds(store, itemIds), hasLockedItems: true });
}

function selectItemIds(itemIds: string[], itemIndexes: number[]): string[] {
  return itemIndexes.map((itemIndex) => {
    const itemId = itemIds[itemIndex];
    if (itemId === undefined) {
      throw new RangeError(`itemIndex must be in [0, ${itemIds.length}), received ${itemIndex}`);
    }
    return itemId;
  });
}

function assertWithinSystemLimit(itemIds: string[]): void {
  const { itemKinds } = createPickedItems(itemIds);
  for (const kind of new Set(itemKinds)) {
    const itemCount = itemKinds.filter((itemKind) => itemKind === kind).length;
    if (itemCount > MAX_ITEMS_PER_KIND) {
      throw new RangeError(
        `At most ${MAX_ITEMS_PER_KIND} ${kind} items can be locked, received ${itemCount}`,
      );
    }
  }
}

function filterValidIds(store: SimulatedScreenTimeStore, itemIds: string[]): string[] {
  const { validItemIds } = store.getState();
  return validItemIds ? itemIds.filter((itemId) => validItemIds.includes(itemId)) : itemIds;
}
