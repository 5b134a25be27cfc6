import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from '../operatingSystem';

function convertState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceLifecycle: Lifecycle = {
  getState: () => convertState(AppState.currentState),

  addStateListener(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertState(status)),
    );
    return () => subscription.remove();
  },
};
