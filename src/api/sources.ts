import {
  collection,
  documentId,
  type DocumentSnapshot,
  endAt,
  type FirestoreError,
  limit,
  orderBy,
  type OrderByDirection,
  query,
  type Query,
  startAfter,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';

import {RequestError} from './errors';
import {getDatabase} from './firestore-connection';

interface Source<Data> {
  /** The path of a document or of a collection. */
  path: string;
  /** Saves the result on the phone for offline use. Only for the user's own data. */
  isSaved?: boolean;
  /** Carries `Data`; it has no runtime content. */
  readonly type?: Data;
}

/** Describes one Firestore document. It is plain data, so it is also its cache key. */
export type DocumentSource<Data> = Source<Data>;

/** A position in an ordered list; `null` is its start or its end. */
export type Cursor = [orderValue: unknown, documentId: string] | null;

/** Describes a Firestore query. It is plain data, so it is also its cache key. */
export interface ListSource<Data> extends Source<Data> {
  where?: [
    field: keyof Data & string,
    operator: WhereFilterOp,
    value: unknown,
  ][];
  orderBy?: [field: keyof Data & string, direction: OrderByDirection];
  startAfter?: Cursor;
  endAt?: Cursor;
  limit?: number;
}

export function buildQuery<Data>(source: ListSource<Data>): Query {
  return query(
    collection(getDatabase(), source.path),
    ...(source.where ?? []).map(condition => where(...condition)),
    ...(source.orderBy
      ? [orderBy(...source.orderBy), orderBy(documentId(), source.orderBy[1])]
      : []),
    ...(source.startAfter ? [startAfter(...source.startAfter)] : []),
    ...(source.endAt ? [endAt(...source.endAt)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

/** Rules cannot hide a field, so `pin_hash` is dropped here, before any cache sees it. */
export function readSnapshot<Data>(snapshot: DocumentSnapshot): Data {
  const {pin_hash, commit_id, ...data} = snapshot.data() ?? {};
  return data as Data;
}

export function toReadError(error: FirestoreError): RequestError {
  return error.code === 'permission-denied'
    ? new RequestError('refused', {reason: 'forbidden'})
    : new RequestError('unreachable');
}

export function rethrowReadError(error: FirestoreError): never {
  throw toReadError(error);
}
