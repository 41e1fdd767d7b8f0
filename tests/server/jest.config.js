const path = require('node:path');

module.exports = {
  displayName: 'server',
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/tests/server'],
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': '@swc/jest' },
  // p-map ships only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!p-map/)'],
  moduleNameMapper: {
    '^@contract/(.*)$': '<rootDir>/contract/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  },
  setupFiles: ['<rootDir>/tests/support/serverEnvironment.ts'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/server/errorLog.ts',
    '<rootDir>/tests/support/serverSetup.ts',
  ],
};
