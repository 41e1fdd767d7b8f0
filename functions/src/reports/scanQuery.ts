import type { Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

const DEFAULT_PAGE_SIZE = 5_000;

/**
 * Yields every document of `query` with one page in memory. Only the fields of `schema` are
 * transferred, so it must name each field that the query orders by or filters by range. A field
 * named `id` receives the document's id.
 */
export async function* scanQuery<Schema extends z.ZodObject>(
  query: Query,
  schema: Schema,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<z.output<Schema>> {
  // The collection's converter would reject a document that has only some of its fields.
  const firstPage = query
    .withConverter(null)
    .select(...Object.keys(schema.shape))
    .limit(pageSize);
  let page = firstPage;
  while (true) {
    const { docs } = await page.get();
    for (const document of docs) yield schema.parse({ id: document.id, ...document.data() });
    if (docs.length < pageSize) return;
    page = firstPage.startAfter(docs.at(-1));
  }
}
