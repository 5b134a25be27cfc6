import { addCallTimeouts } from '../services/callTimeouts';
import type { Unsubscribe } from '../services/operatingSystem';
import type { StoreServices } from '../services/services';
import { createActions, type AppActions } from './actions/createActions';
import { createStateStore, type StateStore } from './appState';
import { createDatabase } from './database/createDatabase';
import { createLockSync } from './sync/lockSync';
import { createReminderSync } from './sync/reminderSync';
import { connectSystemEvents } from './systemEvents';

export interface AppStore extends Omit<StateStore, 'setState'> {
  actions: AppActions;
  /** Loads the data and follows the system's events until the returned function is called. */
  connectSystemEvents(): Unsubscribe;
}

export function createAppStore(givenServices: StoreServices): AppStore {
  const services = addCallTimeouts(givenServices);
  const stateStore = createStateStore(services);
  const database = createDatabase(stateStore, services);
  const actions = createActions({
    services,
    getState: stateStore.getState,
    setSessionState: (changes) => stateStore.setState(changes),
    runTransaction: database.runTransaction,
    database,
    lock: createLockSync(stateStore, services, database),
    reminder: createReminderSync(stateStore, services),
  });
  return {
    getState: stateStore.getState,
    getInitialState: stateStore.getInitialState,
    subscribe: stateStore.subscribe,
    actions,
    connectSystemEvents: () => connectSystemEvents(stateStore, services, actions),
  };
}
