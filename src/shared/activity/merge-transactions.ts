import {SAVED_TRANSACTION_COUNT} from '@config/app.config';
import type {Transaction} from '@contract';

/** Each of `transactions` once, in its latest version. */
export function listLatestVersions(transactions: Transaction[]): Transaction[] {
  const latestById = new Map<string, Transaction>();
  for (const transaction of transactions) {
    const known = latestById.get(transaction.id);
    if (!known || known.updated_at <= transaction.updated_at)
      latestById.set(transaction.id, transaction);
  }
  return [...latestById.values()];
}

/** The newest `SAVED_TRANSACTION_COUNT` of both lists, newest first, each in its latest version. */
export function mergeTransactions(
  saved: Transaction[],
  received: Transaction[],
): Transaction[] {
  return listLatestVersions([...saved, ...received])
    .sort((left, right) => right.created_at - left.created_at)
    .slice(0, SAVED_TRANSACTION_COUNT);
}
