import {getDisplayStatus, HOUR_MS, type Transaction} from '@contract';
import type {Commit} from '@server/db/commit';
import {panApplicationsCollection} from '@server/db/pan.collections';
import type {ServiceModule} from '@server/money/payments/service-module';
import type {PanPartner} from '@server/partners/pan.partner';

const FIRST_CHECK_DELAY_MS = HOUR_MS;

/** Copies the outcome of a PAN transaction to its application, so that the two never disagree. */
async function syncPanApplication(
  commit: Commit,
  transaction: Transaction,
): Promise<void> {
  if (transaction.service !== 'pan') return;
  const ref = panApplicationsCollection(commit.db).doc(transaction.id);
  if (!(await commit.get(ref))) return;
  const isPaid = transaction.status === 'success';
  commit.update(ref, {
    status: isPaid ? 'submitted' : 'rejected',
    ack_no: transaction.payload.ack_no ?? null,
    payment_status: getDisplayStatus(transaction.status),
    payment_failure: transaction.failure?.reason ?? null,
    next_check_at: isPaid ? commit.now + FIRST_CHECK_DELAY_MS : null,
  });
}

export const panService: ServiceModule<PanPartner> = {
  selectPartner: partners => partners.pan,
  listPreloadRefs: (db, id) => [panApplicationsCollection(db).doc(id)],
  onSettled: syncPanApplication,
};
