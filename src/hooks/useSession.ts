import { useStore } from 'zustand';

import { useSessionStore } from '@/contexts/SessionContext';
import type { Session } from '@/stores/sessionStore';

export function useSession(): Session {
  return useStore(useSessionStore(), (state) => state.session);
}
