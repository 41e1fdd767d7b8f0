import { signInWithPassword } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock, updateStandInState } from '@dev/client/control';
import { smsChallenges } from '@functions/sms/smsChallenges';

import {
  createTwoStepMember,
  getSmsRecipients,
  PHONE_E164,
  PHONE_NUMBER,
  requestCode,
  verifyCode,
} from '../../support/builders/account';
import { createMember } from '../../support/builders/members';
import { updateSettings } from '../../support/builders/town';
import { findCollectionsContaining } from '../../support/serverDocuments';
import { hideLoggedErrors } from '../errorLog';

const MINUTE_MS = 60_000;
const BRITISH_MOBILE_NUMBER = '+44 7400 123456';

function startEnabling(member, phoneNumber = PHONE_NUMBER) {
  return callFunction(member, 'smsStart', { purpose: 'enable', phoneNumber });
}

/** Sends each code to another number, so that only the account's limit applies. */
async function sendCodes(member, codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await startEnabling(member, `090-1234-000${index}`);
  }
}

async function exhaustNumberQuota() {
  for (let index = 0; index < 5; index += 1) await startEnabling(await createMember());
}

let member;

beforeEach(async () => {
  await setClock('2027-03-01T09:00:00+09:00');
  member = await createMember();
});

describe('phone number', () => {
  it.each([
    '090-1234-5678',
    '09012345678',
    '０９０－１２３４－５６７８',
    '090ー1234ー5678',
    ' 090 (1234) 5678 ',
    '+81 90 1234 5678',
    '+81 (0)90 1234 5678',
  ])('reads "%s" as the same number', async (phoneNumber) => {
    expect(await startEnabling(member, phoneNumber)).toEqual({
      phoneLastDigits: '5678',
      resendDelaySeconds: 60,
    });
    expect(await getSmsRecipients()).toEqual([PHONE_E164]);
  });

  it.each([
    ['a landline', '03-1234-5678', 'phone_number_invalid'],
    ['a short number', '090-1234-567', 'phone_number_invalid'],
    ['letters', 'call me', 'invalid_input'],
    ['a foreign number', BRITISH_MOBILE_NUMBER, 'phone_country_unsupported'],
  ])('refuses %s', async (_name, phoneNumber, reason) => {
    await expect(startEnabling(member, phoneNumber)).rejects.toMatchObject({ status: 400, reason });
  });

  it('refuses to enable without a number', async () => {
    await expect(requestCode(member, 'enable')).rejects.toMatchObject({
      reason: 'phone_number_invalid',
    });
  });

  it('keeps a refused number out of the error', async () => {
    const error = await startEnabling(member, '0312345678').catch((refusal) => refusal);

    expect(error.message).not.toContain('12345678');
  });

  it('accepts a country that the town has allowed', async () => {
    await updateSettings({ smsCountries: ['JP', 'GB'] });

    await startEnabling(member, BRITISH_MOBILE_NUMBER);

    expect(await getSmsRecipients()).toEqual(['+447400123456']);
  });

  it.each(['signIn', 'disable'])('sends a %s code only to the stored number', async (purpose) => {
    const owner = await createTwoStepMember();
    const caller = purpose === 'signIn' ? await signInWithPassword(owner) : owner;

    await requestCode(caller, purpose, '080-9999-0000');

    expect(await getSmsRecipients()).toEqual([PHONE_E164, PHONE_E164]);
  });

  it('refuses a second number while two-step is on', async () => {
    await expect(startEnabling(await createTwoStepMember(), '080-9999-0000')).rejects.toMatchObject(
      {
        reason: 'two_step_already_on',
      },
    );
  });
});

it('stores a hash instead of the code', async () => {
  const code = await requestCode(member, 'enable', PHONE_NUMBER);

  expect((await smsChallenges.get()).docs[0].data().codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(await findCollectionsContaining(`"${code}"`)).toEqual([]);
});

it('refuses a sign-in code while two-step is off', async () => {
  await expect(requestCode(await signInWithPassword(member), 'signIn')).rejects.toMatchObject({
    reason: 'two_step_off',
  });
});

describe('limits', () => {
  it('sends nothing for a repeat within the resend delay', async () => {
    await startEnabling(member);
    await advanceClock(59_000);

    expect(await startEnabling(member)).toMatchObject({ resendDelaySeconds: 1 });
    expect(await getSmsRecipients()).toHaveLength(1);
  });

  it('sends another code after the resend delay', async () => {
    await startEnabling(member);
    await advanceClock(MINUTE_MS);

    await startEnabling(member);

    expect(await getSmsRecipients()).toHaveLength(2);
  });

  it("refuses an account's sixth code in an hour, and says when to try again", async () => {
    await sendCodes(member, 5);

    await expect(startEnabling(member)).rejects.toMatchObject({
      status: 429,
      text: 'Too many codes were sent. Please try again after 3/1 10:00 (Japan time).',
    });
  });

  it("refuses an account's eleventh code in a day", async () => {
    await sendCodes(member, 5);
    await advanceClock(60 * MINUTE_MS);
    await sendCodes(member, 5);
    await advanceClock(60 * MINUTE_MS);

    await expect(startEnabling(member)).rejects.toMatchObject({
      text: expect.stringContaining('3/2 9:00'),
    });
  });

  it('holds the limit against concurrent requests', async () => {
    await sendCodes(member, 4);

    await Promise.allSettled(
      ['080-1234-0001', '080-1234-0002', '080-1234-0003'].map((phoneNumber) =>
        startEnabling(member, phoneNumber),
      ),
    );

    expect(await getSmsRecipients()).toHaveLength(5);
  });

  it("refuses a number's sixth code in an hour, whichever account asks", async () => {
    await exhaustNumberQuota();

    await expect(startEnabling(member)).rejects.toMatchObject({ reason: 'sms_limit_reached' });
  });

  it("lets a number's owner sign in after strangers have used up its limit", async () => {
    const owner = await createTwoStepMember();
    await advanceClock(60 * MINUTE_MS);
    await exhaustNumberQuota();

    await requestCode(await signInWithPassword(owner), 'signIn');

    expect(await getSmsRecipients()).toHaveLength(7);
  });
});

describe('gateway failure', () => {
  beforeEach(() => hideLoggedErrors('isSmsFailing=true'));

  async function failToSend() {
    await updateStandInState({ isSmsFailing: true });
    const error = await startEnabling(member).catch((failure) => failure);
    await updateStandInState({ isSmsFailing: false });
    return error;
  }

  it('is a 500 without refusal details', async () => {
    expect(await failToSend()).toMatchObject({ status: 500, reason: undefined });
  });

  it('does not count towards the limit', async () => {
    await sendCodes(member, 4);
    await failToSend();

    await startEnabling(member);

    expect(await getSmsRecipients()).toHaveLength(5);
  });

  it('leaves no code to guess', async () => {
    await failToSend();

    expect((await smsChallenges.get()).size).toBe(0);
  });

  it('leaves the previous code valid', async () => {
    const code = await requestCode(member, 'enable', PHONE_NUMBER);
    await advanceClock(MINUTE_MS);
    await failToSend();

    expect(await verifyCode(member, 'enable', code)).toEqual({});
  });
});
