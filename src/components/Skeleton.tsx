import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

type SkeletonProps = { height: number; width?: DimensionValue; borderRadius?: number };

/** A pulsing block in the shape of content that is loading. */
export default function Skeleton({
  height,
  width = '100%',
  borderRadius = 8,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius, backgroundColor: colors.divider }, pulseStyle]}
    />
  );
}
