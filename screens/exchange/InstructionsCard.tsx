import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { ItemKind } from '@contract/exchange';

type InstructionsCardProps = { kind: ItemKind; instructions: string };

/** How to pick an item up, or the town's thanks for a donation. */
export default function InstructionsCard({
  kind,
  instructions,
}: InstructionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const isDonation = kind === 'support';
  if (isDonation && instructions === '') return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name={isDonation ? 'mail-open-outline' : 'location-outline'} color="primary" />
        <AppText role="heading" variant="bodyBold" color="primary" style={styles.title}>
          {t(isDonation ? 'exchange.orders.townMessage' : 'exchange.pickupInstructions')}
        </AppText>
      </View>
      <AppText selectable>{instructions || t('exchange.defaultInstructions')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
