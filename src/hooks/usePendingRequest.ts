import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useSessionStore } from '@/contexts/SessionContext';
import type { PendingRequest, SpendingName } from '@services/pendingRequestService';
import { resolveSavedSpending, type SpendingOutcome } from '@services/spendingService';

import { useReconnect } from './useReconnect';
import { useSpendingLock } from './useSpendingLock';

type PendingRequestState = {
  pendingRequest: PendingRequest | null;
  isResolving: boolean;
  resolveRequest: () => Promise<void>;
};

/** Resolves the member's saved request, if there is one, on mount and after each reconnection. */
export function usePendingRequest(
  onOutcome: (outcome: SpendingOutcome<SpendingName>) => void,
): PendingRequestState {
  const pendingRequest = useStore(useSessionStore(), (state) => state.pendingRequest);
  const { isLocked, runLocked } = useSpendingLock(onOutcome);

  function resolveRequest(): Promise<void> {
    return runLocked(resolveSavedSpending);
  }

  const handleMount = useEffectEvent(resolveRequest);
  useEffect(() => void handleMount(), []);
  useReconnect(resolveRequest);

  return { pendingRequest, isResolving: isLocked, resolveRequest };
}
