import { Dimensions, type TextProps } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

// A <Text> is at most this many components above its DOM element.
const TEXT_FIBER_DEPTH = 4;

/** react-native-web drops these props, so they are read from the element's React fiber. */
function getMaxScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = entry?.[1] ?? null;
  for (let depth = 0; fiber && depth < TEXT_FIBER_DEPTH; depth += 1) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleNewText(textScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(
    ':is([dir=auto], input, textarea):not([data-scaled])',
  )) {
    element.dataset.scaled = 'true';
    const scale = Math.min(textScale, getMaxScale(element));
    const targets = [element, ...element.querySelectorAll('span')];
    const styles = targets.map((target) => {
      const { fontSize, lineHeight } = getComputedStyle(target);
      const scaleLength = (length: string) =>
        length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    targets.forEach((target, index) => Object.assign(target.style, styles[index]));
  }
}

/**
 * Approximates the phone's text size setting, which browsers lack. It does not emulate
 * `adjustsFontSizeToFit`.
 */
export function emulateTextScale(textScale: number): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: textScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  new MutationObserver(() => scaleNewText(textScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
