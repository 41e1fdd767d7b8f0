import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

// Without these, the Google and Expo tools contact hosts outside this machine.
Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

const cleanups: (() => Promise<unknown>)[] = [];
let shutdown: Promise<never> | undefined;

/** Registers work for the end of the script. */
export function addCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.push(cleanup);
}

function shutDown(exitCode: number): Promise<never> {
  shutdown ??= (async () => {
    // All at once: the Firebase CLI quits without cleaning up if it gets the terminal's SIGINT and
    // then this script's more than 100 ms later.
    await Promise.allSettled(cleanups.map((cleanup) => cleanup()));
    return process.exit(exitCode);
  })();
  return shutdown;
}

type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> };

type RunningProcess = {
  child: ChildProcess;
  /** Null if a signal ended the process. */
  exitCode: Promise<number | null>;
  stopProcess(): Promise<void>;
};

/** Starts a process that ends with the script at the latest. `options.env` adds to the script's. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions,
): RunningProcess {
  // The cleanups have already run, so nothing would stop this process.
  if (shutdown) throw new Error(`Cannot start ${command} while the script is ending`);
  const child = spawn(command, args, { ...options, env: { ...process.env, ...options.env } });
  const exitCode = new Promise<number | null>((resolve, reject) =>
    child.once('exit', resolve).once('error', reject),
  );
  async function stopProcess(): Promise<void> {
    // SIGINT lets the Firebase CLI stop the Java process that it started.
    if (child.kill('SIGINT')) await exitCode;
  }
  addCleanup(stopProcess);
  return { child, exitCode, stopProcess };
}

/** Runs a command to its end with its output shown, and throws if it fails. */
export async function runCommand(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const exitCode = await startProcess(command, args, { stdio: 'inherit', ...options }).exitCode;
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} ended with code ${exitCode}`);
}

/** Runs `main`, and then the cleanups: on success, on failure and on Ctrl-C. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));
  main().then(
    () => shutDown(0),
    (error: unknown) => {
      if (!shutdown) console.error(error instanceof Error ? error.message : error);
      return shutDown(1);
    },
  );
}
