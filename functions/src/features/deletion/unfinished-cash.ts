import {getCashState, getWalletEffect, type Transaction} from '@contract';

/** A payment that was refunded late counts until the agent says whether they hold its cash. */
export function mayOweCustomer(transaction: Transaction): boolean {
  const state = getCashState(transaction);
  const isLateRefund =
    transaction.status === 'reversed' &&
    getWalletEffect(transaction.service) === 'debit';
  return state === 'owed_to_customer' || (state === 'unknown' && isLateRefund);
}
