import type { StoreApi } from 'zustand/vanilla';

import type { StoreServices } from '../services/services';
import type { Unsubscribe } from '../services/system';
import { createFeatureActions, type FeatureActions } from './actions/featureActions';
import { createLaunchActions } from './actions/launchActions';
import type { AppState } from './appState';
import { createRuntime } from './runtime';
import { connectSystemEvents } from './systemEvents';

export type AppActions = FeatureActions & ReturnType<typeof createLaunchActions>;

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  actions: AppActions;
  /** Loads the data and follows the system's events until the returned function is called. */
  connectSystemEvents(): Unsubscribe;
}

export function createAppStore(services: StoreServices): AppStore {
  const runtime = createRuntime(services);
  const featureActions = createFeatureActions(runtime);
  const actions = { ...featureActions, ...createLaunchActions(runtime, featureActions) };
  return {
    getState: runtime.getState,
    getInitialState: runtime.getInitialState,
    subscribe: runtime.subscribe,
    actions,
    connectSystemEvents: () => connectSystemEvents(runtime, actions),
  };
}
