import type { NetworkService } from '@services/networkService';

import { createEmitter, type Device } from './device';

export function createNetworkStandIn({ store }: Device): NetworkService {
  const reports = createEmitter<boolean>();
  store.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline && state.reportsNetworkChanges) {
      reports.emit(state.isOnline);
    }
  });

  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return reports.subscribe(listener);
    },
    refresh: async () => reports.emit(store.getState().isOnline),
  };
}
