import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {documentIdSchema, pinSchema} from '../input/identifiers';
import {reasonSchema} from '../input/text';
import type {TaxMonth, TaxSums} from '../records/tax';
import {slabBoundSchema} from './admin-slabs';

export const taxAmountSchema = slabBoundSchema;

const yearSchema = z.int().min(2000).max(2099);
const quarterSchema = z.object({
  year: yearSchema,
  quarter: z.int().min(1).max(4),
});

export interface TdsSums extends TaxSums {
  /** The tax of each of the quarter's three months, because it is deposited monthly. */
  monthly_tax_paise: number[];
}

/** One PAN's quarter, over every account that has that PAN. */
export interface TdsRow extends TdsSums, Pick<TaxMonth, 'last_withholding'> {
  /** The account with the latest tax entry. */
  id: string;
  /** Both are empty if tax was first withheld after the account's deletion. */
  pan: string;
  name: string;
  /** From April to the quarter's end. The first tax of a year also covers earlier quarters. */
  year_commission_paise: number;
}

export interface TdsReport {
  totals: TdsSums;
  /** In the order of their PANs. */
  rows: TdsRow[];
}

export const TAX_REFUSALS = ['tax_exceeds_commission'] as const;

export const taxCalls = {
  /** Replaces what an agent was paid, and had withheld, outside the app in `year`. No money moves. */
  setPriorTax: {
    access: 'admin',
    requiresPin: true,
    input: z.object({
      pin: pinSchema,
      user_id: documentIdSchema,
      year: yearSchema,
      commission_paise: taxAmountSchema,
      tax_paise: taxAmountSchema,
      reason: reasonSchema,
    }),
    result: declareResult(),
  },
  getTdsReport: {
    access: 'admin',
    hourlyLimit: 120,
    input: quarterSchema,
    result: declareResult<TdsReport>(),
  },
  getTdsCsv: {
    access: 'admin',
    hourlyLimit: 60,
    input: quarterSchema,
    result: declareResult<DocumentFile>(),
  },
} satisfies CallTable;
