import {indexes as declaredIndexes} from '../../firestore.indexes.json';
import {SINGLE_FIELD_QUERIES} from './single-field-queries';

function getIndexKey({collectionGroup, queryScope, fields}) {
  const fieldKeys = fields.map(
    ({fieldPath, order, arrayConfig}) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return [collectionGroup, queryScope, ...fieldKeys].join();
}

function isSingleFieldQuery({collectionGroup, fields}) {
  return (SINGLE_FIELD_QUERIES[collectionGroup] ?? []).some(
    fieldPaths =>
      fieldPaths.length === fields.length &&
      fields.every(
        ({fieldPath, order}) =>
          fieldPaths.includes(fieldPath) && order !== 'DESCENDING',
      ),
  );
}

/** Converts an index of the emulator's report to an entry of `firestore.indexes.json`. */
function toIndexEntry({name, queryScope, fields}) {
  const [lastField, documentIdField] = fields.slice(-2);
  const isDocumentIdImplicit =
    documentIdField?.order === (lastField.order ?? 'ASCENDING');
  return {
    collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope,
    fields: isDocumentIdImplicit ? fields.slice(0, -1) : fields,
  };
}

/** Throws if a query run so far in `projectId` would fail on real Firestore for lack of a composite index. */
export async function assertIndexesDeclared(projectId) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`indexUsage returned status ${response.status}`);
  const {reports = []} = await response.json();

  const declaredKeys = declaredIndexes.map(getIndexKey);
  const missingIndexes = reports
    .map(({index}) => toIndexEntry(index))
    .filter(index => !declaredKeys.includes(getIndexKey(index)))
    .filter(index => !isSingleFieldQuery(index));
  if (missingIndexes.length > 0) {
    throw new Error(
      [
        'Add to "indexes" in firestore.indexes.json:',
        ...missingIndexes.map(index => `${JSON.stringify(index)},`),
        'A query with equality filters only belongs in test/support/single-field-queries.ts instead.',
      ].join('\n'),
    );
  }
}
