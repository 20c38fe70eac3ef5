import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {JournalCause} from '../records/journal';

export interface BooksViolation {
  kind:
    | 'wallet_balance'
    | 'wallet_debt'
    | 'wallet_hold'
    | 'wallet_tax'
    | 'dues'
    | 'unchecked'
    | 'ledger_chain'
    | 'journal'
    | 'journal_totals'
    | `${Exclude<JournalCause, 'company' | 'opening' | 'migration'>}_entries`
    | 'daily_totals'
    | 'allowance';
  /** `null` for the company's totals, and in a migrated result. */
  user_id: string | null;
  /** The path of the document at fault. */
  path: string;
  /** What the other records call for, and what was found. They are equal if only a count or an order differs. */
  expected_paise: number;
  actual_paise: number;
}

/** `changes`: the wallets that changed or had a violation since their last check, or have had none for a week. */
export type BooksCheckScope = 'changes' | 'all';

/** `booksChecks/{id}`: the progress and result of one run. */
export interface BooksCheck {
  id: string;
  scope: BooksCheckScope;
  started_at: number;
  is_finished: boolean;
  /** The run resumes after this wallet; `null` before the first. */
  last_user_id: string | null;
  /** The recount of the company's totals resumes after this day; `null` until every wallet is done. */
  last_day: string | null;
  wallet_count: number;
  violation_count: number;
  /** The first 50. */
  violations: BooksViolation[];
}

export const booksCalls = {
  checkBooks: {
    access: 'admin',
    hourlyLimit: 30,
    input: z.object({scope: z.enum(['changes', 'all'])}),
    result: declareResult<BooksCheck>(),
  },
} satisfies CallTable;
