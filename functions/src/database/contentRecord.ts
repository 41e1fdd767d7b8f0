import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

/** The fields of every record that operators manage. Records are deactivated, never deleted. */
export const contentRecordSchema = z.object({
  id: z.string(),
  active: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ContentRecord = z.infer<typeof contentRecordSchema>;
