import {getDocsFromServer, type OrderByDirection} from 'firebase/firestore';

import {PAGE_SIZE} from '@config/app.config';

import {waitForReconnection} from './firestore-connection';
import {assertOnline} from './online';
import {
  buildQuery,
  type Cursor,
  type ListSource,
  readSnapshot,
  rethrowReadError,
} from './sources';

export interface PagedSource<Data> extends ListSource<Data> {
  orderBy: NonNullable<ListSource<Data>['orderBy']>;
  /** Keeps the documents whose array `field` has every one of `values`. It needs a numeric `orderBy` field. */
  containsAll?: [field: keyof Data & string, values: string[]];
}

export interface Page<Data> {
  items: Data[];
  nextCursor: Cursor;
  /** The value of `containsAll` that the fewest documents near this page have. */
  rarestValue?: string;
}

/** `source`, limited to the documents whose `containsAll` field has `value`. */
export function narrowToValue<Data>(
  source: PagedSource<Data>,
  value: string | undefined,
): PagedSource<Data> {
  if (!source.containsAll || value === undefined) return source;
  const [field] = source.containsAll;
  return {
    ...source,
    where: [...(source.where ?? []), [field, 'array-contains', value]],
  };
}

export function hasAllValues<Data>(
  source: PagedSource<Data>,
  item: Data,
): boolean {
  if (!source.containsAll) return true;
  const [field, values] = source.containsAll;
  return values.every(value => (item[field] as string[]).includes(value));
}

async function fetchBatch<Data>(
  source: PagedSource<Data>,
  cursor: Cursor,
): Promise<Page<Data>> {
  const batchQuery = buildQuery({
    ...source,
    startAfter: cursor,
    limit: PAGE_SIZE,
  });
  const {docs} = await getDocsFromServer(batchQuery).catch(rethrowReadError);
  const lastOfFullBatch = docs[PAGE_SIZE - 1];
  return {
    items: docs.map(readSnapshot<Data>),
    nextCursor: lastOfFullBatch
      ? [lastOfFullBatch.get(source.orderBy[0]), lastOfFullBatch.id]
      : null,
  };
}

/** Of batches that start at one cursor, the one that covers the most of the list. */
function findFurthestBatch<Data>(
  batches: Page<Data>[],
  direction: OrderByDirection,
): Page<Data> {
  const getEndPosition = ({nextCursor}: Page<Data>) => {
    if (!nextCursor) return Infinity;
    return direction === 'asc' ? Number(nextCursor[0]) : -Number(nextCursor[0]);
  };
  return batches.reduce((furthest, batch) =>
    getEndPosition(batch) > getEndPosition(furthest) ? batch : furthest,
  );
}

/**
 * The page of `source` that follows `cursor`. Firestore allows one `array-contains`
 * per query, so `containsAll` fetches a batch for each value and filters the batch
 * of the rarest one, which reaches furthest.
 */
export async function fetchPage<Data>(
  source: PagedSource<Data>,
  cursor: Cursor,
): Promise<Page<Data>> {
  assertOnline();
  await waitForReconnection();
  const values = source.containsAll?.[1] ?? [];
  if (values.length === 0) return fetchBatch(source, cursor);

  const page: Page<Data> = {items: [], nextCursor: cursor};
  do {
    const batches = await Promise.all(
      values.map(async value => ({
        ...(await fetchBatch(narrowToValue(source, value), page.nextCursor)),
        rarestValue: value,
      })),
    );
    const batch = findFurthestBatch(batches, source.orderBy[1]);
    page.items.push(...batch.items.filter(item => hasAllValues(source, item)));
    page.rarestValue = batch.rarestValue;
    page.nextCursor = batch.nextCursor;
  } while (page.nextCursor && page.items.length < PAGE_SIZE);
  return page;
}
