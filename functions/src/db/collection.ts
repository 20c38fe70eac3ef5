import type {
  CollectionReference,
  DocumentData,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';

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

/** Runs `query` and returns the data of its documents. */
export async function fetchAll<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Yields the results of `query` in pages, so memory use is bounded by `pageSize`. */
export async function* fetchPages<Data>(
  query: Query<Data>,
  pageSize: number,
  runQuery = (pageQuery: Query<Data>) => pageQuery.get(),
): AsyncGenerator<Data[]> {
  let page = await runQuery(query.limit(pageSize));
  while (!page.empty) {
    yield page.docs.map(snapshot => snapshot.data());
    if (page.size < pageSize) return;
    page = await runQuery(query.startAfter(page.docs.at(-1)).limit(pageSize));
  }
}
