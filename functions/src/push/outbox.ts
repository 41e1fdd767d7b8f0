import { instantSchema, localeSchema } from '@contract/primitives';
import { pushCategorySchema } from '@contract/push';
import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';

import { expirySchema } from '../database/expiry';
import { defineCollection, type Writer } from '../database/firestore';

const MESSAGE_LIFETIME_MS = 24 * 60 * 60_000;

const localizedTextSchema = z.record(localeSchema, z.string());

const pushContentSchema = z.object({
  /** Null addresses every member. */
  memberId: z.string().nullable(),
  category: pushCategorySchema,
  title: localizedTextSchema,
  body: localizedTextSchema,
  link: z.string(),
});
export type PushContent = z.infer<typeof pushContentSchema>;

const outboxMessageSchema = pushContentSchema.extend({
  isSent: z.boolean(),
  /** The last member whose page the gateway has accepted. A retry continues after it. */
  cursor: z.string().nullable(),
  /** Until this instant, one invocation is sending and no other may. */
  lockedUntil: instantSchema.nullable(),
  createdAt: instantSchema,
  /** Sending is abandoned at this time, and the TTL policy deletes the message. */
  expiresAt: expirySchema,
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

export const pushOutbox = defineCollection('pushOutbox', outboxMessageSchema);

/** Adds the message to the commit of its cause. A trigger sends it afterwards. */
export function queuePushMessage(writer: Writer, content: PushContent, now: Date): void {
  writer.create(pushOutbox.doc(), {
    ...content,
    isSent: false,
    cursor: null,
    lockedUntil: null,
    createdAt: now.toISOString(),
    expiresAt: Timestamp.fromMillis(now.getTime() + MESSAGE_LIFETIME_MS),
  });
}
