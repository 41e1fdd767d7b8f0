import { addresses, PROJECT_ID } from '@dev/client/addresses';
import { requestJson } from '@dev/client/http';

import indexConfig from '../../firestore.indexes.json';
import { sentQueries } from './firestoreMeter';

const DOCUMENT_ID_FIELD = '__name__';

function describeIndex(collectionName, queryScope, fields) {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== DOCUMENT_ID_FIELD)
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${queryScope} ${collectionName}: ${fieldNames.join(', ')}`;
}

function listDeclaredIndexes() {
  const compositeIndexes = indexConfig.indexes.map(({ collectionGroup, queryScope, fields }) =>
    describeIndex(collectionGroup, queryScope, fields),
  );
  const singleFieldIndexes = indexConfig.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, order }) =>
        describeIndex(collectionGroup, queryScope, [{ fieldPath, order }]),
      ),
  );
  return [...compositeIndexes, ...singleFieldIndexes];
}

/** The composite and collection-group indexes that queries have used since the emulator started. */
async function listReportedIndexes() {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const url = `${addresses.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`;
  const { reports = [] } = await requestJson(url, { method: 'GET' });
  return reports.map(({ index }) => {
    const [, collectionName] = /collectionGroups\/([^/]+)/.exec(index.name);
    return describeIndex(collectionName, index.queryScope, index.fields);
  });
}

function listFilterFields(filter) {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(listFilterFields);
  return [(filter.fieldFilter ?? filter.unaryFilter).field];
}

/** The single-field index that `query` needs, as a list of one, or an empty list. */
function listSingleFieldIndexes({ from: [source], where, orderBy = [], aggregations = [] }) {
  const fields = [
    ...listFilterFields(where),
    ...orderBy.map(({ field }) => field),
    ...aggregations.flatMap(({ sum }) => sum?.field ?? []),
  ];
  const fieldPaths = new Set(fields.map(({ fieldPath }) => fieldPath));
  fieldPaths.delete(DOCUMENT_ID_FIELD);
  if (fieldPaths.size !== 1) return [];

  const [fieldPath] = fieldPaths;
  const order = orderBy[0]?.direction ?? 'ASCENDING';
  return [describeIndex(source.collectionId, 'COLLECTION', [{ fieldPath, order }])];
}

/** The indexes that the queries so far have needed, and that firestore.indexes.json lacks. */
export async function listMissingIndexes() {
  const declaredIndexes = listDeclaredIndexes();
  const usedIndexes = [
    ...(await listReportedIndexes()),
    ...sentQueries.flatMap(listSingleFieldIndexes),
  ];
  return [...new Set(usedIndexes)].filter((index) => !declaredIndexes.includes(index));
}
