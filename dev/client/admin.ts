import * as z from 'zod';

import { addresses } from './addresses';
import { getAuthorizationHeader, requestJson, type TokenHolder } from './http';

export function getAdminUrl(path: string): string {
  return `${addresses.functions}/handleAdminRequest${path}`;
}

/** Rejects with an `HttpError` when the request is refused. */
export function callAdmin(
  operator: TokenHolder | null,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH',
  path: string,
  body?: unknown,
  idempotencyKey: string = crypto.randomUUID(),
): Promise<unknown> {
  const headers = {
    ...getAuthorizationHeader(operator),
    'Accept-Language': 'en',
    'Idempotency-Key': idempotencyKey,
  };
  return requestJson(getAdminUrl(path), { method, headers, body });
}

const recordSchema = z.looseObject({ id: z.string() });

export async function createRecord(
  operator: TokenHolder,
  path: string,
  fields: object,
): Promise<z.infer<typeof recordSchema>> {
  return recordSchema.parse(await callAdmin(operator, 'POST', path, fields));
}
