import { auditLog } from '@functions/admin/auditLog';
import { firestore } from '@functions/database/firestore';
import { readQuery } from '@functions/database/readDocuments';

/** The sorted names of the collections in which any document's id or data contains `text`. */
export async function findCollectionsContaining(text) {
  const names = [];
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.get();
    const contents = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    if (contents.includes(text)) names.push(collection.id);
  }
  return names.sort();
}

/** Filters in memory, so that a test's own query needs no index. */
export async function findAuditEntries(field, value) {
  return (await readQuery(auditLog)).filter((entry) => entry[field] === value);
}
