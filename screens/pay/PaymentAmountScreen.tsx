import type { ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Skeleton from '@/components/Skeleton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import type { RootScreenProps } from '@/navigation/routes';
import { radii } from '@/theme';
import { isRefusedFor } from '@/utils/isRefusedFor';
import { qrTokenSchema } from '@contract/payments';
import { getRefusalMessage } from '@contract/refusals';

import PaymentForm from './PaymentForm';

const skeleton = (
  <>
    <Skeleton height={84} borderRadius={radii.card} />
    <Skeleton height={220} borderRadius={radii.card} />
  </>
);

export default function PaymentAmountScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentAmount'>): ReactElement {
  const { t, locale } = useTranslation();
  const wallet = useWallet();
  const { qrToken } = route.params;
  // A link can carry any text.
  const isWellFormed = qrTokenSchema.safeParse(qrToken).success;
  const query = useApiQuery('getShopByQrToken', { qrToken }, { enabled: isWellFormed });

  if (!isWellFormed || isRefusedFor(query.error, 'not_member_shop')) {
    return (
      <Screen title={t('pay.scan.title')}>
        <EmptyState
          isAnnounced
          artwork="search"
          title={getRefusalMessage('not_member_shop', locale)}
          message={t('pay.amount.unknownShopAdvice')}
        >
          <Button label={t('pay.amount.tryAnotherCode')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  if (!query.data || !wallet) {
    return (
      <Screen title={t('pay.amount.title')}>
        <QueryView query={query} skeleton={skeleton}>
          {() => skeleton}
        </QueryView>
      </Screen>
    );
  }

  return (
    <PaymentForm
      // A link to another shop must not inherit the amount.
      key={qrToken}
      shop={query.data.shop}
      qrToken={qrToken}
      balance={wallet.points}
      onRefused={query.refetch}
    />
  );
}
