import type { ScreenTime } from '../services/screenTime';
import type { StoreServices } from '../services/services';
import type { AppState, SessionState } from './appState';
import type { Database } from './database/createDatabase';
import type { RunTransaction } from './database/transaction';
import type { LockSync } from './sync/lockSync';
import type { ReminderSync } from './sync/reminderSync';

/** The services without the writes that the database, `LockSync` and `ReminderSync` own. */
interface ActionServices extends Omit<StoreServices, 'storage' | 'screenTime' | 'notifications'> {
  screenTime: Omit<
    ScreenTime,
    'applyLock' | 'unlock' | 'relock' | 'shortenWindow' | 'reconcileLock' | 'setShieldSnapshot'
  >;
  notifications: Omit<StoreServices['notifications'], 'scheduleReminder' | 'cancelReminder'>;
}

/** Everything that an action may use. */
export interface ActionDependencies {
  services: ActionServices;
  getState(): AppState;
  setSessionState(changes: Partial<SessionState>): void;
  runTransaction: RunTransaction;
  database: Omit<Database, 'runTransaction'>;
  lock: LockSync;
  reminder: ReminderSync;
}
