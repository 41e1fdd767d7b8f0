import type { ReactElement } from 'react';

import Button from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import Icon from '@/components/Icon';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import { usePagedApiQuery } from '@/hooks/usePagedApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { formatDate } from '@/utils/formatDate';
import { formatPoints } from '@/utils/formatNumber';

import OrderHeading from './OrderHeading';

export default function OrdersScreen({ navigation }: RootScreenProps<'Orders'>): ReactElement {
  const { t, locale } = useTranslation();
  const query = usePagedApiQuery('listOrders', {});

  const emptyState = (
    <EmptyState
      artwork="gift"
      title={t('exchange.orders.empty.title')}
      message={t('exchange.orders.empty.message')}
    >
      <Button
        label={t('exchange.orders.empty.action')}
        onPress={() => navigation.popTo('Exchange')}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('exchange.orders.title')} isScrollable={false}>
      <QueryList
        query={query}
        items={query.data?.pages.flatMap((page) => page.orders) ?? []}
        emptyState={emptyState}
        keyExtractor={(order) => order.id}
        renderItem={({ item: order }) => (
          <Card onPress={() => navigation.navigate('OrderDetail', { order })}>
            <OrderHeading
              order={order}
              caption={`${formatDate(order.createdAt, 'date', locale)} · ${formatPoints(order.pricePoints)}`}
              accessory={<Icon name="chevron-forward" color="textSecondary" />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
