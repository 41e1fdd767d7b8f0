import { context } from 'esbuild';
import { readFile, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { PROJECT_ID } from '../client/addresses';
import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT } from '../emulatorConfig';
import { getServerBuildOptions } from './buildServer';
import { assertEmulatorTools, assertPortFree } from './prerequisites';
import { addCleanup, startProcess } from './runScript';

const PORTS = { auth: AUTH_PORT, firestore: FIRESTORE_PORT, functions: FUNCTIONS_PORT };
const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const ERROR_LINE_COUNT = 20;

// The functions' output, the CLI's errors, and the links that Auth would send by e-mail.
const LOG_LINE = /^>|^⬢|\/emulator\/action/;
const NOISE_LINE = /"severity":"DEBUG"|Debugger listening|docs\/inspector|Java version/;

type EmulatorOptions = {
  /** False starts only Auth and Firestore. */
  hasFunctions: boolean;
  /** Lets a phone on the local network reach Auth and Functions. */
  isOpenToLan?: boolean;
  /** Rebuilds the server on each change, and prints its logs and Auth's e-mail links. */
  isInteractive?: boolean;
};

export type Emulators = {
  stopProcess(): Promise<void>;
  /** Rejects when the emulators end. */
  waitForExit(): Promise<never>;
};

/** The CLI takes a host only from its config file. */
async function writeLanConfig(): Promise<string> {
  const config = JSON.parse(await readFile(CONFIG_PATH, 'utf8'));
  config.emulators.auth.host = '0.0.0.0';
  config.emulators.functions.host = '0.0.0.0';
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

/** The Functions emulator reloads the bundle whenever it changes. */
async function buildDevServer(shouldWatch: boolean): Promise<void> {
  const builder = await context({
    ...getServerBuildOptions('development'),
    inject: ['dev/scripts/disableKeepAlive.ts'],
  });
  addCleanup(() => builder.dispose());
  await builder.rebuild();
  if (shouldWatch) await builder.watch();
}

export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { hasFunctions, isOpenToLan, isInteractive = false } = options;
  const emulators = Object.entries(PORTS).filter(([name]) => hasFunctions || name !== 'functions');
  assertEmulatorTools();
  for (const [name, port] of emulators) await assertPortFree(port, `${name} emulator`);
  if (hasFunctions) await buildDevServer(isInteractive);

  const names = emulators.map(([name]) => name);
  console.log(`Starting the emulators: ${names.join(', ')}`);
  const { child, exitCode, stopProcess } = startProcess(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${isOpenToLan ? await writeLanConfig() : CONFIG_PATH}`,
      `--only=${names.join(',')}`,
      // Otherwise each function gets processes of its own, which takes gigabytes and minutes.
      ...(hasFunctions ? ['--inspect-functions'] : []),
    ],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      // With CI set, the CLI does not fetch its message of the day.
      env: { CI: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    },
  );

  let recentLines: string[] = [];
  const waitForExit = async (): Promise<never> => {
    await exitCode;
    throw new Error(`The emulators stopped:\n${recentLines.join('\n')}`);
  };
  const ready = new Promise<void>((resolve, reject) => {
    if (!child.stdout) throw new Error('Expected the output of the Firebase CLI to be piped');
    createInterface(child.stdout).on('line', (styledLine) => {
      const line = stripVTControlCharacters(styledLine);
      recentLines = [...recentLines, line].slice(-ERROR_LINE_COUNT);
      if (isInteractive && LOG_LINE.test(line) && !NOISE_LINE.test(line)) console.log(line);
      // The CLI reports that it is ready even when the functions did not load.
      if (line.includes('Failed to load function')) reject(new Error(recentLines.join('\n')));
      if (line.includes('All emulators ready')) resolve();
    });
  });
  await Promise.race([ready, waitForExit()]);
  return { stopProcess, waitForExit };
}
