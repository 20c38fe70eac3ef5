import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';

export const getRemitterMobile: Handler<'getRemitterMobile'> = async (
  {db, caller},
  {transaction_id},
) => {
  const {user_id, allowance} = await fetchExisting(
    transactionsCollection(db).doc(transaction_id),
  );
  if (user_id !== caller.id || !allowance) throw new Refusal('not_found');
  const {mobile} = await fetchExisting(
    remittersCollection(db).doc(allowance.remitter_id),
  );
  return {mobile};
};
