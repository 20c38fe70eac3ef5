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
import {
  type MaskedAccount,
  type Payout,
  PAYOUT_STATUSES,
  type PayoutQueueReason,
} from '../records/payout';
import type {UserProfile} from '../records/user';
import type {Wallet} from '../records/wallet';
import {REVIEW_RESOLUTIONS} from './admin-review';

/** Whether a bank account is the agent's own. `matched`: the names agree. `approved`, `rejected`: an admin decided. */
export const HOLDER_NAME_STATUSES = [
  'matched',
  'unconfirmed',
  'approved',
  'rejected',
] as const;
export type HolderNameStatus = (typeof HOLDER_NAME_STATUSES)[number];

export function isHolderNameAccepted(status: HolderNameStatus): boolean {
  return status === 'matched' || status === 'approved';
}

/** A disabled agent, or one on hold, must not be paid. */
export function isAgentStopped(agent: UserProfile, wallet: Wallet): boolean {
  return agent.status !== 'active' || wallet.is_on_hold;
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

export const PAYOUTS_REFUSALS = [
  'payout_account_required',
  'payout_account_not_own',
  'payout_account_rejected',
  'payout_account_unverifiable',
  'payout_below_minimum',
  'payout_being_paid',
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
    input: payoutAccountSchema.extend({
      /** The caller says that a name unlike theirs is their own, which leaves the decision to an admin. */
      is_declared_own: z.boolean().nullish(),
    }),
    result: declareResult<{
      holder_name: string;
      bank_name: string;
      name_status: HolderNameStatus;
    }>(),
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
  /** Why a payout would be queued now whatever its amount, and how much can still go at once today. */
  getPayoutTerms: {
    access: 'user',
    input: z.object({}),
    result: declareResult<{
      queue_reason: PayoutQueueReason | null;
      instant_left_paise: number;
      requires_whole_rupees: boolean;
    }>(),
  },
  /** Debits the wallet, then sends the payout to the partner or queues it for an admin. */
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
  /** Takes back the caller's own request, unless an admin has claimed it or a partner has it. */
  cancelPayout: {
    access: 'user',
    input: payoutIdInput,
    result: declareResult<Payout>(),
  },
  /** Asks the partner about the caller's own open payout. An admin can ask about any instant payout. */
  checkPayout: {
    access: 'user',
    hourlyLimit: 600,
    input: payoutIdInput,
    result: declareResult<Payout>(),
  },
  /** Ends a review, if the status is still the one that the admin saw. */
  resolvePayoutReview: {
    access: 'admin',
    requiresPin: true,
    input: payoutIdInput.extend({
      pin: pinSchema,
      expected_status: z.enum(PAYOUT_STATUSES),
      resolution: z.enum(REVIEW_RESOLUTIONS),
      reason: reasonSchema,
    }),
    result: declareResult(),
  },
  /** `holder` is `null` if the payout has left the queue and its account is no longer saved. */
  getPayoutHolder: {
    access: 'admin',
    input: payoutIdInput,
    result: declareResult<{
      holder: {holder_name: string; name_status: HolderNameStatus} | null;
    }>(),
  },
  /** Decides the holder's name for all of the agent's payouts. Those that waited for it are sent on, or refunded. */
  decidePayoutName: {
    access: 'admin',
    requiresPin: true,
    input: payoutIdInput.extend({
      pin: pinSchema,
      expected_status: z.enum(HOLDER_NAME_STATUSES),
      decision: z.enum(['approved', 'rejected']),
    }),
    result: declareResult(),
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
      finishInput.extend({
        decision: z.literal('paid'),
        utr: utrSchema,
        /** The admin paid before the agent was disabled or put on hold, or the holder's name was rejected. */
        is_already_paid: z.boolean().nullish(),
      }),
      finishInput.extend({
        decision: z.literal('rejected'),
        reason: reasonSchema,
      }),
    ]),
    result: declareResult<Payout>(),
  },
} satisfies CallTable;
