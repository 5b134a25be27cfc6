import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInitialData } from '../domain/initialData';
import type { AppData, PickedItems } from '../domain/records';
import type { SpendChoice } from '../domain/wallet/spendQuote';
import type { DeviceLocale } from '../services/operatingSystem';
import type { PermissionStatus } from '../services/permission';
import type { ShieldRoute } from '../services/screenTime';
import type { StoreServices } from '../services/services';

/** `unreadable` data is invalid or gone. After `readFailed`, it may be intact. */
export type LoadFailure = 'unreadable' | 'readFailed' | 'newerVersion';

/**
 * A request from outside the app, which the navigator has not handled yet. `reminder` opens Daily
 * Reset, or Home once that is locked.
 */
export type RouteRequest = ShieldRoute | 'home' | 'dailyReset' | 'reminder';

/** The state that only the database changes. */
interface DatabaseState {
  loadStatus: 'loading' | 'ready' | LoadFailure;
  /** The records. Until `loadStatus` is `ready` these are defaults, which are never written. */
  data: AppData;
  /** What a new process would load; null until the first write of new data. */
  savedData: AppData | null;
  /** True from a failed write until a retry succeeds. */
  hasSaveError: boolean;
  /** True when `loadStatus` is `readFailed` and the backup copy can be loaded instead. */
  hasReadableBackup: boolean;
}

/** The state that is not stored. */
export interface SessionState {
  /** True when the native journal could not be read, so the wallet may be stale. */
  hasJournalError: boolean;
  /** True when the lock could not be sent to the native layer, so it may not be applied. */
  hasLockError: boolean;
  /** True when the last attempt to schedule or cancel the reminder failed. */
  hasReminderError: boolean;
  /** True once the system has accepted the reminder, until it has cancelled it. */
  isReminderScheduled: boolean;
  hasStepReadError: boolean;
  hasUnexpectedError: boolean;
  /** Makes the navigator, which an import restarts, open with the import's result. */
  hasImportResult: boolean;
  /** The choice that was refused for exceeding a limit, until the user leaves App Picker. */
  pendingItems: PickedItems | null;
  /** A confirmed spend that Screen Time has not answered yet. */
  pendingSpend: SpendChoice | null;
  /** The refund of a window that has just ended early, until its notice is dismissed. */
  refundedMinutes: number | null;
  routeRequest: RouteRequest | null;
  /** Null until the first check has finished. */
  stepsPermission: PermissionStatus | null;
  notificationPermission: PermissionStatus;
  deviceLocale: DeviceLocale;
  isTimeZoneOutdated: boolean;
}

export type AppState = DatabaseState & SessionState;
export type StateStore = StoreApi<AppState>;

export function createStateStore({ clock, operatingSystem }: StoreServices): StateStore {
  return createStore<AppState>(() => ({
    loadStatus: 'loading',
    data: createInitialData(operatingSystem.createId(), clock.getCurrentTime()),
    savedData: null,
    hasSaveError: false,
    hasReadableBackup: false,
    hasJournalError: false,
    hasLockError: false,
    hasReminderError: false,
    isReminderScheduled: false,
    hasStepReadError: false,
    hasUnexpectedError: false,
    hasImportResult: false,
    pendingItems: null,
    pendingSpend: null,
    refundedMinutes: null,
    routeRequest: null,
    stepsPermission: null,
    notificationPermission: 'notDetermined',
    deviceLocale: operatingSystem.getLocale(),
    isTimeZoneOutdated: false,
  }));
}
