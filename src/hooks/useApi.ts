import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { applyResponse } from '@/stores/applyResponse';
import { createSessionState } from '@/stores/sessionStore';
import type { CallableName, CallableRequest, CallableResponse } from '@contract/callables';
import { callFunction } from '@services/apiClient';
import { isSessionRefusal, leaveSession } from '@services/authService';

import { useTranslation } from './useTranslation';

export type CallApi = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** Calls a function as the signed-in member, and signs out when the server refuses the session. */
export function useApi(): CallApi {
  const { firebase } = useServices();
  const { locale } = useTranslation();
  const store = useSessionStore();
  const queryClient = useQueryClient();

  return useCallback(
    async (name, request) => {
      const walletAtSend = store.getState().wallet;
      // Auth creates a new user object for each sign-in, even of the same member.
      const userAtSend = firebase.session.auth.currentUser;
      const isSameSession = (): boolean =>
        store.getState().session.status === 'signedIn' &&
        firebase.session.auth.currentUser === userAtSend;

      try {
        const response = await callFunction(firebase.session, name, request, locale);
        if (isSameSession()) applyResponse(store, queryClient, { name, response, walletAtSend });
        return response;
      } catch (error) {
        if (isSessionRefusal(error) && isSameSession() && !store.getState().isRenewingSession) {
          store.setState(createSessionState({ status: 'signedOut', refusal: error.details }));
          await leaveSession(firebase);
        }
        throw error;
      }
    },
    [firebase, locale, queryClient, store],
  );
}
