import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { spacing } from '@/theme';

import AnimatedBox from './AnimatedBox';
import CoinBurst from './CoinBurst';
import LightRays from './LightRays';
import Sparkles from './Sparkles';

const SIZES = { regular: { box: 250, headline: 128 }, compact: { box: 150, headline: 80 } };

type BoxSceneProps = {
  isShaking: boolean;
  /** Undefined while the box is closed. */
  prizePoints: number | undefined;
  /** The headline. Its space is reserved, so that the box stays still when the text changes. */
  children: ReactNode;
};

export default function BoxScene({
  isShaking,
  prizePoints,
  children,
}: BoxSceneProps): ReactElement {
  const sizes = useIsCompact() ? SIZES.compact : SIZES.regular;
  const isOpen = prizePoints !== undefined;
  const isWin = isOpen && prizePoints > 0;

  function getBrightness(): number {
    if (isOpen) return isWin ? 1 : 0.15;
    return isShaking ? 0.8 : 0.5;
  }

  return (
    <View style={styles.scene}>
      <View style={[styles.headline, { minHeight: sizes.headline }]}>{children}</View>
      <View aria-hidden style={[styles.box, { width: sizes.box * 1.3, height: sizes.box }]}>
        <LightRays size={sizes.box * 1.8} brightness={getBrightness()} />
        {(isWin || !isOpen) && <Sparkles color="sparkle" size={sizes.box * 0.16} />}
        <AnimatedBox size={sizes.box} isShaking={isShaking} isOpen={isOpen} hasCoins={isWin} />
        {isWin && <CoinBurst prizePoints={prizePoints} radius={sizes.box} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    overflow: 'hidden',
  },
  headline: {
    zIndex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  box: { alignItems: 'center', justifyContent: 'center', marginBottom: '12%' },
});
