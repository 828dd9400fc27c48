import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The default probe polls a Google host. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // `isConnected` is null while unknown, which must not show the offline bar.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
