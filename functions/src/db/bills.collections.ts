import type {BillComplaint, FetchedBill} from '@contract';
import type {EncryptedText} from '@server/core/encryption';

import {defineCollection, type Expiring} from './collection';

/** `fetchedBills/{id}`: server-only. One fetch by one agent. */
export interface StoredBill extends FetchedBill, Expiring {
  user_id: string;
  /** Keyed digest of the biller and the customer's field values. */
  account_digest: string;
  /** Keyed digest of `account_digest` and the statement; the id of any `BillClaim` for it. */
  claim_id: string;
  fetch_reference: string;
  /** Set if the partner accepts `fetch_reference` for one payment attempt only. */
  is_single_use?: boolean;
  expires_at: number;
  /** The latest payment made with this fetch. */
  transaction_id: string | null;
}

/** How a biller stated a bill at one fetch. */
export type BillStatement = Pick<
  FetchedBill,
  'bill_number' | 'due_date' | 'due_paise'
>;

/** One payment to an account. Its status and amount are in its transaction only. */
export interface BillAttempt {
  transaction_id: string;
  /** `null` for a payment without a fetch. */
  statement: BillStatement | null;
  expires_at: number;
}

/** `billAccounts/{id}`: server-only, and shared by all shops. The id is a keyed digest. */
export interface StoredBillAccount extends Expiring {
  /** A failed attempt stays, because it can be corrected to a success. */
  attempts: BillAttempt[];
}

/** `billClaims/{id}`: server-only. A migrated payment, for which format 1 stored no account. */
export interface BillClaim extends Expiring {
  transaction_ids: string[];
  expires_at: number;
}

/** `billConfirmations/{transaction_id}`: server-only. Where and when to send a payment's result. */
export interface BillConfirmation extends Expiring {
  id: string;
  user_id: string;
  encrypted_mobile: EncryptedText;
  attempt_count: number;
  /** `null` while no SMS is due. */
  next_check_at: number | null;
}

export const billConfirmationsCollection =
  defineCollection<BillConfirmation>('billConfirmations');
export const billComplaintsCollection =
  defineCollection<BillComplaint>('billComplaints');
export const fetchedBillsCollection =
  defineCollection<StoredBill>('fetchedBills');
export const billAccountsCollection =
  defineCollection<StoredBillAccount>('billAccounts');
export const billClaimsCollection = defineCollection<BillClaim>('billClaims');
