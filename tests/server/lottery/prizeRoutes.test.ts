import { setPrizes } from '../../support/builders/quests';
import { callAsTown } from '../../support/builders/town';

function createPrizes(pointValues) {
  return pointValues.map((points) => ({ points, weight: 1 }));
}

it('has no prizes in a new town', async () => {
  expect(await callAsTown('GET', '/v1/prizes')).toEqual({ prizes: [], expectedPointsPerKey: 0 });
});

it('returns the odds, highest prize first, and the expected points per key', async () => {
  await setPrizes([
    { points: 0, weight: 90 },
    { points: 500, weight: 1 },
    { points: 10, weight: 9 },
  ]);

  expect(await callAsTown('GET', '/v1/prizes')).toMatchObject({
    prizes: [
      { points: 500, probability: 0.01 },
      { points: 10, probability: 0.09 },
      { points: 0, probability: 0.9 },
    ],
    expectedPointsPerKey: 5.9,
  });
});

it.each([
  ['a weight of 0', [{ points: 10, weight: 0 }], 'prizes.0.weight'],
  ['negative points', createPrizes([-1]), 'prizes.0.points'],
  ['two prizes with the same points', createPrizes([10, 10]), 'prizes'],
  ['nothing to win', createPrizes([0]), 'prizes'],
  ['13 prizes', createPrizes([...Array(13).keys()]), 'prizes'],
])('refuses a table with %s', async (_description, prizes, field) => {
  await expect(setPrizes(prizes)).rejects.toMatchObject({ status: 400, field });
});
