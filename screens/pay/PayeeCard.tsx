import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { Shop } from '@contract/shops';

type PayeeCardProps = { shop: Shop };

/** Its height is capped so that the amount stays in view. The confirm dialog has the full name. */
export default function PayeeCard({ shop }: PayeeCardProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const details = [t(`shops.genres.${shop.genre}`), shop.area].filter(Boolean);

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <ArtworkTile name="shop" size={isCompact ? 36 : 56} />
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'bodyBold' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {shop.name}
        </AppText>
        {!isCompact && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {details.join(t('shops.separator'))}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactCard: { paddingVertical: 6 },
  texts: { flex: 1 },
});
