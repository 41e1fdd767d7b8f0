import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { useTranslation } from '@/hooks/useTranslation';
import { playHaptic } from '@/utils/haptics';
import { usePasswordClientCleanup } from '@screens/auth/usePasswordClientCleanup';
import { reauthenticateMember } from '@services/accountService';
import { getAuthErrorReason } from '@services/authErrors';
import { startSession } from '@services/authService';

type ReauthenticationOptions = {
  /** Must enter the session of `customToken`, which has replaced the phone's current one. */
  onAuthenticated: (customToken: string) => Promise<void>;
  onWrongPassword: () => void;
};

type Reauthentication = {
  submitPassword: (password: string) => void;
  isPending: boolean;
  isSuccess: boolean;
  /** Any failure but a wrong password. */
  error: Error | null;
  /** The props of `SignInCodeForm`, while the member has to enter an SMS code. */
  codeStep: {
    phoneLastDigits: string;
    onVerified: (customToken: string) => Promise<void>;
    onCancel: () => void;
  } | null;
};

function isWrongPassword(error: unknown): boolean {
  return getAuthErrorReason(error) === 'wrongCredentials';
}

/** Takes a signed-in member through the whole sign-in again: the password, then any SMS code. */
export function useReauthentication({
  onAuthenticated,
  onWrongPassword,
}: ReauthenticationOptions): Reauthentication {
  const { firebase } = useServices();
  const { locale } = useTranslation();
  const [phoneLastDigits, setPhoneLastDigits] = useState<string | null>(null);
  const store = useSessionStore();
  usePasswordClientCleanup();

  // The server may end the old session as early as the password step. A refresh that still carries
  // its token, such as on return from the SMS app, must not sign the member out.
  useEffect(() => {
    store.setState({ isRenewingSession: true });
    return () => store.setState({ isRenewingSession: false });
  }, [store]);

  const closeCodeStep = () => setPhoneLastDigits(null);
  const completion = useMutation({ mutationFn: onAuthenticated, onSettled: closeCodeStep });

  const passwordStep = useMutation({
    mutationFn: async (password: string) => {
      completion.reset();
      await reauthenticateMember(firebase, password);
      const response = await startSession(firebase, locale);
      if ('customToken' in response) await completion.mutateAsync(response.customToken);
      else setPhoneLastDigits(response.phoneLastDigits);
    },
    onError: (error) => {
      playHaptic('error');
      if (isWrongPassword(error)) onWrongPassword();
    },
  });

  const error = completion.error ?? passwordStep.error;
  return {
    submitPassword: (password) => {
      if (!passwordStep.isPending) passwordStep.mutate(password);
    },
    isPending: passwordStep.isPending,
    isSuccess: completion.isSuccess,
    error: isWrongPassword(error) ? null : error,
    codeStep:
      phoneLastDigits === null
        ? null
        : { phoneLastDigits, onVerified: completion.mutateAsync, onCancel: closeCodeStep },
  };
}
