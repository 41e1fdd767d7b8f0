import { useStore } from 'zustand';

import { useSessionStore } from '@/contexts/SessionContext';
import type { SpendingName } from '@services/pendingRequestService';
import { sendSpending, type SpendingInput, type SpendingOutcome } from '@services/spendingService';

import { useApi } from './useApi';

type Spending<Name extends SpendingName> = {
  /** Does nothing while a request is in flight, so a double tap sends once. */
  spend: (input: SpendingInput<Name>) => Promise<void>;
  isSpending: boolean;
};

/**
 * Spends points or keys. `onOutcome` runs once for each request. For `cancelled` the screen shows
 * "Try again later". For `unknown` it only closes its own dialog: `PendingRequestDialog` takes over.
 */
export function useSpending<Name extends SpendingName>(
  name: Name,
  onOutcome: (outcome: SpendingOutcome<Name>) => void,
): Spending<Name> {
  const callApi = useApi();
  const store = useSessionStore();
  const isSpending = useStore(store, (state) => state.isSpending);

  async function spend(input: SpendingInput<Name>): Promise<void> {
    const { session, isSpending: isInFlight } = store.getState();
    if (session.status !== 'signedIn' || isInFlight) return;

    store.setState({ isSpending: true });
    const outcome = await sendSpending({ uid: session.uid, callApi }, name, input);
    if (store.getState().session !== session) return;

    const pendingRequest = outcome.status === 'unknown' ? outcome.pendingRequest : null;
    store.setState({ isSpending: false, pendingRequest });
    onOutcome(outcome);
  }

  return { spend, isSpending };
}
