import type {Coupon, Payout, TopupRequest} from '@contract';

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

/** An agent's own bank account, with its full number. Server-only. */
export interface PayoutAccount {
  user_id: string;
  account_no: string;
  ifsc: string;
  bank_name: string;
  /** As the bank reported it. */
  holder_name: string;
}

export const topupsCollection = defineCollection<TopupRequest>('topups');
export const utrsCollection = defineCollection<UtrClaims>('utrs');
export const couponsCollection = defineCollection<Coupon>('coupons');
export const payoutsCollection = defineCollection<Payout>('payouts');

/** `payoutAccounts/{uid}`. Personal data: account deletion must delete it. */
export const payoutAccountsCollection =
  defineCollection<PayoutAccount>('payoutAccounts');

/** `payoutDestinations/{payout id}`: the account at the time of the request. Deleted when the payout finishes. */
export const payoutDestinationsCollection =
  defineCollection<PayoutAccount>('payoutDestinations');
