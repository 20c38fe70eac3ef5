import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  mobileSchema,
  otpSchema,
  panSchema,
  passwordSchema,
  pinSchema,
} from '../input/identifiers';
import {agentDetailsSchema} from './auth';

/** The fields of their own User document that a user may write. `firestore.rules` lists the same. */
export const contactDetailsSchema = agentDetailsSchema.pick({
  shop_name: true,
  email: true,
  state: true,
});
export type ContactDetails = z.output<typeof contactDetailsSchema>;

/** The ID token of a recent password sign-in; it shows that the caller knows the current password. */
const passwordProofInput = z.object({password_proof: z.string().max(4096)});

export const PROFILE_REFUSALS = [
  'mobile_unknown',
  'password_proof_required',
] as const;

export const profileCalls = {
  changePassword: {
    access: 'user',
    input: passwordProofInput.extend({new_password: passwordSchema}),
    result: declareResult<{token: string}>(),
  },
  /** Starts "Forgot password" or, for an account without a PIN, "First sign-in". */
  sendPasswordOtp: {
    access: 'public',
    hourlyLimit: 60,
    input: z.object({mobile: mobileSchema}),
    result: declareResult<{needs_pin: boolean; needs_pan: boolean}>(),
  },
  resetPassword: {
    access: 'public',
    hourlyLimit: 300,
    input: z.object({
      mobile: mobileSchema,
      otp: otpSchema,
      pin: pinSchema.nullish(),
      pan: panSchema.nullish(),
      new_password: passwordSchema,
    }),
    result: declareResult(),
  },
  sendPinOtp: {
    access: 'password',
    input: passwordProofInput,
    result: declareResult<{mobile: string}>(),
  },
  resetPin: {
    access: 'password',
    input: passwordProofInput.extend({otp: otpSchema, new_pin: pinSchema}),
    result: declareResult<{token: string}>(),
  },
} satisfies CallTable;
