import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

const app = initializeApp();
export const auth = getAuth(app);
export const firestore = getFirestore(app);

export type Collection<Data extends DocumentData> = CollectionReference<Data, Data>;

/** A transaction or a batch. */
export type Writer = {
  create<Data extends DocumentData>(ref: DocumentReference<Data, Data>, data: Data): unknown;
  set<Data extends DocumentData>(ref: DocumentReference<Data, Data>, data: Data): unknown;
  delete(ref: DocumentReference): unknown;
};

/** The name of every collection defined so far, so that no collection can miss the rules tests. */
export const collectionNames: string[] = [];

/** A top-level collection whose documents are checked against `schema` when they are read. */
export function defineCollection<Data extends DocumentData>(
  name: string,
  schema: z.ZodType<Data>,
): Collection<Data> {
  collectionNames.push(name);
  return firestore.collection(name).withConverter<Data, Data>({
    toFirestore: (data: Data) => data,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  });
}
