import { Dimensions, type TextProps } from 'react-native';

type Fiber = { type: unknown; return: Fiber | null; memoizedProps: TextProps | null };

const FIT_STEP = 0.9;
const MAX_FIT_STEP_COUNT = 10;

/** react-native-web drops the scaling props, so they are read from the components above `element`. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let props: TextProps = {};
  let fiber: Fiber | null = entry?.[1].return ?? null;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}

function multiplyFontSize(element: HTMLElement, factor: number): void {
  const multiplyLength = (length: string) =>
    length.endsWith('px') ? `${parseFloat(length) * factor}px` : length;
  // All sizes are read before any is written, because a nested <Text> inherits its size.
  const targets = [element, ...element.querySelectorAll('span')];
  const styles = targets.map((target) => {
    const { fontSize, lineHeight } = getComputedStyle(target);
    return { fontSize: multiplyLength(fontSize), lineHeight: multiplyLength(lineHeight) };
  });
  targets.forEach((target, index) => Object.assign(target.style, styles[index]));
}

function scaleTexts(textScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
    if (allowFontScaling !== false && !element.dataset.isScaled) {
      element.dataset.isScaled = 'true';
      multiplyFontSize(element, Math.min(textScale, maxFontSizeMultiplier || textScale));
    }
    for (let step = 0; adjustsFontSizeToFit && step < MAX_FIT_STEP_COUNT; step += 1) {
      if (element.scrollWidth > element.clientWidth) multiplyFontSize(element, FIT_STEP);
    }
  }
}

/** Approximates the phone's text size setting, which browsers lack. */
export function emulateTextScale(textScale: number): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: textScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  new MutationObserver(() => scaleTexts(textScale)).observe(document.body, {
    characterData: true,
    childList: true,
    subtree: true,
  });
}
