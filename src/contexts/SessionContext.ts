import { createContext, useContext } from 'react';

import type { SessionStore } from '@/stores/sessionStore';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const store = useContext(SessionContext);
  if (!store) throw new Error('useSessionStore was called outside SessionProvider');
  return store;
}
