import { runCommand, runScript } from './runScript';
import { startEmulators } from './startEmulators';

/** Runs a TypeScript file, with its arguments, against the Auth and Firestore emulators. */
runScript(async () => {
  await startEmulators({ hasFunctions: false });
  await runCommand('node', ['--import', 'tsx', ...process.argv.slice(2)]);
});
