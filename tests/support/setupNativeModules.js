import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// jest-expo's mock of the native module returns a constant digest.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));

// FlashList's own jestSetup refers to an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React Native's preset makes this a Jest mock, which would record each of React's many calls.
performance.now = Date.now;

// The Functions emulator starts a process for a function's first request, which can take seconds.
configure({ asyncUtilTimeout: 30_000 });

// Firestore snapshots arrive at any time, so state updates outside act() are expected.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The test renderer has no native views, which the bottom sheet reports each time it opens.
const logWarning = console.warn;
console.warn = (message, ...args) => {
  if (!String(message).includes('scrollable node handle')) logWarning(message, ...args);
};
