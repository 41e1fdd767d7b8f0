import { useEffect, type ReactElement } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import FlyingCoin from './FlyingCoin';

const DURATION_MS = 1_700;
const MAX_COIN_COUNT = 28;
const GOLDEN_RATIO = 1.618;

type CoinBurstProps = { prizePoints: number; radius: number };

/** A fountain of coins from the centre of its parent. A larger prize throws more of them. */
export default function CoinBurst({ prizePoints, radius }: CoinBurstProps): ReactElement {
  const progress = useSharedValue(0);
  const coinCount = Math.min(Math.round(7 + 8 * Math.log10(prizePoints)), MAX_COIN_COUNT);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <>
      {Array.from({ length: coinCount }, (_, index) => {
        // Multiples of the golden ratio spread evenly from 0 to 1 without a visible pattern.
        const variation = (index * GOLDEN_RATIO) % 1;
        return (
          <FlyingCoin
            key={index}
            progress={progress}
            size={radius * (0.12 + 0.07 * variation)}
            distanceX={radius * 1.9 * (index / (coinCount - 1) - 0.5)}
            peakHeight={radius * (0.18 + 0.34 * variation)}
          />
        );
      })}
    </>
  );
}
