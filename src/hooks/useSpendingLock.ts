import { useStore } from 'zustand';

import { useSessionStore } from '@/contexts/SessionContext';
import type { SpendingName } from '@services/pendingRequestService';
import type { SpendingClient, SpendingOutcome } from '@services/spendingService';

import { useApi } from './useApi';

type SpendingTask<Name extends SpendingName> = (
  client: SpendingClient,
) => Promise<SpendingOutcome<Name> | null>;

type SpendingLock<Name extends SpendingName> = {
  isLocked: boolean;
  /** Does nothing while any other task holds the lock. */
  runLocked: (task: SpendingTask<Name>) => Promise<void>;
};

/** Lets one task at a time, across all screens, send or resolve a spending request. */
export function useSpendingLock<Name extends SpendingName>(
  onOutcome: (outcome: SpendingOutcome<Name>) => void,
): SpendingLock<Name> {
  const callApi = useApi();
  const store = useSessionStore();
  const isLocked = useStore(store, (state) => state.isSpending);

  async function runLocked(task: SpendingTask<Name>): Promise<void> {
    // Read from the store, because a second tap can arrive before the next render.
    const { session, isSpending } = store.getState();
    if (session.status !== 'signedIn' || isSpending) return;

    store.setState({ isSpending: true });
    const outcome = await task({ uid: session.uid, callApi });
    if (store.getState().session !== session) return;

    const pendingRequest = outcome?.status === 'unknown' ? outcome.pendingRequest : null;
    store.setState({ isSpending: false, pendingRequest });
    if (outcome) onOutcome(outcome);
  }

  return { isLocked, runLocked };
}
