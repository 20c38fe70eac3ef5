import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {
  Coupon,
  LedgerEntry,
  Payout,
  PayoutStatus,
  TopupRequest,
  UserProfile,
} from '@contract';

export const PAYOUT_QUEUES = ['open', 'finished'] as const;
export type PayoutQueue = (typeof PAYOUT_QUEUES)[number];

const QUEUE_STATUSES: Record<PayoutQueue, PayoutStatus[]> = {
  open: ['pending', 'claimed'],
  finished: ['paid', 'rejected'],
};
const MAX_OPEN_PAYOUT_COUNT = 10;

export function getLedgerSource(userId: string): PagedSource<LedgerEntry> {
  return {
    path: 'ledger',
    where: [['user_id', '==', userId]],
    orderBy: ['seq', 'desc'],
    isSaved: true,
  };
}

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

export function getOwnCouponsSource(userId: string) {
  return getOwnHistorySource<Coupon>('coupons', 'assigned_to', userId);
}

export function getOwnOpenPayoutsSource(userId: string): ListSource<Payout> {
  return {
    path: 'payouts',
    where: [
      ['user_id', '==', userId],
      ['status', 'in', QUEUE_STATUSES.open],
    ],
    orderBy: ['created_at', 'desc'],
    limit: MAX_OPEN_PAYOUT_COUNT,
  };
}

export function getPayoutSource(payoutId: string): DocumentSource<Payout> {
  return {path: `payouts/${payoutId}`};
}

export function getCouponSource(couponId: string): DocumentSource<Coupon> {
  return {path: `coupons/${couponId}`};
}

/** For admins. Open requests are oldest first, finished ones newest first. */
export function getPayoutQueueSource(queue: PayoutQueue): PagedSource<Payout> {
  return {
    path: 'payouts',
    where: [['status', 'in', QUEUE_STATUSES[queue]]],
    orderBy: ['created_at', queue === 'open' ? 'asc' : 'desc'],
  };
}

/** For admins. */
export function getAllCouponsSource(): PagedSource<Coupon> {
  return {path: 'coupons', orderBy: ['created_at', 'desc']};
}

/** For admins. */
export function getUserByMobileSource(mobile: string): ListSource<UserProfile> {
  return {path: 'users', where: [['mobile', '==', mobile]], limit: 1};
}
