import { readFileSync } from 'node:fs';

import { PROJECT_ID } from '@dev/client/addresses';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
// The admin routes load lazily, and some collections are defined only by them.
import '@functions/admin/adminRoutes';
import { collectionNames, firestore } from '@functions/database/firestore';
import { setLogLevel } from 'firebase/firestore';

const OWNER_ID = 'owner';

const ACCESSES = {
  get: (collection) => collection.doc(OWNER_ID).get(),
  list: (collection) => collection.where('memberId', '==', OWNER_ID).get(),
  create: (collection) => collection.add({ memberId: OWNER_ID }),
  update: (collection) => collection.doc(OWNER_ID).update({ points: 1_000_000, role: 'town' }),
  delete: (collection) => collection.doc(OWNER_ID).delete(),
};

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  clients = {
    'a signed-out user': environment.unauthenticatedContext().firestore(),
    'another member': environment.authenticatedContext('other', { sessionId: 's' }).firestore(),
    'the owner': environment.authenticatedContext(OWNER_ID, { sessionId: 's' }).firestore(),
    'an operator': environment.authenticatedContext('operator').firestore(),
  };
});

afterAll(() => environment.cleanup());

/** The error code of each kind of access, or `allowed`. */
async function tryEveryAccess(collection) {
  const outcomes = {};
  for (const [name, access] of Object.entries(ACCESSES)) {
    outcomes[name] = await access(collection).then(
      () => 'allowed',
      (error) => error.code,
    );
  }
  return outcomes;
}

describe.each(collectionNames)('the %s collection', (collectionName) => {
  it.each(['a signed-out user', 'another member', 'the owner', 'an operator'])(
    'denies %s all direct access',
    async (clientName) => {
      await firestore.doc('operators/operator').set({ role: 'town', active: true });
      await firestore.doc(`${collectionName}/${OWNER_ID}`).set({ memberId: OWNER_ID });

      expect(await tryEveryAccess(clients[clientName].collection(collectionName))).toEqual({
        get: 'permission-denied',
        list: 'permission-denied',
        create: 'permission-denied',
        update: 'permission-denied',
        delete: 'permission-denied',
      });
    },
  );
});
