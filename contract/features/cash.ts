import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {documentIdSchema} from '../input/identifiers';
import {
  TRANSACTION_STATUSES,
  type TransactionResult,
} from '../records/transaction';

const cashInput = z.object({
  transaction_id: documentIdSchema,
  /** The cash now stands as this status calls for. It need not be the current status. */
  status: z.enum(TRANSACTION_STATUSES),
});

/** Each call sets a total, so a repeat changes nothing. */
export const cashCalls = {
  /**
   * The phone reports the result that it has shown, which never overrides recorded cash.
   * A `null` status says that it showed none, which withdraws what the migration assumed.
   */
  reportCash: {
    access: 'user',
    input: cashInput.extend({status: cashInput.shape.status.nullable()}),
    result: declareResult<TransactionResult>(),
  },
  /** The agent's answer. */
  acknowledgeTransaction: {
    access: 'user',
    input: cashInput,
    result: declareResult<TransactionResult>(),
  },
  /** Undoes the answer of `acknowledged_at`, on the same IST day, if it is still the latest. */
  undoCashAnswer: {
    access: 'user',
    input: z.object({
      transaction_id: documentIdSchema,
      acknowledged_at: z.number().int(),
    }),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;

export const CASH_REFUSALS = ['cash_day_closed'] as const;
