import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '../operatingSystem';

export const deviceNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,

  addOnlineListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
