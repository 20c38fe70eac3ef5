import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {formatDay} from '../format';
import {daySchema, documentIdSchema} from '../input/identifiers';
import {type Language, LANGUAGES} from '../locales';
import type {UnfinishedSummary} from '../money/cash';
import type {WalletMovements} from '../records/totals';
import {SERVICES} from '../services';

/** The most transactions that one statement holds, by format. */
export const MAX_STATEMENT_ROWS = {CSV: 50_000, PDF: 2000} as const;

/** IST days (`YYYY-MM-DD`); both ends are inclusive. */
export interface DayRange {
  from_day: string;
  to_day: string;
}

/** `1 Mar 2027 – 9 Mar 2027`, or one date for a range of one day. */
export function formatDayRange(range: DayRange, language: Language): string {
  return [...new Set([range.from_day, range.to_day])]
    .map(day => formatDay(day, language))
    .join(' – ');
}

const statementRequestSchema = z
  .object({
    /** Defaults to the caller. */
    user_id: documentIdSchema.nullish(),
    from_day: daySchema,
    to_day: daySchema,
    /** Defaults to every service. */
    service: z.enum(SERVICES, {error: 'not_in_list'}).nullish(),
    language: z.enum(LANGUAGES, {error: 'not_in_list'}),
  })
  .refine(({from_day, to_day}) => from_day <= to_day, {
    path: ['to_day'],
    error: 'day_range_order',
  });
export type StatementRequest = z.output<typeof statementRequestSchema>;

const wholeNumberSchema = z.int().nonnegative();

/** The last exported transaction, and the sums of the rows up to it. */
const statementCursorSchema = z.object({
  created_at: wholeNumberSchema,
  transaction_id: documentIdSchema,
  sums: z.object({
    success_count: wholeNumberSchema,
    amount_paise: wholeNumberSchema,
    charge_paise: wholeNumberSchema,
    commission_paise: wholeNumberSchema,
    uncounted_paise: wholeNumberSchema,
    tax_paise: wholeNumberSchema.default(0),
  }),
});
export type StatementCursor = z.output<typeof statementCursorSchema>;

/** `uncounted_paise` is the amount of pending, failed and reversed transactions, and `tax_paise` covers every status. The rest cover successes. */
export type StatementSums = StatementCursor['sums'];

/** The bytes of the chunks, joined in order, are the CSV file. */
export interface StatementChunk {
  file: DocumentFile;
  /** Transactions in this chunk. */
  row_count: number;
  /** `null` in the last chunk. */
  next_cursor: StatementCursor | null;
}

/**
 * One IST day of a drawer and a wallet, by the day on which the cash or the money moved.
 * The unfinished figures are zero for a past day, which never changes.
 */
export interface DayClose extends UnfinishedSummary {
  day: string;
  generated_at: number;
  cash_in_paise: number;
  cash_out_paise: number;
  drawer_change_paise: number;
  opening_paise: number;
  /** They sum to `closing_paise - opening_paise`. */
  movements: WalletMovements;
  closing_paise: number;
}

export const REPORTS_REFUSALS = ['statement_too_long'] as const;

export const reportsCalls = {
  getStatementCsvChunk: {
    access: 'user',
    hourlyLimit: 300,
    input: statementRequestSchema.safeExtend({
      cursor: statementCursorSchema.nullish(),
    }),
    result: declareResult<StatementChunk>(),
  },
  getStatementPdf: {
    access: 'user',
    hourlyLimit: 60,
    input: statementRequestSchema,
    result: declareResult<DocumentFile>(),
  },
  getDayClose: {
    access: 'user',
    hourlyLimit: 1200,
    input: z.object({
      day: daySchema,
      /** Leaves the unfinished figures at zero, for a caller that holds those transactions. */
      omit_unfinished: z.boolean().optional(),
    }),
    result: declareResult<DayClose>(),
  },
} satisfies CallTable;
