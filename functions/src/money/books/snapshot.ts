import type {
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import {fetchPages} from '@server/db/collection';
import {getBusinessSettingsRef} from '@server/db/settings';

const PAGE_SIZE = 2000;

/** Reads the database as of one instant, so that concurrent commits cause no false violation. */
export interface Snapshot {
  db: Firestore;
  get<Data>(ref: DocumentReference<Data>): Promise<Data | undefined>;
  getFirst<Data>(query: Query<Data>): Promise<Data | undefined>;
  getAll<Data>(query: Query<Data>): Promise<Data[]>;
  /** Holds one page in memory, so `maxRowCount` does not apply. */
  getPages<Data>(query: Query<Data>): AsyncIterable<Data[]>;
}

/** A read beyond one of these throws `ReadLimitError`. */
export interface ReadLimits {
  /** The most documents that one `getAll` may return. */
  maxRowCount: number;
  isPastDeadline(): boolean;
}

export class ReadLimitError extends Error {}

const NO_LIMITS: ReadLimits = {
  maxRowCount: Infinity,
  isPastDeadline: () => false,
};

function createSnapshot(
  db: Firestore,
  transaction: Transaction,
  {maxRowCount, isPastDeadline}: ReadLimits,
): Snapshot {
  const readBeforeDeadline = async <Result>(read: () => Promise<Result>) => {
    if (isPastDeadline()) throw new ReadLimitError('Read after the deadline');
    return read();
  };
  const runQuery = <Data>(query: Query<Data>) =>
    readBeforeDeadline(() => transaction.get(query));
  const getPages = <Data>(query: Query<Data>) =>
    fetchPages(query, PAGE_SIZE, runQuery);
  return {
    db,
    get: async ref =>
      (await readBeforeDeadline(() => transaction.get(ref))).data(),
    getFirst: async query => (await runQuery(query.limit(1))).docs[0]?.data(),
    getPages,
    async getAll(query) {
      const records = [];
      for await (const page of getPages(query)) {
        records.push(...page);
        if (records.length > maxRowCount)
          throw new ReadLimitError(`Query exceeds maxRowCount ${maxRowCount}`);
      }
      return records;
    },
  };
}

/**
 * Runs `read` at the database's current time. Firestore ends a transaction after 270 s,
 * but serves reads at a `readTime` for an hour, which is longer than any function runs.
 */
export async function readAtSnapshot<Result>(
  db: Firestore,
  read: (snapshot: Snapshot) => Promise<Result>,
  limits = NO_LIMITS,
): Promise<Result> {
  // Any read reports the database's time, from which this instance's clock may differ.
  const {readTime} = await getBusinessSettingsRef(db).get();
  return db.runTransaction(
    transaction => read(createSnapshot(db, transaction, limits)),
    {readOnly: true, readTime},
  );
}
