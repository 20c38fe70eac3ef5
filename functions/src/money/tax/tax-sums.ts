import {
  getFinancialQuarter,
  getFinancialYear,
  getIstMonth,
  getQuarterId,
  getTaxYear,
  type TaxMonth,
  type TaxYear,
  type WalletTax,
  ZERO_TAX_SUMS,
} from '@contract';

import type {Withholding} from './withholding';

const EMPTY_TAX_MONTH: TaxMonth = {...ZERO_TAX_SUMS, last_withholding: null};

/** A distributor's daily payment, or the transaction that earned the commission. */
export type CommissionSource = 'earnings' | {created_at: number};

export function updateTaxYear(
  tax: WalletTax,
  year: number,
  getChanges: (current: TaxYear) => Partial<TaxYear>,
): WalletTax {
  const current = getTaxYear(tax, year);
  return {
    ...tax,
    years: {...tax.years, [year]: {...current, ...getChanges(current)}},
  };
}

/** Changes the month that contains time `at`. */
export function updateTaxMonth(
  tax: WalletTax,
  at: number,
  getChanges: (current: TaxMonth) => Partial<TaxMonth>,
): WalletTax {
  const month = getIstMonth(at);
  return updateTaxYear(tax, getFinancialYear(at), ({months}) => {
    const current = months[month] ?? EMPTY_TAX_MONTH;
    return {months: {...months, [month]: {...current, ...getChanges(current)}}};
  });
}

function addToYear(
  tax: WalletTax,
  year: number,
  field: 'earnings_paise' | 'shifted_paise',
  changePaise: number,
): WalletTax {
  return updateTaxYear(tax, year, current => ({
    [field]: current[field] + changePaise,
  }));
}

/** Counts commission that is posted at time `at`. `changePaise` is negative for a reversal. */
export function addCommission(
  tax: WalletTax,
  changePaise: number,
  source: CommissionSource,
  at: number,
): WalletTax {
  const year = getFinancialYear(at);
  const counted = updateTaxMonth(tax, at, ({commission_paise}) => ({
    commission_paise: commission_paise + changePaise,
  }));
  if (source === 'earnings')
    return addToYear(counted, year, 'earnings_paise', changePaise);

  const sourceYear = getFinancialYear(source.created_at);
  if (sourceYear === year) return counted;
  const shifted = addToYear(counted, year, 'shifted_paise', changePaise);
  return addToYear(shifted, sourceYear, 'shifted_paise', -changePaise);
}

export function addDeferral(tax: WalletTax, changePaise: number): WalletTax {
  return {...tax, deferred_paise: tax.deferred_paise + changePaise};
}

export function addWithholding(
  tax: WalletTax,
  {percent, taxPaise, offsetPaise}: Withholding,
  at: number,
): WalletTax {
  const repaid = addDeferral(tax, -offsetPaise);
  if (taxPaise === 0) return repaid;
  const quarterId = getQuarterId(getFinancialQuarter(at));
  return {
    ...updateTaxMonth(repaid, at, ({tax_paise}) => ({
      tax_paise: tax_paise + taxPaise,
      last_withholding: {at, percent},
    })),
    quarter_ids: [...new Set([...tax.quarter_ids, quarterId])],
  };
}
