import type {ListSource} from '@api/sources';
import type {Payout, RiskAlert, Ticket, Transaction} from '@contract';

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

export const OPEN_RISK_ALERTS_SOURCE: ListSource<RiskAlert> = {
  path: 'riskAlerts',
  where: [['status', '==', 'open']],
};
