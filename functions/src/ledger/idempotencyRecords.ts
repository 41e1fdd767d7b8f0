import { hash } from 'node:crypto';

import { instantSchema } from '@contract/primitives';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';

import { Refusal } from '../core/refusal';
import { defineCollection } from '../database/firestore';

const idempotencyRecordSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('committed'),
    requestHash: z.string(),
    result: z.record(z.string(), z.unknown()),
    createdAt: instantSchema,
  }),
  z.object({ status: z.literal('cancelled'), createdAt: instantSchema }),
]);
export type IdempotencyRecord = z.infer<typeof idempotencyRecordSchema>;

/** Records never expire: a request may arrive, or be asked about, at any later time. */
const idempotencyRecords = defineCollection('idempotencyRecords', idempotencyRecordSchema);

/** The key is hashed because it may contain characters that a document id cannot. */
export function getIdempotencyRef(
  callerId: string,
  idempotencyKey: string,
): DocumentReference<IdempotencyRecord, IdempotencyRecord> {
  return idempotencyRecords.doc(`${callerId}_${hash('sha256', idempotencyKey)}`);
}

/** `input` comes from a zod schema, which fixes the order of its keys. */
export function hashRequest(operationName: string, input: unknown): string {
  return hash('sha256', JSON.stringify([operationName, input]));
}

/** The result to return again for a repeated key. */
export function getFirstResult(record: IdempotencyRecord, requestHash: string): unknown {
  if (record.status === 'cancelled') {
    throw new Refusal('request_cancelled', 'resolvePendingRequest cancelled this idempotencyKey');
  }
  if (record.requestHash !== requestHash) {
    throw new Refusal('idempotency_key_reused', 'This idempotencyKey was used with other input');
  }
  return record.result;
}
