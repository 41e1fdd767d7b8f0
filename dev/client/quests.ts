import type { CallableRequest, CallableResponse } from '@contract/callables';
import type { AdvertQuest, Spot } from '@contract/quests';

import { callFunction } from './callables';
import { advanceClock } from './control';
import type { TokenHolder } from './http';

/** Starts an advert, advances the server's clock by its duration, and claims the key. */
export async function watchAdvert(
  member: TokenHolder,
  quest: AdvertQuest,
): Promise<CallableResponse<'claimAdvertKey'>> {
  const { advertPlaybackId, advert } = await callFunction(member, 'startAdvertPlayback', { quest });
  await advanceClock(advert.durationSeconds * 1000);
  return callFunction(member, 'claimAdvertKey', { advertPlaybackId });
}

/** Checks in from the centre of `spot`, unless `fields` give another position. */
export function checkInAtSpot(
  member: TokenHolder,
  spot: Spot,
  fields: Partial<CallableRequest<'createCheckIn'>> = {},
): Promise<CallableResponse<'createCheckIn'>> {
  return callFunction(member, 'createCheckIn', {
    spotId: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    accuracyM: 10,
    idempotencyKey: crypto.randomUUID(),
    ...fields,
  });
}

export function openTreasureBox(
  member: TokenHolder,
  fields: Partial<CallableRequest<'openTreasureBox'>> = {},
): Promise<CallableResponse<'openTreasureBox'>> {
  return callFunction(member, 'openTreasureBox', {
    idempotencyKey: crypto.randomUUID(),
    ...fields,
  });
}
