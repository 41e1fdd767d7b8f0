import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import DetailRow from '@/components/DetailRow';
import Divider from '@/components/Divider';
import Screen from '@/components/Screen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import { formatDigitGroups } from '@/utils/formatNumber';

import { formatBalance, formatRowAmount, ROW_ARTWORK } from './rowAppearance';

/** Static and without a check mark, so that staff cannot mistake it for the payment-complete screen. */
export default function ReceiptScreen({ route }: RootScreenProps<'Receipt'>): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const { row } = route.params;
  const typeName = t(`history.types.${row.type}`);

  return (
    <Screen title={t('history.receipt.title')}>
      {row.type === 'payment' && (
        <Banner
          tone="warning"
          icon="time"
          title={t('history.receipt.pastPaymentTitle')}
          message={t('history.receipt.pastPaymentMessage')}
        />
      )}
      <Card style={styles.card}>
        <View style={styles.summary}>
          {!isLargeText && <ArtworkTile name={ROW_ARTWORK[row.type]} />}
          <View style={styles.summaryTexts}>
            <AppText role="heading" variant="heading">
              {row.label ?? typeName}
            </AppText>
            <AppText color="textSecondary">
              {formatDate(row.createdAt, 'dateWithWeekday', locale)}
            </AppText>
          </View>
        </View>
        <Divider />
        <View>
          <DetailRow label={t('history.receipt.type')} value={typeName} />
          <DetailRow
            label={t(`history.currencies.${row.currency}`)}
            value={formatRowAmount(row, t)}
          />
          <DetailRow
            label={t('history.receipt.balanceAfter')}
            value={formatBalance(row.balanceAfter, row.currency, t)}
          />
          <DetailRow
            label={t('history.receipt.time')}
            value={formatDate(row.createdAt, 'timeWithSeconds', locale)}
          />
          <DetailRow
            label={t('history.receipt.transactionNumber')}
            value={formatDigitGroups(row.transactionNumber)}
          />
        </View>
      </Card>
      <AppText variant="secondary" color="textSecondary" style={styles.footnote}>
        {t('history.receipt.footnote')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1 },
  footnote: { paddingHorizontal: spacing.xs },
});
