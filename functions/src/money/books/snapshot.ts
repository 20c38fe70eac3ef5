import type {
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import {fetchPages} from '@server/db/collection';

const PAGE_SIZE = 2000;

/** Reads the database as of one instant, so that concurrent commits cause no false violation. */
export interface Snapshot {
  db: Firestore;
  get<Data>(ref: DocumentReference<Data>): Promise<Data | undefined>;
  getFirst<Data>(query: Query<Data>): Promise<Data | undefined>;
  getAll<Data>(query: Query<Data>): Promise<Data[]>;
}

export function readAtSnapshot<Result>(
  db: Firestore,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(
    transaction =>
      read({
        db,
        get: async ref => (await transaction.get(ref)).data(),
        getFirst: async query =>
          (await transaction.get(query.limit(1))).docs[0]?.data(),
        async getAll(query) {
          const records = [];
          for await (const page of fetchPages(query, PAGE_SIZE, pageQuery =>
            transaction.get(pageQuery),
          ))
            records.push(...page);
          return records;
        },
      }),
    {readOnly: true},
  );
}
