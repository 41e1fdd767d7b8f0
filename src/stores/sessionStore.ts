import { createStore, type StoreApi } from 'zustand';

import type { Wallet } from '@contract/ledger';
import type { RefusalDetails } from '@contract/refusals';
import type { PendingRequest } from '@services/pendingRequestService';

export type Session =
  | { status: 'restoring' }
  /** `refusal` is set when the server ended the session, and says why. */
  | { status: 'signedOut'; refusal?: RefusalDetails }
  | { status: 'signedIn'; uid: string };

export type SessionState = {
  session: Session;
  /** Null until a response has carried a wallet. Never saved on the phone. */
  wallet: Wallet | null;
  /** The server's time minus the phone's time. */
  clockOffsetMs: number;
  /** True while this phone replaces its own session, as a password change does. */
  isRenewingSession: boolean;
  /** True from the tap that starts a spending request until its outcome is reported. */
  isSpending: boolean;
  /** The saved request whose outcome is unknown. */
  pendingRequest: PendingRequest | null;
};

export type SessionStore = StoreApi<SessionState>;

/** The state in which `session` begins. It holds nothing of the previous member's. */
export function createSessionState(session: Session): SessionState {
  return {
    session,
    wallet: null,
    clockOffsetMs: 0,
    isRenewingSession: false,
    isSpending: false,
    pendingRequest: null,
  };
}

export function createSessionStore(): SessionStore {
  return createStore(() => createSessionState({ status: 'restoring' }));
}
