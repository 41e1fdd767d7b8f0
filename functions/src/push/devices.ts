import { z } from 'zod';

import { defineCollection, type Writer } from '../database/firestore';

const deviceSchema = z.object({ pushToken: z.string(), platform: z.enum(['ios', 'android']) });

/** Keyed by the member's uid: an account is on one phone at a time. */
export const devices = defineCollection('devices', deviceSchema);

export function removeDevice(writer: Writer, memberId: string): void {
  writer.delete(devices.doc(memberId));
}
