import {DUPLICATE_WINDOW_MS} from '@config/app.config';
import type {
  ReceiptRow,
  Service,
  Transaction,
  TransactionResult,
} from '@contract';

import type {SavedReference} from './references.store';

/** What a service screen passes to checkout. */
export interface CheckoutIntent {
  service: Service;
  amountPaise: number;
  chargePaise?: number;
  /** The Aadhaar, account or subscriber number, or its last four characters; for the duplicate warning. */
  customerNumber?: string;
  /** Read back on the PIN sheet, above the amount. */
  rows?: ReceiptRow[];
  /** Calls the service's callable. `pin` is empty for services that do not debit the wallet. */
  send(credentials: {
    client_ref: string;
    pin: string;
  }): Promise<TransactionResult>;
  /** Runs before the receipt opens, whatever the status. */
  onResult?(transaction: Transaction): void;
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
    {...lastResult, status: (newerCopy ?? lastResult).status},
    ...recent.filter(({id}) => id !== lastResult.id),
  ];
}

/** Whether `intent` matches a recent transaction that did not fail, or a request with an unknown outcome. */
export function isLikelyDuplicate(
  intent: CheckoutIntent,
  recent: Transaction[],
  references: SavedReference[],
  now: number,
): boolean {
  const matchesTransaction = (transaction: Transaction) =>
    transaction.service === intent.service &&
    transaction.amount_paise === intent.amountPaise &&
    transaction.customer_ref === intent.customerNumber?.slice(-4) &&
    transaction.status !== 'failed' &&
    transaction.status !== 'reversed' &&
    now - transaction.created_at < DUPLICATE_WINDOW_MS;
  const matchesReference = (saved: SavedReference) =>
    saved.status !== 'cancelled' &&
    saved.service === intent.service &&
    saved.totalPaise === getIntentTotalPaise(intent);
  return (
    intent.amountPaise > 0 &&
    (recent.some(matchesTransaction) || references.some(matchesReference))
  );
}
