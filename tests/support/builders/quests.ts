import { computeDestinationPoint } from 'geolib';

import { callFunction } from '@dev/client/callables';
import { updateStandInState } from '@dev/client/control';
import { checkInAtSpot, watchAdvert } from '@dev/client/quests';

import { callAsTown } from './town';

export const QUEST_DATE = '2027-03-01';
export const QUEST_NOON = `${QUEST_DATE}T12:00:00+09:00`;

const TOWN_CENTER = { lat: 36.3125, lng: 137.8955 };

/** The point `distanceM` north of the default spot. */
export function getCoordinatesAt(distanceM) {
  const { latitude, longitude } = computeDestinationPoint(TOWN_CENTER, distanceM, 0, 6_378_137);
  return { lat: latitude, lng: longitude };
}

export function createSpot(fields = {}) {
  return callAsTown('POST', '/v1/spots', { name: 'Clock Tower', ...TOWN_CENTER, ...fields });
}

export function createAdvert(fields = {}) {
  return callAsTown('POST', '/v1/adverts', {
    sponsorName: 'Sakura Sweets',
    videoUrl: 'https://media.example.jp/sakura.mp4',
    durationSeconds: 15,
    ...fields,
  });
}

export function disableQuest(quest) {
  return callAsTown('PATCH', '/v1/quests', { [quest]: false });
}

/** The server's clock must be on `localDate`. */
export function reportSteps(member, steps, localDate = QUEST_DATE) {
  return callFunction(member, 'reportSteps', { localDate, steps });
}

export async function watchAdverts(member, quest, advertCount) {
  for (let index = 0; index < advertCount; index++) await watchAdvert(member, quest);
}

/** Each key comes from a check-in at a new spot. */
export async function earnKeys(member, keyCount) {
  for (let index = 0; index < keyCount; index++) await checkInAtSpot(member, await createSpot());
}

/** By default a random integer of 0 draws 500 P, 1 to 9 draw 10 P, and 10 to 99 draw no prize. */
export function setPrizes(
  prizes = [
    { points: 500, weight: 1 },
    { points: 10, weight: 9 },
    { points: 0, weight: 90 },
  ],
) {
  return callAsTown('PUT', '/v1/prizes', { prizes });
}

export function setNextRandomInts(...nextRandomInts) {
  return updateStandInState({ nextRandomInts });
}
