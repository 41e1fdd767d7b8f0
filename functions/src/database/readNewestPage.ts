import type { PageCursor } from '@contract/pageCursor';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { readQuery } from './readDocuments';

/** One page of `query`, in descending order of the instant in `field`. */
export async function readNewestPage<
  Field extends string,
  Data extends Record<Field | 'id', string>,
>(
  query: Query<Data>,
  field: Field,
  pageSize: number,
  cursor: PageCursor | undefined,
): Promise<{ records: Data[]; nextCursor: PageCursor | null }> {
  let pageQuery = query.orderBy(field, 'desc').orderBy(FieldPath.documentId(), 'desc');
  if (cursor) pageQuery = pageQuery.startAfter(cursor.instant, cursor.id);

  const fetchedRecords = await readQuery(pageQuery.limit(pageSize + 1));
  const records = fetchedRecords.slice(0, pageSize);
  const last = records.at(-1);
  const hasNextPage = last && fetchedRecords.length > pageSize;
  return { records, nextCursor: hasNextPage ? { instant: last[field], id: last.id } : null };
}
