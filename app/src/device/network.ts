import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '../services/services';
import { sendRequest } from './sendRequest';

export const network: Network = {
  fetch: sendRequest,
  isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
  onReconnect(listener) {
    let lastLink = '';

    // Android also reports each change of signal strength, which is no reconnection.
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const link = [type, isConnected, isInternetReachable].join();
      if (isConnected && link !== lastLink) listener();
      lastLink = link;
    });
    return () => subscription.remove();
  },
};
