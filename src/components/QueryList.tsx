import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

import Banner from './Banner';
import Button from './Button';
import QueryView, { type QueryState } from './QueryView';
import RefreshWarning from './RefreshWarning';

/** The fields that only a `useInfiniteQuery` result has. */
type Paging = {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

type QueryListProps<Item> = Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor' | 'testID'> & {
  query: QueryState<unknown> & Partial<Paging>;
  /** The items of every loaded page. */
  items: Item[];
  emptyState: ReactElement;
  /** Scrolls with the items. */
  header?: ReactElement;
  /** False for items that join into one card. */
  hasItemGap?: boolean;
  /** A `ChipRow` has a bottom padding of its own, which stays while the list scrolls. */
  isBelowChips?: boolean;
};

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

/** A virtualised list with its loading, error and empty states, pull to refresh and paging. */
export default function QueryList<Item>({
  query,
  items,
  emptyState,
  header,
  hasItemGap = true,
  isBelowChips = false,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);
  const contentStyle = {
    paddingHorizontal: spacing.md,
    paddingTop: isBelowChips ? spacing.xs : spacing.md,
    paddingBottom: useBottomInset(),
  };

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.stateContent, contentStyle]}
      >
        {header}
        <QueryView query={query}>{() => emptyState}</QueryView>
      </ScrollView>
    );
  }

  const loadNextPage = () => void query.fetchNextPage?.();
  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) loadNextPage();
  };

  const listHeader = (
    <View style={styles.header}>
      {header}
      {query.error && !query.isFetchNextPageError && (
        <RefreshWarning isRetrying={query.isFetching} onRetry={query.refetch} />
      )}
    </View>
  );

  const listFooter = query.hasNextPage ? (
    <View style={styles.footer}>
      {query.isFetchNextPageError && !query.isFetching && (
        <Banner tone="danger" message={getErrorMessage(query.error)} />
      )}
      {query.isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      ) : (
        <Button label={t('common.loadMore')} variant="outline" onPress={loadNextPage} />
      )}
    </View>
  ) : null;

  return (
    <FlashList
      data={items}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a refresh would leave new items hidden above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={(header ?? query.error) ? styles.headerMargin : undefined}
      ListFooterComponent={listFooter}
      ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
      onEndReached={handleEndReached}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md },
  headerMargin: { paddingBottom: spacing.md },
  itemGap: { height: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
