import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../networkService';

export function createNativeNetwork(): NetworkService {
  // By default NetInfo polls a Google address. Without that probe it reports
  // isInternetReachable=false on iOS even when online, so only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no event for a change made while the app is in the background, such as in Settings.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    // isConnected is null while unknown, which must not block the app.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
