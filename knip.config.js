module.exports = {
  entry: [
    'functions/src/index.ts',
    'functions/src/documentation/page/main.js',
    'bench/bench.ts',
    'tests/simulation/simulate.ts',
    'dev/{functions,phone,preview}/index.ts',
    'dev/{phone,preview}/metro.config.js',
    'dev/scripts/disableKeepAlive.ts',
    'dev/screenshots/scenarios/*.ts',
    'tests/**/*.test.{ts,tsx}',
  ],
  ignoreExportsUsedInFile: { type: true },
  // jest-expo's presets name this transformer, and jest-expo depends on it.
  ignoreDependencies: ['babel-jest'],
};
