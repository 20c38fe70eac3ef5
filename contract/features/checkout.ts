import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {clientRefSchema, documentIdSchema} from '../input/identifiers';
import type {Service} from '../services';
import type {Transaction, TransactionResult} from '../records/transaction';
import {type SearchPage, searchRequestSchema} from '../transaction-search';
import type {EnrolmentStep} from './partner-steps';

export const CHECKOUT_REFUSALS = [
  'low_balance',
  'amount_held',
  'migration_required',
  'service_unavailable',
  'service_paused',
  'location_required',
  'reference_reused',
  'reference_cancelled',
  'monthly_limit',
  'account_closing',
  'account_on_hold',
] as const;

const transactionIdInput = z.object({transaction_id: documentIdSchema});

/** The calls that every service shares. */
export const checkoutCalls = {
  /** The services whose partner is connected, whether `agent_location` is declared, and the caller's next one-time step. */
  getCapabilities: {
    access: 'user',
    input: z.object({}),
    result: declareResult<{
      services: Service[];
      requires_location: boolean;
      has_bill_marks: boolean;
      enrolment_step: EnrolmentStep | null;
    }>(),
  },
  /**
   * Resolves a lost reply. Returns the transaction, or cancels `client_ref` and
   * returns `null`, so that a delayed request cannot run afterwards.
   */
  resolveReference: {
    access: 'user',
    input: z.object({client_ref: clientRefSchema}),
    result: declareResult<{transaction: Transaction | null}>(),
  },
  /** "Check now": asks the partner about the caller's own open transaction. */
  checkTransaction: {
    access: 'user',
    hourlyLimit: 600,
    input: transactionIdInput,
    result: declareResult<TransactionResult>(),
  },
  /** A page of the caller's transactions (for an admin, anyone's) with this reference, remitter's mobile or last four characters, newest first. */
  findTransactions: {
    access: 'user',
    hourlyLimit: 1200,
    input: searchRequestSchema,
    result: declareResult<SearchPage>(),
  },
} satisfies CallTable;
