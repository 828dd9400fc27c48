import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetInfoNetworkMonitor } from '../../../src/services/native/netInfoNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability probe', () => {
  createNetInfoNetworkMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetInfoNetworkMonitor().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  // With the probe off, NetInfo reports the internet as unreachable on iOS.
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads the connection again when the app returns to the foreground', () => {
  createNetInfoNetworkMonitor();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
