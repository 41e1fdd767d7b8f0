import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Calls `onReconnect` each time the phone goes from offline to online. */
export function useReconnect(onReconnect: () => void): void {
  const { network } = useServices();
  const handleReconnect = useEffectEvent(onReconnect);

  useEffect(() => {
    let wasOnline = true;
    return network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) handleReconnect();
      wasOnline = isOnline;
    });
  }, [network]);
}
