import { idSchema } from '@contract/primitives';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { Collection } from '../database/firestore';
import { requireRecord } from './records';

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(500)
    .default(100)
    .describe('The most records in a page'),
  cursor: idSchema.optional().describe('The `nextCursor` of the previous page'),
});

export type Page<Item> = { records: Item[]; nextCursor: string | null };

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ records: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** One page of `query`, an ordered query on `collection`. The cursor is a document id. */
export async function readPage<Data extends DocumentData>(
  collection: Collection<Data>,
  query: Query<Data, Data>,
  { limit, cursor }: z.infer<typeof pageQuerySchema>,
): Promise<Page<Data>> {
  let pageQuery = query.limit(limit + 1);
  if (cursor) {
    const cursorSnapshot = await collection.doc(cursor).get();
    requireRecord(cursorSnapshot.data(), 'cursor', cursor);
    pageQuery = pageQuery.startAfter(cursorSnapshot);
  }
  const { docs } = await pageQuery.get();
  const pageDocuments = docs.slice(0, limit);
  return {
    records: pageDocuments.map((document) => document.data()),
    nextCursor: docs.length > limit ? (pageDocuments.at(-1)?.id ?? null) : null,
  };
}
