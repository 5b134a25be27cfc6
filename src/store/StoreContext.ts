import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppActions } from './actions/createActions';
import type { AppState } from './appState';
import type { AppStore } from './createAppStore';

export const StoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

/** `selector` must return a primitive or an existing object, never a new one. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
