import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import PointsAmount from '@/components/PointsAmount';
import { spacing } from '@/theme';
import type { ExchangeItem } from '@contract/exchange';

import InstructionsCard from './InstructionsCard';
import ItemImage from './ItemImage';
import ItemTags from './ItemTags';

type ItemDetailsProps = { item: ExchangeItem };

export default function ItemDetails({ item }: ItemDetailsProps): ReactElement {
  const { kind } = item;
  return (
    <>
      <Card style={styles.card}>
        <ItemImage kind={kind} imageUrl={item.imageUrl} size="full" isDimmed={item.stock === 0} />
        <View style={styles.summary}>
          <ItemTags item={item} />
          <AppText role="heading" variant="title">
            {item.name}
          </AppText>
          <PointsAmount points={item.pricePoints} size="medium" color="primary" />
          {item.description !== '' && <AppText>{item.description}</AppText>}
        </View>
      </Card>
      {kind !== 'support' && <InstructionsCard kind={kind} instructions={item.instructions} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
});
