import {z} from 'zod';

import {normalizeTyped, rawTextSchema} from './text';

/** ₹100 crore; keeps every sum and basis-point product a safe integer. */
export const MAX_AMOUNT_PAISE = 100_000_000_000;

/** Ungrouped, Indian (1,00,000) or international (100,000) digit grouping. */
const VALID_GROUPING =
  /^(\d*|[1-9]\d?(,\d\d)*,\d{3}|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;

function stripCurrencyMarks(text: string): string {
  return normalizeTyped(text)
    .replace(/^(₹|₨|rs\.?|inr|रु\.?)/i, '')
    .replace(/(\/[-=]?|₹|rs\.?|rupees|रुपये|रुपए)$/i, '')
    .trim();
}

function parsePaise(text: string): number {
  const [rupees = '', fraction = ''] = text.replaceAll(',', '').split('.');
  return Number(rupees) * 100 + Number(fraction.padEnd(2, '0'));
}

/** A positive amount in integer paise, as callables take it. */
export const paiseSchema = z
  .number({error: 'amount_format'})
  .max(MAX_AMOUNT_PAISE, {error: 'amount_too_large', abort: true})
  .int({error: 'amount_format', abort: true})
  .positive({error: 'amount_positive', abort: true});

/** Typed rupees to integer paise, zero included. */
export const rupeesOrZeroSchema = rawTextSchema
  .overwrite(stripCurrencyMarks)
  .min(1, {error: 'required', abort: true})
  .max(20, {error: 'amount_too_large', abort: true})
  .regex(/^[^-−]/, {error: 'amount_positive', abort: true})
  .regex(/^(?=.*\d)[\d,]*\.?\d*$/, {error: 'amount_format', abort: true})
  .regex(VALID_GROUPING, {error: 'amount_commas', abort: true})
  .regex(/^[^.]*(\.\d{0,2})?$/, {error: 'amount_decimals', abort: true})
  .transform(parsePaise);

/** Typed rupees (`₹1,00,000`, `Rs. 500/-`, `10.5`) to positive integer paise. */
export const rupeesSchema = rupeesOrZeroSchema.pipe(paiseSchema);
