import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '../../services/operatingSystem';
import type { AppState, StateStore } from '../appState';

/** Calls `listener` when the data becomes ready, and then whenever a selected input changes. */
export function subscribeToInputs(
  stateStore: StateStore,
  selectInputs: (state: AppState) => unknown[],
  listener: () => unknown,
): Unsubscribe {
  return stateStore.subscribe((state, previousState) => {
    if (state.loadStatus !== 'ready') return;
    const wasReady = previousState.loadStatus === 'ready';
    if (!wasReady || !shallow(selectInputs(state), selectInputs(previousState))) listener();
  });
}
