import {z} from 'zod';

import {createFieldSchema, type FieldRule} from '../input/field-rule';
import {mobileSchema} from '../input/identifiers';
import {personNameSchema, rawTextSchema} from '../input/text';

export const BILL_CATEGORIES = [
  'electricity',
  'water',
  'gas',
  'insurance',
  'broadband',
  'postpaid',
] as const;
export type BillCategory = (typeof BILL_CATEGORIES)[number];

/** How a payment must relate to the due amount. */
export type BillAmountRule = 'exact' | 'at_least' | 'at_most' | 'any';

export interface BillerSummary {
  id: string;
  name: string;
  category: BillCategory;
  /** The code of the state that it serves, such as `MH`; `null` for a national biller. */
  state: string | null;
}

export interface BillerField extends FieldRule {
  /** The biller's own label: free text, so never a key or a path. */
  name: string;
  /** The parameter's name in the partner's API, if it is not the label. */
  parameter_name?: string;
  /** Makes the field a drop-down. Only `is_optional` then applies. */
  options?: {value: string; label: string}[];
}

/** A convenience fee for amounts from `min_paise`. Both rates include tax, and may have fractions. */
export interface BillFeeBand {
  min_paise: number;
  flat_paise: number;
  basis_points: number;
}

export interface Biller extends BillerSummary {
  fields: BillerField[];
  fetch_mode: 'mandatory' | 'optional' | 'unsupported';
  amount_rule: BillAmountRule;
  requires_payer_name?: boolean;
  fee_bands?: BillFeeBand[];
}

const BASIS_POINTS_PER_UNIT = 10_000;

/** The customer's convenience fee for `amountPaise`, rounded down to whole paise. */
export function computeBillFee(
  {fee_bands = []}: Biller,
  amountPaise: number,
): number {
  const [band] = fee_bands
    .filter(({min_paise}) => min_paise <= amountPaise)
    .sort((left, right) => right.min_paise - left.min_paise);
  if (!band) return 0;
  return Math.floor(
    band.flat_paise + (amountPaise * band.basis_points) / BASIS_POINTS_PER_UNIT,
  );
}

/** The first typed value, which identifies the account on a receipt; else the customer's mobile. */
export function getBillCustomerNumber(
  {fields}: Biller,
  {values, customer_mobile}: {values: string[]; customer_mobile: string},
): string {
  return (
    values.find((value, index) => value && !fields[index]?.options) ??
    customer_mobile
  );
}

function createBillerFieldSchema(field: BillerField) {
  const {options, is_optional} = field;
  if (!options) return createFieldSchema(field);
  return rawTextSchema.refine(
    text =>
      text === '' ? is_optional : options.some(({value}) => value === text),
    {error: 'not_in_list'},
  );
}

/** A customer's account at `biller`. The form and the server both validate with this. */
export function createBillAccountSchema({fields, requires_payer_name}: Biller) {
  // `z.tuple` is typed for a length that is known at compile time.
  const values = z.tuple(fields.map(createBillerFieldSchema) as [], {
    error: 'format',
  }) as z.ZodType<string[], string[]>;
  return z.object({
    values,
    customer_mobile: mobileSchema,
    payer_name: requires_payer_name
      ? personNameSchema
      : rawTextSchema.nullish().transform(() => null),
  });
}
