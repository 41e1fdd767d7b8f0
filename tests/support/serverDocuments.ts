import { firestore } from '@functions/database/firestore';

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
