import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import SegmentedControl from '@/components/SegmentedControl';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/formatNumber';

import KeywordField from './KeywordField';
import ShopCard from './ShopCard';
import ShopFilterChips from './ShopFilterChips';
import ShopMap from './ShopMap';
import { createShopIndex, EMPTY_FILTER, filterShops } from './shopSearch';
import { useShopsQuery } from './useShopsQuery';

const VIEW_MODES = ['list', 'map'] as const;

export default function ShopsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShopsQuery();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Typing stays responsive while thousands of shops are filtered and clustered.
  const appliedFilter = useDeferredValue(filter);
  const index = useMemo(() => createShopIndex(query.data?.shops ?? []), [query.data]);
  const shops = useMemo(() => filterShops(index, appliedFilter), [index, appliedFilter]);
  const hasShops = index.entries.length > 0;
  const countText = t(appliedFilter.area === null ? 'shops.count' : 'shops.countInArea', {
    count: shops.length,
    shopCount: formatNumber(shops.length),
    area: appliedFilter.area ?? '',
  });
  // The empty state announces a filter without a match.
  useAnnouncement(appliedFilter !== EMPTY_FILTER && shops.length > 0 ? countText : undefined);

  const viewModeControl = (
    <SegmentedControl
      options={VIEW_MODES.map((value) => ({ value, label: t(`shops.viewModes.${value}`) }))}
      value={viewMode}
      onChange={setViewMode}
    />
  );

  const keywordField = (
    <KeywordField
      value={filter.keyword}
      onChange={(keyword) => setFilter({ ...filter, keyword })}
    />
  );

  const emptyState = hasShops ? (
    <EmptyState
      isAnnounced
      artwork="search"
      title={t('shops.noMatch.title')}
      message={t('shops.noMatch.message')}
    >
      <Button
        label={t('shops.noMatch.action')}
        variant="outline"
        onPress={() => setFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  ) : (
    <EmptyState artwork="shop" title={t('shops.empty.title')} message={t('shops.empty.message')}>
      <Button
        label={t('common.refresh')}
        icon="refresh"
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.tabs.shops')}
      headerRight={viewModeControl}
      headerBottom={keywordField}
      isScrollable={false}
    >
      {hasShops && <ShopFilterChips index={index} filter={filter} onChange={setFilter} />}
      {shops.length > 0 && (
        <AppText variant="secondary" color="textSecondary" style={styles.count}>
          {countText}
        </AppText>
      )}
      {viewMode === 'map' && shops.length > 0 ? (
        <ShopMap shops={shops} />
      ) : (
        <QueryList
          // A new filter starts at the top of its list.
          key={JSON.stringify(appliedFilter)}
          query={query}
          isBelowChips={hasShops}
          items={shops}
          emptyState={emptyState}
          keyExtractor={(shop) => shop.id}
          renderItem={({ item }) => <ShopCard shop={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
