import { signInWithCustomToken, signInWithPassword } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock } from '@dev/client/control';
import { enableTwoStep } from '@dev/client/sms';
import { users } from '@functions/sessions/users';

import {
  callSupportRoute,
  createTwoStepMember,
  createWrongCode,
  PHONE_NUMBER,
  requestCode,
  verifyCode,
} from '../../support/builders/account';
import { createMember, getWallet } from '../../support/builders/members';
import { getAuthTimeSecondsAgo, replaceClaims } from '../../support/builders/tokens';

const CODE_LIFETIME_MS = 5 * 60_000;

function getReason(request) {
  return request.then(
    () => 'accepted',
    (error) => error.reason,
  );
}

async function getPhoneLastDigits(member) {
  return (await callFunction(member, 'getAccount', {})).phoneLastDigits;
}

beforeEach(() => setClock('2027-03-01T09:00:00+09:00'));

describe('enabling', () => {
  it('keeps two-step off until the code is verified', async () => {
    const member = await createMember();

    await requestCode(member, 'enable', PHONE_NUMBER);

    expect(await getPhoneLastDigits(member)).toBeNull();
  });

  it('makes startSession ask for a code instead of returning a token', async () => {
    const signIn = await signInWithPassword(await createTwoStepMember());

    expect(await callFunction(signIn, 'startSession', { idempotencyKey: 'key' })).toEqual({
      smsRequired: true,
      phoneLastDigits: '5678',
    });
  });

  it("refuses another member's code", async () => {
    const code = await requestCode(await createMember(), 'enable', PHONE_NUMBER);

    expect(await getReason(verifyCode(await createMember(), 'enable', code))).toBe('sms_code_void');
  });
});

describe('signing in', () => {
  let member;
  let signIn;
  let code;

  beforeEach(async () => {
    member = await createTwoStepMember({ points: 120 });
    signIn = await signInWithPassword(member);
    code = await requestCode(signIn, 'signIn');
  });

  function tryCode(enteredCode) {
    return getReason(verifyCode(signIn, 'signIn', enteredCode));
  }

  it('opens the wallet with the correct code', async () => {
    const { customToken } = await verifyCode(signIn, 'signIn', code);

    expect(await getWallet(await signInWithCustomToken(customToken))).toEqual({
      points: 120,
      keys: 0,
    });
  });

  it('keeps the old phone signed in until the code is verified', async () => {
    await callFunction(signIn, 'startSession', { idempotencyKey: 'key' });

    expect(await getReason(getWallet(member))).toBe('accepted');
  });

  it('replaces the session of the old phone', async () => {
    await tryCode(code);

    expect(await getReason(getWallet(member))).toBe('session_replaced');
  });

  it('refuses a wrong code with the number of tries left', async () => {
    await expect(verifyCode(signIn, 'signIn', createWrongCode(code))).rejects.toMatchObject({
      status: 400,
      text: 'The code is not correct. Tries left: 4.',
    });
  });

  it('accepts the correct code after 4 wrong tries', async () => {
    for (let tryCount = 0; tryCount < 4; tryCount += 1) await tryCode(createWrongCode(code));

    expect(await tryCode(code)).toBe('accepted');
  });

  it('voids the code after 5 wrong tries', async () => {
    for (let tryCount = 0; tryCount < 5; tryCount += 1) await tryCode(createWrongCode(code));

    expect(await tryCode(code)).toBe('sms_code_void');
  });

  it('counts every concurrent wrong try', async () => {
    await tryCode(createWrongCode(code));
    await tryCode(createWrongCode(code));

    const reasons = await Promise.all([1, 2, 3].map(() => tryCode(createWrongCode(code))));

    expect(reasons.sort()).toEqual(['sms_code_void', 'sms_code_wrong', 'sms_code_wrong']);
    expect(await tryCode(code)).toBe('sms_code_void');
  });

  it('accepts a code once, also when two calls race', async () => {
    const reasons = await Promise.all([tryCode(code), tryCode(code)]);

    expect(reasons.sort()).toEqual(['accepted', 'sms_code_void']);
  });

  it.each([
    [CODE_LIFETIME_MS - 1, 'accepted'],
    [CODE_LIFETIME_MS, 'sms_code_void'],
  ])('answers a code that is %d ms old with %s', async (ageMs, expectedReason) => {
    await advanceClock(ageMs);

    expect(await tryCode(code)).toBe(expectedReason);
  });

  it('returns the same session for a repeat with the same idempotencyKey', async () => {
    const first = await verifyCode(signIn, 'signIn', code, 'key');

    const repeat = await verifyCode(signIn, 'signIn', code, 'key');

    for (const { customToken } of [first, repeat]) {
      expect(await getReason(getWallet(await signInWithCustomToken(customToken)))).toBe('accepted');
    }
  });

  it('refuses a password sign-in older than 10 minutes', async () => {
    signIn = replaceClaims(signIn, { auth_time: getAuthTimeSecondsAgo(601) });

    expect(await tryCode(code)).toBe('fresh_sign_in_required');
  });

  it('never turns a session into a fresh token', async () => {
    expect(await getReason(verifyCode(member, 'signIn', code))).toBe('fresh_sign_in_required');
  });

  it('refuses an account that was frozen after the code was sent', async () => {
    await callSupportRoute(member, 'freeze');

    expect(await tryCode(code)).toBe('account_frozen');
  });

  it('refuses a code that went to an earlier number', async () => {
    await callSupportRoute(member, 'disable-two-step');
    await enableTwoStep(member, '080-9999-0000');

    expect(await tryCode(code)).toBe('sms_code_void');
  });

  it('refuses a sign-in code for disabling', async () => {
    expect(await getReason(callFunction(member, 'smsDisable', { code }))).toBe('sms_code_void');
  });

  it('ends a session from before a password reset without waiting for the code', async () => {
    const sessionStart = { 'session.authTimeSeconds': getAuthTimeSecondsAgo(3600) };
    await users.doc(member.uid).update(sessionStart);

    await callFunction(signIn, 'startSession', { idempotencyKey: 'key' });

    expect(await getReason(getWallet(member))).toBe('session_ended');
  });
});

describe('disabling', () => {
  it('forgets the number', async () => {
    const member = await createTwoStepMember();

    await callFunction(member, 'smsDisable', { code: await requestCode(member, 'disable') });

    expect(await getPhoneLastDigits(member)).toBeNull();
  });

  it('keeps two-step on after a wrong code', async () => {
    const member = await createTwoStepMember();
    const code = createWrongCode(await requestCode(member, 'disable'));

    expect(await getReason(callFunction(member, 'smsDisable', { code }))).toBe('sms_code_wrong');
    expect(await getPhoneLastDigits(member)).toBe('5678');
  });
});
