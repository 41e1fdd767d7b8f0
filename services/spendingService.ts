import { callables, type CallableRequest, type CallableResponse } from '@contract/callables';
import type { RefusalDetails } from '@contract/refusals';

import { RefusedError } from './apiClient';
import { createIdempotencyKey } from './idempotencyKey';
import {
  clearPendingRequest,
  loadPendingRequest,
  savePendingRequest,
  type PendingRequest,
  type SpendingName,
} from './pendingRequestService';

export type SpendingInput<Name extends SpendingName> = Omit<
  CallableRequest<Name>,
  'idempotencyKey'
>;

export type SpendingOutcome<Name extends SpendingName> =
  | { status: 'completed'; response: CallableResponse<Name> }
  /** The server answered with a 4xx. Nothing was spent. */
  | { status: 'refused'; refusal: RefusalDetails }
  /** The request did not commit and never can. Nothing was spent. */
  | { status: 'cancelled' }
  /** `pendingRequest` may have committed. No other spending starts until it is resolved. */
  | { status: 'unknown'; pendingRequest: PendingRequest };

/** The signed-in member's id, and the function that calls the server in their session. */
export type SpendingClient = {
  uid: string;
  callApi: <Name extends SpendingName | 'resolvePendingRequest'>(
    name: Name,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponse<Name>>;
};

/** A storage failure must not hide the server's answer: a key left behind is just resolved again. */
async function settleRequest<Name extends SpendingName>(
  uid: string,
  outcome: SpendingOutcome<Name>,
): Promise<SpendingOutcome<Name>> {
  await clearPendingRequest(uid).catch(console.error);
  return outcome;
}

/** Asks the server what became of `pendingRequest`. No error clears it, not even a 4xx. */
async function resolveSpending<Name extends SpendingName>(
  { uid, callApi }: SpendingClient,
  pendingRequest: PendingRequest & { name: Name },
): Promise<SpendingOutcome<Name>> {
  const { idempotencyKey } = pendingRequest;
  const name: Name = pendingRequest.name;
  try {
    const answer = await callApi('resolvePendingRequest', { idempotencyKey });
    if (answer.status === 'cancelled') return await settleRequest(uid, { status: 'cancelled' });
    const response = callables[name].response.parse({ ...answer.result, wallet: answer.wallet });
    return await settleRequest(uid, { status: 'completed', response });
  } catch {
    return { status: 'unknown', pendingRequest };
  }
}

/** Resolves the member's saved request. Null if there is none. Never rejects. */
export async function resolveSavedSpending(
  client: SpendingClient,
): Promise<SpendingOutcome<SpendingName> | null> {
  const savedRequest = await loadPendingRequest(client.uid).catch(console.error);
  return savedRequest ? resolveSpending(client, savedRequest) : null;
}

/** Sends a spending request at most once, and only after its idempotency key is saved. Never rejects. */
export async function sendSpending<Name extends SpendingName>(
  client: SpendingClient,
  name: Name,
  input: SpendingInput<Name>,
): Promise<SpendingOutcome<Name>> {
  const { uid, callApi } = client;
  const idempotencyKey = createIdempotencyKey();
  const pendingRequest = { name, idempotencyKey, input };

  try {
    const earlierRequest = await loadPendingRequest(uid);
    if (earlierRequest) return { status: 'unknown', pendingRequest: earlierRequest };
    await savePendingRequest(uid, pendingRequest);
  } catch (storageError) {
    console.error(storageError);
    return { status: 'cancelled' };
  }

  try {
    // TypeScript cannot tell that a generic `Omit` plus the omitted field is the whole type.
    const response = await callApi(name, { ...input, idempotencyKey } as CallableRequest<Name>);
    return await settleRequest(uid, { status: 'completed', response });
  } catch (error) {
    if (!(error instanceof RefusedError)) return resolveSpending(client, pendingRequest);
    return settleRequest(uid, { status: 'refused', refusal: error.details });
  }
}
