import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { palette } from '@/components/drawings/palette';

const RAY_COUNT = 14;
const ROTATION_DURATION_MS = 40_000;

function getRimPoint(turns: number): string {
  const angle = turns * 2 * Math.PI;
  return `${(100 * Math.cos(angle)).toFixed(1)} ${(100 * Math.sin(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M0 0L${getRimPoint(index / RAY_COUNT)}L${getRimPoint((index + 0.45) / RAY_COUNT)}z`,
).join('');

type LightRaysProps = {
  size: number;
  /** From 0 to 1. */
  brightness: number;
};

/** Turns slowly behind the centre of a parent that centres its children. */
export default function LightRays({ size, brightness }: LightRaysProps): ReactElement {
  const gradientId = useId();
  const turns = useSharedValue(0);
  const opacity = useSharedValue(brightness);
  const raysStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${turns.get() * 360}deg` }],
  }));

  useEffect(() => {
    const timing = withTiming(1, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    turns.set(withRepeat(timing, -1));
  }, [turns]);
  useEffect(() => opacity.set(withTiming(brightness)), [opacity, brightness]);

  return (
    <Animated.View style={[styles.rays, raysStyle]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="0" cy="0" r="97">
            <Stop offset="0.1" stopColor={palette.amber} stopOpacity={1} />
            <Stop offset="0.5" stopColor={palette.amber} stopOpacity={0.25} />
            <Stop offset="0.8" stopColor={palette.amber} stopOpacity={0.04} />
            <Stop offset="1" stopColor={palette.amber} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r="100" fill={`url(#${gradientId})`} opacity={0.6} />
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute' },
});
