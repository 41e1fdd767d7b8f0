import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSessionStore } from '@/contexts/SessionContext';

/** The server's time in epoch milliseconds, whatever the phone's clock says. Ticks every `intervalMs`. */
export function useServerNow(intervalMs = 1000): number {
  const clockOffsetMs = useStore(useSessionStore(), (state) => state.clockOffsetMs);
  const [phoneNowMs, setPhoneNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneNowMs + clockOffsetMs;
}
