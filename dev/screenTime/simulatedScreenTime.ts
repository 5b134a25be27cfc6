import { getUnixTime } from 'date-fns/getUnixTime';
import { createStore } from 'zustand/vanilla';

import type { ScreenTime } from '../../src/services/screenTime';
import type { FakeClock } from '../clock.fake';
import { decodeItemIds, findSampleItem } from '../sampleItems';
import {
  getAuthorizationStatus,
  requestAuthorization,
  revokeAuthorization,
  verifyGrant,
} from './authorization';
import { reconcileLock, recordRelock, recordShortening, recordSpend, startMonitor } from './lock';
import { createFakePicker, setLockedItems } from './selection';
import {
  getShieldContent,
  getValidRouteRequest,
  pressShieldButton,
  setShieldSnapshot,
  type ShieldButton,
  type ShieldContent,
  type ShieldOutcome,
} from './shield';
import { INITIAL_STATE, type SimulatedScreenTimeStore } from './state';
import { readClock } from './unlockWindow';

export interface SimulatedScreenTime extends ScreenTime {
  /** The whole state, JSON-serializable. Change the simulated conditions with `setState`. */
  store: SimulatedScreenTimeStore;
  /** Answers the next `presentPicker` call at once. Null cancels. */
  setNextPickerResult(itemIds: string[] | null): void;
  /** Answers the open `pickerRequest`. Null cancels. */
  completePicker(itemIds: string[] | null): void;
  /** Reads the applied shield, not the clock. A shielded group shields its members. */
  isShielded(itemId: string): boolean;
  getShieldContent(): ShieldContent;
  /** During an open window the Shield is stale: either button reveals the app and spends nothing. */
  pressShieldButton(button: ShieldButton): ShieldOutcome;
  /** Removes every shield. Existing tokens lock nothing until their items are picked again. */
  revokeAuthorization(): void;
  /** Deletes the App Group's state file. The locked items are in another file. */
  loseState(): void;
  /** Makes `getAuthorizationStatus` report `notDetermined` until `requestAuthorization` runs. */
  restartProcess(): void;
}

export function createSimulatedScreenTime(clock: FakeClock): SimulatedScreenTime {
  const store = createStore(() => INITIAL_STATE);
  const picker = createFakePicker(store);
  startMonitor(store, clock);

  return {
    getAuthorizationStatus: async () => getAuthorizationStatus(store),
    requestAuthorization: async () => requestAuthorization(store),
    presentPicker: picker.presentPicker,
    async applyLock(token, itemIndexes) {
      setLockedItems(store, token, itemIndexes);
      reconcileLock(store, clock);
    },
    unlock: async (endsAt, minutes) =>
      recordSpend(store, clock, { minutes, endsAtSeconds: getUnixTime(endsAt) }),
    relock: async () => recordRelock(store, clock),
    shortenWindow: async (endsAt) => recordShortening(store, clock, getUnixTime(endsAt)),
    readClock: async () => readClock(clock),
    containsItems: async (token, otherToken) =>
      decodeItemIds(otherToken).every((itemId) => decodeItemIds(token).includes(itemId)),
    async reconcileLock() {
      verifyGrant(store, clock);
      reconcileLock(store, clock);
      const { unlockWindow, events, snapshot, hasLockedItems } = store.getState();
      const journal = { events, hasSnapshot: snapshot !== null, hasLockedItems };
      if (!unlockWindow) return journal;
      const { startsAtSeconds, endsAtSeconds } = unlockWindow;
      return { ...journal, window: { startsAtSeconds, endsAtSeconds } };
    },
    setShieldSnapshot: async (snapshot) => setShieldSnapshot(store, clock, snapshot),
    async consumeRouteRequest() {
      const routeRequest = getValidRouteRequest(store.getState(), clock);
      store.setState({ routeRequest: null, handOffNotification: null });
      reconcileLock(store, clock);
      return routeRequest?.route ?? null;
    },

    store,
    setNextPickerResult: picker.setNextPickerResult,
    completePicker: picker.completePicker,
    isShielded: (itemId) =>
      store
        .getState()
        .shieldedItemIds.some((id) => id === itemId || id === findSampleItem(itemId)?.groupId),
    getShieldContent: () => getShieldContent(store.getState(), clock),
    pressShieldButton: (button) => pressShieldButton(store, clock, button),
    revokeAuthorization: () => revokeAuthorization(store),
    loseState: () =>
      store.setState({
        unlockWindow: null,
        events: [],
        snapshot: null,
        quickSpendConfirmation: null,
        grantStatus: null,
        routeRequest: null,
      }),
    restartProcess: () => store.setState({ staleStatus: 'notDetermined', pickerRequest: null }),
  };
}
