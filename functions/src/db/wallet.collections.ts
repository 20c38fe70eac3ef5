import type {Coupon, Payout, TopupRequest} from '@contract';

import {defineCollection} from './collection';

/** `utrs/{canonical UTR}`: the one record that a bank reference belongs to. */
export interface UtrClaim {
  ref_type: 'topup' | 'payout';
  ref_id: string;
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
export const utrsCollection = defineCollection<UtrClaim>('utrs');
export const couponsCollection = defineCollection<Coupon>('coupons');
export const payoutsCollection = defineCollection<Payout>('payouts');

/** `payoutAccounts/{uid}`. Personal data: account deletion must delete it. */
export const payoutAccountsCollection =
  defineCollection<PayoutAccount>('payoutAccounts');

/** `payoutDestinations/{payout id}`: the account at the time of the request. Deleted when the payout finishes. */
export const payoutDestinationsCollection =
  defineCollection<PayoutAccount>('payoutDestinations');
