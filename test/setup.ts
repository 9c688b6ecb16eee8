// The library's index would load React Native into every test.
import { configure } from '@testing-library/react-native/build/config';
import fc from 'fast-check';

import { setHourStyle, travelTo } from './clock';

fc.configureGlobal({ seed: 20270106 });
// A wait ends as soon as its condition holds. This is for a machine that is busy with other stages.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Feather', () => 'Feather');

beforeEach(() => {
  travelTo('UTC');
  setHourStyle('24');
});

afterEach(() => {
  globalThis.setTimeZone('UTC');
  jest.useRealTimers();
});
