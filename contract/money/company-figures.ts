import {COMPANY_ACCOUNTS} from '../records/journal';
import {getWalletEffect, type Service, SERVICES} from '../services';
import {
  getNetCredit,
  getNetDebit,
  listPartnerIds,
  type TotalsRow,
} from './journal-sums';

/** A charge includes GST at this rate. */
export const GST_PERCENT = 18;

/** Each adds its credits to the margin, and subtracts its debits. */
export const MARGIN_PARTS = [
  'charges',
  'partnerRates',
  'commission',
  'distributorShares',
  'coupons',
  'adjustments',
] as const satisfies (keyof typeof COMPANY_ACCOUNTS)[];
export type MarginPart = (typeof MARGIN_PARTS)[number];

/** What `part` adds to the margin; negative for a cost. */
export function getMarginPartPaise(
  rows: readonly TotalsRow[],
  part: MarginPart,
): number {
  return getNetCredit(rows, COMPANY_ACCOUNTS[part]);
}

/** The margin before GST. */
export function getMarginPaise(rows: readonly TotalsRow[]): number {
  return MARGIN_PARTS.reduce(
    (sum, part) => sum + getMarginPartPaise(rows, part),
    0,
  );
}

/** A success moves its partner's account by its amount and by the partner's rate, so the rate is taken out. */
function getServiceVolumePaise(
  allRows: readonly TotalsRow[],
  service: Service,
): number {
  const rows = allRows.filter(row => row.cause === service);
  const receivedPaise =
    listPartnerIds(rows).reduce(
      (sum, id) => sum + getNetDebit(rows, `partner:${id}`),
      0,
    ) - getMarginPartPaise(rows, 'partnerRates');
  return getWalletEffect(service) === 'debit' ? -receivedPaise : receivedPaise;
}

/** The amounts of the transactions that succeeded, less those of the successes that were undone. */
export function getVolumePaise(rows: readonly TotalsRow[]): number {
  return SERVICES.reduce(
    (sum, service) => sum + getServiceVolumePaise(rows, service),
    0,
  );
}

export function getIncludedGstPaise(rows: readonly TotalsRow[]): number {
  return Math.round(
    (getMarginPartPaise(rows, 'charges') * GST_PERCENT) / (100 + GST_PERCENT),
  );
}

/** The tax withheld from commission. An admin's record of paying it to the government does not lower this. */
export function getWithheldTaxPaise(rows: readonly TotalsRow[]): number {
  return getNetCredit(
    rows.filter(row => row.cause !== 'company'),
    COMPANY_ACCOUNTS.taxWithheld,
  );
}
