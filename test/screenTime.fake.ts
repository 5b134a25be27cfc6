import { getUnixTime } from 'date-fns';
import { createStore } from 'zustand/vanilla';

import { findSampleItem } from '../dev/sampleItems';
import type { ScreenTime } from '../src/services/screenTime';
import type { Clock } from '../src/services/system';
import {
  getAuthorizationStatus,
  requestAuthorization,
  revokeAuthorization,
} from './screenTime/authorization';
import { reconcileLock, recordRelock, recordSpend, startMonitor } from './screenTime/lock';
import { createFakePicker, setLockedItems } from './screenTime/selection';
import {
  getShieldContent,
  getValidRouteRequest,
  pressShieldButton,
  type ShieldButton,
  type ShieldContent,
  type ShieldOutcome,
} from './screenTime/shield';
import { INITIAL_STATE, type FakeScreenTimeStore } from './screenTime/state';

export interface FakeScreenTime extends ScreenTime {
  /** The whole state, JSON-serializable. Change the simulated conditions with `setState`. */
  store: FakeScreenTimeStore;
  calls: { name: keyof ScreenTime; args: unknown[] }[];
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
  /** Makes `getAuthorizationStatus` report `notDetermined` until `requestAuthorization` runs. */
  restartProcess(): void;
}

export function createFakeScreenTime(clock: Clock): FakeScreenTime {
  const store = createStore(() => INITIAL_STATE);
  const calls: FakeScreenTime['calls'] = [];
  const picker = createFakePicker(store);
  startMonitor(store, clock);

  function recordCalls<Args extends unknown[], Result>(
    name: keyof ScreenTime,
    implementation: (...args: Args) => Result | Promise<Result>,
  ) {
    return async (...args: Args): Promise<Result> => {
      calls.push({ name, args });
      return implementation(...args);
    };
  }

  return {
    getAuthorizationStatus: recordCalls('getAuthorizationStatus', () =>
      getAuthorizationStatus(store),
    ),
    requestAuthorization: recordCalls('requestAuthorization', () => requestAuthorization(store)),
    presentPicker: recordCalls('presentPicker', picker.presentPicker),
    applyLock: recordCalls('applyLock', (token, itemIndexes) => {
      setLockedItems(store, token, itemIndexes);
      reconcileLock(store, clock);
    }),
    unlock: recordCalls('unlock', (endsAt, minutes) =>
      recordSpend(store, clock, { minutes, endsAtSeconds: getUnixTime(endsAt) }),
    ),
    relock: recordCalls('relock', () => recordRelock(store, clock)),
    reconcileLock: recordCalls('reconcileLock', () => {
      reconcileLock(store, clock);
      const { unlockWindow, events } = store.getState();
      return { isUnlocked: unlockWindow !== null, events };
    }),
    setShieldSnapshot: recordCalls('setShieldSnapshot', (snapshot) => {
      store.setState(({ events }) => ({
        snapshot,
        events: events.filter((event) => !snapshot.importedEventIds.includes(event.id)),
      }));
      reconcileLock(store, clock);
    }),
    consumeRouteRequest: recordCalls('consumeRouteRequest', () => {
      const routeRequest = getValidRouteRequest(store.getState(), clock);
      store.setState({ routeRequest: null });
      reconcileLock(store, clock);
      return routeRequest?.route ?? null;
    }),

    store,
    calls,
    setNextPickerResult: picker.setNextPickerResult,
    completePicker: picker.completePicker,
    isShielded: (itemId) =>
      store
        .getState()
        .shieldedItemIds.some((id) => id === itemId || id === findSampleItem(itemId)?.groupId),
    getShieldContent: () => getShieldContent(store.getState(), clock),
    pressShieldButton: (button) => pressShieldButton(store, clock, button),
    revokeAuthorization: () => revokeAuthorization(store),
    restartProcess: () => store.setState({ isAuthorizationLoaded: false, pickerRequest: null }),
  };
}
