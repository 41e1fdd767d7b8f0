import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Gradient from '@/components/Gradient';
import PointsAmount from '@/components/PointsAmount';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';

type ExchangeBalanceCardProps = {
  balance: number;
  awaitingPickupCount: number;
  onOpenOrders: () => void;
};

export default function ExchangeBalanceCard({
  balance,
  awaitingPickupCount,
  onOpenOrders,
}: ExchangeBalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const hasPickups = awaitingPickupCount > 0;

  return (
    <View style={styles.card}>
      <Gradient name="balance" isDiagonal style={StyleSheet.absoluteFill} />
      <View accessible style={styles.balance}>
        <AppText variant="secondary" color="white">
          {t('exchange.balance')}
        </AppText>
        <PointsAmount points={balance} size="medium" color="white" />
      </View>
      <Button
        label={
          hasPickups
            ? t('exchange.awaitingPickupCount', { count: awaitingPickupCount })
            : t('exchange.openOrders')
        }
        variant={hasPickups ? 'amber' : 'white'}
        size="small"
        style={styles.button}
        onPress={onOpenOrders}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.card,
    borderRadius: radii.card,
  },
  // The button keeps its own width beside the balance, and fills the line when it wraps.
  balance: { flexGrow: 100 },
  button: { flexGrow: 1, flexShrink: 1 },
});
