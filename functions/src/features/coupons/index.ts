import type {couponsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {issueCoupon} from './issue-coupon';
import {redeemCoupon} from './redeem-coupon';

export const couponsHandlers: Handlers<typeof couponsCalls> = {
  issueCoupon,
  redeemCoupon,
};
