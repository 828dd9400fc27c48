import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The default probe polls a Google host. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    subscribe: listener =>
      // `isConnected` is null while unknown, which must not show the offline bar.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
