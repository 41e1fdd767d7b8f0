import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { addresses, PROJECT_ID } from '@dev/client/addresses';
import { callAdmin } from '@dev/client/admin';
import { signInWithPassword } from '@dev/client/auth';
import { requestJson } from '@dev/client/http';

import { getTownOperator } from '../../support/builders/operators';

const LOGIN = { email: 'office@example.jp', password: 'chosen-password' };
const COMMAND_ARGUMENTS = ['--project', PROJECT_ID, '--email', LOGIN.email];

/** The command inherits the emulators' addresses, but must take the project from its argument. */
function runCommand(commandArguments) {
  const env = { ...process.env, GCLOUD_PROJECT: undefined, FIREBASE_CONFIG: undefined };
  const npmArguments = ['run', '--silent', 'create-first-operator', '--', ...commandArguments];
  return promisify(execFile)('npm', npmArguments, { env });
}

function setPasswordByLink(link, newPassword) {
  const url = `${addresses.auth}/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=demo`;
  const oobCode = new URL(link).searchParams.get('oobCode');
  return requestJson(url, { method: 'POST', body: { oobCode, newPassword } });
}

it('creates an audited town operator, who sets a password at the printed link', async () => {
  const { stdout } = await runCommand(COMMAND_ARGUMENTS);
  await setPasswordByLink(stdout.trim().split('\n').at(-1), LOGIN.password);

  const { records } = await callAdmin(await signInWithPassword(LOGIN), 'GET', '/v1/audit-log');

  expect(records).toMatchObject([{ action: 'create-first-operator', operatorEmail: LOGIN.email }]);
});

it('refuses a project that has a town operator', async () => {
  await getTownOperator();

  await expect(runCommand(COMMAND_ARGUMENTS)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has an active town operator'),
  });
});

it('prints the usage when an argument is missing', async () => {
  await expect(runCommand(['--email', LOGIN.email])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage: npm run create-first-operator'),
  });
});
