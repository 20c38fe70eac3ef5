import {isOpenStatus, SECOND_MS, type Transaction} from '@contract';
import {awaitWithTimeout, processConcurrently} from '@server/core/async';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {fetchPages} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {requirePartner} from '@server/partners/lookup';
import {
  type PartnerOutcome,
  toStatusQuery,
} from '@server/partners/money.partner';
import {findMoneyPartner} from '@server/partners/partners';

import {requeryCardWithdrawal} from './card-decision';
import {askPartnerAndSettle} from './settle';

const STATUS_TIMEOUT_MS = 30 * SECOND_MS;
const RUN_BUDGET_MS = 50 * SECOND_MS;
const BATCH_SIZE = 250;
const CONCURRENCY = 25;

function queryPartnerStatus(
  dependencies: ServerDependencies,
  transaction: Transaction,
): Promise<PartnerOutcome> {
  if (transaction.service === 'matm' && isOpenStatus(transaction.status))
    return requeryCardWithdrawal(dependencies, transaction);
  return requirePartner(
    findMoneyPartner(dependencies.partners, transaction.service),
  ).queryStatus(toStatusQuery(transaction));
}

/** Asks the partner for the status of `transaction` and settles with the answer. */
export function requeryTransaction(
  dependencies: ServerDependencies,
  transaction: Transaction,
): Promise<Transaction> {
  return askPartnerAndSettle(dependencies, transaction, 'requery', () =>
    awaitWithTimeout(
      queryPartnerStatus(dependencies, transaction),
      STATUS_TIMEOUT_MS,
    ),
  );
}

/**
 * Re-queries due transactions, longest overdue first, until the run's time budget
 * ends. Each answer moves its record to the back of the queue, so none starves.
 */
export async function requeryDueTransactions(
  dependencies: ServerDependencies,
): Promise<void> {
  const {db, clock} = dependencies;
  const startedAt = clock.now();
  const isOverBudget = () => clock.now() > startedAt + RUN_BUDGET_MS;
  const dueQuery = transactionsCollection(db)
    .where('next_check_at', '<=', startedAt)
    .orderBy('next_check_at');

  for await (const batch of fetchPages(dueQuery, BATCH_SIZE)) {
    await processConcurrently(batch, CONCURRENCY, async transaction => {
      if (isOverBudget()) return;
      await requeryTransaction(dependencies, transaction).catch(error =>
        logError('requery_failed', error, {reference: transaction.reference}),
      );
    });
    if (isOverBudget()) return;
  }
}
