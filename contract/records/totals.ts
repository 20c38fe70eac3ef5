import {SERVICES, type Service} from '../services';
import type {DisplayStatus} from './transaction';
import type {LedgerReason} from './wallet';

export interface Totals {
  count: number;
  amount_paise: number;
  charge_paise: number;
  /** Non-zero for `success` only. */
  commission_paise: number;
}

/** Why a wallet moved. `refund` is that of a payment, on whichever day it came. */
export type WalletMovement =
  | 'withdrawal'
  | 'payment'
  | 'refund'
  | Exclude<LedgerReason, 'txn' | 'reversal' | 'debt' | 'recovery'>;

/** Signed: credits are positive. */
export type WalletMovements = Partial<Record<WalletMovement, number>>;

/**
 * `dailyTotals/{uid}_{day}`: one user's transactions by the IST day on which
 * they were created and by their current status.
 */
export interface DailyTotals {
  user_id: string;
  day: string;
  services: Partial<Record<Service, Partial<Record<DisplayStatus, Totals>>>>;
  /** What transactions of any day moved in the wallet on this day. */
  movements?: WalletMovements;
}

export const ZERO_TOTALS: Totals = {
  count: 0,
  amount_paise: 0,
  charge_paise: 0,
  commission_paise: 0,
};

export function getDailyTotalsId(userId: string, day: string): string {
  return `${userId}_${day}`;
}

export function addTotals(left: Totals, right: Totals): Totals {
  return {
    count: left.count + right.count,
    amount_paise: left.amount_paise + right.amount_paise,
    charge_paise: left.charge_paise + right.charge_paise,
    commission_paise: left.commission_paise + right.commission_paise,
  };
}

/** Sums the totals with `status` over `days` and `services`. */
export function sumDailyTotals(
  days: readonly DailyTotals[],
  status: DisplayStatus,
  services: readonly Service[] = SERVICES,
): Totals {
  return days
    .flatMap(day => services.map(service => day.services[service]?.[status]))
    .reduce<Totals>(
      (sum, totals) => addTotals(sum, totals ?? ZERO_TOTALS),
      ZERO_TOTALS,
    );
}
