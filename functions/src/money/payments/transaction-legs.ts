import {
  type Account,
  COMPANY_ACCOUNTS,
  getTotalPaise,
  getWalletEffect,
  isFailedStatus,
  type Transaction,
} from '@contract';
import type {Commit} from '@server/db/commit';
import {
  type TransactionTerms,
  transactionTermsCollection,
} from '@server/db/earnings.collections';

import {createLeg, getLegDifference, type PlannedLeg} from '../journal/legs';
import type {Posting} from '../journal/post-journal';
import {postWithTax} from '../tax/transaction-tax';

const {
  charges,
  commission,
  distributorShares,
  inTransit,
  opening,
  partnerRates,
} = COMPANY_ACCOUNTS;

function listTermsLegs(
  {distributor_id, share_paise, partner_rate_paise}: TransactionTerms,
  partner: Account,
): PlannedLeg[] {
  const rateLeg =
    partner_rate_paise >= 0
      ? createLeg(partner, partnerRates, partner_rate_paise, 'txn')
      : createLeg(partnerRates, partner, -partner_rate_paise, 'txn');
  if (distributor_id === null) return [rateLeg];
  const earnings: Account = `earnings:${distributor_id}`;
  return [
    rateLeg,
    createLeg(distributorShares, earnings, share_paise, 'earnings'),
  ];
}

/** Every leg that the status of `transaction` calls for, whatever statuses came before. It is pure. */
export function listTransactionLegs(
  transaction: Transaction,
  terms?: TransactionTerms,
): PlannedLeg[] {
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
  if (terms) legs.push(...listTermsLegs(terms, partner));
  return legs;
}

/** Posts the difference between the legs of `previous`, which is `null` at reserve, and those of `next`. */
export async function postTransactionChange(
  commit: Commit,
  previous: Transaction | null,
  next: Transaction,
): Promise<void> {
  const saleCount =
    Number(next.status === 'success') - Number(previous?.status === 'success');
  // Only `success` calls for the legs of the terms.
  const terms =
    saleCount === 0
      ? undefined
      : await commit.get(transactionTermsCollection(commit.db).doc(next.id));
  const sale = {
    user_id: next.user_id,
    distributor_id: terms?.distributor_id ?? null,
    count: saleCount,
    volume_paise: saleCount > 0 ? next.amount_paise : 0 - next.amount_paise,
  };
  const posting: Posting = {
    refType: 'transaction',
    refId: next.id,
    transitionCount: next.transition_count,
    service: next.service,
    legs: getLegDifference(
      previous ? listTransactionLegs(previous, terms) : [],
      listTransactionLegs(next, terms),
    ),
    sale: saleCount === 0 ? undefined : sale,
    isMandatory: previous !== null,
  };
  return postWithTax(commit, posting, previous, next);
}
