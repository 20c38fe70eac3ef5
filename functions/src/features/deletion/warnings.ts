import {
  DELETION_WARNINGS,
  type DeletionWarning,
  getCashState,
  getCouponStatus,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {countDocuments, fetchAll} from '@server/db/collection';
import {panApplicationsCollection} from '@server/db/pan.collections';
import {
  couponsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {fetchUnfinishedTransactions} from '@server/money/cash/unfinished-transactions';

import {fetchScheduledRecords} from './run-rechecks';
import {mayOweCustomer} from './unfinished-cash';

export async function listWarnings(
  {db, clock}: ServerDependencies,
  userId: string,
): Promise<DeletionWarning[]> {
  const [transactions, applicationCount, payouts, coupons] = await Promise.all([
    fetchUnfinishedTransactions(db, userId),
    countDocuments(
      panApplicationsCollection(db)
        .where('user_id', '==', userId)
        .where('status', 'in', ['submitted', 'processing']),
    ),
    fetchScheduledRecords(payoutsCollection(db), userId),
    fetchAll(
      couponsCollection(db)
        .where('assigned_to', '==', userId)
        .where('status', '==', 'active'),
    ),
  ]);
  const hasWarning: Record<DeletionWarning, boolean> = {
    cash_unsettled: transactions.some(
      transaction =>
        getCashState(transaction) !== 'pending' && !mayOweCustomer(transaction),
    ),
    pan_in_progress: applicationCount > 0,
    payout_recent: payouts.some(({status}) => status === 'paid'),
    coupon_unused: coupons.some(
      coupon => getCouponStatus(coupon, clock.now()) === 'active',
    ),
  };
  return DELETION_WARNINGS.filter(warning => hasWarning[warning]);
}
