import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {documentIdSchema, pinSchema} from '../input/identifiers';
import {MAX_AMOUNT_PAISE} from '../input/rupees';
import {reasonSchema} from '../input/text';
import type {UserProfile} from '../records/user';

export * from '../records/risk';

/** ₹10,00,000, or a hundred of the largest withdrawals. */
export const DEFAULT_AEPS_DAILY_LIMIT_PAISE = 100_000_000;

export function getAepsDailyLimit(user: UserProfile): number {
  return user.aeps_daily_limit_paise ?? DEFAULT_AEPS_DAILY_LIMIT_PAISE;
}

const agentActionInput = z.object({
  pin: pinSchema,
  user_id: documentIdSchema,
  reason: reasonSchema,
});

export const riskCalls = {
  /** Limits an agent's AEPS withdrawals in one IST day. Zero stops them. */
  setAepsDailyLimit: {
    access: 'admin',
    requiresPin: true,
    input: agentActionInput.extend({
      limit_paise: z
        .int({error: 'amount_format'})
        .min(0)
        .max(MAX_AMOUNT_PAISE, {error: 'amount_too_large'}),
    }),
    result: declareResult(),
  },
  /** Asks the admins to approve the caller's idle AEPS again. */
  requestAepsApproval: {
    access: 'agent',
    hourlyLimit: 10,
    input: z.object({}),
    result: declareResult(),
  },
  /** Restarts an agent's three idle months. */
  approveAeps: {
    access: 'admin',
    requiresPin: true,
    input: agentActionInput,
    result: declareResult(),
  },
  closeRiskAlert: {
    access: 'admin',
    input: z.object({alert_id: documentIdSchema, reason: reasonSchema}),
    result: declareResult(),
  },
} satisfies CallTable;
