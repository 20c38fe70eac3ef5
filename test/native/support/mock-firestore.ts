/** Replaces `firebase/firestore`, whose transport is a stream, with reads of the sample collections. */
import {mockConnection} from './mock-connection';
import {COLLECTIONS} from './sample-server';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, expected) => actual < expected,
  '!=': (actual, expected) => actual !== expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};
const metadata = {fromCache: false};
const EMPTY_CACHED_SNAPSHOT = {
  metadata: {fromCache: true},
  exists: () => false,
  empty: true,
};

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
export const documentId = jest.fn();
export const orderBy = jest.fn();
export const disableNetwork = async () => {};
export const enableNetwork = jest.fn(async () => {});
export const limit = jest.fn();
export const startAfter = jest.fn();
export const endAt = jest.fn();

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
  if (mockConnection.state === 'stalled') await new Promise(() => {});
  if (mockConnection.state === 'unreachable') throw new Error('unavailable');
  return createSnapshot(target);
}

export function onSnapshot(target, _options, observer) {
  const {state} = mockConnection;
  const timer = setTimeout(() => {
    if (state === 'connected') observer.next(createSnapshot(target));
    if (state === 'unreachable') observer.next(EMPTY_CACHED_SNAPSHOT);
  });
  return () => clearTimeout(timer);
}

export async function getCountFromServer(target) {
  const {docs} = await getDocsFromServer(target);
  return {data: () => ({count: docs.length})};
}
