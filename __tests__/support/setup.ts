import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A screen's first render opens and migrates SQLite, which takes over the default 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The query cache's five-minute eviction timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// The library's own cleanup first yields to the event loop, in which timers
// would update the mounted tree outside `act`.
afterEach(cleanupAsync);
