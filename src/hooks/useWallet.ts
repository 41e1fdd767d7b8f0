import { useStore } from 'zustand';

import { useSessionStore } from '@/contexts/SessionContext';
import type { Wallet } from '@contract/ledger';

/** The newest wallet that any response has carried, or null before the first. */
export function useWallet(): Wallet | null {
  return useStore(useSessionStore(), (state) => state.wallet);
}
