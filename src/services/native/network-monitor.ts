import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '../network-monitor';

export const nativeNetworkMonitor: NetworkMonitor = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected !== false;
  },
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
