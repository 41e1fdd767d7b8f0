import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findOnPath(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
}

export function assertEmulatorTools(): void {
  if (!findOnPath('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
  // macOS has a `java` command even without Java, so the command must also run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(findOnPath).find(Boolean) ??
    MACOS_CHROMIUM_PATHS.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export function assertPortFree(port: number, purpose: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(
        new Error(`Port ${port} (${purpose}) is in use. Stop the process that listens on it.`),
      ),
    );
    server.listen(port, '127.0.0.1', () => server.close(() => resolve()));
  });
}
