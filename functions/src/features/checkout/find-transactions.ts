import {
  CUSTOMER_REF_LENGTH,
  listSearchValues,
  REFERENCE_PAYLOAD_FIELDS,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';

const MAX_RESULT_COUNT = 50;

const REFERENCE_PATHS = [
  'reference',
  'provider_ref',
  ...REFERENCE_PAYLOAD_FIELDS.map(field => `payload.${field}`),
];

export const findTransactions: Handler<'findTransactions'> = async (
  {db, caller},
  {text},
) => {
  const values = listSearchValues(text);
  const ownQuery = transactionsCollection(db)
    .where('user_id', '==', caller.id)
    .limit(MAX_RESULT_COUNT);
  const isCustomerRef = values.some(
    value => value.length === CUSTOMER_REF_LENGTH,
  );
  const queries = isCustomerRef
    ? [
        ownQuery
          .where('customer_ref', 'in', values)
          .orderBy('created_at', 'desc'),
      ]
    : REFERENCE_PATHS.map(path => ownQuery.where(path, 'in', values));

  const matches = (await Promise.all(queries.map(fetchAll))).flat();
  const matchesById = new Map(matches.map(match => [match.id, match]));
  return {
    transactions: [...matchesById.values()].sort(
      (left, right) => right.created_at - left.created_at,
    ),
  };
};
