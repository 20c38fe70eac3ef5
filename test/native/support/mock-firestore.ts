/** Replaces `firebase/firestore`, whose transport is a stream, with reads of the sample collections. */
import {COLLECTIONS} from './sample-server';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<=': (actual, expected) => actual <= expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};
const metadata = {fromCache: false};

function createDocumentSnapshot(record) {
  return {
    metadata,
    id: record?.id,
    exists: () => record !== undefined,
    data: () => record,
  };
}

function createSnapshot({path, id, filters}) {
  const records = COLLECTIONS[path];
  if (!records) throw new Error(`COLLECTIONS has no entry for "${path}"`);
  if (id)
    return createDocumentSnapshot(records.find(record => record.id === id));
  const docs = records
    .filter(record => filters.every(filter => filter(record)))
    .map(createDocumentSnapshot);
  return {metadata, docs, empty: docs.length === 0};
}

export const initializeFirestore = jest.fn();
export const getFirestore = jest.fn();
export const documentId = jest.fn();
export const orderBy = jest.fn();
export const limit = jest.fn();

export function doc(_firestore, documentPath) {
  const [path, id] = documentPath.split('/');
  return {path, id};
}

export function collection(_firestore, path) {
  return {path};
}

export function where(field, operator, value) {
  return record => OPERATORS[operator](record[field], value);
}

export function query({path}, ...constraints) {
  return {path, filters: constraints.filter(Boolean)};
}

export async function getDocsFromServer(target) {
  return createSnapshot(target);
}

export function onSnapshot(target, _options, observer) {
  const timer = setTimeout(() => observer.next(createSnapshot(target)));
  return () => clearTimeout(timer);
}
