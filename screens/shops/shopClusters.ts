import Supercluster from 'supercluster';

import type { Coordinates } from '@contract/primitives';
import type { Shop } from '@contract/shops';
import type { MapRegion } from '@services/mapService';

export type ClusterIndex = Supercluster<{ shop: Shop }>;

export type Cluster = Coordinates & { clusterId: number; shopCount: number };

// At zoom level 0 the world is one tile wide, and each level doubles it.
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 46;

/** Shops that still overlap at this level share a building, and zooming cannot separate them. */
const MAX_ZOOM = 18;

export function createClusterIndex(shops: Shop[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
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
export function listPins(
  index: ClusterIndex,
  region: MapRegion,
  mapWidth: number,
): (Cluster | Shop)[] {
  const { lat, lng, latDelta, lngDelta } = region;
  const zoom = Math.log2((360 / lngDelta) * (mapWidth / TILE_SIZE));

  return index
    .getClusters(
      [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta],
      Math.min(Math.floor(zoom), MAX_ZOOM),
    )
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

/** The region in which `cluster` splits, or null if it never does. */
export function getExpansionRegion(
  index: ClusterIndex,
  cluster: Cluster,
  mapWidth: number,
): MapRegion | null {
  const zoom = index.getClusterExpansionZoom(cluster.clusterId);
  if (zoom > MAX_ZOOM) return null;
  // Half a level further in, so that the region that the map reports cannot round down a level.
  const lngDelta = (360 / 2 ** (zoom + 0.5)) * (mapWidth / TILE_SIZE);
  // A map fits both spans, so a small `latDelta` lets the width decide the zoom level.
  return { lat: cluster.lat, lng: cluster.lng, lngDelta, latDelta: lngDelta / 4 };
}
