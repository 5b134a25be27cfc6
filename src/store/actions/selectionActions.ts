import {
  exceedsTierLimit,
  validatePickedItems,
  type SelectionValidity,
} from '../../domain/lock/selection';
import type { PickedItems } from '../../domain/records';
import type { ActionDependencies } from '../actionDependencies';
import { selectTranslator } from '../selectors';
import { applySelectionChangeNow, changeSelection } from './changeSelection';

/** Every result other than `valid` leaves the saved selection unchanged. */
export type PickResult = SelectionValidity | 'cancelled' | 'pending';

export function createSelectionActions(dependencies: ActionDependencies) {
  const { services, getState, setSessionState } = dependencies;
  const { screenTime, alerts } = services;

  /** A revocation voids the saved items. */
  function getSavedItems(): PickedItems | null {
    const { lockSelection } = getState().data;
    return lockSelection?.isRevoked ? null : lockSelection;
  }

  /** The picker starts from a refused choice if there is one, and else from the saved items. */
  function presentPicker(): Promise<PickedItems | null> {
    const { getText } = selectTranslator(getState());
    const initialItems = getState().pendingItems ?? getSavedItems();
    return screenTime.presentPicker(initialItems?.opaqueTokenData ?? null, {
      title: getText('systemPicker.title'),
      footer: getText('systemPicker.footer'),
      reloadButton: getText('systemPicker.reload'),
      cancelButton: getText('common.cancel'),
      doneButton: getText('common.done'),
    });
  }

  /** After a lapse, a new selection deletes the paused items, which a renewal would lock again. */
  async function confirmReplacement(): Promise<boolean> {
    const savedItems = getSavedItems();
    if (!savedItems || !exceedsTierLimit(savedItems, getState().data.entitlement.tier)) return true;
    const { getText } = selectTranslator(getState());
    return alerts.requestConfirmation({
      title: getText('appPicker.replacePaused.title'),
      message: getText('appPicker.replacePaused.message'),
      confirmLabel: getText('appPicker.replacePaused.confirm'),
      cancelLabel: getText('common.cancel'),
    });
  }

  /** Opens the system picker. `requestAuthorization` must have been approved first. */
  async function pickItems(): Promise<PickResult> {
    const items = await presentPicker();
    if (!items) return 'cancelled';

    const validity = validatePickedItems(items, getState().data.entitlement.tier);
    if (validity !== 'valid') {
      setSessionState({ pendingItems: validity === 'empty' ? null : items });
      return validity;
    }
    if (!(await confirmReplacement())) return 'cancelled';
    const status = await changeSelection(dependencies, { kind: 'replace', items });
    return status === 'applied' ? 'valid' : status;
  }

  /** Locks the items of the cleared selection again. Resolves to false when none are stored. */
  async function lockClearedItems(): Promise<boolean> {
    const items = getState().data.clearedItems;
    if (items) await applySelectionChangeNow(dependencies, { kind: 'replace', items });
    return items !== null;
  }

  return {
    pickItems,
    lockClearedItems,
    discardClearedItems: () =>
      dependencies.runTransaction(({ data, commit }) => commit({ ...data, clearedItems: null })),
    clearSelection: () => changeSelection(dependencies, { kind: 'clear' }),
    /** Chooses the one item that stays locked after Pro has lapsed. */
    keepItem: (itemIndex: number) => changeSelection(dependencies, { kind: 'keep', itemIndex }),
    discardPendingItems: () => setSessionState({ pendingItems: null }),
  };
}
