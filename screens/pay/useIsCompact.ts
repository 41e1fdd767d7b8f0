import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

/** True when the amount and the buttons fit on the screen together only if the rest shrinks. */
export function useIsCompact(): boolean {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return isShortScreen || isLargeText;
}
