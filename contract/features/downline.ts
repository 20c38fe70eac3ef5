import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {documentIdSchema} from '../input/identifiers';
import {stateSchema} from '../input/states';
import {optionalReasonSchema, rawTextSchema} from '../input/text';
import type {Role} from '../records/user';
import {agentDetailsSchema} from './auth';

/** Whether `role` may change a decision that `decidedByRole` made. Only an admin changes an admin's. */
export function canOverrule(role: Role, decidedByRole: Role | null): boolean {
  return role === 'admin' || decidedByRole !== 'admin';
}

/** What a rejected agent can correct. The mobile is corrected by OTP, with `verifyMobile`. */
const kycDetailsSchema = agentDetailsSchema.omit({mobile: true});

/** Firestore's limit on the values of an `in` filter. */
export const MAX_VOLUME_USER_COUNT = 30;

const REASON_REQUIRED = {error: 'required', path: ['reason']};

export const DOWNLINE_REFUSALS = [
  'decided_by_admin',
  'kyc_under_review',
] as const;

export const downlineCalls = {
  /** An approval without the evidence of `hasKycEvidence` needs a `reason`, which records a check in person. */
  decideKyc: {
    access: 'manager',
    input: z
      .object({
        user_id: documentIdSchema,
        decision: z.enum(['approved', 'rejected']),
        reason: optionalReasonSchema,
        /** What the approver saw. An approval is refused if the agent has edited it since. */
        reviewed_shop: z
          .object({shop_name: rawTextSchema, state: stateSchema})
          .nullish(),
      })
      .refine(
        ({decision, reason}) => decision === 'approved' || Boolean(reason),
        REASON_REQUIRED,
      ),
    result: declareResult(),
  },
  resubmitKyc: {
    access: 'user',
    input: kycDetailsSchema,
    result: declareResult(),
  },
  setUserStatus: {
    access: 'manager',
    input: z
      .object({
        user_id: documentIdSchema,
        status: z.enum(['active', 'disabled']),
        reason: optionalReasonSchema,
      })
      .refine(
        ({status, reason}) => status === 'active' || Boolean(reason),
        REASON_REQUIRED,
      ),
    result: declareResult(),
  },
  /** Creates a retailer with no password. A repeat with the same details returns the same id. */
  addRetailer: {
    access: 'distributor',
    hourlyLimit: 300,
    input: agentDetailsSchema,
    result: declareResult<{id: string}>(),
  },
  /** Paise of successful transactions this IST month, by user id. Ids outside the caller's downline are omitted. */
  getDownlineVolumes: {
    access: 'distributor',
    input: z.object({
      user_ids: z.array(documentIdSchema).min(1).max(MAX_VOLUME_USER_COUNT),
    }),
    result: declareResult<Record<string, number>>(),
  },
} satisfies CallTable;
