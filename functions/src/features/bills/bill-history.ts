import {
  type BillHistory,
  DAY_MS,
  exceedsBillRemainder,
  getIstDayStart,
  normalizeCode,
  type PastBillPayment,
  sumBillPayments,
} from '@contract';
import {Refusal} from '@server/core/refusal';
import type {BillStatement} from '@server/db/bills.collections';

/** How long a biller may omit a payment from the amount that it reports as due. */
const POSTING_DELAY_MS = 7 * DAY_MS;
/** The least interval between the due dates of consecutive bills. */
const MIN_DUE_DATE_INTERVAL_MS = 25 * DAY_MS;
/** Shorter than any month, so that a regular monthly payment needs no confirmation. */
const CONFIRMATION_WINDOW_MS = 27 * DAY_MS;
const MAX_LATE_FEE_RATIO = 0.1;

export interface SuccessfulPayment extends PastBillPayment {
  /** `null` for a payment without a fetch. */
  statement: BillStatement | null;
}

/** Which bill a payment was for, relative to the one that is about to be paid. */
type BillMatch = 'same' | 'earlier' | 'unknown';

function matchByAge(ageMs: number): BillMatch {
  return ageMs < CONFIRMATION_WINDOW_MS ? 'unknown' : 'earlier';
}

function differsByLateFee(
  paid: BillStatement,
  current: BillStatement,
): boolean {
  const feePaise = current.due_paise - paid.due_paise;
  return feePaise >= 0 && feePaise <= paid.due_paise * MAX_LATE_FEE_RATIO;
}

/** Billers omit numbers and dates, reuse one number for every bill, and renumber a restated bill. */
function matchStatements(
  paid: BillStatement,
  current: BillStatement,
  ageMs: number,
): BillMatch {
  const hasSameNumber =
    paid.bill_number && current.bill_number
      ? normalizeCode(paid.bill_number) === normalizeCode(current.bill_number)
      : null;
  const mayBeUnposted = ageMs < POSTING_DELAY_MS;

  if (!paid.due_date || !current.due_date) {
    const isAlike = hasSameNumber ?? paid.due_paise === current.due_paise;
    return isAlike && mayBeUnposted ? 'same' : matchByAge(ageMs);
  }

  const intervalMs =
    getIstDayStart(current.due_date) - getIstDayStart(paid.due_date);
  const isLaterCycle = intervalMs >= MIN_DUE_DATE_INTERVAL_MS;
  if (hasSameNumber !== false && intervalMs === 0) return 'same';
  const isRestated = mayBeUnposted || differsByLateFee(paid, current);
  if (hasSameNumber) return isRestated && !isLaterCycle ? 'same' : 'unknown';
  if (hasSameNumber === null && isLaterCycle) return matchByAge(ageMs);
  // A later bill includes an unposted payment as arrears.
  return isLaterCycle && !mayBeUnposted ? 'earlier' : 'unknown';
}

function matchPayment(
  {statement, paid_at}: SuccessfulPayment,
  current: BillStatement | null,
  now: number,
): BillMatch {
  return statement && current
    ? matchStatements(statement, current, now - paid_at)
    : matchByAge(now - paid_at);
}

/** What `payments` leave of a bill, whether or not `duePaise` reflects them. A fee added after full payment is ignored. */
function computeRemainingPaise(
  duePaise: number,
  payments: SuccessfulPayment[],
): number {
  const getStatedPaise = ({statement}: SuccessfulPayment) =>
    statement?.due_paise ?? duePaise;
  const paidPaise = sumBillPayments(payments);
  const billedPaise = Math.max(...payments.map(getStatedPaise));
  const isPaidInFull =
    paidPaise >= billedPaise ||
    payments.some(payment => payment.amount_paise >= getStatedPaise(payment));
  if (isPaidInFull) return 0;
  // The biller has deducted the only payment, so any excess over the rest is a new fee.
  if (payments.length === 1 && duePaise < billedPaise) return duePaise;
  return Math.min(duePaise, Math.max(billedPaise, duePaise) - paidPaise);
}

function toPastPayment({amount_paise, paid_at}: SuccessfulPayment) {
  return {amount_paise, paid_at};
}

function getLastPaymentValues(payments: PastBillPayment[]) {
  const last = payments.at(-1);
  return {last_paid_paise: last?.amount_paise, last_paid_at: last?.paid_at};
}

/**
 * Groups an account's `payments`, oldest first, by how they relate to `current`,
 * which is `null` without a fetch. Refuses if they paid `current` in full.
 */
export function buildBillHistory(
  payments: SuccessfulPayment[],
  current: BillStatement | null,
  now: number,
): BillHistory {
  const listMatches = (match: BillMatch) =>
    payments.filter(payment => matchPayment(payment, current, now) === match);
  const partPayments = listMatches('same');
  const remainingPaise =
    current && partPayments.length > 0
      ? computeRemainingPaise(current.due_paise, partPayments)
      : null;
  if (remainingPaise === 0)
    throw new Refusal('bill_already_paid', getLastPaymentValues(partPayments));
  return {
    part_payments: partPayments.map(toPastPayment),
    remaining_paise: remainingPaise,
    unmatched_payments: listMatches('unknown').map(toPastPayment),
  };
}

/** Refuses an amount above the bill's remainder, and unmatched payments that the agent has not confirmed. */
export function assertPaymentAllowed(
  history: BillHistory,
  amountPaise: number,
  confirmedPaidPaise: number,
): void {
  if (exceedsBillRemainder(history, amountPaise))
    throw new Refusal('bill_partly_paid', {
      remaining_paise: history.remaining_paise ?? undefined,
    });
  const {unmatched_payments: unmatched} = history;
  if (unmatched.length > 0 && sumBillPayments(unmatched) !== confirmedPaidPaise)
    throw new Refusal('bill_recently_paid', getLastPaymentValues(unmatched));
}
