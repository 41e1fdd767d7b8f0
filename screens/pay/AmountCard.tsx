import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Chip from '@/components/Chip';
import Divider from '@/components/Divider';
import PointsAmount from '@/components/PointsAmount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { sizes, spacing } from '@/theme';
import { formatNumber, formatPoints } from '@/utils/formatNumber';

type AmountCardProps = { amount: number; balance: number; error?: string; onUseAll: () => void };

export default function AmountCard({
  amount,
  balance,
  error,
  onUseAll,
}: AmountCardProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isEmpty = amount === 0;
  const maxBalanceFontScale = isShortScreen ? 1.15 : 1.5;
  // A screen reader's focus stays on the keypad, so each new amount is announced.
  useAnnouncement(error ?? (isEmpty ? undefined : formatPoints(amount)));

  const validColor = isEmpty ? 'textSecondary' : 'text';
  const note = isEmpty
    ? t('pay.amount.prompt')
    : t('pay.amount.yenValue', { yen: formatNumber(amount) });

  return (
    <Card style={[styles.card, isShortScreen && styles.compactCard]}>
      <View testID="amount" style={styles.amount}>
        <PointsAmount
          points={amount}
          size={isShortScreen ? 'large' : 'huge'}
          color={error ? 'danger' : validColor}
          align="center"
        />
        <AppText
          variant={error ? 'bodyBold' : 'body'}
          color={error ? 'danger' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {error ?? note}
        </AppText>
      </View>
      <Divider />
      <View style={styles.balanceRow}>
        <AppText isTabular maxFontSizeMultiplier={maxBalanceFontScale}>
          {t('pay.balance')}{' '}
          <AppText variant="bodyBold" maxFontSizeMultiplier={maxBalanceFontScale}>
            {formatPoints(balance)}
          </AppText>
        </AppText>
        {balance > 0 && (
          <Chip
            maxFontSizeMultiplier={maxBalanceFontScale}
            label={t('pay.amount.useAll')}
            onPress={onUseAll}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  compactCard: { gap: 2, paddingVertical: 2 },
  amount: { flexGrow: 1, justifyContent: 'center' },
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
