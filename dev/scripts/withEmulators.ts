import { runCommand, runScript } from './runScript';
import { startEmulators } from './startEmulators';

/** Runs a TypeScript file, with its arguments, against the Auth and Firestore emulators. */
runScript(async () => {
  await startEmulators({ hasFunctions: false });
  await runCommand('tsx', process.argv.slice(2));
});
