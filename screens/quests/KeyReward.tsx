import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import ArtworkTile from '@/components/ArtworkTile';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';
import Sparkles from '@screens/lottery/Sparkles';

const SPRING = { duration: 700, dampingRatio: 0.5 };

type KeyRewardProps = { size: number };

/** A key that springs into view. */
export default function KeyReward({ size }: KeyRewardProps): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 120}deg` }],
  }));

  useEffect(() => progress.set(withSpring(1, SPRING)), [progress]);

  return (
    <View style={[styles.frame, { width: size * 1.7, height: size * 1.2 }]}>
      <Sparkles color="amber" size={size * 0.26} />
      <Animated.View style={entranceStyle}>
        <ArtworkTile name="key" size={size} style={[styles.medal, { borderColor: colors.amber }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  medal: { borderRadius: radii.round, borderWidth: 4 },
});
