import { useEffect, useState } from 'react';

import { useSessionStore } from '@/contexts/SessionContext';
import type { SessionStore } from '@/stores/sessionStore';

function getServerNowMs(store: SessionStore): number {
  return Date.now() + store.getState().clockOffsetMs;
}

/** The server's time in epoch milliseconds, whatever the phone's clock says. Ticks every `intervalMs`. */
export function useServerNow(intervalMs = 1000): number {
  const store = useSessionStore();
  const [nowMs, setNowMs] = useState(() => getServerNowMs(store));

  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerNowMs(store)), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, store]);

  return nowMs;
}
