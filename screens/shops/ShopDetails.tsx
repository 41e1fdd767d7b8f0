import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Divider from '@/components/Divider';
import Tag from '@/components/Tag';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { getBoundingRegion } from '@/utils/getBoundingRegion';
import type { Shop } from '@contract/shops';

import GenreTile from './GenreTile';
import ShopFact from './ShopFact';
import ShopPin from './ShopPin';

type ShopDetailsProps = { shop: Shop };

export default function ShopDetails({ shop }: ShopDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const isLargeText = useIsLargeText();
  const { MapView } = useServices().map;
  const marker = {
    id: shop.id,
    lat: shop.lat,
    lng: shop.lng,
    accessibilityLabel: shop.name,
    icon: <ShopPin genre={shop.genre} isSelected />,
  };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && <GenreTile genre={shop.genre} size={64} />}
        <View style={styles.summaryTexts}>
          <AppText role="heading" variant="title">
            {shop.name}
          </AppText>
          <View style={styles.tags}>
            <Tag label={t(`shops.genres.${shop.genre}`)} tone="primary" />
            {shop.area !== '' && <Tag label={shop.area} />}
          </View>
        </View>
      </View>
      <Divider />
      <ShopFact
        icon="time-outline"
        label={t('shops.detail.hours')}
        value={shop.hours || t('shops.detail.unknownHours')}
      />
      {shop.address !== '' && (
        <ShopFact icon="location-outline" label={t('shops.detail.address')} value={shop.address} />
      )}
      <View style={styles.map}>
        <MapView
          isInteractive={false}
          targetRegion={getBoundingRegion([shop])}
          markers={[marker]}
          colorScheme={colorScheme}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1, gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  map: { height: 190, borderRadius: radii.field, overflow: 'hidden' },
});
