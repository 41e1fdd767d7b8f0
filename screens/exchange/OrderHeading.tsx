import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { Order } from '@contract/exchange';

import ItemImage from './ItemImage';
import OrderStatusTag from './OrderStatusTag';

type OrderHeadingProps = { order: Order; caption?: string; accessory?: ReactElement };

export default function OrderHeading({
  order,
  caption,
  accessory,
}: OrderHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <ItemImage kind={order.kind} imageUrl={order.imageUrl} size="small" />}
      <View style={styles.texts}>
        <OrderStatusTag status={order.status} />
        <AppText variant="bodyBold">{order.itemName}</AppText>
        {caption !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
