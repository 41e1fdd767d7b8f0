import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import Icon from '@/components/Icon';
import type { ColorName } from '@/theme';

type SparklesProps = { color: ColorName; size: number };

/** Four sparkles in the corners of their parent. The two diagonal pairs grow in turn. */
export default function Sparkles({ color, size }: SparklesProps): ReactElement {
  const cycle = useSharedValue(0);
  const firstPairStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - cycle.get() * 0.4 }],
  }));
  const secondPairStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + cycle.get() * 0.4 }],
  }));

  useEffect(() => cycle.set(withRepeat(withTiming(1, { duration: 1_100 }), -1, true)), [cycle]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.topRight, firstPairStyle]}>
        <Icon name="sparkles" color={color} size={size} />
      </Animated.View>
      <Animated.View style={[styles.bottomLeft, firstPairStyle]}>
        <Icon name="sparkles" color={color} size={size * 0.55} />
      </Animated.View>
      <Animated.View style={[styles.topLeft, secondPairStyle]}>
        <Icon name="sparkles" color={color} size={size * 0.75} />
      </Animated.View>
      <Animated.View style={[styles.bottomRight, secondPairStyle]}>
        <Icon name="sparkles" color={color} size={size * 0.6} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  topRight: { position: 'absolute', top: 0, right: '3%' },
  topLeft: { position: 'absolute', top: '12%', left: '3%' },
  bottomLeft: { position: 'absolute', bottom: '6%', left: '2%' },
  bottomRight: { position: 'absolute', bottom: '16%', right: '2%' },
});
