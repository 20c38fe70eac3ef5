import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {documentIdSchema, mobileSchema} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {personNameSchema, rawTextSchema} from '../input/text';
import type {TransactionResult} from '../records/transaction';
import {BILL_SERVICE} from '../services/bills';
import {getCredentialFields} from '../services/inputs';
import {billComplaintCalls} from './bill-complaints';
import {
  BILL_CATEGORIES,
  type BillAmountRule,
  type Biller,
  type BillerSummary,
} from './billers';
import {saveConsentFields, savedAccountInput} from './saved-accounts';

export * from './bill-complaints';
export * from './billers';

/** The bill system's limit on one cash payment: ₹49,999. */
export const MAX_CASH_PAYMENT_PAISE = BILL_SERVICE.limits.maxPaise;
export const MAX_BILLER_QUERY_LENGTH = 100;
const MAX_BILLER_FIELD_COUNT = 20;

/** An image that the bill system requires, and the operator supplies. */
export interface BillSystemMark {
  /** For screen readers. */
  label: string;
  png_base64: string;
  /** Width divided by height. */
  aspect_ratio: number;
}

export interface BillSystemMarks {
  /** In the header of every bill screen. */
  brand: BillSystemMark;
  /** On the receipt of a successful payment. */
  assurance: BillSystemMark;
}

export interface FetchedBill {
  /** Passed to `payBill` as `bill_id`. */
  id: string;
  customer_name: string | null;
  bill_number: string | null;
  due_paise: number;
  /** `YYYY-MM-DD`. */
  due_date: string | null;
  amount_rule: BillAmountRule;
}

/** A successful payment to an account, at any shop. */
export interface PastBillPayment {
  amount_paise: number;
  paid_at: number;
}

/** The payments that affect the next one to an account. Lists are oldest first. */
export interface BillHistory {
  /** Payments of the fetched bill. */
  part_payments: PastBillPayment[];
  /** What `part_payments` leave to pay; `null` if there are none. */
  remaining_paise: number | null;
  /** Payments that were for either this bill or an earlier one. */
  unmatched_payments: PastBillPayment[];
}

export function sumBillPayments(payments: PastBillPayment[]): number {
  return payments.reduce((sum, {amount_paise}) => sum + amount_paise, 0);
}

export function exceedsBillRemainder(
  {remaining_paise}: BillHistory,
  amountPaise: number,
): boolean {
  return remaining_paise !== null && amountPaise > remaining_paise;
}

const cashAmountSchema = paiseSchema.max(MAX_CASH_PAYMENT_PAISE, {
  error: 'bill_cash_limit',
  abort: true,
});

/** The amounts that may be paid against `bill`, or without a fetch if it is `null`. */
export function createBillAmountSchema(bill: FetchedBill | null) {
  switch (bill?.amount_rule) {
    case 'exact':
      return cashAmountSchema.refine(paise => paise === bill.due_paise, {
        error: 'bill_amount_exact',
      });
    case 'at_least':
      return cashAmountSchema.min(bill.due_paise, {error: 'bill_amount_low'});
    case 'at_most':
      return cashAmountSchema.max(bill.due_paise, {error: 'bill_amount_high'});
    default:
      return cashAmountSchema;
  }
}

const accountInput = z.object({
  biller_id: documentIdSchema,
  /** One value for each of the biller's `fields`, in their order. */
  values: z.array(rawTextSchema).max(MAX_BILLER_FIELD_COUNT),
  customer_mobile: mobileSchema,
  /** Required if the biller has `requires_payer_name`. */
  payer_name: personNameSchema.nullish(),
});
export type BillAccount = z.output<typeof accountInput>;

const paymentFields = {
  ...getCredentialFields(BILL_SERVICE),
  bill_id: documentIdSchema.nullish(),
  amount_paise: cashAmountSchema,
  /** The convenience fee that the agent was shown; absent for none. */
  charge_paise: paiseSchema.nullish(),
  /** The total of `unmatched_payments`, after the agent has confirmed that the amount is due despite them. */
  confirmed_paid_paise: paiseSchema.nullish(),
};

export const BILLS_REFUSALS = [
  'biller_unavailable',
  'bill_account_unknown',
  'bill_fetch_unsupported',
  'bill_fetch_required',
  'bill_expired',
  'bill_fee_changed',
  'bill_fetch_used',
  'bill_already_paid',
  'bill_payment_pending',
  'bill_partly_paid',
  'bill_recently_paid',
] as const;

export const billsCalls = {
  ...billComplaintCalls,
  getBillSystem: {
    access: 'user',
    input: z.object({}),
    result: declareResult<{
      marks: BillSystemMarks | null;
      takes_complaints: boolean;
    }>(),
  },
  /** The best matches only; `match_count` counts all of them. */
  searchBillers: {
    access: 'agent',
    input: z.object({
      category: z.enum(BILL_CATEGORIES),
      query: z.string().max(MAX_BILLER_QUERY_LENGTH, {error: 'too_long'}),
    }),
    result: declareResult<{billers: BillerSummary[]; match_count: number}>(),
  },
  getBiller: {
    access: 'agent',
    hourlyLimit: 600,
    input: z.object({biller_id: documentIdSchema}),
    result: declareResult<Biller>(),
  },
  /** `bill` is `null` when nothing is due. */
  fetchBill: {
    access: 'agent',
    hourlyLimit: 300,
    input: accountInput,
    result: declareResult<
      {bill: FetchedBill; history: BillHistory} | {bill: null}
    >(),
  },
  /** For a payment without a fetch. */
  getBillHistory: {
    access: 'agent',
    hourlyLimit: 300,
    input: accountInput,
    result: declareResult<BillHistory>(),
  },
  /** `bill_id` may be absent only if the biller's fetch is not mandatory. */
  payBill: {
    access: 'agent',
    requiresPin: BILL_SERVICE.requiresPin,
    input: accountInput.extend({
      ...paymentFields,
      ...saveConsentFields,
    }),
    result: declareResult<TransactionResult>(),
  },
  /** `payable` is `null` when nothing is due, and its `bill` is `null` if the biller has no fetch. */
  fetchSavedBill: {
    access: 'agent',
    hourlyLimit: 300,
    input: savedAccountInput,
    result: declareResult<{
      payable: {
        biller: Biller;
        bill: FetchedBill | null;
        history: BillHistory;
      } | null;
    }>(),
  },
  paySavedBill: {
    access: 'agent',
    requiresPin: BILL_SERVICE.requiresPin,
    input: savedAccountInput.extend(paymentFields),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;
