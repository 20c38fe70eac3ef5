import {DUPLICATE_WINDOW_MS} from '@config/app.config';
import {
  getCashState,
  getShortfallPaise,
  isUnfinished,
  type ReceiptRow,
  type RefusalDetails,
  type Service,
  type Transaction,
  type TransactionResult,
  type Wallet,
} from '@contract';

import type {SavedReference} from './references.store';
import type {CustomerVisit} from './visit';

/** What a service screen passes to checkout. */
export interface CheckoutIntent {
  service: Service;
  amountPaise: number;
  chargePaise?: number;
  /** Replaces the usual name of the charge. */
  chargeLabel?: string;
  /** The Aadhaar, account or subscriber number, or its last four characters; for the duplicate warning. */
  customerNumber?: string;
  /** Read back on the PIN sheet, above the amount. */
  rows?: ReceiptRow[];
  /** The customer's earlier transactions. The receipt adds this one, and offers another. */
  visit?: CustomerVisit;
  /** Whether the request asks the server to save the customer's account. The receipt checks that it did. */
  savesAccount?: boolean;
  /** Calls the service's callable. `pin` is empty for services that require none. */
  send(credentials: {
    client_ref: string;
    pin: string;
  }): Promise<TransactionResult>;
  /** Runs before the receipt opens, whatever the status. */
  onResult?(transaction: Transaction): void;
  /** Returns the function that opens the step for lack of which the server refused, or `null`. Checkout closes and calls it. */
  findStepOpener?(refusal: RefusalDetails): (() => unknown) | null;
}

export function getIntentTotalPaise(intent: CheckoutIntent): number {
  return intent.amountPaise + (intent.chargePaise ?? 0);
}

/** `recent` with the last checkout's result, which keeps its own time and takes any newer status. */
export function includeLastResult(
  recent: Transaction[],
  lastResult: Transaction | null,
): Transaction[] {
  if (!lastResult) return recent;
  const newerCopy = recent.find(
    ({id, updated_at}) =>
      id === lastResult.id && updated_at > lastResult.updated_at,
  );
  return [
    {...(newerCopy ?? lastResult), created_at: lastResult.created_at},
    ...recent.filter(({id}) => id !== lastResult.id),
  ];
}

/** `open`: the earlier request has no result yet. `unfinished`: it succeeded, and its cash is not settled. `recent`: it succeeded a moment ago. */
export type DuplicateKind = 'open' | 'unfinished' | 'recent';

/** A card's number is unknown until it is read, so any unfinished withdrawal may be the same customer's. */
function mayBeSameCustomer(
  {customerNumber}: CheckoutIntent,
  transaction: Transaction,
): boolean {
  return customerNumber === undefined
    ? isUnfinished(transaction)
    : transaction.customer_ref === customerNumber.slice(-4);
}

/** How `intent` repeats an earlier request, or `null` if it does not. */
export function findDuplicateKind(
  intent: CheckoutIntent,
  known: Transaction[],
  references: SavedReference[],
  now: number,
): DuplicateKind | null {
  if (intent.amountPaise === 0) return null;
  const matches = known.filter(
    transaction =>
      transaction.service === intent.service &&
      transaction.amount_paise === intent.amountPaise &&
      mayBeSameCustomer(intent, transaction),
  );
  const hasMatchingReference = references.some(
    saved =>
      saved.status !== 'cancelled' &&
      saved.service === intent.service &&
      saved.totalPaise === getIntentTotalPaise(intent),
  );
  if (
    hasMatchingReference ||
    matches.some(match => getCashState(match) === 'pending')
  )
    return 'open';
  if (matches.some(match => match.status === 'success' && isUnfinished(match)))
    return 'unfinished';
  // Within a visit, the agent has seen each result and has chosen to continue.
  const hasRecentSuccess = matches.some(
    ({id, status, created_at}) =>
      status === 'success' &&
      !intent.visit?.transactionIds.includes(id) &&
      now - created_at < DUPLICATE_WINDOW_MS,
  );
  return hasRecentSuccess ? 'recent' : null;
}

/** What `wallet` lacks for `intent`. It is 0 if `wallet` predates `lastResult`; the server then decides. */
export function computeShortfallPaise(
  intent: CheckoutIntent,
  wallet: Wallet,
  lastResult: Transaction | null,
): number {
  if (wallet.updated_at < (lastResult?.settled_at ?? 0)) return 0;
  return getShortfallPaise(wallet, getIntentTotalPaise(intent));
}
