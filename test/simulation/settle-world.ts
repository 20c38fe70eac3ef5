import {DAY_MS, HOUR_MS, isOpenStatus, listReviewResolutions} from '@contract';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {fetchAll} from '@server/db/collection';

import {ignoreExpectedFailure} from './scenarios';

export const MINUTE_JOBS = [
  'requeryTransactions',
  'checkQrTopups',
  'finishDeletions',
];

/** Covers the largest correction, so that a review is never refused for a low balance. */
const CORRECTION_FUNDS_PAISE = 1_000_000;

async function runJobsAfter(world, durationMs) {
  world.clock.advance(durationMs);
  await world.network.runDueEvents();
  for (const jobName of MINUTE_JOBS) await world.runJob(jobName);
}

async function rejectOpenRequests({db, admins, distributor}) {
  const buildRejection = user => ({
    ...buildConfirmation(user),
    decision: 'rejected',
    reason: 'End of the run',
  });
  for (const {id, approver_id} of await fetchAll(
    db.collection('topups').where('status', '==', 'pending'),
  )) {
    const approver = approver_id ? distributor : admins[0];
    await approver.call('approveTopup', {
      ...buildRejection(approver),
      topup_id: id,
    });
  }
  for (const {id, claimed_by} of await fetchAll(
    db.collection('payouts').where('status', 'in', ['pending', 'claimed']),
  )) {
    const admin =
      admins.find(({id: adminId}) => adminId === claimed_by) ?? admins[0];
    await admin.call('claimPayout', {payout_id: id});
    await admin.call('finishPayout', {...buildRejection(admin), payout_id: id});
  }
}

async function correctContradictions({db, admins: [admin]}) {
  for (const transaction of await fetchAll(
    db.collection('transactions').where('in_review', '==', true),
  )) {
    const {id, user_id, status} = transaction;
    if (isOpenStatus(status)) continue;
    // `correct_wallet`, or `keep_wallet` if the correction is zero.
    const [resolution] = listReviewResolutions(transaction);
    const reason = 'Partner record';
    await admin.call('adjustWallet', {
      ...buildConfirmation(admin),
      user_id,
      type: 'credit',
      amount_paise: CORRECTION_FUNDS_PAISE,
      reason,
    });
    await admin.call('resolveReview', {
      pin: admin.pin,
      transaction_id: id,
      expected_status: status,
      resolution,
      reason,
    });
  }
}

/** With the faults stopped, lets the schedule and the back office finish everything. What they cannot finish is left for the invariants. */
export async function settleWorld(world) {
  for (const durationMs of [HOUR_MS, 4 * HOUR_MS, DAY_MS, DAY_MS])
    await runJobsAfter(world, durationMs);
  await ignoreExpectedFailure(rejectOpenRequests(world));
  await ignoreExpectedFailure(correctContradictions(world));
}
