import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSpending } from '@/hooks/useSpending';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import type { RootScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/utils/haptics';
import type { ExchangeItem } from '@contract/exchange';
import { createResultAction } from '@screens/spending/createResultAction';
import NotSpentDialog from '@screens/spending/NotSpentDialog';
import type { SpendingOutcome } from '@services/spendingService';

import ExchangeConfirmDialog from './ExchangeConfirmDialog';
import ItemDetails from './ItemDetails';
import ItemFooter from './ItemFooter';
import { getTranslationScope } from './itemRules';

/** What the dialog shows and sends. A refresh must not change the price while it is open. */
type Offer = { item: ExchangeItem; balance: number };

export default function ExchangeItemScreen({
  navigation,
  route,
}: RootScreenProps<'ExchangeItem'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('listExchangeItems', {}, { refetchOnMount: false });
  const balance = useWallet()?.points ?? 0;
  const [offer, setOffer] = useState<Offer | null>(null);
  const [failureReason, setFailureReason] = useState<string | null>(null);
  const { spend, isSpending } = useSpending('createExchange', handleOutcome);
  const item = query.data?.items.find(({ id }) => id === route.params.itemId);

  function handleCloseDialog(): void {
    setOffer(null);
    setFailureReason(null);
  }

  function handleOutcome(outcome: SpendingOutcome<'createExchange'>): void {
    playHaptic(outcome.status === 'completed' ? 'success' : 'error');
    switch (outcome.status) {
      case 'completed':
        handleCloseDialog();
        return navigation.dispatch(createResultAction(outcome.response));
      case 'refused':
        void query.refetch();
        return setFailureReason(outcome.refusal.message);
      case 'cancelled':
        return setFailureReason(t('common.tryAgainLater'));
      case 'unknown':
        return handleCloseDialog();
    }
  }

  const notFoundState = (
    <EmptyState title={t('exchange.notFound.title')}>
      <Button label={t('exchange.notFound.action')} onPress={() => navigation.popTo('Exchange')} />
    </EmptyState>
  );

  const footer = item && (
    <ItemFooter item={item} balance={balance} onSubmit={() => setOffer({ item, balance })} />
  );

  return (
    <Screen title={t('exchange.title')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() => (item ? <ItemDetails item={item} /> : notFoundState)}
      </QueryView>
      {offer && failureReason === null && (
        <ExchangeConfirmDialog
          {...offer}
          isBusy={isSpending}
          onConfirm={() => spend({ itemId: offer.item.id, pricePoints: offer.item.pricePoints })}
          onCancel={handleCloseDialog}
        />
      )}
      {offer && failureReason !== null && (
        <NotSpentDialog
          title={t(`${getTranslationScope(offer.item.kind)}.failed`)}
          reason={failureReason}
          onClose={handleCloseDialog}
        />
      )}
    </Screen>
  );
}
