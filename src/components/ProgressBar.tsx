import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, type ColorName } from '@/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
  trackColor?: ColorName;
};

export default function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'primary',
  trackColor = 'divider',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.round },
});
