import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { Shop } from '@contract/shops';

import GenreTile from './GenreTile';

type ShopCardProps = { shop: Shop; isNameOnly?: boolean; style?: StyleProp<ViewStyle> };

const MIN_WIDTH_FOR_LARGE_TILE = 360;

export default function ShopCard({ shop, isNameOnly = false, style }: ShopCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TILE;
  // Without an area, the address tells apart the branches that share a name.
  const category = [t(`shops.genres.${shop.genre}`), shop.area || shop.address]
    .filter(Boolean)
    .join(t('shops.separator'));

  return (
    <Card
      style={[styles.card, style]}
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
    >
      {!isLargeText && <GenreTile genre={shop.genre} size={isNarrow ? 40 : 56} />}
      <View style={styles.texts}>
        <AppText testID="shop-name" variant="heading" numberOfLines={isNameOnly ? 2 : undefined}>
          {shop.name}
        </AppText>
        {!isNameOnly && (
          <View style={styles.details}>
            <AppText variant="secondary" color="textSecondary" style={styles.detail}>
              {category}
            </AppText>
            {shop.hours !== '' && (
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={2}
                style={styles.detail}
              >
                {shop.hours}
              </AppText>
            )}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  detail: { flexShrink: 1 },
});
