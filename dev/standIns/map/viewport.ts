import type { Coordinates } from '@contract/primitives';
import type { MapRegion } from '@services/mapService';

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Viewport = Size & { center: Coordinates; metersPerPixel: number };

const METERS_PER_DEGREE = 111_320;
// A fixed latitude keeps the projection linear. It is accurate enough across Japan.
const METERS_PER_DEGREE_LNG = METERS_PER_DEGREE * Math.cos((35 * Math.PI) / 180);

/** Metres east and south of latitude 0, longitude 0. */
export function toMeters({ lat, lng }: Coordinates): Point {
  return { x: lng * METERS_PER_DEGREE_LNG, y: -lat * METERS_PER_DEGREE };
}

/** The closest viewport that shows all of `region`. */
export function fitRegion(region: MapRegion, size: Size): Viewport {
  const metersPerPixel = Math.max(
    (region.latDelta * METERS_PER_DEGREE) / size.height,
    (region.lngDelta * METERS_PER_DEGREE_LNG) / size.width,
  );
  return { ...size, center: { lat: region.lat, lng: region.lng }, metersPerPixel };
}

export function getVisibleRegion({ center, metersPerPixel, width, height }: Viewport): MapRegion {
  return {
    ...center,
    latDelta: (height * metersPerPixel) / METERS_PER_DEGREE,
    lngDelta: (width * metersPerPixel) / METERS_PER_DEGREE_LNG,
  };
}

export function toPixels(viewport: Viewport, coordinates: Coordinates): Point {
  const point = toMeters(coordinates);
  const center = toMeters(viewport.center);
  return {
    x: viewport.width / 2 + (point.x - center.x) / viewport.metersPerPixel,
    y: viewport.height / 2 + (point.y - center.y) / viewport.metersPerPixel,
  };
}

export function panViewport(viewport: Viewport, dragPixels: Point): Viewport {
  const { center, metersPerPixel } = viewport;
  return {
    ...viewport,
    center: {
      lat: center.lat + (dragPixels.y * metersPerPixel) / METERS_PER_DEGREE,
      lng: center.lng - (dragPixels.x * metersPerPixel) / METERS_PER_DEGREE_LNG,
    },
  };
}
