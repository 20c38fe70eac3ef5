import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {
  OPEN_PAYOUT_STATUSES,
  type Payout,
  type PayoutStatus,
  type Sweep,
} from '@contract';

export const PAYOUT_QUEUES = ['open', 'review', 'sending', 'finished'] as const;
export type PayoutQueue = (typeof PAYOUT_QUEUES)[number];

const QUEUE_STATUSES: Record<Exclude<PayoutQueue, 'review'>, PayoutStatus[]> = {
  open: ['pending', 'claimed'],
  sending: ['sending'],
  finished: ['paid', 'rejected', 'cancelled', 'failed', 'reversed'],
};
const MAX_OPEN_PAYOUT_COUNT = 10;

export function getOwnOpenPayoutsSource(userId: string): ListSource<Payout> {
  return {
    path: 'payouts',
    where: [
      ['user_id', '==', userId],
      ['status', 'in', OPEN_PAYOUT_STATUSES],
    ],
    orderBy: ['created_at', 'desc'],
    limit: MAX_OPEN_PAYOUT_COUNT,
  };
}

export function getSweepSource(userId: string): DocumentSource<Sweep> {
  return {path: `sweeps/${userId}`, isSaved: true};
}

/** For admins. Finished payouts are newest first, and the others oldest first. */
export function getPayoutQueueSource(queue: PayoutQueue): PagedSource<Payout> {
  return {
    path: 'payouts',
    where: [
      queue === 'review'
        ? ['in_review', '==', true]
        : ['status', 'in', QUEUE_STATUSES[queue]],
    ],
    orderBy: ['created_at', queue === 'finished' ? 'desc' : 'asc'],
  };
}
