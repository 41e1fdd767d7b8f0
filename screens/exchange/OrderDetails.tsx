import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import DetailRow from '@/components/DetailRow';
import Divider from '@/components/Divider';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import { formatPoints } from '@/utils/formatNumber';
import type { Order } from '@contract/exchange';

import InstructionsCard from './InstructionsCard';
import OrderHeading from './OrderHeading';
import PickupCode from './PickupCode';

type OrderDetailsProps = { order: Order };

/** A used code is not shown, so that staff cannot take it for a valid one. */
export default function OrderDetails({ order }: OrderDetailsProps): ReactElement {
  const { t, locale } = useTranslation();
  const { pickupCode, handedOverAt } = order;

  return (
    <>
      <Card style={styles.card}>
        <OrderHeading order={order} />
        {pickupCode && !handedOverAt ? <PickupCode code={pickupCode} /> : <Divider />}
        <View>
          <DetailRow label={t('exchange.orders.points')} value={formatPoints(order.pricePoints)} />
          <DetailRow
            label={t('exchange.orders.createdAt')}
            value={formatDate(order.createdAt, 'dateTime', locale)}
          />
          {handedOverAt !== null && (
            <DetailRow
              label={t('exchange.orders.handedOverAt')}
              value={formatDate(handedOverAt, 'dateTime', locale)}
            />
          )}
        </View>
      </Card>
      {!handedOverAt && <InstructionsCard kind={order.kind} instructions={order.instructions} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
});
