import {
  isOpenStatus,
  SECOND_MS,
  type Service,
  SERVICES,
  type Transaction,
} from '@contract';
import {
  awaitWithTimeout,
  createKeyedQueue,
  processConcurrently,
} from '@server/core/async';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {fetchPages} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {requirePartner} from '@server/partners/lookup';
import {
  type PartnerOutcome,
  toStatusQuery,
} from '@server/partners/money.partner';
import {findMoneyPartner} from '@server/partners/partners';

import {requeryCardWithdrawal} from './card-decision';
import {callPartnerAndSettle, fetchResponse, settleTransaction} from './settle';
import type {PartnerResponse} from './transition';

export const STATUS_TIMEOUT_MS = 30 * SECOND_MS;
/** A slower query continues until its timeout, but no longer counts toward `CONCURRENCY`. */
const SLOW_QUERY_MS = 2 * SECOND_MS;
const RUN_BUDGET_MS = 50 * SECOND_MS;
const BATCH_SIZE = 250;
const CONCURRENCY = 25;

function queryPartnerStatus(
  dependencies: ServerDependencies,
  transaction: Transaction,
): Promise<PartnerOutcome> {
  const {service, status, card_decision} = transaction;
  // A reversal is repeated after the record closes, until the partner has released the customer's money.
  const isCardFlow =
    service === 'matm' && (isOpenStatus(status) || card_decision === 'reverse');
  const outcome = isCardFlow
    ? requeryCardWithdrawal(dependencies, transaction)
    : requirePartner(
        findMoneyPartner(dependencies.partners, service),
      ).queryStatus(toStatusQuery(transaction));
  return awaitWithTimeout(outcome, STATUS_TIMEOUT_MS);
}

/** Asks the partner for the status of `transaction` and settles with the response. */
export function requeryTransaction(
  dependencies: ServerDependencies,
  transaction: Transaction,
): Promise<Transaction> {
  return callPartnerAndSettle(dependencies, transaction, 'requery', () =>
    queryPartnerStatus(dependencies, transaction),
  );
}

interface ScheduleRun {
  startedAt: number;
  /** Keyed by wallet, because concurrent commits on one wallet conflict and retry. */
  enqueueCommit: ReturnType<typeof createKeyedQueue>;
}

/** Each response moves its record to the back of the service's queue, so none starves. */
async function requeryService(
  dependencies: ServerDependencies,
  service: Service,
  {startedAt, enqueueCommit}: ScheduleRun,
): Promise<void> {
  const {db, clock} = dependencies;
  const isOverBudget = () => clock.now() > startedAt + RUN_BUDGET_MS;
  const slowSettlements: Promise<void>[] = [];

  async function commitResponse(
    transaction: Transaction,
    response: PartnerResponse,
  ) {
    await enqueueCommit(transaction.user_id, () =>
      commitAtomically(dependencies, commit =>
        settleTransaction(commit, transaction, response),
      ),
    ).catch(error =>
      logError('requery_failed', error, {reference: transaction.reference}),
    );
  }

  async function processTransaction(transaction: Transaction) {
    if (isOverBudget()) return;
    const query = fetchResponse(dependencies, transaction, 'requery', () =>
      queryPartnerStatus(dependencies, transaction),
    );
    const settlement = query.then(response =>
      commitResponse(transaction, response),
    );
    const timelyResponse = await awaitWithTimeout(query, SLOW_QUERY_MS).catch(
      () => null,
    );
    if (timelyResponse) await settlement;
    else slowSettlements.push(settlement);
  }

  const dueQuery = transactionsCollection(db)
    .where('service', '==', service)
    .where('next_check_at', '<=', startedAt)
    .orderBy('next_check_at');
  try {
    for await (const batch of fetchPages(dueQuery, BATCH_SIZE)) {
      await processConcurrently(batch, CONCURRENCY, processTransaction);
      if (isOverBudget()) break;
    }
  } catch (error) {
    logError('requery_failed', error, {service});
  }
  await Promise.all(slowSettlements);
}

/**
 * Re-queries due transactions, longest overdue first, until the run's time budget
 * ends. Each service has its own queue, so one partner's outage delays no other.
 */
export async function requeryDueTransactions(
  dependencies: ServerDependencies,
): Promise<void> {
  const run = {
    startedAt: dependencies.clock.now(),
    enqueueCommit: createKeyedQueue(),
  };
  await Promise.all(
    SERVICES.map(service => requeryService(dependencies, service, run)),
  );
}
