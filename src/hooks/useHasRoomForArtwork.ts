import { useIsLargeText } from './useIsLargeText';
import { useIsShortScreen } from './useIsShortScreen';

/** False when artwork would push a message's result or next step out of view. */
export function useHasRoomForArtwork(): boolean {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  return !(isLargeText && isShortScreen);
}
