import Supercluster from 'supercluster';

import type { Coordinates } from '@contract/primitives';
import type { Shop } from '@contract/shops';
import type { MapRegion } from '@services/mapService';

export type ClusterIndex = Supercluster<{ shop: Shop }>;

export type Cluster = Coordinates & { clusterId: number; shopCount: number };

// At zoom level 0 the world is one tile wide, and each level doubles it.
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 46;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

/** Shops that still overlap at this level share a building, and zooming cannot separate them. */
const MAX_ZOOM = 18;

export function getZoom({ lngDelta }: MapRegion, mapWidth: number): number {
  const zoom = Math.floor(Math.log2((360 / lngDelta) * (mapWidth / TILE_SIZE)));
  return Math.max(0, Math.min(zoom, MAX_ZOOM));
}

/** Clusters for one zoom level only: building every level takes longer than a frame. */
export function createClusterIndex(shops: Shop[], zoom: number): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: zoom,
    maxZoom: zoom,
  });
  return index.load(
    shops.map((shop) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [shop.lng, shop.lat] },
      properties: { shop },
    })),
  );
}

/** The clusters and single shops in `region`, and half a screen around it for panning. */
export function listPins(index: ClusterIndex, region: MapRegion, zoom: number): (Cluster | Shop)[] {
  const { lat, lng, latDelta, lngDelta } = region;
  return index
    .getClusters([lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta], zoom)
    .map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties.shop;
      const [clusterLng = lng, clusterLat = lat] = geometry.coordinates;
      return {
        clusterId: properties.cluster_id,
        shopCount: properties.point_count,
        lat: clusterLat,
        lng: clusterLng,
      };
    });
}

export function listClusterShops(index: ClusterIndex, { clusterId, shopCount }: Cluster): Shop[] {
  return index.getLeaves(clusterId, shopCount).map(({ properties }) => properties.shop);
}

/** The region around `center` in which a cluster's `shops` split, or null if they never do. */
export function getExpansionRegion(
  shops: Shop[],
  center: Coordinates,
  currentZoom: number,
  mapWidth: number,
): MapRegion | null {
  for (let zoom = currentZoom + 1; zoom <= MAX_ZOOM; zoom += 1) {
    if (createClusterIndex(shops, zoom).getClusters(WORLD_BOUNDS, zoom).length === 1) continue;
    // Half a level further in, so that the region that the map reports cannot round down a level.
    const lngDelta = (360 / 2 ** (zoom + 0.5)) * (mapWidth / TILE_SIZE);
    // A map fits both spans, so a small `latDelta` lets the width decide the zoom level.
    return { lat: center.lat, lng: center.lng, lngDelta, latDelta: lngDelta / 4 };
  }
  return null;
}
