import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import DetailRow from '@/components/DetailRow';
import PointsAmount from '@/components/PointsAmount';
import Screen from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import { formatDigitGroups, formatPoints } from '@/utils/formatNumber';

import LiveClock from './LiveClock';
import SuccessBadge from './SuccessBadge';

const LONG_SHOP_NAME_LENGTH = 20;

export default function PaymentCompleteScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentComplete'>): ReactElement {
  const { receipt } = route.params;
  const { t, locale } = useTranslation();
  const isCompact = useIsCompact();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(t('pay.complete.title'));

  const hasLongName = receipt.shopName.length > LONG_SHOP_NAME_LENGTH;

  const doneButton = (
    <Button
      label={t('common.done')}
      variant="white"
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );

  return (
    <Screen gradient="paymentComplete" footer={doneButton}>
      <View style={isCompact ? styles.compactHero : styles.hero}>
        <View style={isCompact ? styles.compactHeading : styles.heading}>
          <SuccessBadge size={isCompact ? 40 : 92} />
          <AppText
            role="heading"
            variant="headline"
            color="white"
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {t('pay.complete.title')}
          </AppText>
        </View>
        <AppText color="white" align="center" maxFontSizeMultiplier={1.2}>
          {t('pay.complete.instruction')}
        </AppText>
      </View>
      <Card style={[styles.card, !isCompact && styles.tallCard]}>
        <View>
          <AppText
            variant={hasLongName || isCompact ? 'heading' : 'headline'}
            align="center"
            maxFontSizeMultiplier={hasLongName ? 1.2 : 1.5}
          >
            {receipt.shopName}
          </AppText>
          <PointsAmount points={receipt.amount} size="huge" align="center" />
        </View>
        <LiveClock paidAt={receipt.createdAt} />
        <View>
          <DetailRow
            label={t('pay.complete.paidAt')}
            value={formatDate(receipt.createdAt, 'dateTimeWithSeconds', locale)}
          />
          <DetailRow
            label={t('pay.complete.transactionNumber')}
            value={formatDigitGroups(receipt.transactionNumber)}
          />
          <DetailRow label={t('pay.balance')} value={formatPoints(receipt.balanceAfter)} />
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: spacing.xl, marginBottom: spacing.xs },
  compactHero: { gap: spacing.xs },
  heading: { alignItems: 'center', gap: spacing.lg },
  compactHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  card: { gap: spacing.sm },
  tallCard: { padding: 20, borderRadius: 20 },
});
