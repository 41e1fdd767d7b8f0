import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { playHaptic } from '@/utils/haptics';
import type { Spot } from '@contract/quests';
import type { RefusalDetails } from '@contract/refusals';
import { RefusedError } from '@services/apiClient';
import { createIdempotencyKey } from '@services/idempotencyKey';

import { QUESTS_QUERY_KEY } from '../useQuestsQuery';
import type { PositionReading } from './usePosition';

export type CheckInOutcome =
  | { status: 'completed'; keyCount: number }
  | { status: 'refused'; refusal: RefusalDetails }
  /** The server may have granted the key. */
  | { status: 'unknown' }
  | { status: Exclude<PositionReading['status'], 'located'> };

type CheckInAttempt = { spot: Spot; idempotencyKey: string };

export type CheckIn = {
  pendingSpotId: string | undefined;
  result: { spot: Spot; outcome: CheckInOutcome } | undefined;
  startCheckIn: (spot: Spot) => void;
  /** Uses the same idempotency key, so a check-in whose response was lost ends as a success. */
  retryCheckIn: () => void;
  clearResult: () => void;
};

export function useCheckIn(requestPosition: () => Promise<PositionReading>): CheckIn {
  const callApi = useApi();
  const queryClient = useQueryClient();

  async function sendCheckIn({ spot, idempotencyKey }: CheckInAttempt): Promise<CheckInOutcome> {
    try {
      const reading = await requestPosition();
      if (reading.status !== 'located') return reading;
      const request = { spotId: spot.id, ...reading.position, idempotencyKey };
      const { wallet } = await callApi('createCheckIn', request);
      return { status: 'completed', keyCount: wallet.keys };
    } catch (error) {
      if (error instanceof RefusedError) return { status: 'refused', refusal: error.details };
      return { status: 'unknown' };
    }
  }

  function handleOutcome({ status }: CheckInOutcome): void {
    playHaptic(status === 'completed' ? 'success' : 'error');
    const wasSent = status === 'completed' || status === 'refused' || status === 'unknown';
    if (wasSent) void queryClient.invalidateQueries({ queryKey: QUESTS_QUERY_KEY });
  }

  const mutation = useMutation({ mutationFn: sendCheckIn, onSuccess: handleOutcome });
  const { data: outcome, variables: attempt, isPending } = mutation;

  return {
    pendingSpotId: isPending ? attempt?.spot.id : undefined,
    result: attempt && outcome && { spot: attempt.spot, outcome },
    startCheckIn(spot) {
      if (!isPending) mutation.mutate({ spot, idempotencyKey: createIdempotencyKey() });
    },
    retryCheckIn() {
      if (attempt) mutation.mutate(attempt);
    },
    clearResult: mutation.reset,
  };
}
