import type { ReactElement } from 'react';

import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';

import OrderDetails from './OrderDetails';

export default function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { order } = route.params;
  const query = useApiQuery('getOrder', { orderId: order.id }, { initialData: { order } });

  return (
    <Screen title={t('exchange.orders.detailTitle')} onRefresh={query.refetch}>
      <QueryView query={query}>{(data) => <OrderDetails order={data.order} />}</QueryView>
    </Screen>
  );
}
