import { getUnixTime } from 'date-fns';
import type { StoreApi } from 'zustand/vanilla';

import type { LockEvent } from '../../src/domain/lockJournal';
import type {
  AuthorizationRefusal,
  AuthorizationStatus,
  PickerTexts,
  ShieldRoute,
  ShieldSnapshot,
} from '../../src/services/screenTime';
import type { Clock } from '../../src/services/system';

export interface FakeScreenTimeState {
  authorizationStatus: AuthorizationStatus;
  /** The answer to the next authorization prompts; null approves. */
  authorizationRefusal: AuthorizationRefusal | null;
  /** False from `restartProcess` until `requestAuthorization`. */
  isAuthorizationLoaded: boolean;
  /** False simulates an iOS version before 26.5 with notifications off. */
  canHandOff: boolean;
  isSchedulingBroken: boolean;
  /** False simulates a lost monitor callback. */
  isMonitorRunning: boolean;
  /** The open picker and its preselected items. */
  pickerRequest: { itemIds: string[]; texts: PickerTexts } | null;
  /** The items picked since the last revocation; null before any, when every token is valid. */
  validItemIds: string[] | null;
  /** The items that are locked outside unlock windows. */
  lockedItemIds: string[];
  /** The items that the system blocks at this moment. */
  shieldedItemIds: string[];
  unlockWindow: { startsAtSeconds: number; endsAtSeconds: number } | null;
  events: LockEvent[];
  /** The number of events ever recorded, which keeps their ids unique. */
  eventCount: number;
  snapshot: ShieldSnapshot | null;
  routeRequest: { route: ShieldRoute; atSeconds: number; needsManualHandOff: boolean } | null;
  endingNoticeAtSeconds: number | null;
}

export type FakeScreenTimeStore = StoreApi<FakeScreenTimeState>;

export const INITIAL_STATE: FakeScreenTimeState = {
  authorizationStatus: 'notDetermined',
  authorizationRefusal: null,
  isAuthorizationLoaded: true,
  canHandOff: true,
  isSchedulingBroken: false,
  isMonitorRunning: true,
  pickerRequest: null,
  validItemIds: null,
  lockedItemIds: [],
  shieldedItemIds: [],
  unlockWindow: null,
  events: [],
  eventCount: 0,
  snapshot: null,
  routeRequest: null,
  endingNoticeAtSeconds: null,
};

export function getNowSeconds(clock: Clock): number {
  return getUnixTime(clock.getCurrentTime());
}
