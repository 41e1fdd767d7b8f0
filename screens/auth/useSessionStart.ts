import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';
import { playHaptic } from '@/utils/haptics';
import {
  enterSession,
  leavePasswordClient,
  startSession,
  type Credentials,
} from '@services/authService';
import type { FirebaseClients } from '@services/firebaseClients';

type Authenticate = (clients: FirebaseClients, credentials: Credentials) => Promise<void>;

/** Runs `authenticate`, then enters the session or goes on to the SMS code. */
export function useSessionStart(
  authenticate: Authenticate,
): UseMutationResult<void, Error, Credentials> {
  const { firebase } = useServices();
  const { locale } = useTranslation();
  const navigation = useNavigation();

  return useMutation({
    mutationFn: async (credentials) => {
      await authenticate(firebase, credentials);
      const response = await startSession(firebase, locale);
      if ('customToken' in response) await enterSession(firebase, response.customToken);
      else navigation.navigate('SignInCode', { phoneLastDigits: response.phoneLastDigits });
    },
    onError: () => {
      playHaptic('error');
      return leavePasswordClient(firebase);
    },
  });
}
