import type {Service} from '../services';

/** `earnings/{uid}`: a distributor's account `earnings:{uid}`, as far as the schedule has counted it. */
export interface EarningsAccount {
  user_id: string;
  /** Shares that are not yet paid. It is negative if reversals exceed them. */
  balance_paise: number;
  /** Net shares that went to the company, because they arrived after the account's deletion. */
  forfeited_paise: number;
  /** How many payments, repayments and forfeitures have been posted. */
  transition_count: number;
  /** The IST day of the latest payment to the wallet. */
  last_paid_day: string | null;
}

/** Successful transactions less those reversed, so each figure can be negative. */
export interface EarningsSums {
  count: number;
  volume_paise: number;
  share_paise: number;
}

/** `earningsTotals/{uid}_{period}`: the entries that a distributor's retailers posted in one period. */
export interface EarningsTotals {
  user_id: string;
  /** An IST day (`YYYY-MM-DD`) or month (`YYYY-MM`). */
  period: string;
  services: Partial<Record<Service, EarningsSums>>;
}

/** `retailerEarnings/{uid}_{period}_{retailer id}`: one retailer's part of `EarningsTotals`. */
export interface RetailerEarnings extends EarningsSums {
  id: string;
  /** The distributor. */
  user_id: string;
  period: string;
  retailer_id: string;
  /** Copied, because a distributor cannot read a retailer who has moved. Deletion empties both. */
  name: string;
  shop_name: string;
}

export type ServiceEarnings = EarningsSums & {id: Service};

export function getEarningsTotalsId(userId: string, period: string): string {
  return `${userId}_${period}`;
}

export function sumEarnings(rows: readonly EarningsSums[]): EarningsSums {
  const sums = {count: 0, volume_paise: 0, share_paise: 0};
  for (const row of rows) {
    sums.count += row.count;
    sums.volume_paise += row.volume_paise;
    sums.share_paise += row.share_paise;
  }
  return sums;
}

/** Sums every service of `totals`. A period without a document has sums of 0. */
export function sumEarningsTotals(
  totals: EarningsTotals | null | undefined,
): EarningsSums {
  return sumEarnings(Object.values(totals?.services ?? {}));
}

/** The services of `totals`, highest share first. */
export function listServiceEarnings(
  totals: EarningsTotals | null | undefined,
): ServiceEarnings[] {
  return Object.entries(totals?.services ?? {})
    .map(([service, sums]) => ({...sums, id: service as Service}))
    .sort((left, right) => right.share_paise - left.share_paise);
}
