import {
  getDisplayStatus,
  getHeldPaise,
  isOpenStatus,
  isUnfinished,
  isUnsettled,
  type Transaction,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitQueued} from '@server/db/commit-atomically';
import {transactionTermsCollection} from '@server/db/earnings.collections';
import {getBusinessSettingsRef} from '@server/db/settings';
import {
  runWithDeadline,
  STATUS_TIMEOUT_MS,
  SUBMIT_TIMEOUT_MS,
} from '@server/partners/deadline';
import type {Deadline} from '@server/partners/money.partner';

import {
  getWalletPath,
  readWallet,
  updateWalletCounters,
  type WalletItemShare,
} from '../journal/wallet';
import {readTaxChanges} from '../tax/transaction-tax';
import {updateAllowance} from './allowance';
import {updateDailyTotals} from './daily-totals';
import type {EngineRecord} from './engine-record';
import {reportLowBalance} from './partner-alerts';
import type {PartnerResponse} from './partner-response';
import {
  type EngineDependencies,
  findTransactionPartner,
} from './service-module';
import {postTransactionChange} from './transaction-legs';
import {getTransitionChanges} from './transition';

/** Phones keep the copy with the later `updated_at`, so each change raises it. */
export function getNextUpdateTime(
  commit: Commit,
  {updated_at}: Transaction,
): number {
  return Math.max(commit.now, updated_at + 1);
}

function getItemShare(transaction: Transaction): WalletItemShare {
  return {
    isOpen: isUnsettled(transaction),
    heldPaise: getHeldPaise(transaction),
  };
}

/**
 * Applies `response` to a transaction, with its journal entry, allowance, totals and the
 * service's own records. The call, the schedule and the admin all settle through this.
 */
export async function settleTransaction(
  {partners, services}: EngineDependencies,
  commit: Commit,
  transaction: Pick<Transaction, 'id' | 'user_id' | 'service'>,
  response: PartnerResponse,
): Promise<Transaction> {
  const {id, user_id} = transaction;
  const service = services[transaction.service];
  const ref = transactionsCollection(commit.db).doc(id);
  await commit.preload(
    ref,
    transactionTermsCollection(commit.db).doc(id),
    getWalletPath(commit.db, user_id),
    getBusinessSettingsRef(commit.db),
    ...(service.listPreloadRefs?.(commit.db, id) ?? []),
  );
  const wallet = await readWallet(commit, user_id);
  const stored = await commit.getExisting(ref);
  const partner_id =
    stored.partner_id ??
    findTransactionPartner(partners, service, stored)?.id ??
    null;
  const previous = {...stored, partner_id};

  const changes = getTransitionChanges(previous, response, {
    now: commit.now,
    isWalletClosed: wallet.closure === 'closed',
  });
  if (Object.keys(changes).length === 0 && partner_id === stored.partner_id)
    return stored;

  commit.update(ref, {
    ...changes,
    ...(await readTaxChanges(commit, previous, {...previous, ...changes})),
    partner_id,
    needs_follow_up: isUnfinished({...stored, ...changes}),
    updated_at: getNextUpdateTime(commit, stored),
  });
  const next = await commit.getExisting(ref);
  updateWalletCounters(
    commit,
    wallet,
    getItemShare(previous),
    getItemShare(next),
  );
  if (getDisplayStatus(next.status) !== getDisplayStatus(previous.status)) {
    await postTransactionChange(commit, previous, next);
    await updateAllowance(commit, previous, next);
    updateDailyTotals(commit, previous, next);
    await service.onSettled?.(commit, next);
  }
  return next;
}

export type CallSource = Exclude<PartnerResponse['source'], 'admin'>;
export type PartnerCall = (
  deadline: Deadline,
) => Promise<PartnerResponse['outcome']>;

/** Runs `callPartner` under a deadline. An error or a timeout counts as `pending`. */
export async function fetchPartnerResponse(
  dependencies: ServerDependencies,
  {reference, service, status, partner_id, transition_count}: EngineRecord,
  source: CallSource,
  callPartner: PartnerCall,
): Promise<PartnerResponse> {
  const {clock} = dependencies;
  const requestedAt = clock.now();
  const timeoutMs = source === 'call' ? SUBMIT_TIMEOUT_MS : STATUS_TIMEOUT_MS;
  const outcome = await runWithDeadline(clock, timeoutMs, callPartner).catch(
    error => {
      logError('partner_call_failed', error, {reference, service, source});
      return {status: 'pending'} as const;
    },
  );
  const isBalanceLow =
    'reason' in outcome && outcome.reason === 'partner_low_balance';
  // A recheck of a final status repeats an old reason.
  if (isBalanceLow && partner_id && isOpenStatus(status))
    await reportLowBalance(dependencies, partner_id);
  return {outcome, source, requestedAt, transitionCount: transition_count};
}

/** Settles `transaction` with the outcome of `callPartner`. */
export async function callPartnerAndSettle(
  dependencies: EngineDependencies,
  transaction: Transaction,
  source: CallSource,
  callPartner: PartnerCall,
): Promise<Transaction> {
  const {db} = dependencies;
  const response = await fetchPartnerResponse(
    dependencies,
    transaction,
    source,
    callPartner,
  );
  return commitQueued(
    dependencies,
    getWalletPath(db, transaction.user_id),
    commit => settleTransaction(dependencies, commit, transaction, response),
  );
}
