import {z} from 'zod';

import {daySchema, documentIdSchema} from './input/identifiers';
import {normalizeCode, normalizeTyped, rawTextSchema} from './input/text';
import type {PayloadField, Transaction} from './records/transaction';

/** The length of `customer_ref`, and so of the shortest useful search. */
export const CUSTOMER_REF_LENGTH = 4;

/** The partners' references that a receipt can show. */
export const REFERENCE_PAYLOAD_FIELDS = [
  'bank_reference',
  'operator_reference',
  'bill_reference',
  'approval_number',
  'ack_no',
] as const satisfies PayloadField[];

/** The receipt's mask before the last four characters, or the statement's `#` before a reference. */
const DISPLAY_PREFIX = /^(?:[x*•\s]+(?=\w{4}$)|#\s*)/i;

/** A reference, a remitter's mobile, or the last four characters of a customer's number, with or without `DISPLAY_PREFIX`. */
export const transactionSearchSchema = rawTextSchema
  .overwrite(text => normalizeTyped(text).replace(DISPLAY_PREFIX, ''))
  .min(CUSTOMER_REF_LENGTH, {error: 'format'})
  .max(120, {error: 'too_long'});

/** The app follows a page with one `in` filter, which takes at most 30 values. */
export const SEARCH_PAGE_SIZE = 30;

/** The `created_at` and the id of a page's last transaction. */
const searchCursorSchema = z.tuple([z.int().nonnegative(), documentIdSchema]);

export const searchRequestSchema = z
  .object({
    text: transactionSearchSchema,
    /** IST days; both ends are inclusive. */
    from_day: daySchema.nullish(),
    to_day: daySchema.nullish(),
    cursor: searchCursorSchema.nullish(),
  })
  .refine(({from_day, to_day}) => !from_day || !to_day || from_day <= to_day, {
    path: ['to_day'],
    error: 'day_range_order',
  });

export interface SearchPage {
  transactions: Transaction[];
  /** `null` on the last page. */
  next_cursor: z.output<typeof searchCursorSchema> | null;
}

/** Firestore's order by `created_at` and then by id, both descending. */
export function compareNewestFirst(
  left: Transaction,
  right: Transaction,
): number {
  return right.created_at - left.created_at || (left.id < right.id ? 1 : -1);
}

/** The stored values that `text` may mean. A partner's reference can be case-sensitive, so the typed form is kept. */
export function listSearchValues(text: string): string[] {
  return [...new Set([text, normalizeCode(text)])];
}

/** The test that `findTransactions` applies, for transactions that are saved on the phone. They hold no mobile to match. */
export function matchesTransactionSearch(
  transaction: Transaction,
  text: string,
): boolean {
  const storedValues = [
    transaction.customer_ref,
    transaction.reference,
    transaction.provider_ref,
    ...REFERENCE_PAYLOAD_FIELDS.map(field => transaction.payload[field]),
  ];
  return listSearchValues(text).some(value => storedValues.includes(value));
}
