import type { SpendingName } from '@services/pendingRequestService';
import { sendSpending, type SpendingInput, type SpendingOutcome } from '@services/spendingService';

import { useSpendingLock } from './useSpendingLock';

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
  const { isLocked, runLocked } = useSpendingLock(onOutcome);

  return {
    spend: (input) => runLocked((client) => sendSpending(client, name, input)),
    isSpending: isLocked,
  };
}
