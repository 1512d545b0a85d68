import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Unthrottled writes let a test restart the app as soon as the screen shows the data.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const library = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options: object) =>
      library.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

Object.assign(globalThis, { WebSocket });

// A generous limit: it only ends a test that has already failed.
configure({ asyncUtilTimeout: 30_000 });

// Responses from the real server arrive outside act(), which React would report for each one.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
