import { memberNumberSchema } from '@contract/memberNumber';
import { signInWithCustomToken, signInWithPassword, signUp } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { startMemberSession } from '@dev/client/members';

import { createMember, getWallet } from '../../support/builders/members';
import { createLogin, getTownOperator } from '../../support/builders/operators';
import { getAuthTimeSecondsAgo, replaceClaims } from '../../support/builders/tokens';

const FRESH_SIGN_IN_REQUIRED = { status: 401, reason: 'fresh_sign_in_required' };

function startSession(caller, idempotencyKey = 'key') {
  return callFunction(caller, 'startSession', { idempotencyKey });
}

async function moveToAnotherPhone(member) {
  return startMemberSession(await signInWithPassword(member));
}

it('gives a new member a number with a valid check digit', async () => {
  const { memberNumber } = await createMember();

  expect(memberNumberSchema.parse(memberNumber)).toBe(memberNumber);
});

it('gives a second phone the same wallet', async () => {
  const member = await createMember({ points: 120 });

  expect(await getWallet(await moveToAnotherPhone(member))).toEqual({ points: 120, keys: 0 });
});

it('refuses the first phone after the move', async () => {
  const member = await createMember();

  await moveToAnotherPhone(member);

  await expect(getWallet(member)).rejects.toMatchObject({
    status: 401,
    reason: 'session_replaced',
  });
});

it('keeps the session when the call is repeated with the same key', async () => {
  const signIn = await signUp(createLogin());
  const session = await signInWithCustomToken((await startSession(signIn)).customToken);

  await startSession(signIn);

  expect(await getWallet(session)).toEqual({ points: 0, keys: 0 });
});

it('does not turn a session into a fresh token', async () => {
  await expect(startSession(await createMember())).rejects.toMatchObject(FRESH_SIGN_IN_REQUIRED);
});

it('refuses a password sign-in that is more than 10 minutes old', async () => {
  const signIn = await signUp(createLogin());
  const staleSignIn = replaceClaims(signIn, { auth_time: getAuthTimeSecondsAgo(601) });

  await expect(startSession(staleSignIn)).rejects.toMatchObject(FRESH_SIGN_IN_REQUIRED);
});

it('refuses a password sign-in that is older than that of the current session', async () => {
  const signIn = await signUp(createLogin());
  await startSession(replaceClaims(signIn, { auth_time: getAuthTimeSecondsAgo(-60) }), 'later');

  await expect(startSession(signIn)).rejects.toMatchObject(FRESH_SIGN_IN_REQUIRED);
});

it("refuses an operator's account", async () => {
  await expect(startSession(await getTownOperator())).rejects.toMatchObject({
    status: 403,
    reason: 'operator_account',
  });
});

it('refuses the session after endSession', async () => {
  const member = await createMember();

  await callFunction(member, 'endSession', {});

  await expect(getWallet(member)).rejects.toMatchObject({ status: 401, reason: 'session_ended' });
});
