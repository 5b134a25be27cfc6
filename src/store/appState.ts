import type { AppData, PickedItems } from '../domain/records';
import type { PermissionStatus } from '../services/permission';
import type { ShieldRoute } from '../services/screenTime';
import type { DeviceLocale } from '../services/system';

type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

/** A request from outside the app, which the navigator has not handled yet. */
type RouteRequest = ShieldRoute | 'reminder';

export interface AppState {
  loadStatus: LoadStatus;
  /** The stored records. Until `loadStatus` is `ready` these are defaults, which are never written. */
  data: AppData;
  /** True from a failed write until a retry succeeds. */
  hasUnsavedChanges: boolean;
  /** True when the native journal could not be read, so the wallet may be stale. */
  hasJournalError: boolean;
  /** True when the lock could not be sent to the native layer, so it may not be applied. */
  hasLockError: boolean;
  hasUnexpectedError: boolean;
  /** A choice above the free limit. It is applied when the user gets Pro. */
  pendingItems: PickedItems | null;
  routeRequest: RouteRequest | null;
  /** Null until the first check has finished. */
  stepsPermission: PermissionStatus | null;
  notificationPermission: PermissionStatus;
  deviceLocale: DeviceLocale;
}
