import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type * as z from 'zod';

/**
 * Yields the documents of `query` as they arrive, without holding them in memory. Only the fields
 * of `schema` are transferred. It must name each field that the query orders by or filters by
 * range, because the SDK resumes a broken stream from them. A field named `id` receives the
 * document's id.
 */
export async function* scanQuery<Schema extends z.ZodObject>(
  query: Query,
  schema: Schema,
): AsyncGenerator<z.output<Schema>> {
  // The collection's converter would reject a document that has only some of its fields.
  const projection = query.withConverter(null).select(...Object.keys(schema.shape));
  // The SDK declares its stream of snapshots as a stream of bytes.
  const documents =
    projection.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>;
  for await (const document of documents) {
    yield schema.parse({ id: document.id, ...document.data() });
  }
}
