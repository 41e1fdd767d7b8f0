import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useServerNow } from '@/hooks/useServerNow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';

import { formatElapsedTime } from './formatElapsedTime';

// Shorter than a second, so that timer drift never makes the clock skip one.
const TICK_INTERVAL_MS = 250;

type LiveClockProps = { paidAt: string };

/** Shows staff that the screen is not a screenshot, and how old the payment is. */
export default function LiveClock({ paidAt }: LiveClockProps): ReactElement {
  const { t, locale } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  // `getHome` carries the server's time, and an app opened by a link may not have called it yet.
  useApiQuery('getHome', {}, { refetchOnMount: false });

  return (
    <View accessible style={[styles.clock, { backgroundColor: colors.primarySoft }]}>
      <AppText variant="secondary" color="primary" maxFontSizeMultiplier={1.5}>
        {t('pay.complete.currentTime')}
      </AppText>
      <AppText
        testID="live-clock"
        variant="display"
        color="primary"
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(nowMs, 'timeWithSeconds', locale)}
      </AppText>
      <AppText
        variant="secondaryBold"
        color="primary"
        align="center"
        isTabular
        maxFontSizeMultiplier={1.5}
      >
        {formatElapsedTime(nowMs - Date.parse(paidAt), t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', padding: spacing.sm, borderRadius: radii.button },
});
