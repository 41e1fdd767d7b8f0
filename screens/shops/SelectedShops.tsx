import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { shadows, spacing } from '@/theme';
import type { Shop } from '@contract/shops';

import ShopCard from './ShopCard';

type SelectedShopsProps = { shops: Shop[] };

/** The cards of a tapped pin, over the bottom of the map. Shops in one building scroll sideways. */
export default function SelectedShops({ shops }: SelectedShopsProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const isLargeText = useIsLargeText();
  // With several shops, the edge of the next card shows.
  const cardWidth = width - spacing.md * 2 - (shops.length > 1 ? spacing.xxl : 0);

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={shops}
      keyExtractor={(shop) => shop.id}
      renderItem={({ item }) => (
        <ShopCard
          shop={item}
          isNameOnly={isLargeText}
          style={[styles.card, { width: cardWidth, borderColor: colors.primary }]}
        />
      )}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  content: { gap: spacing.sm, padding: spacing.md },
  card: { borderWidth: 1, boxShadow: shadows.floating },
});
