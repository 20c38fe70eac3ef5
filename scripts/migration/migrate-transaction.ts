import {type DocumentReference, FieldValue} from 'firebase-admin/firestore';

import {isOpenStatus, type Transaction} from '@contract';
import {adjustmentsCollection} from '@server/db/admin.collections';
import type {Commit} from '@server/db/commit';
import {ledgerCollection} from '@server/db/money.collections';
import {updateAllowance} from '@server/money/payments/allowance';
import {getNextRecheckTime} from '@server/money/payments/check-schedule';
import {updateDailyTotals} from '@server/money/payments/daily-totals';
import {SERVICE_MODULES} from '@server/services';

import {migrateCash} from './migrate-cash';

/**
 * Format 1 corrected a wallet by an adjustment, and left the false status. The record takes
 * its true status and that ledger row, and nothing is posted.
 */
async function applyCorrection(
  commit: Commit,
  ref: DocumentReference<Transaction>,
): Promise<void> {
  const {db} = commit;
  const previous = await commit.getExisting(ref);
  const adjustment = await commit.getExisting(
    adjustmentsCollection(db).doc(`review_${previous.id}`),
  );
  const rowRef = ledgerCollection(db).doc(
    [previous.user_id, adjustment.id, 'adjustment', adjustment.type].join('_'),
  );
  await commit.preload(rowRef);
  commit.update(rowRef, {
    ref_type: 'transaction',
    ref_id: previous.id,
    service: previous.service,
  });

  const isSuccess = previous.status !== 'success';
  commit.update(ref, {
    status: isSuccess ? 'success' : 'reversed',
    failure: isSuccess ? null : {reason: 'declined', code: null},
    settled_at: adjustment.at,
    updated_at: commit.now,
  });
  const next = await commit.getExisting(ref);
  await updateAllowance(commit, previous, next);
  updateDailyTotals(commit, previous, next);
  await SERVICE_MODULES[next.service].onSettled?.(commit, next);
}

export async function migrateTransaction(
  commit: Commit,
  ref: DocumentReference<Transaction>,
  stored: Transaction,
): Promise<void> {
  if (!('is_corrected' in stored)) return;
  const {status, settled_at, next_check_at, review_reason} = stored;
  // An admin has already seen the partner's answer to a record that was contradicted.
  const lacksRecheck =
    settled_at !== null &&
    next_check_at === null &&
    (review_reason ?? 'no_answer') === 'no_answer';
  commit.update(ref as DocumentReference, {
    is_corrected: FieldValue.delete(),
    partner_id: null,
    transition_count: isOpenStatus(status) ? 0 : 1,
    next_check_at: lacksRecheck
      ? getNextRecheckTime(stored, settled_at, commit.now)
      : next_check_at,
  });
  if (stored.is_corrected) await applyCorrection(commit, ref);
  await migrateCash(commit, ref);
}
