import { getLocalDate } from '@contract/japanTime';
import { spotSchema, type Spot } from '@contract/quests';

import { callAdmin, createRecord } from '../client/admin';
import { callFunction } from '../client/callables';
import { resetClock, updateStandInState } from '../client/control';
import { checkInAtSpot, openTreasureBox, watchAdvert } from '../client/quests';
import { ADVERT_DURATION_SECONDS, DEMO_ADVERTS } from './demoAdverts';
import { DEMO_SPOTS } from './demoSpots';
import { setDemoClock, type DemoTown } from './demoTown';

const PRIZES = [
  { points: 500, weight: 1 },
  { points: 10, weight: 49 },
  { points: 1, weight: 450 },
  { points: 0, weight: 500 },
];

/** With `PRIZES`, these draw 10 P, no prize and 1 P. */
const RANDOM_INTS = [1, 999, 50];

async function seedContent({ townOperator, mediaUrl }: DemoTown): Promise<Spot[]> {
  await callAdmin(townOperator, 'PUT', '/v1/prizes', { prizes: PRIZES });
  for (const { id, sponsorName } of DEMO_ADVERTS) {
    await createRecord(townOperator, '/v1/adverts', {
      sponsorName,
      videoUrl: `${mediaUrl}/${id}.mp4`,
      durationSeconds: ADVERT_DURATION_SECONDS,
    });
  }
  const spots: Spot[] = [];
  for (const fields of DEMO_SPOTS) {
    spots.push(spotSchema.parse(await createRecord(townOperator, '/v1/spots', fields)));
  }
  return spots;
}

/** Leaves `member` with 2 keys, and `regular` with 5 keys and today's quests partly done. */
export async function seedQuests(town: DemoTown): Promise<void> {
  const { member, regular } = town;
  await setDemoClock(-45, '10:00');
  const spots = await seedContent(town);

  await setDemoClock(-1, '19:10');
  await watchAdvert(member, 'video');
  await watchAdvert(member, 'video');
  for (const spot of spots.slice(0, 5)) await checkInAtSpot(regular, spot);

  await setDemoClock(-1, '20:30');
  for (const randomInt of RANDOM_INTS) {
    await updateStandInState({ nextRandomInts: [randomInt] });
    await openTreasureBox(regular);
  }

  // Just after midnight the server would refuse this count as impossible.
  await setDemoClock(0, '12:00');
  await callFunction(regular, 'reportSteps', { localDate: getLocalDate(Date.now()), steps: 6_842 });
  await resetClock();
  await watchAdvert(regular, 'video');
  await watchAdvert(regular, 'health');
  for (const spot of spots.slice(1, 2)) await checkInAtSpot(regular, spot);
}
