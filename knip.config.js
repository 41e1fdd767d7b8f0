module.exports = {
  entry: [
    'index.ts',
    'functions/src/index.ts',
    'dev/{functions,phone,preview}/index.ts',
    'dev/{phone,preview}/metro.config.js',
    'dev/screenshots/scenarios/*.ts',
    'tests/**/*.test.{ts,tsx}',
  ],
};
