import {
  createLockSelection,
  setKeptItem,
  validatePickedItems,
  type SelectionValidity,
} from '../../domain/lock/selection';
import type { PickedItems } from '../../domain/records';
import type { ActionContext } from '../actionContext';
import { selectTranslator } from '../selectors';

/** Every result other than `valid` leaves the saved selection unchanged. */
export type PickResult = SelectionValidity | 'cancelled';

/** Saves `items` when the tier allows them. */
export function savePickedItems(
  { runTransaction, setSessionState }: ActionContext,
  items: PickedItems,
): Promise<SelectionValidity> {
  return runTransaction(({ data, now, createId, commit }) => {
    const validity = validatePickedItems(items, data.entitlement.tier);
    setSessionState({ pendingItems: validity === 'requiresPro' ? items : null });
    if (validity === 'valid') {
      commit({ ...data, lockSelection: createLockSelection(items, createId(), now) });
    }
    return validity;
  });
}

export function createSelectionActions(context: ActionContext) {
  const { services, getState, setSessionState, runTransaction, lock } = context;
  const { screenTime } = services;

  /** Opens the system picker. `requestAuthorization` must have been approved first. */
  async function pickItems(): Promise<PickResult> {
    const state = getState();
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
    if (!items) return 'cancelled';
    const validity = await savePickedItems(context, items);
    // The caller shows the lock's status next, so it waits until that is known.
    await lock.synchronize();
    return validity;
  }

  /** Removes every lock. An open window ends first, with its refund. */
  async function clearSelection(): Promise<void> {
    await lock.relockApps();
    setSessionState({ pendingItems: null });
    await runTransaction(({ data, commit }) => commit({ ...data, lockSelection: null }));
    await lock.synchronize();
  }

  /** Chooses the one item that stays locked after Pro has lapsed. */
  async function keepItem(itemIndex: number): Promise<void> {
    await runTransaction(({ data, commit }) => {
      if (!data.lockSelection) return;
      commit({ ...data, lockSelection: setKeptItem(data.lockSelection, itemIndex) });
    });
    await lock.synchronize();
  }

  return { pickItems, clearSelection, keepItem };
}
