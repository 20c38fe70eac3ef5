import type {
  EarningsAccount,
  EarningsTotals,
  PrivateRates,
  Rate,
  RetailerEarnings,
  ServiceRates,
} from '@contract';

import {defineCollection} from './collection';

/**
 * `transactionTerms/{transaction id}`: what reserve fixed that the agent must not read.
 * A transaction with neither a distributor nor a partner's rate has none.
 */
export interface TransactionTerms {
  id: string;
  user_id: string;
  distributor_id: string | null;
  share_paise: number;
  /** Positive if the partner pays the company. */
  partner_rate_paise: number;
  created_at: number;
}

export const transactionTermsCollection =
  defineCollection<TransactionTerms>('transactionTerms');
export const slabRatesCollection =
  defineCollection<ServiceRates<PrivateRates>>('slabRates');
export const distributorRatesCollection =
  defineCollection<ServiceRates<Rate>>('distributorRates');
export const earningsCollection = defineCollection<EarningsAccount>('earnings');
export const earningsTotalsCollection =
  defineCollection<EarningsTotals>('earningsTotals');
export const retailerEarningsCollection =
  defineCollection<RetailerEarnings>('retailerEarnings');
