import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  clientRefSchema,
  documentIdSchema,
  pinSchema,
} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import type {Party} from '../records/party';

export interface DuesPair {
  /** The distributor who gave the credit. It does not change when the retailer moves. */
  lender_id: string;
  /** The agent who owes. */
  user_id: string;
}

/** `dues/{lender_id}_{user_id}`: a record between two agents, outside the company's books. */
export interface Dues extends DuesPair {
  id: string;
  lender: Party | null;
  borrower: Party | null;
  due_paise: number;
  /** `seq` of the newest entry. */
  last_seq: number;
  updated_at: number;
}

/** `collected` was paid outside the app. `repaid` moved between the two wallets. `restored` undoes a `collected` entry. */
export type DuesEntryKind = 'lent' | 'collected' | 'repaid' | 'restored';

/** `duesEntries/{id}`: one change to a pair's dues. Append-only. */
export interface DuesEntry extends DuesPair {
  id: string;
  /** Gapless position among the pair's entries, from 1. */
  seq: number;
  kind: DuesEntryKind;
  amount_paise: number;
  due_after_paise: number;
  at: number;
}

export function getDuesId({lender_id, user_id}: DuesPair): string {
  return `${lender_id}_${user_id}`;
}

/** The id of the entry that `collectDues` or `repayDues` creates. */
export function getDuesPaymentId(callerId: string, clientRef: string): string {
  return `${callerId}_${clientRef}`;
}

/** The id of the entry that a top-up on credit creates. */
export function getLoanEntryId(topupId: string): string {
  return `${topupId}_lent`;
}

/** The id of the entry that `undoCollection` creates. */
export function getRestorationEntryId(collectionEntryId: string): string {
  return `${collectionEntryId}_restored`;
}

export function getDuesChangePaise({
  kind,
  amount_paise,
}: Pick<DuesEntry, 'kind' | 'amount_paise'>): number {
  return kind === 'lent' || kind === 'restored' ? amount_paise : -amount_paise;
}

export const DUES_REFUSALS = ['exceeds_dues', 'collection_final'] as const;

const paymentSchema = z.object({
  client_ref: clientRefSchema,
  pin: pinSchema,
  amount_paise: paiseSchema,
});

export const duesCalls = {
  /** Records that `user_id` paid the caller outside the app. No wallet moves. */
  collectDues: {
    access: 'distributor',
    requiresPin: true,
    input: paymentSchema.extend({user_id: documentIdSchema}),
    result: declareResult<DuesEntry>(),
  },
  /** Adds a collection back to the dues, on the IST day on which the caller recorded it. */
  undoCollection: {
    access: 'distributor',
    requiresPin: true,
    input: z.object({pin: pinSchema, entry_id: documentIdSchema}),
    result: declareResult<DuesEntry>(),
  },
  /** Pays `lender_id` from the caller's wallet. */
  repayDues: {
    access: 'agent',
    requiresPin: true,
    input: paymentSchema.extend({lender_id: documentIdSchema}),
    result: declareResult<DuesEntry>(),
  },
} satisfies CallTable;
