import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';

export interface BooksViolation {
  kind:
    | 'wallet_balance'
    | 'ledger_chain'
    | 'transaction_entries'
    | 'daily_totals'
    | 'allowance';
  /** The path of the document at fault. */
  path: string;
}

/** `changes`: what changed since the last check that found nothing. */
export type BooksCheckScope = 'changes' | 'all';

/** `booksChecks/{id}`: the result of one run. */
export interface BooksCheck {
  id: string;
  scope: BooksCheckScope;
  started_at: number;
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
