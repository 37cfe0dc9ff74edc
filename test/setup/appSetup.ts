import 'expo';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm.replace('-', '')).update(text).digest('hex'),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// jest-expo replaces `fetch` with a stub that never responds, and these tests use real HTTP.
Object.assign(globalThis, globalThis.nodeNetworkGlobals);
