import { signInWithPassword } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { payShop, startMemberSession } from '@dev/client/members';
import { auth } from '@functions/database/firestore';
import { devices } from '@functions/push/devices';
import { GrpcStatus, Transaction } from 'firebase-admin/firestore';

import { callSupportRoute, createTwoStepMember, PHONE_E164 } from '../../support/builders/account';
import { createMember, getWallet } from '../../support/builders/members';
import { callAsTown, createShop } from '../../support/builders/town';
import { findAuditEntries } from '../../support/serverDocuments';

const NEW_EMAIL = 'corrected@example.jp';

function searchMembers(search) {
  return callAsTown('POST', '/v1/members/search', search);
}

async function signInAgain(login) {
  return startMemberSession(await signInWithPassword(login));
}

function readAuditEntries(member) {
  return findAuditEntries('targetId', member.memberNumber);
}

let member;

beforeEach(async () => {
  member = await createMember({ points: 500, email: 'hana@example.jp' });
});

afterEach(() => jest.restoreAllMocks());

describe('finding a member', () => {
  it('returns the record for a member number, without the session id', async () => {
    expect(await callAsTown('GET', `/v1/members/${member.memberNumber}`)).toEqual({
      id: member.uid,
      memberNumber: member.memberNumber,
      email: 'hana@example.jp',
      signInEmail: 'hana@example.jp',
      phoneE164: null,
      smsTwoStep: false,
      status: 'active',
      hasSession: true,
      wallet: { points: 500, keys: 0 },
      createdAt: expect.any(String),
    });
  });

  it('answers an unknown member number with 404', async () => {
    await expect(callAsTown('GET', '/v1/members/0000000000')).rejects.toMatchObject({
      status: 404,
      reason: 'member_not_found',
    });
  });

  it('finds an e-mail address as people type it', async () => {
    const { records } = await searchMembers({ email: ' Hana@Example.jp ' });

    expect(records).toMatchObject([{ id: member.uid }]);
  });

  it('finds a phone number as people type it', async () => {
    const owner = await createTwoStepMember();

    const { records } = await searchMembers({ phoneNumber: '０９０－１２３４－５６７８' });

    expect(records).toMatchObject([{ id: owner.uid, phoneE164: PHONE_E164 }]);
  });

  it('refuses a search without a criterion', async () => {
    await expect(searchMembers({})).rejects.toMatchObject({ status: 400 });
  });

  it("pages through the member's own rows, newest first", async () => {
    await createMember({ points: 7 });
    await payShop(member, await createShop(), 300);
    const path = `/v1/members/${member.memberNumber}/history?limit=1`;

    const firstPage = await callAsTown('GET', path);
    const secondPage = await callAsTown('GET', `${path}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.records).toMatchObject([{ amount: -300 }]);
    expect(secondPage).toMatchObject({ records: [{ amount: 500 }], nextCursor: null });
  });
});

describe('freezing', () => {
  beforeEach(() => callSupportRoute(member, 'freeze'));

  it('stops the current phone', async () => {
    await expect(getWallet(member)).rejects.toMatchObject({ reason: 'account_frozen' });
  });

  it('stops a new sign-in', async () => {
    await expect(signInAgain(member)).rejects.toMatchObject({ reason: 'account_frozen' });
  });

  it('gives the same wallet back after unfreezing', async () => {
    await callSupportRoute(member, 'unfreeze');

    expect(await getWallet(await signInAgain(member))).toEqual({ points: 500, keys: 0 });
  });

  it('keeps the lost phone signed out after unfreezing', async () => {
    await callSupportRoute(member, 'unfreeze');

    await expect(getWallet(member)).rejects.toMatchObject({ reason: 'session_ended' });
  });
});

describe('ending the session', () => {
  it('signs the phone out', async () => {
    await callSupportRoute(member, 'end-session');

    await expect(getWallet(member)).rejects.toMatchObject({ reason: 'session_ended' });
  });

  it('removes its push token', async () => {
    await callFunction(member, 'registerDevice', { pushToken: 'token', platform: 'ios' });

    await callSupportRoute(member, 'end-session');

    expect((await devices.get()).size).toBe(0);
  });
});

it('lets the password sign in after two-step is switched off', async () => {
  const owner = await createTwoStepMember();

  await callSupportRoute(owner, 'disable-two-step');

  expect(await signInAgain(owner)).toMatchObject({ memberNumber: owner.memberNumber });
});

describe('correcting the e-mail address', () => {
  it('lets the member sign in with the new address', async () => {
    await callSupportRoute(member, 'correct-email', { email: NEW_EMAIL });

    expect(await signInAgain({ ...member, email: NEW_EMAIL })).toMatchObject({ uid: member.uid });
  });

  it("refuses another account's address, and audits nothing", async () => {
    await createMember({ email: NEW_EMAIL });

    await expect(
      callSupportRoute(member, 'correct-email', { email: NEW_EMAIL }),
    ).rejects.toMatchObject({ status: 409, reason: 'member_email_in_use' });
    expect(await readAuditEntries(member)).toEqual([]);
  });

  it('asks for a restore first when the sign-in is gone', async () => {
    await auth.deleteUser(member.uid);

    await expect(
      callSupportRoute(member, 'correct-email', { email: NEW_EMAIL }),
    ).rejects.toMatchObject({ reason: 'sign_in_missing' });
  });
});

describe('restoring the sign-in', () => {
  it('opens the same wallet once the member has chosen a password', async () => {
    await auth.deleteUser(member.uid);

    await callSupportRoute(member, 'restore-sign-in');

    await auth.updateUser(member.uid, { password: member.password });
    expect(await getWallet(await signInAgain(member))).toEqual({ points: 500, keys: 0 });
  });

  it('succeeds when Firestore repeats the transaction', async () => {
    await auth.deleteUser(member.uid);
    const contentionError = Object.assign(new Error('Contention'), { code: GrpcStatus.ABORTED });
    jest.spyOn(Transaction.prototype, 'commit').mockRejectedValueOnce(contentionError);

    const record = await callSupportRoute(member, 'restore-sign-in', { email: NEW_EMAIL });

    expect(record).toMatchObject({ email: NEW_EMAIL, signInEmail: NEW_EMAIL });
  });

  it('refuses while the sign-in exists', async () => {
    await expect(callSupportRoute(member, 'restore-sign-in')).rejects.toMatchObject({
      reason: 'sign_in_exists',
    });
  });
});

describe.each([
  ['freeze', {}],
  ['unfreeze', {}],
  ['end-session', {}],
  ['disable-two-step', {}],
  ['correct-email', { email: NEW_EMAIL }],
  ['restore-sign-in', { email: NEW_EMAIL }],
])('%s', (action, fields) => {
  it('needs a reason', async () => {
    await expect(
      callSupportRoute(member, action, { ...fields, reason: ' ' }),
    ).rejects.toMatchObject({ status: 400, field: 'reason' });
  });

  it('is audited with its reason and no personal data', async () => {
    if (action === 'restore-sign-in') await auth.deleteUser(member.uid);

    await callSupportRoute(member, action, { ...fields, reason: 'Lost phone' });

    expect(await readAuditEntries(member)).toEqual([
      expect.objectContaining({
        action: `POST /v1/members/:memberNumber/${action}`,
        reason: 'Lost phone',
        details: {},
      }),
    ]);
  });

  it('refuses a deleted account', async () => {
    await callFunction(member, 'deleteAccount', {});

    await expect(callSupportRoute(member, action, fields)).rejects.toMatchObject({
      reason: 'account_deleted',
    });
  });
});
