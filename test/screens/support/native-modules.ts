// What a phone's native code would answer. The JavaScript above it is real.
import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

for (const name of [
  'RNMapsAirModule',
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { open: jest.fn() };
}

jest.mock('@ohtli/passenger/themes/global.css', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-linking', () => ({ createURL: (path) => `ohtli://${path}` }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// With no native views, the bottom sheet finds no scroll view to hold. And the
// app's clocks and animations run on real timers, outside any `act`.
const EXPECTED = /scrollable node handle|not wrapped in act/;
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...words) => EXPECTED.test(words[0]) || print(...words);
}
