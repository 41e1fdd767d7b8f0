import { useSessionStore } from '@/contexts/SessionContext';

type RenewSession = <Result>(runSteps: () => Promise<Result>) => Promise<Result>;

/**
 * Wraps steps that replace this phone's own session. Until they end, other calls still carry the
 * old token, and their `session_replaced` refusals must not sign the member out.
 */
export function useSessionRenewal(): RenewSession {
  const store = useSessionStore();

  return async (runSteps) => {
    store.setState({ isRenewingSession: true });
    try {
      return await runSteps();
    } finally {
      store.setState({ isRenewingSession: false });
    }
  };
}
