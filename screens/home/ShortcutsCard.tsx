import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '@/components/AppText';
import type { ArtworkName } from '@/components/Artwork';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import SpringPressable from '@/components/SpringPressable';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

type Shortcut = { label: string; artwork: ArtworkName; onPress: () => void };

// The window widths, at the default text size, below which a label would no longer fit its column.
const MIN_WIDTH_FOR_FIVE_COLUMNS = 360;
const MIN_WIDTH_FOR_THREE_COLUMNS = 260;

function getColumnCount(widthAtDefaultTextSize: number): number {
  if (widthAtDefaultTextSize >= MIN_WIDTH_FOR_FIVE_COLUMNS) return 5;
  return widthAtDefaultTextSize >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
}

export default function ShortcutsCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width / fontScale);

  const shortcuts: Shortcut[] = [
    { label: t('home.shortcuts.quests'), artwork: 'quest', onPress: () => navigate('Quests') },
    {
      label: t('home.shortcuts.treasureBox'),
      artwork: 'treasureBox',
      onPress: () => navigate('TreasureBox'),
    },
    { label: t('home.shortcuts.surveys'), artwork: 'survey', onPress: () => navigate('Surveys') },
    {
      label: t('common.tabs.shops'),
      artwork: 'shop',
      onPress: () => navigate('Tabs', { screen: 'Shops' }),
    },
    { label: t('home.shortcuts.exchange'), artwork: 'gift', onPress: () => navigate('Exchange') },
  ];

  return (
    <Card style={styles.card}>
      {shortcuts.map(({ label, artwork, onPress }) => (
        <SpringPressable
          key={artwork}
          aria-label={label}
          onPress={onPress}
          style={[styles.shortcut, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <ArtworkTile name={artwork} size={58} />
          <AppText variant="secondaryBold" align="center" style={styles.label}>
            {label}
          </AppText>
        </SpringPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  shortcut: { alignItems: 'center', gap: spacing.xs },
  // A label may be a little wider than its column, since its neighbours are shorter.
  label: { marginHorizontal: -spacing.xs },
});
