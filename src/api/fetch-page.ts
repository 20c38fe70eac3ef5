import {
  getCountFromServer,
  getDocsFromServer,
  query,
  startAfter,
} from 'firebase/firestore';

import {PAGE_SIZE} from '@config/app.config';

import {assertOnline} from './online';
import {
  buildQuery,
  type ListSource,
  readSnapshot,
  rethrowReadError,
} from './sources';

export interface PagedSource<Data> extends ListSource<Data> {
  orderBy: NonNullable<ListSource<Data>['orderBy']>;
  /** Keeps the documents whose array `field` has every one of `values`. */
  containsAll?: [field: keyof Data & string, values: string[]];
}

export type Cursor = [orderValue: unknown, documentId: string] | null;

interface Page<Data> {
  items: Data[];
  nextCursor: Cursor;
}

/** Documents per request when some of them are dropped on the phone. */
const FILTERED_BATCH_SIZE = 100;

async function fetchBatch<Data>(
  source: PagedSource<Data>,
  cursor: Cursor,
  batchSize: number,
): Promise<Page<Data>> {
  const firstBatchQuery = buildQuery({...source, limit: batchSize});
  const batchQuery = cursor
    ? query(firstBatchQuery, startAfter(...cursor))
    : firstBatchQuery;
  const {docs} = await getDocsFromServer(batchQuery).catch(rethrowReadError);
  const lastOfFullBatch = docs[batchSize - 1];
  return {
    items: docs.map(readSnapshot<Data>),
    nextCursor: lastOfFullBatch
      ? [lastOfFullBatch.get(source.orderBy[0]), lastOfFullBatch.id]
      : null,
  };
}

async function fetchCount<Data>(source: ListSource<Data>): Promise<number> {
  const snapshot = await getCountFromServer(buildQuery(source)).catch(
    rethrowReadError,
  );
  return snapshot.data().count;
}

async function findSmallestSource<Data>(
  sources: PagedSource<Data>[],
): Promise<PagedSource<Data> | undefined> {
  if (sources.length < 2) return sources[0];
  const counts = await Promise.all(sources.map(fetchCount));
  return sources[counts.indexOf(Math.min(...counts))];
}

/**
 * The page of `source` that follows `cursor`. Firestore allows one `array-contains`
 * per query, so `containsAll` queries its rarest value and checks the others here.
 */
export async function fetchPage<Data>(
  source: PagedSource<Data>,
  cursor: Cursor,
): Promise<Page<Data>> {
  assertOnline();
  if (!source.containsAll) return fetchBatch(source, cursor, PAGE_SIZE);

  const [field, values] = source.containsAll;
  const sourcesByValue = values.map((value): PagedSource<Data> => ({
    ...source,
    where: [...(source.where ?? []), [field, 'array-contains', value]],
  }));
  const smallestSource = (await findSmallestSource(sourcesByValue)) ?? source;
  const batchSize = values.length > 1 ? FILTERED_BATCH_SIZE : PAGE_SIZE;
  const hasAllValues = (item: Data) =>
    values.every(value => (item[field] as string[]).includes(value));

  const page: Page<Data> = {items: [], nextCursor: cursor};
  do {
    const batch = await fetchBatch(smallestSource, page.nextCursor, batchSize);
    page.items.push(...batch.items.filter(hasAllValues));
    page.nextCursor = batch.nextCursor;
  } while (page.nextCursor && page.items.length < PAGE_SIZE);
  return page;
}
