import { useIsLargeText } from './useIsLargeText';
import { useIsShortScreen } from './useIsShortScreen';

/** True when a screen's main content and its buttons fit together only if the rest shrinks. */
export function useIsCompact(): boolean {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return isShortScreen || isLargeText;
}
