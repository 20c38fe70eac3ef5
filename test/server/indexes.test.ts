import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';

import {createDevDependencies} from '@dev/server/dependencies';
import {assertIndexesDeclared} from '@test/support/index-usage';
import {SINGLE_FIELD_QUERIES} from '@test/support/single-field-queries';

import {fieldOverrides} from '../../firestore.indexes.json';

const SERVER_DIRECTORY = 'functions/src';
const COLLECTION_DEFINITION = /defineCollection<([^(]+)>\(\s*'(\w+)'/g;
const INTERFACE_DECLARATION = /interface (\w+).*?^}/gms;
const EXPIRY_MARKER = /\bExpiring\b|\bdelete_at\b/;

/** The collections defined in `source` whose document type has `delete_at`. */
function listExpiringCollections(source) {
  const expiringTypeNames = [...source.matchAll(INTERFACE_DECLARATION)]
    .filter(([declaration]) => EXPIRY_MARKER.test(declaration))
    .map(([, typeName]) => typeName);
  return [...source.matchAll(COLLECTION_DEFINITION)]
    .filter(
      ([, type]) =>
        EXPIRY_MARKER.test(type) || expiringTypeNames.includes(type),
    )
    .map(([, , collection]) => collection);
}

/** A field without an override inherits that of its parent map. */
function isExempt(collection, fieldPath) {
  const findOverride = path =>
    fieldOverrides.find(
      override =>
        override.collectionGroup === collection && override.fieldPath === path,
    );
  const override =
    findOverride(fieldPath) ?? findOverride(fieldPath.split('.')[0]);
  return override?.indexes.length === 0;
}

test('exactly the expiring collections have a TTL policy on delete_at', () => {
  const expiringCollections = readdirSync(SERVER_DIRECTORY, {recursive: true})
    .filter(file => file.endsWith('.ts'))
    .map(file => readFileSync(`${SERVER_DIRECTORY}/${file}`, 'utf8'))
    .flatMap(listExpiringCollections);
  const ttlCollections = fieldOverrides
    .filter(({ttl, fieldPath}) => ttl && fieldPath === 'delete_at')
    .map(({collectionGroup}) => collectionGroup);

  expect(ttlCollections.sort()).toEqual(expiringCollections.sort());
});

test('no single-field query uses an exempt field', () => {
  const exemptFields = Object.entries(SINGLE_FIELD_QUERIES).flatMap(
    ([collection, queries]) =>
      queries
        .flat()
        .filter(fieldPath => isExempt(collection, fieldPath))
        .map(fieldPath => `${collection}.${fieldPath}`),
  );

  expect(exemptFields).toEqual([]);
});

test('a query without a declared index is reported with the JSON to add', async () => {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const {db} = createDevDependencies({projectId});
  await db
    .collection('ledger')
    .where('type', '==', 'debit')
    .orderBy('at')
    .get();
  await db.terminate();

  await expect(assertIndexesDeclared(projectId)).rejects.toThrow(
    JSON.stringify({
      collectionGroup: 'ledger',
      queryScope: 'COLLECTION',
      fields: [
        {fieldPath: 'type', order: 'ASCENDING'},
        {fieldPath: 'at', order: 'ASCENDING'},
      ],
    }),
  );
});
