import type { Coordinates } from '@contract/primitives';
import type { MapRegion } from '@services/mapService';

// About 400 m, which shows the streets around a single point.
const MIN_DELTA_DEGREES = 0.004;
const MARGIN_FACTOR = 1.3;

function getSpan(values: number[]): { center: number; delta: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    delta: Math.max((max - min) * MARGIN_FACTOR, MIN_DELTA_DEGREES),
  };
}

/** The map region that shows all of `points`, which must not be empty. */
export function getBoundingRegion(points: Coordinates[]): MapRegion {
  const lat = getSpan(points.map((point) => point.lat));
  const lng = getSpan(points.map((point) => point.lng));
  return { lat: lat.center, lng: lng.center, latDelta: lat.delta, lngDelta: lng.delta };
}
