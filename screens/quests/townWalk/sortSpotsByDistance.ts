import { getDistanceM } from '@contract/distance';
import type { Coordinates } from '@contract/primitives';
import type { Spot } from '@contract/quests';

/** Nearest first. Without `origin` the order stays the server's, which is by name. */
export function sortSpotsByDistance(spots: Spot[], origin: Coordinates | undefined): Spot[] {
  if (!origin) return spots;
  return spots
    .map((spot) => ({ spot, distanceM: getDistanceM(origin, spot) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ spot }) => spot);
}
