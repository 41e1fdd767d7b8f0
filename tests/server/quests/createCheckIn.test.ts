import { setClock } from '@dev/client/control';
import { checkInAtSpot } from '@dev/client/quests';

import { createMember } from '../../support/builders/members';
import {
  createSpot,
  disableQuest,
  getCoordinatesAt,
  QUEST_NOON,
} from '../../support/builders/quests';
import { callAsTown } from '../../support/builders/town';
import { findCollectionsContaining } from '../../support/serverDocuments';
import { readRowAmounts, readRows } from '../../support/serverLedger';

let member;
let spot;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
  spot = await createSpot({ name: 'Clock Tower' });
});

it('grants one key and names the spot in the row', async () => {
  await checkInAtSpot(member, spot);

  expect(await readRows(member)).toMatchObject([
    { currency: 'keys', type: 'town', amount: 1, label: 'Clock Tower', refId: spot.id },
  ]);
});

it('refuses a second check-in on the same day', async () => {
  await checkInAtSpot(member, spot);

  await expect(checkInAtSpot(member, spot)).rejects.toMatchObject({
    status: 409,
    text: 'Already checked in today.',
  });
});

it('allows the spot again at midnight in Japan', async () => {
  await checkInAtSpot(member, spot);
  await setClock('2027-03-02T00:00:00+09:00');

  expect((await checkInAtSpot(member, spot)).wallet.keys).toBe(2);
});

it("does not count another member's check-in", async () => {
  await checkInAtSpot(await createMember(), spot);

  expect((await checkInAtSpot(member, spot)).wallet.keys).toBe(1);
});

it('accepts a position on the radius with an accuracy of 100 m', async () => {
  const position = { ...getCoordinatesAt(100), accuracyM: 100 };

  expect((await checkInAtSpot(member, spot, position)).wallet.keys).toBe(1);
});

it.each([
  [101, 'You are 101 m away. Come within 100 m to check in.'],
  [1_240, 'You are 1.2 km away. Come within 100 m to check in.'],
])('refuses a position %i m away and states the distance', async (distanceM, text) => {
  await expect(checkInAtSpot(member, spot, getCoordinatesAt(distanceM))).rejects.toMatchObject({
    reason: 'spot_too_far',
    text,
  });
});

it("uses the spot's own radius", async () => {
  const wideSpot = await createSpot({ radiusM: 300 });

  expect((await checkInAtSpot(member, wideSpot, getCoordinatesAt(250))).wallet.keys).toBe(1);
});

it('refuses an accuracy worse than 100 m', async () => {
  await expect(checkInAtSpot(member, spot, { accuracyM: 100.1 })).rejects.toMatchObject({
    reason: 'accuracy_too_low',
  });
});

it.each([{ lat: 91 }, { lng: -181 }, { accuracyM: -1 }, { accuracyM: null }, { spotId: 'a/b' }])(
  'refuses %j as invalid',
  async (fields) => {
    await expect(checkInAtSpot(member, spot, fields)).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  },
);

it('refuses a deactivated spot', async () => {
  await callAsTown('POST', `/v1/spots/${spot.id}/deactivate`);

  await expect(checkInAtSpot(member, spot)).rejects.toMatchObject({ reason: 'spot_not_found' });
});

it('refuses while the quest is disabled', async () => {
  await disableQuest('town');

  await expect(checkInAtSpot(member, spot)).rejects.toMatchObject({ reason: 'quest_disabled' });
});

it('answers a repeated key with the first result, whatever the position', async () => {
  await checkInAtSpot(member, spot, { idempotencyKey: 'key-1' });

  const repeatedFields = { idempotencyKey: 'key-1', ...getCoordinatesAt(500) };

  expect((await checkInAtSpot(member, spot, repeatedFields)).wallet.keys).toBe(1);
});

it('refuses a key that was used for another spot', async () => {
  await checkInAtSpot(member, spot, { idempotencyKey: 'key-1' });

  await expect(
    checkInAtSpot(member, await createSpot(), { idempotencyKey: 'key-1' }),
  ).rejects.toMatchObject({ reason: 'idempotency_key_reused' });
});

it('grants one key for concurrent check-ins at one spot', async () => {
  await Promise.allSettled([1, 2, 3].map(() => checkInAtSpot(member, spot)));

  expect(await readRowAmounts(member)).toEqual([1]);
});

it('does not store the position', async () => {
  await checkInAtSpot(member, spot, { lat: 36.312777, lng: 137.895333 });

  expect(await findCollectionsContaining('36.3127')).toEqual([]);
  expect(await findCollectionsContaining('137.8953')).toEqual([]);
});
