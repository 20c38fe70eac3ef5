import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  clientRefSchema,
  documentIdSchema,
  pinSchema,
} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {codeSchema} from '../input/text';
import type {UserProfile} from '../records/user';

export type CouponStatus = 'active' | 'redeemed' | 'expired';

/** `coupons/{issuer uid}_{client_ref}`. */
export interface Coupon {
  id: string;
  code: string;
  value_paise: number;
  assigned_to: string;
  status: CouponStatus;
  /** The last millisecond of an IST day. */
  expires_at: number;
  /** The `client_ref` of the redeeming call. */
  redemption_ref: string | null;
  redeemed_at: number | null;
  created_at: number;
}

/** The status at `now`. The stored status becomes `expired` only when the nightly job runs. */
export function getCouponStatus(coupon: Coupon, now: number): CouponStatus {
  return coupon.status === 'active' && now > coupon.expires_at
    ? 'expired'
    : coupon.status;
}

/** The coupons that `user` can still redeem at `now`. */
export function listUnexpiredCoupons(
  {unredeemed_coupons = []}: UserProfile,
  now: number,
) {
  return unredeemed_coupons.filter(coupon => now <= coupon.expires_at);
}

/** At most ₹10,000; a larger credit is a wallet adjustment, which records a reason. */
export const couponValueSchema = paiseSchema.max(1_000_000, {
  error: 'coupon_value_range',
});

export const COUPONS_REFUSALS = [
  'coupon_redeemed',
  'coupon_expired',
  'coupon_agent_disabled',
] as const;

export const couponsCalls = {
  issueCoupon: {
    access: 'admin',
    requiresPin: true,
    input: z.object({
      client_ref: clientRefSchema,
      pin: pinSchema,
      user_id: documentIdSchema,
      value_paise: couponValueSchema,
      /** The coupon lasts to the end of the IST day this many days from today. */
      valid_day_count: z.int().min(1).max(365),
    }),
    result: declareResult<Coupon>(),
  },
  redeemCoupon: {
    access: 'agent',
    input: z.object({
      client_ref: clientRefSchema,
      code: codeSchema.max(20, {error: 'too_long'}),
    }),
    result: declareResult<Coupon>(),
  },
} satisfies CallTable;
