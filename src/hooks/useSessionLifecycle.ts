import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createSessionState, type SessionStore } from '@/stores/sessionStore';

/** Follows the saved sign-in, which Auth also restores offline, and cleans up after a member. */
export function useSessionLifecycle(store: SessionStore, queryClient: QueryClient): void {
  const { firebase, push } = useServices();

  useEffect(
    () =>
      onAuthStateChanged(firebase.session.auth, (user) => {
        if (user) {
          store.setState(createSessionState({ status: 'signedIn', uid: user.uid }));
        } else if (store.getState().session.status !== 'signedOut') {
          // An existing `signedOut` state is kept, because it holds the server's reason.
          store.setState(createSessionState({ status: 'signedOut' }));
        }
      }),
    [firebase, store],
  );

  useEffect(
    () =>
      store.subscribe(({ session }, { session: previousSession }) => {
        if (previousSession.status !== 'signedIn' || session === previousSession) return;
        queryClient.clear();
        void push.dismissMessages();
      }),
    [push, queryClient, store],
  );
}
