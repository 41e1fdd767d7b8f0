import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, shadows, sizes, spacing } from '@/theme';
import { formatNumber } from '@/utils/formatNumber';

import AppText from './AppText';
import Artwork from './Artwork';
import SpringPressable from './SpringPressable';

type KeyPillProps = { keyCount: number; onPress?: () => void };

export default function KeyPill({ keyCount, onPress }: KeyPillProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Container = onPress ? SpringPressable : View;

  return (
    <Container
      accessible
      aria-label={t('common.keyCount', { count: keyCount })}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: colors.keyPill, borderColor: colors.keyPillBorder }]}
    >
      <Artwork name="key" size={26} />
      <AppText variant="heading" color="keyPillText" isTabular maxFontSizeMultiplier={1.5}>
        {formatNumber(keyCount)}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1.5,
    boxShadow: shadows.keyPill,
  },
});
