import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import type { LifecycleState } from '../services/system';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.addStateListener, lifecycle.getState);
}
