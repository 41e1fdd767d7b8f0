const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'i18n-js',
  'make-plural',
  'uuid',
  'supercluster',
  'kdbush',
  'p-map',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

// expo/fetch needs a native module. With this setting the Firebase SDK uses Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone far from Japan exposes any date that is computed in the phone's own time.
process.env.TZ = 'America/Los_Angeles';

function createAppProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{acceptance,app,native}/**/*.test.{ts,tsx}'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setUpLibraries.ts'],
  };
}

const iosPreset = getIOSPreset();

function createNodeProject(displayName) {
  return {
    displayName,
    roots: ['<rootDir>/tests'],
    testMatch: [`<rootDir>/tests/${displayName}/**/*.test.ts`],
    moduleNameMapper: iosPreset.moduleNameMapper,
    transform: { '\\.[jt]sx?$': '@swc/jest' },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The suites share one set of emulators.
  maxWorkers: 1,
  projects: [
    createNodeProject('unit'),
    '<rootDir>/tests/server/jest.config.js',
    createAppProject('ios', iosPreset),
    createAppProject('android', getAndroidPreset()),
    createNodeProject('smoke'),
  ],
};
