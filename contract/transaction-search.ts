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

/** A reference, or the last four characters of a customer's number, with or without `DISPLAY_PREFIX`. */
export const transactionSearchSchema = rawTextSchema
  .overwrite(text => normalizeTyped(text).replace(DISPLAY_PREFIX, ''))
  .min(CUSTOMER_REF_LENGTH, {error: 'format'})
  .max(120, {error: 'too_long'});

/** The stored values that `text` may mean. A partner's reference can be case-sensitive, so the typed form is kept. */
export function listSearchValues(text: string): string[] {
  return [...new Set([text, normalizeCode(text)])];
}

/** The test that `findTransactions` applies, for transactions that are saved on the phone. */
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
