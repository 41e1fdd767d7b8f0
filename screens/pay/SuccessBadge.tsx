import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import Icon from '@/components/Icon';
import { useSpringInStyle } from '@/hooks/useSpringInStyle';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';

import PulseRing from './PulseRing';

const RING_PHASES = [0, 0.25, 0.5, 0.75];

type SuccessBadgeProps = { size: number };

/** A check mark that springs in, with rings that keep spreading from it. */
export default function SuccessBadge({ size }: SuccessBadgeProps): ReactElement {
  const { colors } = useTheme();
  const scaleStyle = useSpringInStyle();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {RING_PHASES.map((phase) => (
        <PulseRing key={phase} phase={phase} />
      ))}
      <Animated.View style={[styles.badge, { backgroundColor: colors.white }, scaleStyle]}>
        <Icon name="checkmark" size={size * 0.62} color="teal" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
