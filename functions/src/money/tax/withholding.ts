import {
  getFinancialYear,
  getTaxYear,
  getUnpaidTaxPaise,
  sumTaxYear,
  type TaxSettings,
  type WalletTax,
} from '@contract';

/** What the wallet does not keep of one commission credit. */
export interface Withholding {
  percent: number;
  taxPaise: number;
  /** Repays deferred commission. */
  offsetPaise: number;
}

/** The withholding from a credit of `commissionPaise` at time `at`. It never exceeds that credit. It is pure. */
export function computeWithholding(
  tax: WalletTax,
  settings: TaxSettings,
  commissionPaise: number,
  at: number,
): Withholding {
  const sums = sumTaxYear(getTaxYear(tax, getFinancialYear(at)));
  const unpaidPaise = getUnpaidTaxPaise(
    {...sums, commission_paise: sums.commission_paise + commissionPaise},
    settings,
  );
  const taxPaise = Math.min(commissionPaise, unpaidPaise);
  return {
    percent: settings.tds_percent,
    taxPaise,
    offsetPaise: Math.min(commissionPaise - taxPaise, tax.deferred_paise),
  };
}
