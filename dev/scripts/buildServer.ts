import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const TARGETS = {
  production: { entry: 'functions/src/index.ts', outfile: 'functions/lib/index.js' },
  development: { entry: 'dev/functions/index.ts', outfile: 'dev/functions/lib/index.js' },
};

export function getServerBuildOptions(target: keyof typeof TARGETS): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [TARGETS[target].entry],
    outfile: TARGETS[target].outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}

if (require.main === module) {
  const target = process.argv[2] === 'development' ? 'development' : 'production';
  build(getServerBuildOptions(target)).catch(() => (process.exitCode = 1));
}
