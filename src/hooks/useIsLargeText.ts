import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the text size setting is so large that side-by-side content has to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
