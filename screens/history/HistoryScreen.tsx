import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import SegmentedControl from '@/components/SegmentedControl';
import { usePagedApiQuery } from '@/hooks/usePagedApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { currencySchema, type Currency } from '@contract/ledger';

import { FILTER_ROW_TYPES, FILTERS_BY_CURRENCY, type HistoryFilter } from './historyFilters';
import HistoryItem from './HistoryItem';

export default function HistoryScreen({
  navigation,
  route,
}: RootScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const [currency, setCurrency] = useState(route.params?.currency ?? 'points');
  const [filter, setFilter] = useState<HistoryFilter>();
  const query = usePagedApiQuery('listHistory', {
    currency,
    types: filter && FILTER_ROW_TYPES[filter],
  });

  const rows = query.data?.pages.flatMap((page) => page.rows) ?? [];
  const items = rows.map((row, index) => ({
    row,
    isFirstOfDay: rows[index - 1]?.localDate !== row.localDate,
    isLastOfDay: rows[index + 1]?.localDate !== row.localDate,
  }));

  const handleCurrencyChange = (nextCurrency: Currency) => {
    setCurrency(nextCurrency);
    setFilter(undefined);
  };

  const currencyControl = (
    <SegmentedControl
      options={currencySchema.options.map((value) => ({
        value,
        label: t(`history.currencies.${value}`),
      }))}
      value={currency}
      onChange={handleCurrencyChange}
    />
  );

  const emptyState = filter ? (
    <EmptyState artwork="search" title={t('history.noMatch')}>
      <Button label={t('history.showAll')} variant="outline" onPress={() => setFilter(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      artwork={currency === 'points' ? 'coin' : 'key'}
      title={t('history.empty.title')}
      message={t(`history.empty.${currency}`)}
    >
      <Button label={t('history.empty.action')} onPress={() => navigation.navigate('Quests')} />
    </EmptyState>
  );

  return (
    <Screen title={t('history.title')} headerBottom={currencyControl} isScrollable={false}>
      <ChipRow key={currency}>
        <Chip label={t('common.all')} isSelected={!filter} onPress={() => setFilter(undefined)} />
        {FILTERS_BY_CURRENCY[currency].map((option) => (
          <Chip
            key={option}
            label={t(`history.filters.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <QueryList
        isBelowChips
        // A new selection starts at the top of its list.
        key={`${currency}/${filter}`}
        testID="history-list"
        query={query}
        items={items}
        hasItemGap={false}
        emptyState={emptyState}
        keyExtractor={({ row }) => row.transactionNumber}
        renderItem={({ item }) => (
          <HistoryItem
            {...item}
            onPress={() => navigation.navigate('Receipt', { row: item.row })}
          />
        )}
      />
    </Screen>
  );
}
