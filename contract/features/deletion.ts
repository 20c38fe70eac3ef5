import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {clientRefSchema, pinSchema} from '../input/identifiers';

/** What prevents an account's deletion. */
export const DELETION_REFUSALS = [
  'debt_outstanding',
  'dues_outstanding',
  'wallet_not_empty',
  'items_pending',
  'downline_not_empty',
  'earnings_unsettled',
  'last_admin',
] as const;
export type DeletionBlocker = (typeof DELETION_REFUSALS)[number];

/** `closing`: the account is deleted once its open payouts are paid. */
export interface DeletionResult {
  status: 'deleted' | 'closing';
}

export const deletionCalls = {
  listDeletionBlockers: {
    access: 'user',
    input: z.object({}),
    result: declareResult<{blockers: DeletionBlocker[]}>(),
  },
  deleteAccount: {
    access: 'user',
    requiresPin: true,
    input: z.object({client_ref: clientRefSchema, pin: pinSchema}),
    result: declareResult<DeletionResult>(),
  },
} satisfies CallTable;
