import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  accountNumberSchema,
  clientRefSchema,
  documentIdSchema,
  ifscSchema,
  otpSchema,
  pinSchema,
} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {personNameSchema, reasonSchema} from '../input/text';
import {utrSchema} from '../input/utr';

/** A bank account as the app sees it. */
export interface MaskedAccount {
  bank_name: string;
  ifsc: string;
  account_last4: string;
}

/** `claimed`: one admin is paying it. */
export type PayoutStatus = 'pending' | 'claimed' | 'paid' | 'rejected';

/** `payouts/{uid}_payout_{client_ref}`: a "Move to bank" request, debited when it is made. */
export interface Payout extends MaskedAccount {
  id: string;
  user_id: string;
  amount_paise: number;
  status: PayoutStatus;
  claimed_by: string | null;
  claimed_at: number | null;
  /** An earlier claimer did not finish or release it, and may already have paid. */
  was_taken_over: boolean;
  /** When it was claimed, the agent's debt or held amount exceeded their balance, so it must not be paid. */
  is_blocked: boolean;
  utr: string | null;
  reason: string | null;
  /** The `client_ref` of the finishing call. */
  decision_ref: string | null;
  created_at: number;
  decided_at: number | null;
}

export const payoutAccountSchema = z.object({
  account_no: accountNumberSchema,
  ifsc: ifscSchema,
});

const payoutIdInput = z.object({payout_id: documentIdSchema});
const finishInput = payoutIdInput.extend({
  client_ref: clientRefSchema,
  pin: pinSchema,
});

export function getPayoutId(userId: string, clientRef: string): string {
  return `${userId}_payout_${clientRef}`;
}

export const PAYOUTS_REFUSALS = [
  'payout_account_required',
  'payout_account_not_own',
  'payout_account_unverifiable',
  'payout_blocked',
  'payout_claimed',
  'payout_not_claimed',
] as const;

/** An agent's calls need only `user` access, so that one whose KYC was later rejected can withdraw. */
export const payoutsCalls = {
  getPayoutAccount: {
    access: 'user',
    input: z.object({}),
    result: declareResult<{account: MaskedAccount | null}>(),
  },
  /** Checks the holder's name at the bank, then sends an OTP to the caller's own mobile. */
  verifyPayoutAccount: {
    access: 'user',
    hourlyLimit: 10,
    input: payoutAccountSchema,
    result: declareResult<{holder_name: string; bank_name: string}>(),
  },
  /** The OTP is valid only for the account and `holder_name` that were verified. */
  savePayoutAccount: {
    access: 'user',
    hourlyLimit: 30,
    input: payoutAccountSchema.extend({
      holder_name: personNameSchema,
      otp: otpSchema,
    }),
    result: declareResult(),
  },
  requestPayout: {
    access: 'user',
    requiresPin: true,
    hourlyLimit: 60,
    input: z.object({
      client_ref: clientRefSchema,
      pin: pinSchema,
      amount_paise: paiseSchema,
    }),
    result: declareResult<Payout>(),
  },
  claimPayout: {
    access: 'admin',
    input: payoutIdInput.extend({
      /** Replaces another admin's claim, if it is stale or that admin is no longer active. */
      is_takeover: z.boolean().nullish(),
    }),
    result: declareResult(),
  },
  /** Returns the caller's claim, unpaid, to the queue. */
  releasePayout: {
    access: 'admin',
    input: payoutIdInput,
    result: declareResult(),
  },
  /** The full account, for the claimer only. */
  getPayoutDestination: {
    access: 'admin',
    input: payoutIdInput,
    result: declareResult<{
      account_no: string;
      holder_name: string;
      is_same_name: boolean;
    }>(),
  },
  /** For the claimer only. A rejection returns the amount to the wallet. */
  finishPayout: {
    access: 'admin',
    requiresPin: true,
    input: z.discriminatedUnion('decision', [
      finishInput.extend({decision: z.literal('paid'), utr: utrSchema}),
      finishInput.extend({
        decision: z.literal('rejected'),
        reason: reasonSchema,
      }),
    ]),
    result: declareResult<Payout>(),
  },
} satisfies CallTable;
