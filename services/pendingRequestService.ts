import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { idempotencyKeySchema } from '@contract/primitives';

const pendingRequestSchema = z.object({
  name: z.enum(['createPayment', 'openTreasureBox', 'createExchange']),
  idempotencyKey: idempotencyKeySchema,
  input: z.record(z.string(), z.unknown()),
});

/** A spending request that may have reached the server. It outlives restarts and sign-outs. */
export type PendingRequest = z.infer<typeof pendingRequestSchema>;

export type SpendingName = PendingRequest['name'];

function getStorageKey(uid: string): string {
  return `pendingRequest:${uid}`;
}

export async function loadPendingRequest(uid: string): Promise<PendingRequest | null> {
  const json = await AsyncStorage.getItem(getStorageKey(uid));
  return json === null ? null : pendingRequestSchema.parse(JSON.parse(json));
}

export function savePendingRequest(uid: string, request: PendingRequest): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(uid), JSON.stringify(request));
}

export function clearPendingRequest(uid: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(uid));
}
