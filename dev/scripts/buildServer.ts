import { cp } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';

import functionsPackage from '../../functions/package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const TARGETS = {
  production: { entry: 'functions/src/index.ts', outputDirectory: 'functions/lib' },
  development: { entry: 'dev/functions/index.ts', outputDirectory: 'dev/functions/lib' },
};

/** The admin page is static files, which the function serves from `page/` beside the bundle. */
function createCopyPagePlugin(outputDirectory: string): Plugin {
  const source = path.join(ROOT_DIRECTORY, 'functions/src/documentation/page');
  const destination = path.join(ROOT_DIRECTORY, outputDirectory, 'page');
  return {
    name: 'copy-admin-page',
    setup: (builder) => builder.onEnd(() => cp(source, destination, { recursive: true })),
  };
}

export function getServerBuildOptions(target: keyof typeof TARGETS): BuildOptions {
  const { entry, outputDirectory } = TARGETS[target];
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [{ in: entry, out: 'index' }],
    outdir: outputDirectory,
    plugins: [createCopyPagePlugin(outputDirectory)],
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    // The deployment installs these, and a function loads one only when it first needs it.
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}

if (require.main === module) {
  const target = process.argv[2] === 'development' ? 'development' : 'production';
  build(getServerBuildOptions(target)).catch(() => (process.exitCode = 1));
}
