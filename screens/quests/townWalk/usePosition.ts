import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { LocationService, Position, PositionResult } from '@services/locationService';
import type { PermissionState } from '@services/permissions';

const QUERY_KEY = ['position'];
const REFRESH_INTERVAL_MS = 30_000;

export type PositionReading = PositionResult | { status: Exclude<PermissionState, 'granted'> };

type PositionState = {
  /** Undefined until the first reading. */
  status: PositionReading['status'] | undefined;
  position: Position | undefined;
  /** Prompts for the permission if necessary, and takes a new reading. */
  requestPosition: () => Promise<PositionReading>;
};

async function readPosition(
  location: LocationService,
  permission: PermissionState,
): Promise<PositionReading> {
  return permission === 'granted' ? location.getPosition() : { status: permission };
}

/** Follows the phone's position while the screen is visible. It is kept in memory only. */
export function usePosition(): PositionState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data: reading } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => readPosition(location, await location.getPermission()),
    subscribed: isFocused && isForeground,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return {
    status: reading?.status,
    position: reading?.status === 'located' ? reading.position : undefined,
    async requestPosition() {
      const newReading = await readPosition(location, await location.requestPermission());
      queryClient.setQueryData(QUERY_KEY, newReading);
      return newReading;
    },
  };
}
