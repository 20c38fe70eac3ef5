import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {
  clientRefSchema,
  daySchema,
  documentIdSchema,
  pinSchema,
} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {reasonSchema} from '../input/text';

export const COMPANY_ENTRY_KINDS = [
  'opening_balance',
  'bank_to_partner',
  'partner_to_bank',
  'tds_paid',
  'gst_paid',
  'other_in',
  'other_out',
] as const;
export type CompanyEntryKind = (typeof COMPANY_ENTRY_KINDS)[number];

/** Whether each kind names a partner. Where that is optional, the entry is otherwise the bank's. */
export const ENTRY_PARTNER_RULES: Record<
  CompanyEntryKind,
  'required' | 'optional' | 'none'
> = {
  opening_balance: 'optional',
  bank_to_partner: 'required',
  partner_to_bank: 'required',
  tds_paid: 'none',
  gst_paid: 'none',
  other_in: 'optional',
  other_out: 'optional',
};

/** `companyEntries/{admin uid}_{client_ref}`: a movement of the company's own money that an admin recorded. */
export interface CompanyEntry {
  id: string;
  kind: CompanyEntryKind;
  partner_id: string | null;
  amount_paise: number;
  /** The IST day on which the money moved. The journal has it on the day of `created_at`. */
  day: string;
  reason: string;
  created_at: number;
  cancelled_at: number | null;
  updated_at: number;
}

export interface BankComparison {
  /** The last day of the latest statement. Both balances are at its end. */
  day: string;
  reported_paise: number;
  books_paise: number;
  /** Top-ups approved after `day` without a statement. `reported_paise` may include their deposits, and `books_paise` does not. */
  later_topups_paise: number;
}

export type PartnerComparison = {partner_id: string; books_paise: number} & (
  | {status: 'reported'; reported_paise: number}
  | {status: 'unsupported' | 'unreachable'}
);

export interface BalanceComparison {
  compared_at: number;
  bank_books_paise: number;
  /** `null` before the first statement. */
  bank: BankComparison | null;
  partners: PartnerComparison[];
}

export const COMPANY_EXPORTS = ['trial_balance', 'journal_totals'] as const;
export type CompanyExport = (typeof COMPANY_EXPORTS)[number];

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const companyCalls = {
  /** Sets the books beside the last bank statement and each partner's reported balance. */
  compareBalances: {
    access: 'admin',
    hourlyLimit: 300,
    input: z.object({}),
    result: declareResult<BalanceComparison>(),
  },
  recordCompanyEntry: {
    access: 'admin',
    requiresPin: true,
    input: z
      .object({
        client_ref: clientRefSchema,
        pin: pinSchema,
        kind: z.enum(COMPANY_ENTRY_KINDS, {error: 'not_in_list'}),
        partner_id: documentIdSchema.nullable().default(null),
        amount_paise: paiseSchema,
        day: daySchema,
        reason: reasonSchema,
      })
      .refine(
        ({kind, partner_id}) =>
          ENTRY_PARTNER_RULES[kind] !== (partner_id ? 'none' : 'required'),
        {path: ['partner_id'], error: 'not_in_list'},
      ),
    result: declareResult<CompanyEntry>(),
  },
  /** Posts the opposite of an entry, once. */
  cancelCompanyEntry: {
    access: 'admin',
    requiresPin: true,
    input: z.object({pin: pinSchema, entry_id: documentIdSchema}),
    result: declareResult(),
  },
  getCompanyCsv: {
    access: 'admin',
    hourlyLimit: 300,
    input: z.object({
      kind: z.enum(COMPANY_EXPORTS, {error: 'not_in_list'}),
      /** An IST day or month. */
      period: z.union([daySchema, monthSchema], {error: 'date_format'}),
    }),
    result: declareResult<DocumentFile>(),
  },
} satisfies CallTable;
