import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  clientRefSchema,
  documentIdSchema,
  pinSchema,
} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {createParagraphSchema, reasonSchema} from '../input/text';
import {SERVICES} from '../services';
import {type Transaction, TRANSACTION_STATUSES} from '../records/transaction';
import type {UserProfile} from '../records/user';
import {REVIEW_RESOLUTIONS} from './admin-review';
import {companySettingsSchema} from './admin-settings';
import {slabBoundSchema, slabSchema} from './admin-slabs';
import {referralCodeSchema} from './auth';

export * from './admin-review';
export * from './admin-settings';
export * from './admin-slab-margin';
export * from './admin-slabs';

/** At most ₹10,00,000, which bounds the cost of a typing mistake. */
export const adjustmentAmountSchema = paiseSchema.max(100_000_000, {
  error: 'adjustment_amount_range',
});

const MAX_NOTICE_HOUR_COUNT = 30 * 24;

export const noticeTextSchema = createParagraphSchema(300);

/** The `actor_id` of an audit record that an operator's script wrote. */
export const OPERATOR_ACTOR_ID = 'operator';

export function isPromotable({role, status, kyc_status}: UserProfile): boolean {
  return (
    role === 'retailer' && status === 'active' && kyc_status === 'approved'
  );
}

export const ADMIN_REFUSALS = [
  'slab_overlap',
  'slab_loss',
  'not_promotable',
  'adjustment_overdraws',
  'wallet_closed',
  'transaction_changed',
] as const;

/** An admin call that takes `shape` and the admin's PIN, and has no result. */
function definePinCall<Shape extends z.ZodRawShape>(shape: Shape) {
  return {
    access: 'admin',
    requiresPin: true,
    input: z.object({pin: pinSchema, ...shape}),
    result: declareResult(),
  } as const;
}

export const adminCalls = {
  /** Adds a slab, or replaces the one of its service and operator that starts at `replaces_min_paise`. */
  saveSlab: definePinCall({
    slab: slabSchema,
    replaces_min_paise: slabBoundSchema.nullish(),
    /** A slab with a loss is saved only if this equals the `loss_paise` of `findSlabLoss`. */
    accepted_loss_paise: z.int().positive().nullish(),
  }),
  deleteSlab: definePinCall({
    service: z.enum(SERVICES),
    operator_id: documentIdSchema.nullish(),
    min_paise: slabBoundSchema,
  }),
  listSlabOperators: {
    access: 'admin',
    input: z.object({service: z.enum(SERVICES)}),
    result: declareResult<{operators: {id: string; name: string}[]}>(),
  },
  /** Sets the fields that are present in `changes` and keeps the others. */
  updateSettings: definePinCall({changes: companySettingsSchema.partial()}),
  setServicePaused: definePinCall({
    service: z.enum(SERVICES),
    is_paused: z.boolean(),
    /** Agents see it while the service is paused. */
    reason: reasonSchema.nullish(),
  }),
  /** Replaces the one notice to agents; `null` removes it. */
  setNotice: definePinCall({
    notice: z
      .object({
        text: noticeTextSchema,
        valid_hour_count: z.int().min(1).max(MAX_NOTICE_HOUR_COUNT),
      })
      .nullable(),
  }),
  promoteToDistributor: definePinCall({
    user_id: documentIdSchema,
    reason: reasonSchema,
  }),
  /** Moves a retailer to the distributor with `referral_code`, or without one to the company. */
  moveRetailer: definePinCall({
    user_id: documentIdSchema,
    referral_code: referralCodeSchema.nullish(),
    reason: reasonSchema,
  }),
  /** Voids the password and the PIN. The user then sets new ones by OTP. */
  resetCredentials: definePinCall({
    user_id: documentIdSchema,
    reason: reasonSchema,
  }),
  /** Sets or lifts an agent's hold. Only admins see `reason`. */
  setAgentHold: definePinCall({
    user_id: documentIdSchema,
    is_on_hold: z.boolean(),
    reason: reasonSchema,
  }),
  adjustWallet: definePinCall({
    client_ref: clientRefSchema,
    user_id: documentIdSchema,
    type: z.enum(['credit', 'debit']),
    amount_paise: adjustmentAmountSchema,
    /** The admin has confirmed that what the wallet lacks becomes a debt. */
    allows_debt: z.boolean().default(false),
    reason: reasonSchema,
  }),
  /** Ends a review, if the status is still the one that the admin saw. */
  resolveReview: definePinCall({
    transaction_id: documentIdSchema,
    expected_status: z.enum(TRANSACTION_STATUSES),
    resolution: z.enum(REVIEW_RESOLUTIONS),
    reason: reasonSchema,
  }),
  /** Asks the partner about any transaction, open or not. `is_answered` is false if it gave no final answer. */
  requeryTransaction: {
    access: 'admin',
    hourlyLimit: 600,
    input: z.object({transaction_id: documentIdSchema}),
    result: declareResult<{transaction: Transaction; is_answered: boolean}>(),
  },
} satisfies CallTable;
