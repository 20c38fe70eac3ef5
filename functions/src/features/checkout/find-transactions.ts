import {FieldPath, type Firestore} from 'firebase-admin/firestore';

import {
  compareNewestFirst,
  CUSTOMER_REF_LENGTH,
  DAY_MS,
  getIstDayStart,
  listSearchValues,
  mobileSchema,
  type ParsedInput,
  REFERENCE_PAYLOAD_FIELDS,
  SEARCH_PAGE_SIZE,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {fetchAll} from '@server/db/collection';
import {
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';

const REFERENCE_PATHS = [
  'reference',
  'provider_ref',
  ...REFERENCE_PAYLOAD_FIELDS.map(field => `payload.${field}`),
];

type Condition = [fieldPath: string, values: string[]];

/** A transaction matches `text` if it meets any one of these conditions. */
async function listConditions(
  db: Firestore,
  text: string,
): Promise<Condition[]> {
  const values = listSearchValues(text);
  if (values.some(value => value.length === CUSTOMER_REF_LENGTH))
    return [['customer_ref', values]];

  const conditions = REFERENCE_PATHS.map((path): Condition => [path, values]);
  const mobile = mobileSchema.safeParse(text).data;
  if (!mobile) return conditions;
  const [remitter] = await fetchAll(
    remittersCollection(db).where('mobile', '==', mobile).limit(1),
  );
  return remitter
    ? [...conditions, ['allowance.remitter_id', [remitter.id]]]
    : conditions;
}

/** It reads one transaction more than a page, which shows whether another page follows. */
function buildPageQuery(
  {db, caller}: CallContext,
  {from_day, to_day, cursor}: ParsedInput<'findTransactions'>,
  [fieldPath, values]: Condition,
) {
  let query = transactionsCollection(db)
    .where(fieldPath, 'in', values)
    .orderBy('created_at', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(SEARCH_PAGE_SIZE + 1);
  if (caller.role !== 'admin') query = query.where('user_id', '==', caller.id);
  if (from_day)
    query = query.where('created_at', '>=', getIstDayStart(from_day));
  if (to_day)
    query = query.where('created_at', '<', getIstDayStart(to_day) + DAY_MS);
  return cursor ? query.startAfter(...cursor) : query;
}

export const findTransactions: Handler<'findTransactions'> = async (
  context,
  input,
) => {
  const conditions = await listConditions(context.db, input.text);
  const results = await Promise.all(
    conditions.map(condition =>
      fetchAll(buildPageQuery(context, input, condition)),
    ),
  );
  const matchesById = new Map(results.flat().map(match => [match.id, match]));
  const transactions = [...matchesById.values()]
    .sort(compareNewestFirst)
    .slice(0, SEARCH_PAGE_SIZE);
  const last = transactions.at(-1);
  return {
    transactions,
    next_cursor:
      last && matchesById.size > SEARCH_PAGE_SIZE
        ? [last.created_at, last.id]
        : null,
  };
};
