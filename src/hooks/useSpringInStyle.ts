import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';

/** The style of an `Animated.View` that springs from half to full size when it mounts. */
export function useSpringInStyle(): AnimatedStyle<ViewStyle> {
  const scale = useSharedValue(0.5);

  useEffect(() => {
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.5 }));
  }, [scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
