import { createStore } from 'zustand/vanilla';

export function createFakeStorage() {
  const items = new Map<string, string>();
  const store = createStore(() => ({ isFull: false, isUnreadable: false }));
  return {
    items,
    store,
    async getItem(key: string) {
      if (store.getState().isUnreadable) throw new Error(`Simulated read error for key ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (store.getState().isFull) throw new Error(`Simulated full disk for key ${key}`);
      items.set(key, value);
    },
  };
}
