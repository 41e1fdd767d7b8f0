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
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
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
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(t('pay.complete.title'));

  const hasLongName = receipt.shopName.length > LONG_SHOP_NAME_LENGTH;
  const isCompact = isShortScreen || isLargeText;

  const doneButton = (
    <Button
      label={t('common.done')}
      variant="white"
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );

  return (
    <Screen gradient="paymentComplete" footer={doneButton}>
      <View style={[styles.hero, !isCompact && styles.tallHero]}>
        <SuccessBadge size={isCompact ? 52 : 92} />
        <View>
          <AppText
            role="heading"
            variant="headline"
            color="white"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t('pay.complete.title')}
          </AppText>
          <AppText color="white" align="center" maxFontSizeMultiplier={1.2}>
            {t('pay.complete.instruction')}
          </AppText>
        </View>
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
  hero: { alignItems: 'center', gap: spacing.sm },
  tallHero: { gap: spacing.lg, marginTop: spacing.xl, marginBottom: spacing.xs },
  card: { gap: spacing.sm },
  tallCard: { padding: 20, borderRadius: 20 },
});
