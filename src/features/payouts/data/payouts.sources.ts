import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {Payout, PayoutStatus} from '@contract';

export const PAYOUT_QUEUES = ['open', 'finished'] as const;
export type PayoutQueue = (typeof PAYOUT_QUEUES)[number];

const QUEUE_STATUSES: Record<PayoutQueue, PayoutStatus[]> = {
  open: ['pending', 'claimed'],
  finished: ['paid', 'rejected'],
};
const MAX_OPEN_PAYOUT_COUNT = 10;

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

/** For admins. Open requests are oldest first, finished ones newest first. */
export function getPayoutQueueSource(queue: PayoutQueue): PagedSource<Payout> {
  return {
    path: 'payouts',
    where: [['status', 'in', QUEUE_STATUSES[queue]]],
    orderBy: ['created_at', queue === 'open' ? 'asc' : 'desc'],
  };
}
