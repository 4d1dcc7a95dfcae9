import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

// Each of these is the mock that the library itself ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default
);

// The mock that expo-crypto ships returns nothing, so every id would be the same.
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = jest.requireActual<Crypto>('node:crypto');
  return { getRandomValues, randomUUID };
});
