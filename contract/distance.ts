import haversineDistance from 'haversine-distance';

import type { Coordinates } from './primitives';

/** The great-circle distance, rounded to a whole metre. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return Math.round(haversineDistance(from, to));
}

/** `350 m` or `1.2 km`, in both languages. */
export function formatDistance(distanceM: number): string {
  return distanceM < 1_000 ? `${distanceM} m` : `${(distanceM / 1_000).toFixed(1)} km`;
}
