import { localeSchema } from '@contract/primitives';
import { pushRegistrationSchema } from '@contract/push';
import * as z from 'zod';

import { defineCollection, firestore, type Writer } from '../database/firestore';

const deviceSchema = pushRegistrationSchema.extend({ memberId: z.string(), locale: localeSchema });
export type Device = z.infer<typeof deviceSchema>;

/** Keyed by the member's uid: an account is on one phone at a time. */
export const devices = defineCollection('devices', deviceSchema);

export function removeDevice(writer: Writer, memberId: string): void {
  writer.delete(devices.doc(memberId));
}

/** Keeps the device of a member who has registered another token in the meantime. */
export async function removeInvalidDevices(invalidDevices: Device[]): Promise<void> {
  if (invalidDevices.length === 0) return;
  await firestore.runTransaction(async (transaction) => {
    const refs = invalidDevices.map(({ memberId }) => devices.doc(memberId));
    const snapshots = await transaction.getAll(...refs);
    invalidDevices
      .filter(({ pushToken }, index) => snapshots[index]?.data()?.pushToken === pushToken)
      .forEach(({ memberId }) => removeDevice(transaction, memberId));
  });
}
