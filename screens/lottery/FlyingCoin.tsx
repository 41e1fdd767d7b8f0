import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import Artwork from '@/components/Artwork';

/** The progress at which the coin is highest. It is below 0.5, so the coin lands below its start. */
const PEAK_PROGRESS = 0.4;

type FlyingCoinProps = {
  /** From 0 to 1. The coin is invisible at both ends. */
  progress: SharedValue<number>;
  size: number;
  distanceX: number;
  peakHeight: number;
};

export default function FlyingCoin({
  progress,
  size,
  distanceX,
  peakHeight,
}: FlyingCoinProps): ReactElement {
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.06, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: distanceX * time },
        { translateY: peakHeight * ((time / PEAK_PROGRESS - 1) ** 2 - 1) },
        { rotate: `${distanceX * time * 3}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.coin, flightStyle]}>
      <Artwork name="coin" size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  coin: { position: 'absolute' },
});
