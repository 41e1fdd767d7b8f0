import { instantSchema, localeSchema } from '@contract/primitives';
import { z } from 'zod';

import { defineCollection, type Writer } from '../database/firestore';

const localizedTextSchema = z.record(localeSchema, z.string());

const pushContentSchema = z.object({
  /** Null addresses every member. */
  memberId: z.string().nullable(),
  category: z.enum(['town', 'shops', 'points']),
  title: localizedTextSchema,
  body: localizedTextSchema,
  link: z.string(),
});
export type PushContent = z.infer<typeof pushContentSchema>;

export const pushOutbox = defineCollection(
  'pushOutbox',
  pushContentSchema.extend({ createdAt: instantSchema }),
);

/** Adds the message to the commit of its cause. A trigger sends it afterwards. */
export function queuePushMessage(writer: Writer, content: PushContent, now: Date): void {
  writer.create(pushOutbox.doc(), { ...content, createdAt: now.toISOString() });
}
