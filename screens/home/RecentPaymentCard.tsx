import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import ListRow from '@/components/ListRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServerNow } from '@/hooks/useServerNow';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatPoints, preventLineBreaks } from '@/utils/formatNumber';
import { RECENT_PAYMENT_WINDOW_MS, type Receipt } from '@contract/payments';

type RecentPaymentCardProps = { receipt: Receipt };

/** Reopens the complete screen, for a member who closed it before the staff had seen it. */
export default function RecentPaymentCard({
  receipt,
}: RecentPaymentCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const elapsedMs = useServerNow() - Date.parse(receipt.createdAt);
  if (elapsedMs > RECENT_PAYMENT_WINDOW_MS) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isLargeText ? undefined : <ArtworkTile name="receipt" size={44} />}
        title={t('home.recentPayment.title')}
        subtitle={t('home.recentPayment.summary', {
          shopName: receipt.shopName,
          points: preventLineBreaks(formatPoints(receipt.amount)),
        })}
        onPress={() => navigation.navigate('PaymentComplete', { receipt })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
