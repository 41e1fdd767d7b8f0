import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { useApi } from '@/hooks/useApi';
import { useTranslation } from '@/hooks/useTranslation';

import { usePushPermission } from './usePushPermission';

/**
 * Keeps this phone's token and language on the server. As a query it runs again on each return to
 * the foreground and each reconnection, which covers both a failed call and a rotated token.
 */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const { locale } = useTranslation();
  const callApi = useApi();
  const { permission } = usePushPermission();
  const isRenewingSession = useStore(useSessionStore(), (state) => state.isRenewingSession);

  useQuery({
    queryKey: ['registerDevice', locale],
    queryFn: async () => {
      const registration = await push.register();
      return registration && callApi('registerDevice', registration);
    },
    // A new session removes the device, so the end of a renewal must register it again.
    enabled: permission === 'granted' && !isRenewingSession,
  });
}
