import { callFunction } from '@dev/client/callables';
import { openTreasureBox } from '@dev/client/quests';

import { createMember } from '../../support/builders/members';
import { earnKeys, setNextRandomInts, setPrizes } from '../../support/builders/quests';
import { readRows, readWallet } from '../../support/serverLedger';

let member;

beforeEach(async () => {
  member = await createMember();
  await earnKeys(member, 1);
  await setPrizes([
    { points: 500, weight: 1 },
    { points: 10, weight: 9 },
    { points: 0, weight: 90 },
  ]);
});

async function getPrizeTableId() {
  return (await callFunction(member, 'getTreasureBox', {})).prizeTable.id;
}

it.each([
  [0, 500],
  [1, 10],
  [9, 10],
  [10, 0],
  [99, 0],
])('with the random integer %i awards %i points', async (randomInt, prizePoints) => {
  await setNextRandomInts(randomInt);

  expect(await openTreasureBox(member)).toEqual({
    prizePoints,
    wallet: { points: prizePoints, keys: 0 },
  });
});

it('writes one row for the key and one for the prize', async () => {
  await setNextRandomInts(1);

  await openTreasureBox(member);

  expect((await readRows(member)).slice(1)).toMatchObject([
    { currency: 'keys', type: 'lottery_spend', amount: -1 },
    { currency: 'points', type: 'lottery_win', amount: 10 },
  ]);
});

it('writes no point row for no prize', async () => {
  await setNextRandomInts(99);

  await openTreasureBox(member);

  expect((await readRows(member)).map((row) => row.type)).toEqual(['town', 'lottery_spend']);
});

it('refuses a member without keys', async () => {
  await expect(openTreasureBox(await createMember({ points: 100 }))).rejects.toMatchObject({
    reason: 'insufficient_keys',
  });
});

it('takes no key without a prize table', async () => {
  await setPrizes([]);

  await expect(openTreasureBox(member)).rejects.toMatchObject({ reason: 'no_prize_table' });
  expect(await readWallet(member)).toEqual({ points: 0, keys: 1 });
});

it('takes no key when the odds changed after the member saw them', async () => {
  const prizeTableId = await getPrizeTableId();
  await setPrizes([{ points: 1, weight: 1 }]);

  await expect(openTreasureBox(member, { prizeTableId })).rejects.toMatchObject({
    reason: 'odds_changed',
  });
  expect(await readWallet(member)).toEqual({ points: 0, keys: 1 });
});

it('answers a repeated key with the first prize, even after the odds changed', async () => {
  const request = { idempotencyKey: 'key-1', prizeTableId: await getPrizeTableId() };
  await setNextRandomInts(1);
  await openTreasureBox(member, request);
  await setPrizes([{ points: 1, weight: 1 }]);

  expect(await openTreasureBox(member, request)).toEqual({
    prizePoints: 10,
    wallet: { points: 10, keys: 0 },
  });
});

it('opens once when concurrent requests compete for one key', async () => {
  await setPrizes([{ points: 5, weight: 1 }]);

  await Promise.allSettled([1, 2, 3].map(() => openTreasureBox(member)));

  expect(await readWallet(member)).toEqual({ points: 5, keys: 0 });
});
