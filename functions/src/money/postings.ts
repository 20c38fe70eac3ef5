import {
  getTotalPaise,
  type LedgerEntry,
  type Transaction,
  type TransactionStatus,
  WALLET_EFFECT,
} from '@contract';

import type {Posting} from './ledger';

/** The ledger entries for a change from `previousStatus` (`null` at reserve) to `transaction.status`. */
export function listPostings(
  previousStatus: TransactionStatus | null,
  transaction: Transaction,
): Posting[] {
  const {id, user_id, service, status, commission_paise} = transaction;
  const buildPosting = (
    type: LedgerEntry['type'],
    reason: LedgerEntry['reason'],
    amount_paise: number,
  ): Posting => ({
    user_id,
    type,
    reason,
    amount_paise,
    ref_type: 'transaction',
    ref_id: id,
    service,
  });
  const debitPaise =
    WALLET_EFFECT[service] === 'debit' ? getTotalPaise(transaction) : 0;
  const creditPaise =
    WALLET_EFFECT[service] === 'credit' ? transaction.amount_paise : 0;

  const postings: Posting[] = [];
  if (previousStatus === null)
    postings.push(buildPosting('debit', 'txn', debitPaise));
  if (status === 'success') {
    postings.push(buildPosting('credit', 'txn', creditPaise));
    postings.push(buildPosting('credit', 'commission', commission_paise));
  }
  if (status === 'failed' || status === 'reversed')
    postings.push(buildPosting('credit', 'reversal', debitPaise));
  if (previousStatus === 'success')
    postings.push(buildPosting('debit', 'commission', commission_paise));
  return postings.filter(posting => posting.amount_paise > 0);
}
