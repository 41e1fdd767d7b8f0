const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCT_PATHS = [
  'App.tsx',
  'index.ts',
  'screens',
  'src',
  'services',
  'contract',
  'functions',
];
const APP_PATHS = ['App.tsx', 'screens', 'src', 'services'];

const IMPORT_DIRECTION =
  'Imports run one way: App → screens → src → services → contract ← functions.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', 'screenshots/', 'android/', 'ios/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      // tsc checks these, and much faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: 'screens', from: 'App.tsx', message: IMPORT_DIRECTION },
            { target: 'src', from: ['App.tsx', 'screens'], message: IMPORT_DIRECTION },
            { target: 'services', from: ['App.tsx', 'screens', 'src'], message: IMPORT_DIRECTION },
            { target: ['contract', 'functions'], from: APP_PATHS, message: IMPORT_DIRECTION },
            { target: [...APP_PATHS, 'contract'], from: 'functions', message: IMPORT_DIRECTION },
            {
              target: ['App.tsx', 'screens', 'src', 'services/*.ts'],
              from: 'services/native',
              message: 'Only an entry imports services/native; use the Services object.',
            },
            {
              target: PRODUCT_PATHS,
              from: ['dev', 'tests', 'bench'],
              message: 'Product code must work with dev/, tests/ and bench/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'bench/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['App.tsx', 'index.ts', '{screens,src,services}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'A dev entry passes stand-ins in through Services.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'dev/createMetroConfig.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['tests/**'],
    rules: {
      // A jest.mock factory cannot use an import.
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-properties': [
        'error',
        ...['describe', 'it', 'test'].flatMap((object) => [
          { object, property: 'only' },
          { object, property: 'skip' },
        ]),
      ],
    },
  },
]);
