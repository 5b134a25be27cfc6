import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import type { KeyValueStorage } from '../operatingSystem';

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // AsyncStorage reads its index from disk once per module instance, and a reload creates a new one.
  // Only Recovery calls this, before any screen can have loaded the camera (see lazyCamera.tsx).
  reopen: () => reloadAppAsync('The stored data could not be read'),
};
