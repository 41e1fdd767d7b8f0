import type { ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import ShopNoticesCard from '@screens/notices/ShopNoticesCard';

import ShopDetails from './ShopDetails';
import { useShopsQuery } from './useShopsQuery';

export default function ShopDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ShopDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useShopsQuery();
  const shop = query.data?.shops.find(({ id }) => id === route.params.shopId);

  const payButton = shop && (
    <Button
      label={t('shops.detail.pay')}
      icon="scan"
      onPress={() => navigation.popTo('Tabs', { screen: 'Pay' })}
    />
  );

  const notFoundState = (
    <EmptyState
      artwork="shop"
      title={t('shops.notFound.title')}
      message={t('shops.notFound.message')}
    >
      <Button
        label={t('shops.notFound.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Shops' })}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('shops.detail.title')} footer={payButton} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          shop ? (
            <>
              <ShopDetails shop={shop} />
              <ShopNoticesCard shopId={shop.id} />
            </>
          ) : (
            notFoundState
          )
        }
      </QueryView>
    </Screen>
  );
}
