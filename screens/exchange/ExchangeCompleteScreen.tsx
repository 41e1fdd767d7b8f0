import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import CelebrationArtwork from '@/components/CelebrationArtwork';
import Screen from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { getTranslationScope } from './itemRules';
import OrderDetails from './OrderDetails';

/** Has no gradient, tick or clock, so that staff cannot take it for the payment-complete screen. */
export default function ExchangeCompleteScreen({
  navigation,
  route,
}: RootScreenProps<'ExchangeComplete'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { order } = route.params;
  const scope = getTranslationScope(order.kind);
  const title = t(`${scope}.completeTitle`);
  useAnnouncement(title);

  return (
    <Screen
      statusBarColor={colors.background}
      footer={<Button label={t('common.done')} onPress={navigation.popToTop} />}
    >
      <View style={styles.hero}>
        <CelebrationArtwork name={order.kind === 'support' ? 'heart' : 'gift'} />
        <AppText role="heading" variant="headline" align="center" maxFontSizeMultiplier={1.35}>
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`${scope}.completeMessage`)}
        </AppText>
      </View>
      <OrderDetails order={order} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('exchange.findAgain')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingBottom: spacing.xs },
});
