// The first test of a file also loads the app, which is slow without Jest's transform cache.
jest.setTimeout(120_000);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
require('react-native-reanimated').setUpTests();

// The stock mock has no randomness, so idempotency keys would collide.
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return {
    getRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
    getRandomValues: randomFillSync,
    randomUUID,
  };
});

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en', languageTag: 'en' }]);
  return { getLocales, useLocales: () => getLocales() };
});

// FlashList 2.0.2's own jestSetup also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
  };
});
