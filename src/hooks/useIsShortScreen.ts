import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** True on a phone so short that decoration has to give way to a screen's main action. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
