import { signInWithPassword } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';
import { payShop, signUpMember, startMemberSession } from '@dev/client/members';
import { auth, firestore } from '@functions/database/firestore';
import { questDays } from '@functions/quests/questDays';
import { findAuthUser } from '@functions/sessions/passwordSignIn';
import { users } from '@functions/sessions/users';

import { createTwoStepMember, PHONE_E164, requestCode } from '../../support/builders/account';
import { createExchangeItem, exchangePoints, handOverOrder } from '../../support/builders/exchange';
import { refundPayment } from '../../support/builders/finance';
import { createMember, creditPoints, getWallet } from '../../support/builders/members';
import { createNotice, registerDevice } from '../../support/builders/notices';
import { getTownOperator } from '../../support/builders/operators';
import { createAdvert, earnKeys, QUEST_NOON, reportSteps } from '../../support/builders/quests';
import { createSurvey, submitSurvey } from '../../support/builders/surveys';
import { getAuthTimeSecondsAgo } from '../../support/builders/tokens';
import { createShop } from '../../support/builders/town';
import { findCollectionsContaining } from '../../support/serverDocuments';
import { readRowAmounts, readRows, readWallet } from '../../support/serverLedger';
import { hideLoggedErrors } from '../errorLog';

const SURVEY_FREE_TEXT = 'More benches';

function deleteAccount(member) {
  return callFunction(member, 'deleteAccount', {});
}

async function createMemberWithEveryDocument() {
  await setClock(QUEST_NOON);
  const member = await createTwoStepMember();
  await registerDevice(member, { pushToken: 'personal-push-token' });
  await creditPoints(member, 1000);
  await payShop(member, await createShop(), 100);
  await exchangePoints(member, await createExchangeItem());
  await submitSurvey(member, await createSurvey());
  await reportSteps(member, 4000);
  await createAdvert();
  await callFunction(member, 'startAdvertPlayback', { quest: 'video' });
  await callFunction(member, 'openNotice', { noticeId: (await createNotice()).id });
  await callFunction(member, 'updateNotificationSetting', { category: 'shops', isEnabled: false });
  await requestCode(member, 'disable');
  return member;
}

afterEach(() => jest.restoreAllMocks());

it('reports the points, keys and open orders that would be lost', async () => {
  const member = await createMember({ points: 1000 });
  const item = await createExchangeItem({ pricePoints: 300 });
  await earnKeys(member, 1);
  await exchangePoints(member, item);
  await handOverOrder((await exchangePoints(member, item)).order);

  expect(await callFunction(member, 'getAccount', {})).toMatchObject({
    wallet: { points: 400, keys: 1 },
    openOrderCount: 1,
  });
});

it('closes the wallet with adjustment rows that keep the ledger balanced', async () => {
  const member = await createMember({ points: 500 });
  await earnKeys(member, 1);

  await deleteAccount(member);

  expect(await readWallet(member)).toEqual({ points: 0, keys: 0 });
  expect(await readRows(member)).toMatchObject([
    { currency: 'points', amount: 500 },
    { currency: 'keys', amount: 1 },
    { currency: 'points', amount: -500, type: 'adjustment' },
    { currency: 'keys', amount: -1, type: 'adjustment' },
  ]);
});

it('writes no row for an empty wallet', async () => {
  const member = await createMember();

  await deleteAccount(member);

  expect(await readRows(member)).toEqual([]);
});

it('leaves no personal data in any collection', async () => {
  const member = await createMemberWithEveryDocument();
  const personalData = [member.email, PHONE_E164, SURVEY_FREE_TEXT, 'personal-push-token'];
  const findPersonalData = () => Promise.all(personalData.map(findCollectionsContaining));
  expect(await findPersonalData()).not.toContainEqual([]);

  await deleteAccount(member);

  expect(await findPersonalData()).toEqual([[], [], [], []]);
});

it("keeps the uid only in the tombstone and the ledger's records", async () => {
  const member = await createMemberWithEveryDocument();

  await deleteAccount(member);

  expect(await findCollectionsContaining(member.uid)).toEqual([
    'eventCredits',
    'idempotencyRecords',
    'ledgerRows',
    'memberNumbers',
    'users',
    'wallets',
  ]);
});

it("keeps another member's documents", async () => {
  const otherMember = await createMemberWithEveryDocument();
  const expectedCollections = await findCollectionsContaining(otherMember.uid);

  await deleteAccount(await createMember());

  expect(await findCollectionsContaining(otherMember.uid)).toEqual(expectedCollections);
});

it('deletes more documents than one page holds', async () => {
  const member = await createMember();
  const batch = firestore.batch();
  for (let index = 0; index < 401; index += 1) {
    batch.create(questDays.doc(), { memberId: member.uid });
  }
  await batch.commit();

  await deleteAccount(member);

  expect((await questDays.count().get()).data().count).toBe(0);
});

it('frees the e-mail address for a new, empty account', async () => {
  const member = await createMember({ points: 500 });
  await deleteAccount(member);

  expect(await getWallet(await signUpMember(member))).toEqual({ points: 0, keys: 0 });
});

it('refuses a session older than 10 minutes', async () => {
  const member = await createMember({ points: 500 });
  await users.doc(member.uid).update({ 'session.authTimeSeconds': getAuthTimeSecondsAgo(601) });

  await expect(deleteAccount(member)).rejects.toMatchObject({ reason: 'fresh_sign_in_required' });
  expect(await getWallet(member)).toEqual({ points: 500, keys: 0 });
});

describe('the tombstone', () => {
  let member;
  let receipt;

  beforeEach(async () => {
    member = await createMember({ points: 500 });
    ({ receipt } = await payShop(member, await createShop(), 100));
    await deleteAccount(member);
  });

  it('refuses the session', async () => {
    await expect(getWallet(member)).rejects.toMatchObject({ reason: 'account_deleted' });
  });

  it('refuses a credit', async () => {
    await expect(creditPoints(member, 100)).rejects.toMatchObject({ reason: 'account_deleted' });
  });

  it('refuses a refund', async () => {
    await expect(refundPayment(await getTownOperator(), receipt, 100)).rejects.toMatchObject({
      reason: 'account_deleted',
    });
  });
});

describe('after a crash before the Auth user is deleted', () => {
  let member;

  beforeEach(async () => {
    member = await createMember({ points: 500 });
    hideLoggedErrors('Simulated crash');
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Simulated crash'));
    await expect(deleteAccount(member)).rejects.toMatchObject({ status: 500 });
  });

  it('a repeat finishes the deletion without a second adjustment', async () => {
    await deleteAccount(member);

    expect(await findAuthUser(member.uid)).toBeUndefined();
    expect(await readRowAmounts(member)).toEqual([500, -500]);
  });

  it('a sign-in is refused and finishes the deletion', async () => {
    await expect(startMemberSession(await signInWithPassword(member))).rejects.toMatchObject({
      reason: 'account_deleted',
    });
    expect(await findAuthUser(member.uid)).toBeUndefined();
  });
});
