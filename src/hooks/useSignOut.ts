import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { leaveSession } from '@services/authService';

import { useApi } from './useApi';

/**
 * Ends the session on the server, then on the phone. If the server cannot be reached the member
 * stays signed in, because this phone would otherwise keep receiving their push messages.
 */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  const callApi = useApi();

  return useMutation({
    mutationFn: async () => {
      await callApi('endSession', {});
      await leaveSession(firebase);
    },
  });
}
