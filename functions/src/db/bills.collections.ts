import type {FetchedBill} from '@contract';

import {defineCollection, type Expiring} from './collection';

/** `fetchedBills/{id}`: server-only. One fetch by one agent. */
export interface StoredBill extends FetchedBill, Expiring {
  user_id: string;
  /** Keyed digest of the biller and the customer's field values. */
  account_digest: string;
  /** The id of the `BillClaim` that every fetch of this bill shares. */
  claim_id: string;
  fetch_reference: string;
  expires_at: number;
  /** The latest payment made with this fetch. */
  transaction_id: string | null;
}

/** `billClaims/{id}`: server-only. Every attempt to pay a bill, across fetches and agents. */
export interface BillClaim extends Expiring {
  /** A failed attempt stays, because it can be corrected to a success. */
  transaction_ids: string[];
  expires_at: number;
}

export const fetchedBillsCollection =
  defineCollection<StoredBill>('fetchedBills');
export const billClaimsCollection = defineCollection<BillClaim>('billClaims');
