import {
  DAY_MS,
  formatMaskedNumber,
  HOUR_MS,
  isEnquiryService,
  isFailedStatus,
  istDay,
  MAX_AEPS_PAISE,
  type Transaction,
} from '@contract';
import {raiseRiskAlert} from '@server/access/risk-alerts';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

/** A balance before a withdrawal, another after it, and a statement. */
const MAX_USUAL_ENQUIRY_COUNT = 3;

/**
 * The agent's transactions for the customer of `latest`, in the `windowMs` up to it, without failed ones.
 * No Aadhaar number is stored, so a customer is its last four digits and a bank.
 */
async function fetchCustomerHistory(
  {db}: Commit,
  latest: Transaction,
  windowMs: number,
): Promise<Transaction[]> {
  const transactions = await fetchAll(
    transactionsCollection(db)
      .where('customer_ref', '==', latest.customer_ref)
      .where('user_id', '==', latest.user_id)
      .where('created_at', '>', latest.created_at - windowMs)
      .where('created_at', '<=', latest.created_at)
      .orderBy('created_at', 'desc'),
  );
  return transactions
    .filter(
      ({status, payload}) =>
        !isFailedStatus(status) &&
        payload.bank_name === latest.payload.bank_name,
    )
    .reverse();
}

/** The customer's last hour of transactions in the service of `latest`, if fewer could have moved their sum. */
async function findSplitTransactions(
  commit: Commit,
  latest: Transaction,
): Promise<Transaction[]> {
  const history = await fetchCustomerHistory(commit, latest, HOUR_MS);
  const parts = history.filter(({service}) => service === latest.service);
  const totalPaise = parts.reduce(
    (sum, {amount_paise}) => sum + amount_paise,
    0,
  );
  const neededCount = Math.ceil(totalPaise / MAX_AEPS_PAISE);
  return parts.length > neededCount ? parts : [];
}

/** The customer's enquiries of the last 24 hours, if there are more than usual. */
async function findRepeatedEnquiries(
  commit: Commit,
  latest: Transaction,
): Promise<Transaction[]> {
  const history = await fetchCustomerHistory(commit, latest, DAY_MS);
  const enquiries = history.filter(({service}) => isEnquiryService(service));
  return enquiries.length > MAX_USUAL_ENQUIRY_COUNT ? enquiries : [];
}

/** Raises an alert if `transaction` completes a pattern that multiplies the agent's commission. */
export async function checkCustomerPattern(
  commit: Commit,
  transaction: Transaction,
): Promise<void> {
  const {service, status, user_id, customer_ref, created_at, payload} =
    transaction;
  if (isFailedStatus(status)) return;
  const movesCash = !isEnquiryService(service);
  const matches = movesCash
    ? await findSplitTransactions(commit, transaction)
    : await findRepeatedEnquiries(commit, transaction);
  if (matches.length === 0) return;
  await raiseRiskAlert(commit, {
    kind: movesCash ? 'split_withdrawal' : 'repeated_enquiries',
    subject: `${user_id}_${istDay(created_at)}_${customer_ref}`,
    user_ids: [user_id],
    transaction_ids: matches.map(({id}) => id),
    facts: {
      customer: `${formatMaskedNumber(customer_ref)}, ${payload.bank_name}`,
    },
  });
}
