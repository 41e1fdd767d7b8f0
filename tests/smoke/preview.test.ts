import { spawn } from 'node:child_process';
import { once } from 'node:events';

import logins from '@dev/logins.json';
import { launchChromium } from '@dev/scripts/launchChromium';

const PREVIEW_URL = 'http://localhost:8081';
// Starting the emulators and a first Metro build take minutes on a small machine.
const STARTUP_TIMEOUT_MS = 480_000;

let devProcess;
let browser;

function waitForOutput(expectedText) {
  return new Promise((resolve, reject) => {
    let output = '';
    const handleData = (data) => (output += data).includes(expectedText) && resolve();
    devProcess.stdout.on('data', handleData);
    devProcess.stderr.on('data', handleData);
    devProcess.once('exit', () => reject(new Error(`npm run dev ended early:\n${output}`)));
  });
}

beforeAll(async () => {
  // In its own process group, which can be sent SIGINT as a terminal sends it on Ctrl-C.
  const env = { ...process.env, NODE_ENV: undefined };
  devProcess = spawn('npm', ['run', 'dev'], { detached: true, env });
  await waitForOutput(`Waiting on ${PREVIEW_URL}`);
  browser = await launchChromium();
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  if (devProcess.exitCode !== null) return;
  process.kill(-devProcess.pid, 'SIGINT');
  await once(devProcess, 'close');
}, 60_000);

test(
  'a newcomer pays 300 of 500 P in the preview, and sees a ticking clock and then 200 P',
  async () => {
    const page = await browser.newPage({ locale: 'en', viewport: { width: 1280, height: 920 } });
    await page.goto(PREVIEW_URL, { timeout: STARTUP_TIMEOUT_MS });
    const app = page.frameLocator('iframe');
    const pressButton = (name) => app.getByRole('button', { name, exact: true }).last().click();
    const waitForBalance = (text) => app.getByLabel(text).filter({ visible: true }).waitFor();

    await app.getByRole('textbox', { name: 'E-mail address' }).fill(logins.member.email);
    await app.getByRole('textbox', { name: 'Password' }).fill(logins.member.password);
    await pressButton('Sign in');
    await waitForBalance(/^500\sP$/);
    await app.getByRole('tab', { name: 'Pay' }).click();
    await app.getByTestId('camera').waitFor();
    await page.getByRole('button', { name: 'Scan this code' }).click();
    for (const name of ['3', '00', 'Confirm', 'Pay 300 P']) await pressButton(name);

    const clock = app.getByTestId('live-clock');
    const firstTime = await clock.textContent();
    expect(await clock.filter({ hasNotText: firstTime }).textContent()).toMatch(/\d:\d\d:\d\d/);
    await pressButton('Done');
    await waitForBalance(/^200\sP$/);
  },
  STARTUP_TIMEOUT_MS,
);
