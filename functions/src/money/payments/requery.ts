import type {Query} from 'firebase-admin/firestore';

import {
  isOpenStatus,
  SECOND_MS,
  type Service,
  SERVICES,
  type Transaction,
  TRANSACTION_STATUSES,
} from '@contract';
import type {Clock} from '@server/core/dependencies';
import {KeyedQueue} from '@server/core/keyed-queue';
import {logError} from '@server/core/logging';
import {transactionsCollection} from '@server/db/collections';
import {pollDueRecords} from '@server/db/poll-due-records';
import {type Deadline, toStatusQuery} from '@server/partners/money.partner';

import type {EngineRecord} from './engine-record';
import type {PartnerResponse} from './partner-response';
import {
  type EngineDependencies,
  findTransactionPartner,
} from './service-module';
import {callPartnerAndSettle} from './settle';

const RUN_BUDGET_MS = 50 * SECOND_MS;
const CONCURRENCY = 25;

/** Open transactions go first, because a customer may be waiting. */
const STATUS_GROUPS = [
  TRANSACTION_STATUSES.filter(isOpenStatus),
  TRANSACTION_STATUSES.filter(status => !isOpenStatus(status)),
];

/** The outcome of a query whose partner is no longer configured. */
export function reportMissingPartner({
  reference,
}: EngineRecord): PartnerResponse['outcome'] {
  logError('partner_missing', null, {reference});
  return {status: 'partner_missing'};
}

/** Asks the partner that took `transaction` for its status. */
export async function queryPartner(
  dependencies: EngineDependencies,
  transaction: Transaction,
  deadline: Deadline,
): Promise<PartnerResponse['outcome']> {
  const service = dependencies.services[transaction.service];
  const partner = findTransactionPartner(
    dependencies.partners,
    service,
    transaction,
  );
  if (!partner) return reportMissingPartner(transaction);
  if (service.query)
    return service.query(dependencies, partner, transaction, deadline);
  return partner.queryStatus(toStatusQuery(transaction, deadline));
}

/** Asks for the status of `transaction`, and settles with the response. */
export function requeryTransaction(
  dependencies: EngineDependencies,
  transaction: Transaction,
): Promise<Transaction> {
  return callPartnerAndSettle(dependencies, transaction, 'requery', deadline =>
    queryPartner(dependencies, transaction, deadline),
  );
}

/** Passes each due record of `queries` to `requeryRecord`, within the budget of one run. */
export function pollDueStatuses<
  Data extends {reference: string | null; next_check_at: number | null},
>(
  clock: Clock,
  queries: Query<Data>[],
  requeryRecord: (record: Data) => Promise<unknown>,
): Promise<void> {
  return pollDueRecords(clock, {
    queries,
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: requeryRecord,
    onError: (error, {reference}) =>
      logError('requery_failed', error, {reference}),
  });
}

function requeryService(
  dependencies: EngineDependencies,
  service: Service,
): Promise<void> {
  const serviceQuery = transactionsCollection(dependencies.db).where(
    'service',
    '==',
    service,
  );
  return pollDueStatuses(
    dependencies.clock,
    STATUS_GROUPS.map(statuses => serviceQuery.where('status', 'in', statuses)),
    transaction => requeryTransaction(dependencies, transaction),
  ).catch(error => logError('requery_failed', error, {service}));
}

/** Re-queries due transactions. Each service has its own queue, so one partner's outage delays no other. */
export async function requeryDueTransactions(
  dependencies: EngineDependencies,
): Promise<void> {
  // One wallet can have many due transactions, whose commits would otherwise conflict.
  const runDependencies = {...dependencies, commitQueue: new KeyedQueue()};
  await Promise.all(
    SERVICES.map(service => requeryService(runDependencies, service)),
  );
}
