import { useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 600;
const easeOut = Easing.out(Easing.cubic);

/** Starts at `target`, and counts from the displayed value to each later one. */
export function useCountingNumber(target: number, isEnabled: boolean): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [value, setValue] = useState(target);
  const latestValue = useRef(target);

  useEffect(() => {
    const startValue = latestValue.current;
    if (!isAnimated || startValue === target) return;
    const startedAtMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min((performance.now() - startedAtMs) / DURATION_MS, 1);
      latestValue.current = Math.round(startValue + (target - startValue) * easeOut(progress));
      setValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isAnimated]);

  return isAnimated ? value : target;
}
