import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '@/components/AppText';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { formatDigitGroups } from '@/utils/formatNumber';

/** The narrowest window in which twelve digits of the display size fit on one line. */
const DISPLAY_SIZE_MIN_WIDTH = 375;

type PickupCodeProps = { code: string };

export default function PickupCode({ code }: PickupCodeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <View
      accessible
      style={[styles.ticket, { backgroundColor: colors.keyPill, borderColor: colors.amber }]}
    >
      <AppText variant="bodyBold" color="keyPillText" align="center" maxFontSizeMultiplier={1.25}>
        {t('exchange.orders.pickupCode')}
      </AppText>
      <AppText
        aria-label={[...code].join(' ')}
        variant={width >= DISPLAY_SIZE_MIN_WIDTH ? 'display' : 'headline'}
        color="navy"
        align="center"
        isTabular
        // The digits already fill the line. A wrapped code could be read without its last group.
        maxFontSizeMultiplier={1}
      >
        {formatDigitGroups(code)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.field,
  },
});
