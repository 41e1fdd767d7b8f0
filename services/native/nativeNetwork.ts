import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../networkService';

export function createNativeNetwork(): NetworkService {
  // By default NetInfo polls a Google address. Without that probe it reports
  // isInternetReachable=false on iOS even when online, so only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown, which must not block the app.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
