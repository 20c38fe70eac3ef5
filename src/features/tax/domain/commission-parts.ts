import {sumTaxYear, type TaxYear} from '@contract';

/** The year's commission by origin. `transactions` is the figure that Reports shows for that year. */
export function getCommissionParts(taxYear: TaxYear) {
  const {earnings_paise, shifted_paise, prior} = taxYear;
  const otherPaise = earnings_paise + shifted_paise + prior.commission_paise;
  return {
    transactions: sumTaxYear(taxYear).commission_paise - otherPaise,
    earnings: earnings_paise,
    shifted: shifted_paise,
    prior: prior.commission_paise,
  };
}
