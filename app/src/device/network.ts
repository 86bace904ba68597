import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../services/services';

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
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
