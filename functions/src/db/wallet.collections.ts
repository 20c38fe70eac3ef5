import type {Coupon, Payout, Sweep, TopupRequest} from '@contract';

import {defineCollection} from './collection';

/** The record that a bank reference belongs to. */
export interface UtrClaim {
  ref_type: 'topup' | 'payout';
  ref_id: string;
}

/** `utrs/{key id}`: the claims on one number, which differ by their key's `variant`. */
export interface UtrClaims {
  claims?: (UtrClaim & {variant: string | null})[];
}

/** An agent's bank account, with its full number. Server-only. */
export interface PayoutDestination {
  user_id: string;
  account_no: string;
  ifsc: string;
  bank_name: string;
  /** As the bank reported it. */
  holder_name: string;
}

/** An admin's decision on whether `holder_name` is the agent, for as long as they are named `agent_name`. */
export interface NameDecision {
  holder_name: string;
  agent_name: string;
  decision: 'approved' | 'rejected';
}

export interface PayoutAccount extends PayoutDestination {
  /** Oldest first. They outlast a change of account. */
  name_decisions: NameDecision[];
}

export const topupsCollection = defineCollection<TopupRequest>('topups');
export const utrsCollection = defineCollection<UtrClaims>('utrs');
export const couponsCollection = defineCollection<Coupon>('coupons');
export const payoutsCollection = defineCollection<Payout>('payouts');
export const sweepsCollection = defineCollection<Sweep>('sweeps');

/** `payoutAccounts/{uid}`. Personal data: account deletion must delete it. */
export const payoutAccountsCollection =
  defineCollection<PayoutAccount>('payoutAccounts');

/** `payoutDestinations/{payout id}`: the account at the time of the request. It exists only while the payout is queued. */
export const payoutDestinationsCollection =
  defineCollection<PayoutDestination>('payoutDestinations');
