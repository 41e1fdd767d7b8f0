import type { CallableInput, CallableName, CallableResponse } from '@contract/callables';
import type { Locale } from '@contract/primitives';

import type { Dependencies } from './dependencies';

/** What the verified ID token says about the caller. */
export type Caller = {
  uid: string;
  /** Null in the token of a password sign-in. */
  sessionId: string | null;
  signInProvider: string;
  authTimeSeconds: number;
};

export type CallContext = Dependencies & { caller: Caller; locale: Locale; now: Date };

export type Handler<Name extends CallableName> = (
  input: CallableInput<Name>,
  context: CallContext,
) => Promise<CallableResponse<Name>>;
