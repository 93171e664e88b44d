/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ko' }],
  getCalendars: () => [{ timeZone: 'Asia/Seoul' }],
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle', Marker: 'Marker' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('react-native-get-random-values', () => ({}));
// FlashList draws only the rows that fit, and nothing has a size here.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
// The preset poses as Expo Go, where Android has no notifications. These tests are of a real build.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
// Only Metro has `require.context`.
jest.mock('@/screens/files', () => {
  const folder = require('node:path').dirname(require.resolve('@/screens/files'));
  const files = require('node:fs').readdirSync(folder, { recursive: true });
  const keys = () => files.map((file) => `./${file.replaceAll('\\', '/')}`);
  return { screenFiles: Object.assign((file) => require(`${folder}/${file}`), { keys }) };
});
