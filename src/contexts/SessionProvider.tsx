import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { createSessionStore } from '@/stores/sessionStore';

import { SessionContext } from './SessionContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A retry would delay the error past the request timeout, and a paused request would be sent
      // later without the member knowing. Responses stay in memory until sign-out.
      queries: { retry: false, networkMode: 'always', gcTime: Infinity },
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
}

type Props = { children: ReactNode };

/** Owns the session and the cached server data. Needs the services above it. */
export default function SessionProvider({ children }: Props): ReactElement {
  const [store] = useState(createSessionStore);
  const [queryClient] = useState(createQueryClient);
  useSessionLifecycle(store, queryClient);
  useQueryRefresh(queryClient);

  return (
    <SessionContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
