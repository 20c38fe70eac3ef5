import {
  DAY_MS,
  HOUR_MS,
  isPanApplicationOpen,
  maskAadhaarNumbers,
  MINUTE_MS,
  normalizeLine,
  type PanApplication,
} from '@contract';
import {processConcurrently} from '@server/core/async';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {fetchAll, fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {panApplicationsCollection} from '@server/db/pan.collections';
import {sanitizePartnerText} from '@server/money/payload';
import {requirePartner, runLookup} from '@server/partners/lookup';
import type {PanProgress} from '@server/partners/pan.partner';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** Older applications are checked on demand only. */
const TRACKING_WINDOW_MS = 90 * DAY_MS;
const MAX_CHECKS_PER_RUN = 2000;
const RUN_BUDGET_MS = 4 * MINUTE_MS;
const CONCURRENCY = 10;
const MAX_REASON_LENGTH = 300;

/** The agency's text may quote the Aadhaar number, of which only four digits may be stored. */
function sanitizeReason(reason: string): string {
  const masked = maskAadhaarNumbers(normalizeLine(reason));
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
  const agency = requirePartner(dependencies.partners.pan);
  const {reference} = await fetchFeeTransaction(dependencies, application);
  const progress = await runLookup('pan_query_application', () =>
    agency.queryApplication({
      reference,
      ackNo: application.ack_no,
      agentId: application.user_id,
    }),
  );
  return recordCheck(dependencies, application.id, progress);
}

/**
 * Refreshes due applications, longest overdue first, within a count and a time
 * budget. A failed check is rescheduled too, so it cannot block the queue.
 */
export async function refreshDuePanApplications(
  dependencies: ServerDependencies,
): Promise<void> {
  const {db, clock} = dependencies;
  const startedAt = clock.now();
  const dueApplications = await fetchAll(
    panApplicationsCollection(db)
      .where('next_check_at', '<=', startedAt)
      .orderBy('next_check_at')
      .limit(MAX_CHECKS_PER_RUN),
  );
  await processConcurrently(dueApplications, CONCURRENCY, async application => {
    if (clock.now() > startedAt + RUN_BUDGET_MS) return;
    await refreshApplication(dependencies, application)
      .catch(() => recordCheck(dependencies, application.id, null))
      .catch(error =>
        logError('pan_check_failed', error, {application_id: application.id}),
      );
  });
}
