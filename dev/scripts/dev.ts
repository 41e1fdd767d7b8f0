import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import QRCode from 'qrcode';
import * as z from 'zod';

import { runSchedules } from '../client/control';
import { seedDemoTown } from '../demoTown/seedDemoTown';
import { assertPortFree } from './prerequisites';
import { runCommand, runScript } from './runScript';
import { startEmulators } from './startEmulators';

const METRO_PORT = 8081;
const SCHEDULE_INTERVAL_MS = 60_000;

const modeSchema = z.enum(['preview', 'phone', 'server', 'emulators']);

function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('This machine has no address on a local network.');
  return address;
}

async function printPhoneInstructions(lanAddress: string): Promise<void> {
  const metroUrl = `http://${lanAddress}:${METRO_PORT}`;
  const link = `machikagi://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
  console.log(await QRCode.toString(link, { type: 'terminal', small: true }));
  console.log(`Scan this code, or open ${metroUrl} in the development build.`);
  console.log('The Auth and Functions emulators are open to everyone on the local network.');
}

function runMetro(directory: string, args: string[], env: Record<string, string>): Promise<void> {
  return runCommand('expo', ['start', directory, `--port=${METRO_PORT}`, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env,
  });
}

runScript(async () => {
  const mode = modeSchema.parse(parseArgs({ allowPositionals: true }).positionals[0]);
  const lanAddress = mode === 'phone' ? getLanAddress() : undefined;
  if (mode === 'preview' || mode === 'phone') await assertPortFree(METRO_PORT, 'Metro');

  const emulators = await startEmulators({
    hasFunctions: true,
    isOpenToLan: mode === 'phone',
    isInteractive: true,
  });
  if (mode !== 'emulators') {
    console.log('Creating the demo town');
    await seedDemoTown(lanAddress);
    // The Functions emulator ignores schedules.
    setInterval(() => runSchedules().catch(console.error), SCHEDULE_INTERVAL_MS);
  }
  console.log(mode === 'emulators' ? 'Emulators ready' : 'Server ready');

  const processes: Promise<void>[] = [emulators.waitForExit()];
  if (mode === 'preview') {
    console.log(`Preview: http://localhost:${METRO_PORT}`);
    processes.push(runMetro('dev/preview', ['--web', '--localhost'], { BROWSER: 'none' }));
  }
  if (lanAddress) {
    await printPhoneInstructions(lanAddress);
    const env = { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress };
    processes.push(runMetro('dev/phone', ['--dev-client', '--lan'], env));
  }
  await Promise.race(processes);
});
