import { format } from 'node:util';
import { Platform } from 'react-native';
// NativeWind skips this registration of `className` when NODE_ENV is "test".
import 'react-native-css-interop/dist/runtime/components';
import 'react-native-gesture-handler/jestSetup';
// Its mock replaces requestAnimationFrame as it loads, which must precede the fake timers.
import 'react-native-worklets';
import initSqlJs from 'sql.js';

import { LOG_TAG } from '@/src/logging/logError';
import { dismissToast } from '@/src/stores/toastStore';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// A timing animation ends at once, so that no test has to wait for a sheet to slide out.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    withTiming: (toValue: unknown, config: object, callback: unknown) =>
      reanimated.withTiming(toValue, { ...config, reduceMotion: 'always' }, callback),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo's mock of the native module returns undefined from randomUUID.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// jest-expo's mock of the native module lacks performHapticsAsync.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
// jest-expo has no mock of the native module.
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
// The library's Android files require native modules as they load.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Hermes lacks these constructors.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 5;

// NativeWind reads this export for every element, and its getter calls Jest's slow `require`.
Object.defineProperty(jest.requireActual('react-native'), 'Platform', { value: Platform });

let consoleMessages: string[];

// Compiling SQLite takes real time. Everything after it runs on promises and fake timers.
beforeAll(() => initSqlJs());

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  dismissToast();
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      // An error that the app has caught and logged is not a warning; see listLoggedErrors.
      if (args[0] !== LOG_TAG) consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
