import type { PickedItems } from '../../domain/records';
import {
  createLockSelection,
  setKeptItem,
  validatePickedItems,
  type SelectionValidity,
} from '../../domain/selection';
import { pullLockState } from '../lockSync';
import { commitUpdate } from '../persistence';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import { runTransaction, updateData } from '../transaction';

/** Every result other than `valid` leaves the saved selection unchanged. */
export type PickResult = SelectionValidity | 'cancelled';

/** Saves `items` when the tier allows them. Call it inside a transaction. */
export async function savePickedItems(
  runtime: Runtime,
  items: PickedItems,
): Promise<SelectionValidity> {
  const validity = validatePickedItems(items, runtime.getState().data.entitlement.tier);
  runtime.setState({ pendingItems: validity === 'requiresPro' ? items : null });
  if (validity === 'valid') {
    await commitUpdate(runtime, (data, now) => ({
      ...data,
      lockSelection: createLockSelection(items, runtime.services.system.createId(), now),
    }));
  }
  return validity;
}

export function createSelectionActions(runtime: Runtime) {
  const { screenTime } = runtime.services;

  /** Opens the system picker. `requestAuthorization` must have been approved first. */
  async function pickItems(): Promise<PickResult> {
    const state = runtime.getState();
    const { getText } = selectTranslator(state);
    const { lockSelection } = state.data;
    const token = lockSelection && !lockSelection.isRevoked ? lockSelection.opaqueTokenData : null;

    const items = await screenTime.presentPicker(token, {
      title: getText('systemPicker.title'),
      footer: getText('systemPicker.footer'),
      reloadButton: getText('systemPicker.reload'),
      cancelButton: getText('common.cancel'),
      doneButton: getText('common.done'),
    });
    return items ? runTransaction(runtime, () => savePickedItems(runtime, items)) : 'cancelled';
  }

  /** Removes every lock. An open window ends first, with its refund. */
  function clearSelection(): Promise<void> {
    return runTransaction(runtime, async () => {
      await screenTime.relock();
      await pullLockState(runtime);
      runtime.setState({ pendingItems: null });
      await commitUpdate(runtime, (data) => ({ ...data, lockSelection: null }));
    });
  }

  /** Chooses the one item that stays locked after Pro has lapsed. */
  function keepItem(itemIndex: number): Promise<void> {
    return updateData(runtime, (data) => ({
      ...data,
      lockSelection: data.lockSelection && setKeptItem(data.lockSelection, itemIndex),
    }));
  }

  return { pickItems, clearSelection, keepItem };
}
