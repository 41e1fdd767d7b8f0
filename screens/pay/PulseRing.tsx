import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';

const CYCLE_DURATION_MS = 4000;
const MAX_SCALE = 4.4;
const MAX_OPACITY = 0.16;

type PulseRingProps = {
  /** Where in the cycle the ring starts, from 0 to 1. With Reduce Motion it stays there. */
  phase: number;
};

/** A circle that grows from the size of its parent while it fades out, again and again. */
export default function PulseRing({ phase }: PulseRingProps): ReactElement {
  const { colors } = useTheme();
  const cycle = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    return {
      opacity: MAX_OPACITY * (1 - progress),
      transform: [{ scale: 1 + (MAX_SCALE - 1) * progress }],
    };
  });

  useEffect(() => {
    const timing = withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear });
    cycle.set(withRepeat(timing, -1));
  }, [cycle]);

  return <Animated.View style={[styles.ring, { backgroundColor: colors.white }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: radii.round },
});
