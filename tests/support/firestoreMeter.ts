import { v1 } from 'firebase-admin/firestore';

// Firestore bills an aggregation as one read for each 1,000 index entries.
const ENTRIES_PER_AGGREGATION_READ = 1_000;

let usage = createUsage();

/** Every query and aggregation that this process has sent, in the form of the REST API. */
export const sentQueries = [];

function createUsage() {
  return { roundTrips: 0, reads: 0, writes: 0 };
}

/** Returns what this process has asked of Firestore since the previous call. */
export function takeFirestoreUsage() {
  const takenUsage = usage;
  usage = createUsage();
  return takenUsage;
}

/** Calls `onCall(request, result)` for each use of a method of the generated gRPC client. */
function observeMethod(methodName, onCall = () => {}) {
  const { prototype } = v1.FirestoreClient;
  const method = prototype[methodName];
  prototype[methodName] = function (request, ...otherArguments) {
    usage.roundTrips += 1;
    const result = method.call(this, request, ...otherArguments);
    onCall(request, result);
    return result;
  };
}

observeMethod('beginTransaction');
observeMethod('rollback');
observeMethod('commit', (request) => (usage.writes += request.writes.length));
observeMethod('batchGetDocuments', (request) => (usage.reads += request.documents.length));

observeMethod('runQuery', (request, stream) => {
  sentQueries.push(request.structuredQuery);
  // A query is billed for one read even when it finds nothing.
  usage.reads += 1;
  let documentCount = 0;
  stream.on('data', ({ document }) => {
    if (document && ++documentCount > 1) usage.reads += 1;
  });
});

observeMethod('runAggregationQuery', (request, stream) => {
  const { structuredQuery, aggregations } = request.structuredAggregationQuery;
  sentQueries.push({ ...structuredQuery, aggregations });
  const countAlias = aggregations.find((aggregation) => aggregation.count).alias;
  stream.on('data', ({ result }) => {
    if (!result) return;
    const entryCount = Number(result.aggregateFields[countAlias].integerValue);
    usage.reads += Math.max(1, Math.ceil(entryCount / ENTRIES_PER_AGGREGATION_READ));
  });
});
