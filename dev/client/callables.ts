import {
  callables,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@contract/callables';
import * as z from 'zod';

import { addresses } from './addresses';
import { getAuthorizationHeader, requestJson, type TokenHolder } from './http';

const envelopeSchema = z.object({ result: z.unknown() });

/** Returns the response as the server sent it, without the client's own schema check. */
export async function callUnchecked(
  caller: TokenHolder | null,
  name: string,
  request: object,
): Promise<unknown> {
  const body = await requestJson(`${addresses.functions}/${name}`, {
    method: 'POST',
    headers: getAuthorizationHeader(caller),
    body: { data: { locale: 'en', ...request } },
  });
  return envelopeSchema.parse(body).result;
}

/** Rejects with an `HttpError` when the call is refused. */
export async function callFunction<Name extends CallableName>(
  caller: TokenHolder | null,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  return callables[name].response.parse(await callUnchecked(caller, name, { ...request }));
}
