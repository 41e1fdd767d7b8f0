import { collectionNames, firestore } from '@functions/database/firestore';

/** The sorted names of the collections in which any document's id or data contains `text`. */
export async function findCollectionsContaining(text) {
  const matches = await Promise.all(
    collectionNames.map(async (name) => {
      const { docs } = await firestore.collection(name).get();
      const contents = JSON.stringify(docs.map((document) => [document.id, document.data()]));
      return contents.includes(text) ? [name] : [];
    }),
  );
  return matches.flat().sort();
}
