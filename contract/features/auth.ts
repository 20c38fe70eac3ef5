import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  emailSchema,
  mobileSchema,
  otpSchema,
  panSchema,
  passwordSchema,
  pinSchema,
} from '../input/identifiers';
import {stateSchema} from '../input/states';
import {
  normalizeCode,
  personNameSchema,
  rawTextSchema,
  shopNameSchema,
} from '../input/text';
import {MINUTE_MS} from '../time';

export const PIN_DIGIT_COUNT = 4;
export const MAX_PIN_FAILURES = 5;
export const PIN_LOCK_MS = 30 * MINUTE_MS;

/** The Firebase Auth identifier for `mobile`. No mail is ever sent to it. */
export function toAuthEmail(mobile: string): string {
  return `${mobile}@agent.local`;
}

/** The details that both Register and Add retailer take. */
export const agentDetailsSchema = z.object({
  name: personNameSchema,
  shop_name: shopNameSchema,
  mobile: mobileSchema,
  email: emailSchema,
  pan: panSchema,
  state: stateSchema,
});
export type AgentDetails = z.output<typeof agentDetailsSchema>;

/** A distributor's code. Empty text means no distributor. */
export const referralCodeSchema = rawTextSchema
  .overwrite(normalizeCode)
  .max(20, {error: 'too_long'});

export const AUTH_REFUSALS = [
  'mobile_taken',
  'referral_code_unknown',
  'pin_not_set',
  'current_pin_required',
] as const;

export const authCalls = {
  register: {
    access: 'public',
    hourlyLimit: 120,
    input: agentDetailsSchema.extend({
      password: passwordSchema,
      referral_code: referralCodeSchema.nullish(),
      /** From `sendClaimOtp`. The account that holds the mobile is then closed. */
      otp: otpSchema.nullish(),
    }),
    result: declareResult<{id: string}>(),
  },
  getPinStatus: {
    access: 'password',
    input: z.object({}),
    result: declareResult<{has_pin: boolean}>(),
  },
  setPin: {
    access: 'password',
    input: z.object({pin: pinSchema, current_pin: pinSchema.nullish()}),
    result: declareResult<{token: string}>(),
  },
  verifyPin: {
    access: 'password',
    requiresPin: true,
    input: z.object({pin: pinSchema}),
    result: declareResult<{token: string}>(),
  },
} satisfies CallTable;
