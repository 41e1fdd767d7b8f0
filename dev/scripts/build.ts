import { build } from 'esbuild';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';

import { PROJECT_ID } from '../client/addresses';
import logins from '../logins.json';
import { getServerBuildOptions } from './buildServer';
import { runCommand, runScript } from './runScript';

const OUTPUT_DIRECTORIES = ['dist', 'functions/lib'];
const DEV_STRINGS = [PROJECT_ID, ...Object.values(logins).flatMap((login) => Object.values(login))];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function isDevSource(source: string): boolean {
  return !source.includes('node_modules') && /^(\.\.\/|\/)*(dev|tests|bench)\//.test(source);
}

async function findDevContent(filePath: string): Promise<string | undefined> {
  const content = await readFile(filePath, 'latin1');
  if (!filePath.endsWith('.map')) return DEV_STRINGS.find((text) => content.includes(text));
  return sourceMapSchema.parse(JSON.parse(content)).sources.find(isDevSource);
}

/** Searches each bundle for the test logins, and each source map for modules from dev/. */
async function assertNoDevContent(directory: string): Promise<void> {
  const names = await readdir(directory, { recursive: true });
  if (!names.some((name) => name.endsWith('.map'))) {
    throw new Error(`${directory} has no source map, so its modules cannot be checked`);
  }
  for (const name of names.filter((candidate) => /\.(js|hbc|map)$/.test(candidate))) {
    const filePath = path.join(directory, name);
    const devContent = await findDevContent(filePath);
    if (devContent) throw new Error(`${filePath} contains development content: ${devContent}`);
  }
}

runScript(async () => {
  await rm('functions/lib', { recursive: true, force: true });
  await build({ ...getServerBuildOptions('production'), sourcemap: 'external' });
  await runCommand('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps=true',
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ]);
  for (const directory of OUTPUT_DIRECTORIES) await assertNoDevContent(directory);
  console.log(`Built ${OUTPUT_DIRECTORIES.join(' and ')}, with nothing from dev/ in them`);
});
