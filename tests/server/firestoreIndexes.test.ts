// The admin routes load lazily, and some collections are defined only by them.
import '@functions/admin/adminRoutes';
import { collectionNames, firestore } from '@functions/database/firestore';

import { fieldOverrides } from '../../firestore.indexes.json';
import { listMissingIndexes } from '../support/firestoreIndexes';
import { sentQueries } from '../support/firestoreMeter';

// serverSetup.ts checks the queries of every test file against firestore.indexes.json.

function listCollections(isMatch) {
  return fieldOverrides.filter(isMatch).map(({ collectionGroup }) => collectionGroup);
}

afterEach(() => sentQueries.splice(0));

it('reports a query on a field that is exempt from indexing', async () => {
  await firestore.collection('wallets').where('points', '>', 0).get();

  expect(await listMissingIndexes()).toEqual(['COLLECTION wallets: points ASCENDING']);
});

it('exempts the unqueried fields of every collection from indexing', () => {
  expect(listCollections(({ fieldPath }) => fieldPath === '*')).toEqual(collectionNames.toSorted());
});

it('expires only the short-lived documents', () => {
  expect(listCollections(({ ttl }) => ttl)).toEqual([
    'advertPlaybacks',
    'pushOutbox',
    'shopCreditDays',
    'smsAccountQuotas',
    'smsChallenges',
    'smsNumberQuotas',
  ]);
});
