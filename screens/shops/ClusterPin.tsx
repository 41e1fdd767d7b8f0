import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useTheme } from '@/hooks/useTheme';
import { radii, sizes, spacing } from '@/theme';
import { formatNumber } from '@/utils/formatNumber';

type ClusterPinProps = { shopCount: number };

export default function ClusterPin({ shopCount }: ClusterPinProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colors.teal, borderColor: colors.white }]}>
      <AppText variant="bodyBold" color="white" isTabular allowFontScaling={false}>
        {formatNumber(shopCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 3,
  },
});
