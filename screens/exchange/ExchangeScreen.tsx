import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import type { RootScreenProps } from '@/navigation/routes';
import { itemKindSchema, type ItemKind } from '@contract/exchange';

import ExchangeBalanceCard from './ExchangeBalanceCard';
import ItemCard from './ItemCard';

export default function ExchangeScreen({ navigation }: RootScreenProps<'Exchange'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('listExchangeItems', {});
  const balance = useWallet()?.points ?? 0;
  const [kind, setKind] = useState<ItemKind>();

  const items = query.data?.items.filter((item) => !kind || item.kind === kind) ?? [];
  const handleShowAll = () => setKind(undefined);

  const balanceCard = query.data && (
    <ExchangeBalanceCard
      balance={balance}
      awaitingPickupCount={query.data.awaitingPickupCount}
      onOpenOrders={() => navigation.navigate('Orders')}
    />
  );

  const emptyState = kind ? (
    <EmptyState artwork="search" title={t('exchange.noMatch')}>
      <Button label={t('common.seeAll')} variant="outline" onPress={handleShowAll} />
    </EmptyState>
  ) : (
    <EmptyState
      artwork="gift"
      title={t('exchange.empty.title')}
      message={t('exchange.empty.message')}
    >
      <Button
        label={t('exchange.empty.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Shops' })}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('exchange.title')} isScrollable={false}>
      <ChipRow>
        <Chip label={t('common.all')} isSelected={!kind} onPress={handleShowAll} />
        {itemKindSchema.options.map((option) => (
          <Chip
            key={option}
            label={t(`exchange.kinds.${option}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ChipRow>
      <QueryList
        isBelowChips
        // A new selection starts at the top of its list.
        key={kind}
        query={query}
        items={items}
        header={balanceCard}
        emptyState={emptyState}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ItemCard
            item={item}
            balance={balance}
            onPress={() => navigation.navigate('ExchangeItem', { itemId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
