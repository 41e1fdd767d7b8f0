import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { getBoundingRegion } from '@/utils/getBoundingRegion';
import type { Shop } from '@contract/shops';
import type { MapMarker } from '@services/mapService';

import ClusterPin from './ClusterPin';
import SelectedShops from './SelectedShops';
import {
  createClusterIndex,
  getExpansionRegion,
  getZoom,
  listClusterShops,
  listPins,
  type Cluster,
} from './shopClusters';
import ShopPin from './ShopPin';

type ShopMapProps = { shops: Shop[] };

export default function ShopMap({ shops }: ShopMapProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { MapView } = useServices().map;
  const { width } = useWindowDimensions();
  const [target, setTarget] = useState(() => ({ region: getBoundingRegion(shops), moveId: 0 }));
  const [visibleRegion, setVisibleRegion] = useState(target.region);
  const [selectedShops, setSelectedShops] = useState<Shop[]>([]);
  const zoom = getZoom(visibleRegion, width);
  const index = useMemo(() => createClusterIndex(shops, zoom), [shops, zoom]);

  // A new filter result is brought into view without mounting the native map again.
  const [framedShops, setFramedShops] = useState(shops);
  if (shops !== framedShops) {
    setFramedShops(shops);
    setSelectedShops([]);
    setTarget({ region: getBoundingRegion(shops), moveId: target.moveId + 1 });
  }

  const handleClusterPress = (cluster: Cluster) => {
    const clusterShops = listClusterShops(index, cluster);
    const region = getExpansionRegion(clusterShops, cluster, zoom, width);
    setSelectedShops(region ? [] : clusterShops);
    if (region) setTarget({ region, moveId: target.moveId + 1 });
  };

  const createClusterMarker = (cluster: Cluster): MapMarker => ({
    id: `cluster/${cluster.clusterId}/${cluster.shopCount}`,
    lat: cluster.lat,
    lng: cluster.lng,
    accessibilityLabel: t('shops.count', {
      count: cluster.shopCount,
      shopCount: cluster.shopCount,
    }),
    icon: <ClusterPin shopCount={cluster.shopCount} />,
    onPress: () => handleClusterPress(cluster),
  });

  const selectShop = (shop: Shop) => {
    setSelectedShops([shop]);
    // Centres the pin in the upper half of the map, because its card can cover the lower half.
    const lat = shop.lat - visibleRegion.latDelta / 4;
    setTarget({ region: { ...visibleRegion, lat, lng: shop.lng }, moveId: target.moveId + 1 });
  };

  const createShopMarker = (shop: Shop): MapMarker => {
    const isSelected = selectedShops.includes(shop);
    return {
      id: `${isSelected ? 'selected' : 'shop'}/${shop.id}`,
      lat: shop.lat,
      lng: shop.lng,
      accessibilityLabel: shop.name,
      icon: <ShopPin genre={shop.genre} isSelected={isSelected} />,
      onPress: () => (isSelected ? setSelectedShops([]) : selectShop(shop)),
    };
  };

  const markers = listPins(index, visibleRegion, zoom).map((pin) =>
    'clusterId' in pin ? createClusterMarker(pin) : createShopMarker(pin),
  );

  return (
    <View style={styles.map}>
      <MapView
        isInteractive
        targetRegion={target.region}
        moveId={target.moveId}
        markers={markers}
        colorScheme={colorScheme}
        onRegionChange={setVisibleRegion}
      />
      {selectedShops.length > 0 && <SelectedShops shops={selectedShops} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.xs },
});
