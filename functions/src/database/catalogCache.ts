import { randomUUID } from 'node:crypto';

import type { DocumentReference, Query } from 'firebase-admin/firestore';
import * as z from 'zod';

import { defineCollection, type Writer } from './firestore';
import { readQuery } from './readDocuments';

const catalogVersionSchema = z.object({ version: z.string() });
type CatalogVersion = z.infer<typeof catalogVersionSchema>;

/** One document per collection of operator content. It changes with every operator write. */
const catalogVersions = defineCollection('catalogVersions', catalogVersionSchema);

type CollectionName = { id: string };

export function markCatalogChanged(writer: Writer, collection: CollectionName): void {
  writer.set(catalogVersions.doc(collection.id), { version: randomUUID() });
}

export type CatalogCache<Data> = {
  /** Read this with the caller's other documents, and pass its data to `getRecords`. */
  versionRef: DocumentReference<CatalogVersion>;
  getRecords(current: CatalogVersion | undefined): Promise<Data[]>;
};

/** Keeps the result of `query` in this instance's memory until an operator changes `collection`. */
export function createCatalogCache<Data>(
  collection: CollectionName,
  query: Query<Data>,
): CatalogCache<Data> {
  let cached: { version: string; records: Data[] } | undefined;
  return {
    versionRef: catalogVersions.doc(collection.id),
    async getRecords(current) {
      if (cached && cached.version === current?.version) return cached.records;
      const records = await readQuery(query);
      if (current) cached = { version: current.version, records };
      return records;
    },
  };
}
