import {
  DAY_MS,
  HOUR_MS,
  isPanApplicationOpen,
  maskSensitiveNumbers,
  MINUTE_MS,
  normalizeLine,
  type PanApplication,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {panApplicationsCollection} from '@server/db/pan.collections';
import {pollDueRecords} from '@server/db/poll-due-records';
import {sanitizePartnerText} from '@server/money/payments/payload';
import {findTransactionPartner} from '@server/money/payments/service-module';
import {requirePartner, runLookup} from '@server/partners/lookup';
import type {PanProgress} from '@server/partners/pan.partner';

import {panService} from './pan.service';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** Older applications are checked on demand only. */
const TRACKING_WINDOW_MS = 90 * DAY_MS;
const RUN_BUDGET_MS = 4 * MINUTE_MS;
const CONCURRENCY = 10;
const MAX_REASON_LENGTH = 300;

/** The agency's text may quote the Aadhaar number, of which only four digits may be stored. */
function sanitizeReason(reason: string): string {
  const masked = maskSensitiveNumbers(normalizeLine(reason));
  return [...masked].slice(0, MAX_REASON_LENGTH).join('');
}

function getProgressChanges(
  {status, ackNo, rejectionReason}: PanProgress,
  now: number,
): Partial<PanApplication> {
  return {
    status,
    checked_at: now,
    rejection_reason:
      status === 'rejected' && rejectionReason
        ? sanitizeReason(rejectionReason)
        : null,
    ...(ackNo && {ack_no: sanitizePartnerText(ackNo)}),
  };
}

/** Stores `progress` (`null` if the agency gave no answer) and schedules the next check. A closed application does not change. */
function recordCheck(
  dependencies: ServerDependencies,
  applicationId: string,
  progress: PanProgress | null,
): Promise<PanApplication> {
  const ref = panApplicationsCollection(dependencies.db).doc(applicationId);
  return commitAtomically(dependencies, async commit => {
    const application = await commit.getExisting(ref);
    if (!isPanApplicationOpen(application)) return application;
    const isTracked =
      isPanApplicationOpen(progress ?? application) &&
      commit.now < application.created_at + TRACKING_WINDOW_MS;
    commit.update(ref, {
      ...(progress && getProgressChanges(progress, commit.now)),
      next_check_at: isTracked ? commit.now + CHECK_INTERVAL_MS : null,
    });
    return commit.getExisting(ref);
  });
}

export async function fetchFeeTransaction(
  {db}: ServerDependencies,
  {id}: PanApplication,
) {
  return fetchExisting(transactionsCollection(db).doc(id));
}

/** Asks the agency about a paid application and stores its answer. */
export async function refreshApplication(
  dependencies: ServerDependencies,
  application: PanApplication,
): Promise<PanApplication> {
  const transaction = await fetchFeeTransaction(dependencies, application);
  const agency = requirePartner(
    findTransactionPartner(dependencies.partners, panService, transaction),
  );
  const progress = await runLookup('pan_query_application', () =>
    agency.queryApplication({
      reference: transaction.reference,
      ackNo: application.ack_no,
      agentId: application.user_id,
    }),
  );
  return recordCheck(dependencies, application.id, progress);
}

/** Refreshes due applications. A failed check is rescheduled too, so it cannot block the queue. */
export function refreshDuePanApplications(
  dependencies: ServerDependencies,
): Promise<void> {
  return pollDueRecords(dependencies.clock, {
    queries: [panApplicationsCollection(dependencies.db)],
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: application =>
      refreshApplication(dependencies, application).catch(() =>
        recordCheck(dependencies, application.id, null),
      ),
    onError: (error, {id}) =>
      logError('pan_check_failed', error, {application_id: id}),
  });
}
