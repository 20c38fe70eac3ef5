import {commissionFor} from '../money/commission';
import type {BusinessSettings} from './settings';

export type TaxSettings = Pick<
  BusinessSettings,
  'tds_percent' | 'tds_threshold_paise'
>;

export interface TaxSums {
  commission_paise: number;
  tax_paise: number;
}

/** What was posted to one wallet in one IST month. Commission is net of reversals. */
export interface TaxMonth extends TaxSums {
  /** The time and rate of the month's latest tax entry. */
  last_withholding: {at: number; percent: number} | null;
  /** The part of the commission that format 1 moved in an adjustment, without a commission row. */
  adjusted_paise?: number;
}

export interface TaxYear {
  /** By `YYYY-MM`. */
  months: Record<string, TaxMonth>;
  /** The part of the months' commission that is a distributor's earnings. */
  earnings_paise: number;
  /** Commission posted in this year for other years' transactions, less that posted in other years for this year's. */
  shifted_paise: number;
  /** Paid and withheld outside the app, as an admin entered it. */
  prior: TaxSums;
}

/** A wallet's sums for tax withheld (TDS). They are on the wallet, so that keeping them costs no write. */
export interface WalletTax {
  /** By the year in which the financial year starts. */
  years: Record<string, TaxYear>;
  /** Reversed commission that the wallet had not kept. Later commission repays it. */
  deferred_paise: number;
  /** The ids of the quarters with tax withheld, for the quarterly report's query. */
  quarter_ids: string[];
}

export const ZERO_TAX_SUMS: TaxSums = {commission_paise: 0, tax_paise: 0};

export const EMPTY_WALLET_TAX: WalletTax = {
  years: {},
  deferred_paise: 0,
  quarter_ids: [],
};

const EMPTY_TAX_YEAR: TaxYear = {
  months: {},
  earnings_paise: 0,
  shifted_paise: 0,
  prior: ZERO_TAX_SUMS,
};

export function getTaxYear(tax: WalletTax, year: number): TaxYear {
  return tax.years[year] ?? EMPTY_TAX_YEAR;
}

export function addTaxSums(sums: readonly TaxSums[]): TaxSums {
  return sums.reduce(
    (total, {commission_paise, tax_paise}) => ({
      commission_paise: total.commission_paise + commission_paise,
      tax_paise: total.tax_paise + tax_paise,
    }),
    ZERO_TAX_SUMS,
  );
}

/** The commission and tax that count toward the year's threshold and liability. */
export function sumTaxYear({months, prior}: TaxYear): TaxSums {
  return addTaxSums([prior, ...Object.values(months)]);
}

/** The tax that a year's `sums` call for, less what is withheld so far. It is never negative. */
export function getUnpaidTaxPaise(
  {commission_paise, tax_paise}: TaxSums,
  {tds_percent, tds_threshold_paise}: TaxSettings,
): number {
  if (commission_paise <= tds_threshold_paise) return 0;
  const rate = {type: 'percent', value: tds_percent} as const;
  return Math.max(0, commissionFor(commission_paise, rate) - tax_paise);
}
