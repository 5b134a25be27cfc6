import { getUnixTime } from 'date-fns/getUnixTime';
import type { StoreApi } from 'zustand/vanilla';

import type { LockEvent } from '../../src/domain/lock/lockJournal';
import type {
  AuthorizationRefusal,
  AuthorizationStatus,
  PickerTexts,
  ShieldRoute,
  ShieldSnapshot,
} from '../../src/services/screenTime';
import type { FakeClock } from '../clock.fake';
import type { SimulatedWindow } from './unlockWindow';

export interface SimulatedScreenTimeState {
  authorizationStatus: AuthorizationStatus;
  /** The answer to the next authorization prompts; null approves. */
  authorizationRefusal: AuthorizationRefusal | null;
  /** Reported in place of `authorizationStatus` until a request is answered. */
  staleStatus: AuthorizationStatus | null;
  /** A managed setting without effect, which a revocation deletes. */
  hasMarker: boolean;
  /** The result of the last `verifyGrant`. */
  grantStatus: 'marked' | 'revoked' | null;
  /**
   * How the Shield reaches the app: `direct` from iOS 26.5; before that through a `notification`,
   * or `manual` when notifications are off.
   */
  handOff: 'direct' | 'notification' | 'manual';
  /** The delivered hand-off notification. */
  handOffNotification: { title: string; body: string } | null;
  isSchedulingBroken: boolean;
  /** False simulates a lost monitor callback. */
  isMonitorRunning: boolean;
  /** The open picker and its preselected items. */
  pickerRequest: { itemIds: string[]; texts: PickerTexts } | null;
  /** The items picked since the last revocation; null before any, when every token is valid. */
  validItemIds: string[] | null;
  /** The items that are locked outside unlock windows. */
  lockedItemIds: string[];
  hasLockedItems: boolean;
  /** The items that the system blocks at this moment. */
  shieldedItemIds: string[];
  unlockWindow: SimulatedWindow | null;
  events: LockEvent[];
  /** The number of events ever recorded, which keeps their ids unique. */
  eventCount: number;
  snapshot: ShieldSnapshot | null;
  /** Null if the second button has never changed from "Not now" to the quick spend. */
  quickSpendConfirmation: { enabledAtSeconds: number; redrawnAtSeconds?: number } | null;
  routeRequest: { route: ShieldRoute; atSeconds: number; needsManualHandOff: boolean } | null;
  endingNoticeAtSeconds: number | null;
}

export type SimulatedScreenTimeStore = StoreApi<SimulatedScreenTimeState>;

export const INITIAL_STATE: SimulatedScreenTimeState = {
  authorizationStatus: 'notDetermined',
  authorizationRefusal: null,
  staleStatus: null,
  hasMarker: false,
  grantStatus: null,
  handOff: 'direct',
  handOffNotification: null,
  isSchedulingBroken: false,
  isMonitorRunning: true,
  pickerRequest: null,
  validItemIds: null,
  lockedItemIds: [],
  hasLockedItems: false,
  shieldedItemIds: [],
  unlockWindow: null,
  events: [],
  eventCount: 0,
  snapshot: null,
  quickSpendConfirmation: null,
  routeRequest: null,
  endingNoticeAtSeconds: null,
};

export function getNowSeconds(clock: FakeClock): number {
  return getUnixTime(clock.getCurrentTime());
}
