import { signInWithPassword } from '@dev/client/auth';
import { callUnchecked } from '@dev/client/callables';
import functions from '@dev/functions/index';

import {
  callSupportRoute,
  createTwoStepMember,
  requestCode,
  verifyCode,
} from '../../support/builders/account';
import { SAMPLE_REQUESTS } from './sampleRequests';

// `getTown` is public, and `startSession` takes the password token by design.
const CALLABLES_WITHOUT_SESSION = ['getTown', 'startSession'];

const memberCallableNames = Object.keys(functions).filter(
  (name) => functions[name].__endpoint.callableTrigger && !CALLABLES_WITHOUT_SESSION.includes(name),
);

/** Calls every member callable, and returns those that do not refuse with `expectedReason`. */
async function findUnguardedCallables(caller, expectedReason) {
  const unguarded = [];
  for (const name of memberCallableNames) {
    const reason = await callUnchecked(caller, name, SAMPLE_REQUESTS[name]).then(
      () => 'accepted',
      (error) => error.reason,
    );
    if (reason !== expectedReason) unguarded.push({ name, reason });
  }
  return unguarded;
}

it('has a sample request for every exported member callable', () => {
  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual([...memberCallableNames].sort());
});

describe('every member callable', () => {
  let member;

  beforeEach(async () => {
    member = await createTwoStepMember({ points: 500 });
  });

  it('refuses a call without a token', async () => {
    expect(await findUnguardedCallables(null, 'token_missing')).toEqual([]);
  });

  it('refuses a password-only token', async () => {
    const signIn = await signInWithPassword(member);

    expect(await findUnguardedCallables(signIn, 'session_required')).toEqual([]);
  });

  it('refuses a replaced session', async () => {
    const signIn = await signInWithPassword(member);
    await verifyCode(signIn, 'signIn', await requestCode(signIn, 'signIn'));

    expect(await findUnguardedCallables(member, 'session_replaced')).toEqual([]);
  });

  it('refuses an ended session', async () => {
    await callSupportRoute(member, 'end-session');

    expect(await findUnguardedCallables(member, 'session_ended')).toEqual([]);
  });

  it('refuses a frozen account', async () => {
    await callSupportRoute(member, 'freeze');

    expect(await findUnguardedCallables(member, 'account_frozen')).toEqual([]);
  });
});
