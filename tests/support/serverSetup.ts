import { resetServer } from '@dev/client/control';
import { firestore } from '@functions/database/firestore';

import { listMissingIndexes } from './firestoreIndexes';
import { startFunctionsHost } from './serverHost';

// A contended transaction waits about 3 s for each lock in the emulator.
jest.setTimeout(60_000);

let stopFunctionsHost;

beforeAll(async () => {
  stopFunctionsHost = await startFunctionsHost();
});

beforeEach(resetServer);

afterAll(async () => {
  stopFunctionsHost();
  await firestore.terminate();
  // The emulator needs no index, but production fails a query that lacks one.
  expect(await listMissingIndexes()).toEqual([]);
});
