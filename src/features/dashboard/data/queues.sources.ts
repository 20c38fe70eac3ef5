import type {ListSource} from '@api/sources';
import type {Payout, Ticket, Transaction} from '@contract';

export const OPEN_REVIEWS_SOURCE: ListSource<Transaction> = {
  path: 'transactions',
  where: [['in_review', '==', true]],
};

export const UNPAID_PAYOUTS_SOURCE: ListSource<Payout> = {
  path: 'payouts',
  where: [['status', 'in', ['pending', 'claimed']]],
};

export const STUCK_PAYOUTS_SOURCE: ListSource<Payout> = {
  path: 'payouts',
  where: [['in_review', '==', true]],
};

export const OPEN_TICKETS_SOURCE: ListSource<Ticket> = {
  path: 'tickets',
  where: [['status', '==', 'open']],
};
