import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {
  addDays,
  type EarningsTotals,
  getEarningsTotalsId,
  type UserProfile,
} from '@contract';

/** A retailer is inactive after this many whole days without a successful transaction. */
export const INACTIVE_DAY_COUNT = 3;

export const RETAILER_ALERTS = ['lowBalance', 'inactive'] as const;
export type RetailerAlert = (typeof RETAILER_ALERTS)[number];

/** The distributor's active, approved retailers to whom `alert` applies, most recently active first. */
export function getRetailerAlertSource(
  distributorId: string,
  alert: RetailerAlert,
  today: string,
): PagedSource<UserProfile> {
  return {
    path: 'users',
    where: [
      ['parent_id', '==', distributorId],
      ['status', '==', 'active'],
      ['kyc_status', '==', 'approved'],
      alert === 'lowBalance'
        ? ['balance_level', '==', 'low']
        : ['last_active_day', '<', addDays(today, -INACTIVE_DAY_COUNT)],
    ],
    orderBy: ['last_active_day', 'desc'],
  };
}

/** `period` is an IST day or month. */
export function getEarningsTotalsSource(
  distributorId: string,
  period: string,
): DocumentSource<EarningsTotals> {
  return {
    path: `earningsTotals/${getEarningsTotalsId(distributorId, period)}`,
    isSaved: true,
  };
}
