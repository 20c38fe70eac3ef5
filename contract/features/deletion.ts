import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  clientRefSchema,
  documentIdSchema,
  pinSchema,
} from '../input/identifiers';

/** What prevents an account's deletion. */
export const DELETION_REFUSALS = [
  'debt_outstanding',
  'dues_outstanding',
  'wallet_not_empty',
  'cash_owed',
  'items_pending',
  'downline_not_empty',
  'earnings_unsettled',
  'last_admin',
] as const;
export type DeletionBlocker = (typeof DELETION_REFUSALS)[number];

/** What the user may lose by the deletion. None of these prevents it. */
export const DELETION_WARNINGS = [
  'cash_unsettled',
  'pan_in_progress',
  'payout_recent',
  'coupon_unused',
] as const;
export type DeletionWarning = (typeof DELETION_WARNINGS)[number];

/** `closing`: the account is deleted once its open payouts are paid. */
export interface DeletionResult {
  status: 'deleted' | 'closing';
}

export interface DeletionStatus {
  is_deleted: boolean;
  /** The account was deleted because the owner of its mobile claimed the number. */
  is_mobile_claimed: boolean;
}

export const deletionCalls = {
  listDeletionBlockers: {
    access: 'user',
    input: z.object({}),
    result: declareResult<{
      blockers: DeletionBlocker[];
      warnings: DeletionWarning[];
    }>(),
  },
  /** Unless it is already blocked, it first asks the partners about every record that still has a recheck scheduled. */
  deleteAccount: {
    access: 'user',
    requiresPin: true,
    input: z.object({client_ref: clientRefSchema, pin: pinSchema}),
    result: declareResult<DeletionResult>(),
  },
  /** Reopens a closing account, and dismisses the notice of a deletion that was stopped. */
  cancelDeletion: {
    access: 'user',
    input: z.object({}),
    result: declareResult(),
  },
  /** Public, because a deleted account has no session with which to learn the outcome. */
  getDeletionStatus: {
    access: 'public',
    hourlyLimit: 120,
    input: z.object({user_id: documentIdSchema}),
    result: declareResult<DeletionStatus>(),
  },
} satisfies CallTable;
