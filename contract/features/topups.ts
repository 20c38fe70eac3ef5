import {z} from 'zod';

import {type BatchResult, createBatchSchema} from '../batch';
import {type CallTable, declareResult} from '../call-definition';
import {
  clientRefSchema,
  documentIdSchema,
  pinSchema,
} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {optionalReasonSchema} from '../input/text';
import {utrSchema} from '../input/utr';
import type {Party} from '../records/party';
import type {UserProfile} from '../records/user';

export const TOPUP_MODES = ['online', 'manual'] as const;
export type TopupMode = (typeof TOPUP_MODES)[number];

export const TOPUP_PAYEES = ['distributor', 'company'] as const;
export type TopupPayee = (typeof TOPUP_PAYEES)[number];

/** How a retailer pays their distributor without a bank: in cash, or later. */
export const TOPUP_TERMS = ['cash', 'credit'] as const;
export type TopupTerms = (typeof TOPUP_TERMS)[number];

export type TopupStatus = 'pending' | 'approved' | 'rejected';

/** The QR of an online top-up. */
export interface TopupQr {
  /** The link's `tr` value, which appears on the company's bank statement. */
  reference: string;
  upi_address: string;
  upi_link: string;
  /** Whether the collection partner reports its payment. If not, only an admin can. */
  is_tracked: boolean;
  /** Whether the partner has reported a payment. */
  is_paid: boolean;
  expires_at: number;
}

/** When an approver rejected a top-up with some UTR, and that top-up's amount. */
export interface UtrRejection {
  at: number;
  amount_paise: number;
}

/** `topups/{uid}_{client_ref}`, where `uid` is the user whose call created it. */
export interface TopupRequest {
  id: string;
  user_id: string;
  amount_paise: number;
  /** The names of `user_id`, for a distributor who can no longer read that profile. `null` if the company was paid. */
  requester: Party | null;
  mode: TopupMode;
  /** Set in place of a UTR. Approving `credit` adds to the retailer's dues. */
  terms: TopupTerms | null;
  /** The distributor sent it without a request. */
  is_sent: boolean;
  utr: string | null;
  /** Set if `utr` had been rejected before this request. */
  utr_rejection?: UtrRejection;
  /** The slip's photo id, for `getPhoto`. */
  slip_url: string | null;
  /** Set when `mode` is `online`. */
  qr: TopupQr | null;
  /** The distributor who was paid, or `null` for the company. Only that side decides. */
  approver_id: string | null;
  status: TopupStatus;
  /** The admin or distributor who decided; `null` if no person did. */
  decided_by: string | null;
  reason: string | null;
  /** Why the request is `rejected` although no approver rejected it. */
  closed_as: 'cancelled' | 'expired' | 'duplicate' | null;
  /** Tells a repeat of the request from a reuse of its `client_ref`. */
  request_digest: string;
  /** The `client_ref` of the deciding call. */
  decision_ref: string | null;
  /** The `BankCredit` that paid it, if it was approved from a statement. */
  bank_credit_id?: string;
  /** When the schedule next examines the QR; `null` for never. */
  next_check_at: number | null;
  created_at: number;
  decided_at: number | null;
}

export function getTopupId(userId: string, clientRef: string): string {
  return `${userId}_${clientRef}`;
}

/** Only the side that was paid decides, and nobody decides their own request. */
export function isTopupApprover(
  {id, role}: Pick<UserProfile, 'id' | 'role'>,
  {user_id, approver_id}: TopupRequest,
): boolean {
  const isPayee = approver_id === null ? role === 'admin' : id === approver_id;
  return isPayee && id !== user_id;
}

export function canReceiveMoney({status, kyc_status}: UserProfile): boolean {
  return status === 'active' && kyc_status === 'approved';
}

const termsSchema = z.enum(TOPUP_TERMS, {error: 'not_in_list'});

/** An empty string parses to `null`. */
const optionalUtrSchema = z
  .string()
  .nullish()
  .transform(text => text || null)
  .pipe(utrSchema.nullable());

/** UPI carries ₹1 to ₹1,00,000 in one payment. */
export const upiAmountSchema = paiseSchema
  .min(100, {error: 'upi_amount_range'})
  .max(10_000_000, {error: 'upi_amount_range'});

const topupIdInput = z.object({topup_id: documentIdSchema});

export const TOPUPS_REFUSALS = [
  'utr_used',
  'bank_credit_used',
  'upi_not_configured',
  'distributor_unavailable',
  'retailer_unavailable',
] as const;

export const topupsCalls = {
  /** The distributor whom the caller can pay, or with `topup_id` the one whom that request paid. */
  getTopupDistributor: {
    access: 'user',
    input: z.object({topup_id: documentIdSchema.nullish()}),
    result: declareResult<{
      distributor: {name: string; shop_name: string; mobile: string} | null;
    }>(),
  },
  requestTopup: {
    access: 'agent',
    hourlyLimit: 120,
    input: z.discriminatedUnion('mode', [
      z.object({
        client_ref: clientRefSchema,
        mode: z.literal('online'),
        amount_paise: upiAmountSchema,
        utr: optionalUtrSchema,
      }),
      z
        .object({
          client_ref: clientRefSchema,
          mode: z.literal('manual'),
          amount_paise: paiseSchema,
          utr: utrSchema.nullish().transform(utr => utr ?? null),
          terms: termsSchema.nullish(),
          slip_url: documentIdSchema.nullish(),
          /** The default is the caller's distributor, if there is one. */
          payee: z.enum(TOPUP_PAYEES).nullish(),
        })
        .refine(({utr, terms}) => utr || terms, {
          path: ['utr'],
          error: 'required',
        })
        .refine(
          ({utr, terms, payee}) => !terms || (!utr && payee !== 'company'),
          {path: ['terms'], error: 'terms_conflict'},
        ),
    ]),
    result: declareResult<TopupRequest>(),
  },
  /** Approves or rejects. A distributor's approval is paid from their own wallet. */
  approveTopup: {
    access: 'manager',
    requiresPin: true,
    input: topupIdInput
      .extend({
        client_ref: clientRefSchema,
        pin: pinSchema,
        decision: z.enum(['approved', 'rejected']),
        reason: optionalReasonSchema,
        /** The UTR on the company's statement. Approving a QR request needs one, so that its payment cannot be claimed again. */
        utr: optionalUtrSchema,
      })
      .refine(({decision, reason}) => decision === 'approved' || reason, {
        path: ['reason'],
        error: 'required',
      }),
    result: declareResult<TopupRequest>(),
  },
  /** Approves each top-up with the credit that `previewBankStatement` gave for it. `utr` is that credit's reference. */
  approveMatchedTopups: {
    access: 'manager',
    requiresPin: true,
    input: z.object({
      client_ref: clientRefSchema,
      pin: pinSchema,
      matches: createBatchSchema(
        topupIdInput.extend({
          credit_id: documentIdSchema,
          utr: optionalUtrSchema,
        }),
      ),
    }),
    result: declareResult<BatchResult>(),
  },
  /** Pays one of the caller's retailers from the caller's wallet. */
  sendToRetailer: {
    access: 'distributor',
    requiresPin: true,
    input: z.object({
      client_ref: clientRefSchema,
      pin: pinSchema,
      user_id: documentIdSchema,
      amount_paise: paiseSchema,
      terms: termsSchema,
    }),
    result: declareResult<TopupRequest>(),
  },
  /** For the UTR that an admin types to approve a QR request. */
  getUtrRejection: {
    access: 'admin',
    input: z.object({utr: utrSchema}),
    result: declareResult<{rejection: UtrRejection | null}>(),
  },
  /** Asks the collection partner about the caller's own QR. */
  checkTopup: {
    access: 'user',
    hourlyLimit: 900,
    input: topupIdInput,
    result: declareResult<TopupRequest>(),
  },
  /** Withdraws the caller's own pending request. */
  cancelTopup: {
    access: 'user',
    input: topupIdInput,
    result: declareResult(),
  },
} satisfies CallTable;
