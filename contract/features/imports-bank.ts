import type {TopupRequest} from './topups';

/** One credit row of a bank statement. */
export interface BankCredit {
  /** The same in every file that contains the row. */
  id: string;
  row_number: number;
  day: string;
  amount_paise: number;
  narration: string;
  /** The UTR at the bank's own position; `null` for cash and for an unknown narration. */
  reference: string | null;
}

/** Why a credit is only suggested for a top-up. */
export type MatchDoubt =
  | 'amount_differs'
  | 'credit_used'
  | 'date_far'
  | 'reference_repeated'
  | 'reference_partial'
  | 'reference_in_note'
  | 'no_reference';

/** Whether the approver may accept a suggestion that has `doubt`. */
export function isAcceptableDoubt(doubt: MatchDoubt): boolean {
  return doubt !== 'amount_differs' && doubt !== 'credit_used';
}

export type WaitingTopup = Pick<
  TopupRequest,
  'id' | 'user_id' | 'requester' | 'amount_paise' | 'utr' | 'created_at'
>;
export type MatchedTopup = WaitingTopup & {credit: BankCredit};
export type DoubtfulTopup = MatchedTopup & {doubt: MatchDoubt};

export interface BankStatementTotals {
  credit_count: number;
  credit_paise: number;
  debit_count: number;
  debit_paise: number;
  first_day: string;
  last_day: string;
  /** Both are `null` if the file has no balance column. */
  opening_paise: number | null;
  closing_paise: number | null;
}

export interface TopupMatches {
  matched: MatchedTopup[];
  doubtful: DoubtfulTopup[];
  not_found: WaitingTopup[];
  /** The newest credits that no top-up accounts for; `unclaimed_count` counts all. */
  unclaimed: BankCredit[];
  unclaimed_count: number;
  unclaimed_paise: number;
}

export type BankStatementPreview = BankStatementTotals & TopupMatches;
