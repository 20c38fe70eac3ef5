import type {CallTable} from '../call-definition';

/** A bank account as the app sees it. */
export interface MaskedAccount {
  bank_name: string;
  ifsc: string;
  account_last4: string;
}

/** `claimed`: one admin is paying it. */
export type PayoutStatus = 'pending' | 'claimed' | 'paid' | 'rejected';

/** `payouts/{uid}_{client_ref}`: a "Move to bank" request, debited when it is made. */
export interface Payout extends MaskedAccount {
  id: string;
  user_id: string;
  amount_paise: number;
  status: PayoutStatus;
  claimed_by: string | null;
  claimed_at: number | null;
  utr: string | null;
  reason: string | null;
  /** The `client_ref` of the finishing call. */
  decision_ref: string | null;
  created_at: number;
  decided_at: number | null;
}

export const PAYOUTS_REFUSALS = [] as const;

export const payoutsCalls = {} satisfies CallTable;
