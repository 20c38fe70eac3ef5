import {MINUTE_MS, SECOND_MS, type TopupRequest} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {commitAtomically} from '@server/db/commit-atomically';
import {pollDueRecords} from '@server/db/poll-due-records';
import {topupsCollection} from '@server/db/wallet.collections';
import {requirePartner, runLookup} from '@server/partners/lookup';
import type {UpiPayment} from '@server/partners/upi-collection.partner';

import {applyPayment} from './apply-payment';
import {raiseQrAlert} from './qr-alerts';
import {getNextCheckTime} from './qr-schedule';
import {rejectTopup, updateTopup} from './settle-topup';

const RUN_BUDGET_MS = 50 * SECOND_MS;
const CONCURRENCY = 25;

function fetchPayment(
  {partners}: ServerDependencies,
  reference: string,
): Promise<UpiPayment | null> {
  const partner = requirePartner(partners.upiCollection);
  return runLookup('upiCollection.findPayment', () =>
    partner.findPayment(reference),
  );
}

/** Credits a QR request that the partner reports as paid, and closes an unpaid one that has expired. */
export async function checkQrTopup(
  dependencies: ServerDependencies,
  request: TopupRequest,
): Promise<TopupRequest> {
  const {id, qr} = request;
  if (!qr || qr.is_paid) return request;
  const queriedAt = dependencies.clock.now();
  const payment = qr.is_tracked
    ? await fetchPayment(dependencies, qr.reference)
    : null;

  return commitAtomically(dependencies, async commit => {
    const stored = await commit.getExisting(
      topupsCollection(commit.db).doc(id),
    );
    if (stored.qr?.is_paid) return stored;
    if (payment) {
      const paid = updateTopup(commit, stored, {
        qr: {...qr, is_paid: true},
        next_check_at: null,
      });
      return applyPayment(commit, paid, payment);
    }
    const topup = updateTopup(commit, stored, {
      next_check_at: getNextCheckTime(qr, queriedAt),
    });
    const isLastCheck =
      stored.next_check_at !== null && topup.next_check_at === null;
    if (isLastCheck && qr.is_tracked && topup.status === 'approved')
      await raiseQrAlert(commit, 'qr_unpaid', topup, null);
    if (topup.status === 'pending' && queriedAt >= qr.expires_at)
      return rejectTopup(commit, topup, {closed_as: 'expired'});
    return topup;
  });
}

/** A request that a concurrent check has taken off the queue stays off it. */
function postponeCheck(
  dependencies: ServerDependencies,
  topupId: string,
): Promise<void> {
  return commitAtomically(dependencies, async commit => {
    const topup = await commit.getExisting(
      topupsCollection(commit.db).doc(topupId),
    );
    if (topup.next_check_at !== null)
      updateTopup(commit, topup, {next_check_at: commit.now + MINUTE_MS});
  });
}

/** Checks due QR requests, longest overdue first. One that fails stays as it is and moves to the back of the queue. */
export function checkDueQrTopups(
  dependencies: ServerDependencies,
): Promise<void> {
  return pollDueRecords(dependencies.clock, {
    queries: [topupsCollection(dependencies.db)],
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: topup =>
      checkQrTopup(dependencies, topup).catch(async error => {
        await postponeCheck(dependencies, topup.id);
        throw error;
      }),
    onError: (error, {id}) =>
      logError('qr_check_failed', error, {topup_id: id}),
  });
}
