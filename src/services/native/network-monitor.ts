import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../network-monitor';

export const nativeNetworkMonitor: NetworkMonitor = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected !== false;
  },
  subscribeToChanges(listener) {
    let previousState: NetworkState | undefined;
    // Android also emits an event for each change of bandwidth or signal strength.
    const subscription = addNetworkStateListener((state) => {
      if (state.type !== previousState?.type || state.isConnected !== previousState?.isConnected) {
        previousState = state;
        listener(state.isConnected !== false);
      }
    });
    return () => subscription.remove();
  },
};
