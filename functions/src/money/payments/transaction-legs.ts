import {
  type Account,
  COMPANY_ACCOUNTS,
  getTotalPaise,
  getWalletEffect,
  isFailedStatus,
  type Transaction,
} from '@contract';
import type {Commit} from '@server/db/commit';

import {createLeg, getLegDifference, type PlannedLeg} from '../journal/legs';
import {postJournal} from '../journal/post-journal';

const {charges, commission, inTransit, opening} = COMPANY_ACCOUNTS;

/** Every leg that the status of `transaction` calls for, whatever statuses came before. It is pure. */
export function listTransactionLegs(transaction: Transaction): PlannedLeg[] {
  const {status, partner_id, amount_paise, charge_paise, commission_paise} =
    transaction;
  if (isFailedStatus(status)) return [];
  const effect = getWalletEffect(transaction.service);
  const wallet: Account = `wallet:${transaction.user_id}`;
  const partner: Account =
    partner_id === null ? opening : `partner:${partner_id}`;

  const legs =
    effect === 'debit'
      ? [createLeg(wallet, inTransit, getTotalPaise(transaction), 'txn')]
      : [];
  if (status !== 'success') return legs;

  if (effect === 'debit')
    legs.push(
      createLeg(inTransit, partner, amount_paise, 'txn'),
      createLeg(inTransit, charges, charge_paise, 'txn'),
    );
  if (effect === 'credit')
    legs.push(createLeg(partner, wallet, amount_paise, 'txn'));
  legs.push(createLeg(commission, wallet, commission_paise, 'commission'));
  return legs;
}

/** Posts the difference between the legs of `previous`, which is `null` at reserve, and those of `next`. */
export function postTransactionChange(
  commit: Commit,
  previous: Transaction | null,
  next: Transaction,
): Promise<void> {
  return postJournal(commit, {
    refType: 'transaction',
    refId: next.id,
    transitionCount: next.transition_count,
    service: next.service,
    legs: getLegDifference(
      previous ? listTransactionLegs(previous) : [],
      listTransactionLegs(next),
    ),
    isMandatory: previous !== null,
  });
}
