import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Tag from '@/components/Tag';
import { useTranslation } from '@/hooks/useTranslation';
import { formatNumber } from '@/utils/formatNumber';
import type { ExchangeItem } from '@contract/exchange';

const LOW_STOCK_THRESHOLD = 5;

type ItemTagsProps = { item: ExchangeItem };

export default function ItemTags({ item: { kind, stock } }: ItemTagsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      <Tag label={t(`exchange.kinds.${kind}`)} tone={kind === 'support' ? 'success' : 'primary'} />
      {stock === 0 && <Tag label={t('exchange.soldOut')} tone="danger" />}
      {stock !== null && stock > 0 && (
        <Tag
          label={t('exchange.stock', { stock: formatNumber(stock) })}
          tone={stock <= LOW_STOCK_THRESHOLD ? 'warning' : 'neutral'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
