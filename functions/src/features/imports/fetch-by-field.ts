import type {Query} from 'firebase-admin/firestore';
import pMap from 'p-map';

import {splitIntoBatches} from '@contract';
import {fetchAll} from '@server/db/collection';

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;
const QUERY_CONCURRENCY = 20;

/** The documents of `collection` whose `field` is one of the non-empty `values`. */
export async function fetchByField<Data>(
  collection: Query<Data>,
  field: keyof Data & string,
  values: (string | null)[],
): Promise<Data[]> {
  const pages = await pMap(
    splitIntoBatches([...new Set(values)].filter(Boolean), MAX_IN_VALUE_COUNT),
    batch => fetchAll(collection.where(field, 'in', batch)),
    {concurrency: QUERY_CONCURRENCY},
  );
  return pages.flat();
}
