import { useSyncExternalStore } from 'react';

import type { LifecycleState } from '../services/operatingSystem';
import { useServices } from '../services/ServicesContext';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.addStateListener, lifecycle.getState);
}
