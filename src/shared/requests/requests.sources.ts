import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {Coupon, Payout, TopupRequest} from '@contract';

function getOwnHistorySource<Data extends {created_at: number}>(
  path: string,
  ownerField: keyof Data & string,
  userId: string,
): PagedSource<Data> {
  return {
    path,
    where: [[ownerField, '==', userId]],
    orderBy: ['created_at', 'desc'],
    isSaved: true,
  };
}

export function getOwnTopupsSource(userId: string) {
  return getOwnHistorySource<TopupRequest>('topups', 'user_id', userId);
}

export function getOwnPayoutsSource(userId: string) {
  return getOwnHistorySource<Payout>('payouts', 'user_id', userId);
}

export function getPayoutSource(payoutId: string): DocumentSource<Payout> {
  return {path: `payouts/${payoutId}`};
}

export function getOwnCouponsSource(userId: string) {
  return getOwnHistorySource<Coupon>('coupons', 'assigned_to', userId);
}

export function getCouponSource(couponId: string): DocumentSource<Coupon> {
  return {path: `coupons/${couponId}`};
}
