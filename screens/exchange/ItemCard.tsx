import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatPoints } from '@/utils/formatNumber';
import type { ExchangeItem } from '@contract/exchange';

import ItemImage from './ItemImage';
import { findItemProblem } from './itemRules';
import ItemTags from './ItemTags';

type ItemCardProps = { item: ExchangeItem; balance: number; onPress: () => void };

export default function ItemCard({ item, balance, onPress }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const problem = findItemProblem(item, balance);

  return (
    <Card style={[styles.card, !isLargeText && styles.row]} onPress={onPress}>
      <ItemImage
        kind={item.kind}
        imageUrl={item.imageUrl}
        size={isShortScreen ? 'small' : 'medium'}
        isDimmed={item.stock === 0}
      />
      <View style={styles.texts}>
        <ItemTags item={item} />
        <AppText variant="bodyBold">{item.name}</AppText>
        <View style={styles.price}>
          <AppText variant="title" color={problem ? 'textSecondary' : 'primary'} isTabular>
            {formatPoints(item.pricePoints)}
          </AppText>
          {problem === 'insufficient_points' && (
            <AppText variant="secondary" color="textSecondary">
              {t('exchange.shortfall', { points: formatPoints(item.pricePoints - balance) })}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
