import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { outline } from '@/components/drawings/palette';

import { DRAWING_VIEW_BOX, boxDrawings } from './boxDrawings';

const SHAKE_ANGLE_DEGREES = 6;
const SHAKE_TIMING = { duration: 75 };
const SCALE_UP_TIMING = { duration: 1_200 };
const OPENING_SPRING = { duration: 500, dampingRatio: 0.55 };
const CLOSING_TIMING = { duration: 200 };

type AnimatedBoxProps = { size: number; isShaking: boolean; isOpen: boolean; hasCoins: boolean };

export default function AnimatedBox({
  size,
  isShaking,
  isOpen,
  hasCoins,
}: AnimatedBoxProps): ReactElement {
  const angle = useSharedValue(0);
  const scale = useSharedValue(1);
  /** 0 is closed, 0.5 shows the lid edge-on, and 1 is open. */
  const lidProgress = useSharedValue(0);

  useEffect(() => {
    if (isShaking) {
      const shakeCycle = withSequence(
        withTiming(SHAKE_ANGLE_DEGREES, SHAKE_TIMING),
        withTiming(-SHAKE_ANGLE_DEGREES, SHAKE_TIMING),
        withTiming(0, SHAKE_TIMING),
      );
      angle.set(withRepeat(shakeCycle, -1));
      scale.set(withTiming(1.12, SCALE_UP_TIMING));
    } else {
      angle.set(withTiming(0, SHAKE_TIMING));
      scale.set(withSpring(1, OPENING_SPRING));
    }
  }, [isShaking, angle, scale]);

  useEffect(() => {
    lidProgress.set(isOpen ? withSpring(1, OPENING_SPRING) : withTiming(0, CLOSING_TIMING));
  }, [isOpen, lidProgress]);

  const boxStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get()}deg` }, { scale: scale.get() }],
  }));
  const closedLidStyle = useAnimatedStyle(() => ({
    opacity: lidProgress.get() < 0.5 ? 1 : 0,
    transform: [{ scaleY: interpolate(lidProgress.get(), [0, 0.5], [1, 0.1], 'clamp') }],
  }));
  const openLidStyle = useAnimatedStyle(() => ({
    opacity: lidProgress.get() < 0.5 ? 0 : 1,
    transform: [{ scaleY: Math.max(lidProgress.get() * 2 - 1, 0.1) }],
  }));

  function renderLayer(
    shapes: ReactElement,
    style?: StyleProp<AnimatedStyle<ViewStyle>>,
  ): ReactElement {
    return (
      <Animated.View style={[StyleSheet.absoluteFill, style]}>
        <Svg width={size} height={size} viewBox={DRAWING_VIEW_BOX} strokeWidth={2.4} {...outline}>
          {shapes}
        </Svg>
      </Animated.View>
    );
  }

  return (
    <Animated.View style={[{ width: size, height: size }, boxStyle]}>
      {renderLayer(
        <>
          {boxDrawings.openLid}
          {hasCoins && boxDrawings.coins}
        </>,
        openLidStyle,
      )}
      {renderLayer(boxDrawings.base)}
      {renderLayer(boxDrawings.closedLid, closedLidStyle)}
    </Animated.View>
  );
}
