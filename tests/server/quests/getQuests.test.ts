import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';
import { checkInAtSpot, watchAdvert } from '@dev/client/quests';

import { createMember } from '../../support/builders/members';
import { createAdvert, createSpot, QUEST_NOON, reportSteps } from '../../support/builders/quests';

let member;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
});

it('returns no progress and no content in a new town', async () => {
  expect(await callFunction(member, 'getQuests', {})).toEqual({
    steps: 0,
    advertKeyCounts: { video: 0, health: 0 },
    checkedInSpotIds: [],
    enabledQuests: { video: true, health: true, town: true },
    hasAdverts: false,
    spots: [],
    wallet: { points: 0, keys: 0 },
    serverTime: '2027-03-01T03:00:00.000Z',
  });
});

it("returns today's progress in all three quests", async () => {
  await createAdvert();
  const spot = await createSpot();
  await watchAdvert(member, 'video');
  await checkInAtSpot(member, spot);
  await reportSteps(member, 3_500);

  expect(await callFunction(member, 'getQuests', {})).toMatchObject({
    steps: 3_500,
    advertKeyCounts: { video: 1, health: 0 },
    checkedInSpotIds: [spot.id],
  });
});

it('omits an inactive spot', async () => {
  await createSpot({ name: 'Library' });
  await createSpot({ name: 'Closed Park', active: false });

  const { spots } = await callFunction(member, 'getQuests', {});

  expect(spots.map((spot) => spot.name)).toEqual(['Library']);
});
