import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useApi } from '@/hooks/useApi';
import { useIsForeground } from '@/hooks/useIsForeground';
import { getLocalDate } from '@contract/japanTime';
import type { PedometerService, StepSource } from '@services/pedometerService';
import type { PermissionState } from '@services/permissions';

const SYNC_INTERVAL_MS = 60_000;

/** The source that steps are read from, or the reason why none can be read. */
export type StepAccess = StepSource | Exclude<PermissionState, 'granted'>;

type StepSync = { access: StepAccess; recordedSteps: number };

export type StepState = {
  /** The server's count, which is the one that unlocks adverts. */
  steps: number;
  /** Undefined until the pedometer has been asked. */
  access: StepAccess | undefined;
  error: Error | null;
  syncSteps: () => void;
  requestPermission: () => Promise<void>;
};

async function getStepAccess(pedometer: PedometerService): Promise<StepAccess> {
  const source = await pedometer.getSource();
  if (source === 'unavailable') return source;
  const permission = await pedometer.getPermission();
  return permission === 'granted' ? source : permission;
}

/** Reads the pedometer for the day of `response`, and reports the count when it has risen. */
export function useSteps(response: { steps: number; serverTime: string }): StepState {
  const { pedometer } = useServices();
  const callApi = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const localDate = getLocalDate(response.serverTime);
  const queryKey = ['stepSync', localDate];

  async function fetchStepSync(): Promise<StepSync> {
    const previousSync = queryClient.getQueryData<StepSync>(queryKey);
    const recordedSteps = Math.max(response.steps, previousSync?.recordedSteps ?? 0);
    const access = await getStepAccess(pedometer);
    if (access !== 'dayTotal' && access !== 'foregroundOnly') return { access, recordedSteps };

    const steps = await pedometer.getStepCount(localDate);
    if (steps <= recordedSteps) return { access, recordedSteps };
    const report = await callApi('reportSteps', { localDate, steps });
    return { access, recordedSteps: report.steps };
  }

  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: fetchStepSync,
    subscribed: isFocused && isForeground,
    refetchInterval: SYNC_INTERVAL_MS,
  });

  // Each new response, such as from pull to refresh, also reads the pedometer again.
  useEffect(() => void refetch({ cancelRefetch: false }), [response.serverTime, refetch]);

  return {
    steps: Math.max(response.steps, data?.recordedSteps ?? 0),
    access: data?.access,
    error,
    syncSteps: () => void refetch(),
    async requestPermission() {
      await pedometer.requestPermission();
      await refetch();
    },
  };
}
