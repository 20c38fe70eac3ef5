import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import {Refusal} from '@server/core/refusal';

/** Types a collection, and hides the `commit_id` that `commitAtomically` adds. */
export function createConverter<Data>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: unknown) => data as DocumentData,
    fromFirestore: snapshot => {
      const {commit_id, ...data} = snapshot.data();
      return data as Data;
    },
  };
}

/** Returns the accessor of a typed top-level collection. */
export function defineCollection<Data>(name: string) {
  const converter = createConverter<Data>();
  return (db: Firestore): CollectionReference<Data> =>
    db.collection(name).withConverter(converter);
}

/** A short-lived document. Firestore's TTL policy removes it some time after `delete_at`. */
export interface Expiring {
  delete_at: Date;
}

/** Reads the document at `ref`, and refuses with `not_found` if there is none. */
export async function fetchExisting<Data>(
  ref: DocumentReference<Data>,
): Promise<Data> {
  const data = (await ref.get()).data();
  if (!data) throw new Refusal('not_found');
  return data;
}

export async function countDocuments<Data>(
  query: Query<Data>,
): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Runs `query` and returns the data of its documents. */
export async function fetchAll<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Yields the results of `query` in pages, so memory use is bounded by `pageSize`. */
export async function* fetchSnapshotPages<Data>(
  query: Query<Data>,
  pageSize: number,
  runQuery = (pageQuery: Query<Data>) => pageQuery.get(),
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let page = await runQuery(query.limit(pageSize));
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await runQuery(query.startAfter(page.docs.at(-1)).limit(pageSize));
  }
}

/** Like `fetchSnapshotPages`, but yields the documents' data. */
export async function* fetchPages<Data>(
  ...parameters: Parameters<typeof fetchSnapshotPages<Data>>
): AsyncGenerator<Data[]> {
  for await (const snapshots of fetchSnapshotPages(...parameters))
    yield snapshots.map(snapshot => snapshot.data());
}
