import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { sizes } from '@/theme';

type SpringPressableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> & {
  children: ReactNode;
  /** Rows and cards shrink less than buttons, so that their edges move about as far. */
  isWide?: boolean;
  style?: StyleProp<ViewStyle>;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = { duration: 180, dampingRatio: 0.7 };

/** The base of every control. With Reduce Motion, Reanimated jumps to the pressed size. */
export default function SpringPressable({
  isWide = false,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(isWide ? 0.98 : 0.94, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[styles.touchTarget, style, scaleStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
