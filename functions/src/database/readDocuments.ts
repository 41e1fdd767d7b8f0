import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

export type Reader = Firestore | Transaction;

export type DocumentRefs = Record<string, DocumentReference>;

/** The data of each reference under the same key, or undefined where no document exists. */
export type Documents<Refs extends DocumentRefs> = {
  [Key in keyof Refs]: Refs[Key] extends DocumentReference<infer Data> ? Data | undefined : never;
};

/** Reads `refs`, and the `moreRefs` that a wrapper's own caller asked for, in one round trip. */
export async function readDocuments<
  Refs extends DocumentRefs,
  MoreRefs extends DocumentRefs = Record<never, never>,
>(reader: Reader, refs: Refs, moreRefs?: MoreRefs): Promise<Documents<Refs> & Documents<MoreRefs>> {
  const allRefs: DocumentRefs = { ...moreRefs, ...refs };
  const snapshots = await reader.getAll(...Object.values(allRefs));
  const entries = Object.keys(allRefs).map((key, index) => [key, snapshots[index]?.data()]);
  // Each reference's converter has checked its data; getAll only loses the types.
  return Object.fromEntries(entries) as Documents<Refs> & Documents<MoreRefs>;
}

export async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}
