import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Divider from '@/components/Divider';
import SpringPressable from '@/components/SpringPressable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import type { HistoryRow } from '@contract/ledger';

import { formatRowAmount, ROW_ARTWORK } from './rowAppearance';

type HistoryItemProps = {
  row: HistoryRow;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onPress: () => void;
};

/** The rows of one day join into one card, under that day's heading. */
export default function HistoryItem({
  row,
  isFirstOfDay,
  isLastOfDay,
  onPress,
}: HistoryItemProps): ReactElement {
  const { t, locale } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const typeName = t(`history.types.${row.type}`);
  const time = formatDate(row.createdAt, 'time', locale);

  return (
    <View>
      {isFirstOfDay && (
        <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.day}>
          {formatDate(row.createdAt, 'dateWithWeekday', locale)}
        </AppText>
      )}
      <View
        style={[
          styles.cardSlice,
          { backgroundColor: colors.card },
          isFirstOfDay && styles.cardTop,
          isLastOfDay && styles.cardBottom,
        ]}
      >
        {!isFirstOfDay && <Divider />}
        <SpringPressable isWide testID="history-row" onPress={onPress} style={styles.row}>
          <ArtworkTile name={ROW_ARTWORK[row.type]} size={44} />
          <View style={[styles.content, !isLargeText && styles.inlineContent]}>
            <View style={!isLargeText && styles.inlineDescription}>
              <AppText variant="bodyBold">{row.label ?? typeName}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {row.label === null ? time : t('history.timeAndType', { time, typeName })}
              </AppText>
            </View>
            <AppText variant="heading" color={row.amount > 0 ? 'success' : 'text'} isTabular>
              {formatRowAmount(row, t)}
            </AppText>
          </View>
        </SpringPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  cardSlice: { paddingHorizontal: spacing.card },
  cardTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, columnGap: spacing.sm },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  inlineDescription: { flex: 1 },
});
