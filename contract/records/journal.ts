import type {Service} from '../services';

export const COMPANY_ACCOUNTS = {
  bank: 'company:bank',
  /** Taken from a wallet for a payment or payout that has no result yet. */
  inTransit: 'company:in_transit',
  /** The other side of balances from before the journal. */
  opening: 'company:opening',
  /** Tax withheld from commission, until the company pays it to the government. */
  taxWithheld: 'company:tax_withheld',
  gstPaid: 'company:gst_paid',
  /** The other side of what an admin records outside the business, such as capital or bank fees. */
  other: 'company:other',
  charges: 'income:charges',
  /** What partners pay the company for transactions, less what they charge it. */
  partnerRates: 'income:partner_rates',
  commission: 'expense:commission',
  distributorShares: 'expense:distributor_shares',
  coupons: 'expense:coupons',
  adjustments: 'expense:adjustments',
} as const;

export type Account =
  | `wallet:${string}`
  | `receivable:${string}`
  | `earnings:${string}`
  | `partner:${string}`
  | (typeof COMPANY_ACCOUNTS)[keyof typeof COMPANY_ACCOUNTS];

/** A credit raises a wallet's balance, and a debit lowers it. */
export interface JournalLeg {
  debit_account: Account;
  credit_account: Account;
  amount_paise: number;
}

/** `opening` gives a new wallet its first balance. `migration` carries over a balance that is already in the ledger. */
export type JournalCause =
  | 'transaction'
  | 'topup'
  | 'repayment'
  | 'tax'
  | 'coupon'
  | 'payout'
  | 'adjustment'
  | 'earnings'
  | 'company'
  | 'opening'
  | 'migration';

/** A transaction's change to `success`. If it leaves that status, `count` and `volume_paise` are negative. */
export interface JournalSale {
  user_id: string;
  /** The agent's distributor at reserve time. */
  distributor_id: string | null;
  count: number;
  volume_paise: number;
}

/** `journal/{ref_type}_{ref_id}_{transition count}`: one movement of money. Its legs never change. */
export interface JournalEntry {
  id: string;
  ref_type: JournalCause;
  ref_id: string;
  service: Service | null;
  legs: JournalLeg[];
  sale?: JournalSale;
  /** The users whose wallets it moves. */
  user_ids: string[];
  /** Whether the schedule has added it to `journalTotals`. */
  is_counted: boolean;
  /** The IST day of `at`, which has no index of its own. */
  day: string;
  at: number;
}

export interface AccountTotals {
  debit_paise: number;
  credit_paise: number;
}

export const ALL_TIME_TOTALS_ID = 'all';

/** `journalTotals/{IST day}`, `journalMonths/{IST month}` and `journalTotals/all`: the sums of the entries posted in that period. */
export interface JournalTotals {
  period: string;
  /** By service or other cause, then by account. All users' accounts of a kind count as one, such as `wallet`. */
  causes: Record<string, Record<string, AccountTotals>>;
}
