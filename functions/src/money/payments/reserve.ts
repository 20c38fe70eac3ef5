import {
  computeSlabAmounts,
  findSlab,
  type FullSlab,
  getIstMonth,
  getTransactionId,
  getWalletEffect,
  type Service,
  type Transaction,
  type TransactionPayload,
} from '@contract';
import {generateCode} from '@server/core/crypto';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitQueued} from '@server/db/commit-atomically';

import {
  assertNotOnHold,
  getWalletPath,
  openWalletItem,
  readWallet,
} from '../journal/wallet';
import {updateAllowance} from './allowance';
import {REQUERY_INTERVAL_MS, SEND_WINDOW_MS} from './check-schedule';
import {updateDailyTotals} from './daily-totals';
import {sanitizePayload} from './payload';
import {postTransactionChange} from './transaction-legs';
import {saveTransactionTerms} from './transaction-terms';

/** Identifies one intent of one agent. */
export interface TransactionKey {
  userId: string;
  clientRef: string;
  service: Service;
  requestDigest: string;
}

/** A service's validated and priced request. */
export interface Order {
  partnerId: string;
  distributorId: string | null;
  /** Selects that operator's own slabs, if it has any. */
  operatorId?: string;
  amountPaise: number;
  chargePaise?: number;
  /** The Aadhaar, account, card or subscriber number. Only its last four characters are stored. */
  customerNumber: string;
  payload: TransactionPayload;
  /** The remitter whose monthly allowance the order consumes. */
  remitterId?: string;
  /** The documents that `onReserve` reads, so that they share the commit's first round trip. */
  preloadRefs?: {path: string}[];
  /** Adds checks or writes to the reserve commit. It does not run for a repeat. */
  onReserve?(commit: Commit, transaction: Transaction): void | Promise<void>;
}

/** A new reference to send to a partner. */
export function generateReference(): string {
  return `KH${generateCode(14)}`;
}

function buildTransaction(
  key: TransactionKey,
  order: Order,
  commissionPaise: number,
  now: number,
): Transaction {
  const movesCash = getWalletEffect(key.service) !== 'none';
  return {
    id: getTransactionId(key.userId, key.clientRef),
    user_id: key.userId,
    service: key.service,
    amount_paise: order.amountPaise,
    charge_paise: order.chargePaise ?? 0,
    commission_paise: commissionPaise,
    status: 'initiated',
    transition_count: 0,
    customer_ref: [...order.customerNumber].slice(-4).join(''),
    partner_id: order.partnerId,
    provider_ref: null,
    client_ref: key.clientRef,
    reference: generateReference(),
    request_digest: key.requestDigest,
    payload: sanitizePayload(order.payload),
    failure: null,
    allowance: order.remitterId
      ? {remitter_id: order.remitterId, month: getIstMonth(now)}
      : null,
    card_decision: null,
    send_by: now + SEND_WINDOW_MS,
    next_check_at: now + REQUERY_INTERVAL_MS,
    in_review: false,
    review_reason: null,
    needs_follow_up: movesCash,
    cash_paise: movesCash ? null : 0,
    cash_at: null,
    previous_cash: null,
    acknowledged_at: null,
    created_at: now,
    settled_at: null,
    updated_at: now,
  };
}

/**
 * Creates the transaction, debits the wallet and consumes the allowance in one
 * commit. If the transaction already exists, returns it with `isNew` false.
 */
export function reserveTransaction(
  dependencies: ServerDependencies,
  key: TransactionKey,
  order: Order,
  slabs: FullSlab[],
): Promise<{transaction: Transaction; isNew: boolean}> {
  const {db} = dependencies;
  const transactionRef = transactionsCollection(db).doc(
    getTransactionId(key.userId, key.clientRef),
  );
  const walletPath = getWalletPath(db, key.userId);
  const remitterRefs = order.remitterId
    ? [remittersCollection(db).doc(order.remitterId)]
    : [];
  const amounts = computeSlabAmounts(
    findSlab(slabs, order.amountPaise, order.operatorId),
    order.amountPaise,
    order.chargePaise ?? 0,
  );

  return commitQueued(dependencies, walletPath, async commit => {
    await commit.preload(
      transactionRef,
      walletPath,
      ...remitterRefs,
      ...(order.preloadRefs ?? []),
    );
    const existing = await commit.get(transactionRef);
    if (existing) return {transaction: existing, isNew: false};

    const wallet = await readWallet(commit, key.userId);
    if (wallet.cancelled_refs.includes(key.clientRef))
      throw new Refusal('reference_cancelled');
    assertNotOnHold(wallet);

    const transaction = buildTransaction(
      key,
      order,
      amounts.commission_paise,
      commit.now,
    );
    await openWalletItem(commit, key.userId);
    await updateAllowance(commit, null, transaction);
    await postTransactionChange(commit, null, transaction);
    updateDailyTotals(commit, null, transaction);
    commit.set(transactionRef, transaction);
    saveTransactionTerms(commit, transaction, order.distributorId, amounts);
    await order.onReserve?.(commit, transaction);
    return {transaction, isNew: true};
  });
}
