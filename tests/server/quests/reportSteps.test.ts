import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';

import { createMember } from '../../support/builders/members';
import { QUEST_NOON, reportSteps } from '../../support/builders/quests';

let member;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
});

async function getHomeSteps() {
  return (await callFunction(member, 'getHome', {})).steps;
}

it('shows the reported count on Home', async () => {
  await reportSteps(member, 4_200);

  expect(await getHomeSteps()).toBe(4_200);
});

it("keeps the day's highest count", async () => {
  await reportSteps(member, 4_200);

  expect(await reportSteps(member, 1_000)).toEqual({ steps: 4_200 });
});

it('starts from 0 at midnight in Japan', async () => {
  await reportSteps(member, 4_200);

  await setClock('2027-03-02T00:00:00+09:00');

  expect(await getHomeSteps()).toBe(0);
});

it.each(['2027-02-28', '2027-03-02'])('refuses a count for %s', async (localDate) => {
  await expect(reportSteps(member, 100, localDate)).rejects.toMatchObject({
    reason: 'steps_date_mismatch',
  });
});

describe.each([
  ['00:10:00', 3_000],
  ['23:00:00', 200_000],
])('at %s', (time, maxSteps) => {
  beforeEach(() => setClock(`2027-03-01T${time}+09:00`));

  it(`accepts ${maxSteps} steps`, async () => {
    expect(await reportSteps(member, maxSteps)).toEqual({ steps: maxSteps });
  });

  it(`refuses ${maxSteps + 1} steps`, async () => {
    await expect(reportSteps(member, maxSteps + 1)).rejects.toMatchObject({
      reason: 'steps_impossible',
    });
  });
});

it.each([-1, 1.5, '3000'])('refuses steps=%p as invalid', async (steps) => {
  await expect(reportSteps(member, steps)).rejects.toMatchObject({ reason: 'invalid_input' });
});
