import {type duesCalls, type DuesEntry, getDuesPaymentId} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handlers} from '@server/access/handlers';
import type {ServerDependencies} from '@server/core/dependencies';
import {confirmRepeat} from '@server/core/repeated-request';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {duesEntriesCollection} from '@server/db/dues.collections';
import {addDuesEntry, type DuesChange} from '@server/money/dues';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';
import {assertNoDebt} from '@server/money/journal/wallet';

import {undoCollection} from './undo-collection';

/** Records `payment` once. `onRecord` adds to the same commit, and does not run for a repeat. */
function recordPayment(
  dependencies: ServerDependencies,
  payment: DuesChange,
  onRecord: (commit: Commit, entry: DuesEntry) => void | Promise<void>,
): Promise<DuesEntry> {
  return commitAtomically(dependencies, async commit => {
    const existing = await commit.get(
      duesEntriesCollection(commit.db).doc(payment.id),
    );
    if (existing) return confirmRepeat(existing, payment);
    const entry = await addDuesEntry(commit, payment);
    await onRecord(commit, entry);
    return entry;
  });
}

async function postRepayment(
  commit: Commit,
  {id, user_id, lender_id, amount_paise}: DuesEntry,
): Promise<void> {
  await assertNoDebt(commit, user_id);
  await postJournal(commit, {
    refType: 'repayment',
    refId: id,
    legs: [
      createLeg(
        `wallet:${user_id}`,
        `wallet:${lender_id}`,
        amount_paise,
        'repayment',
      ),
    ],
  });
}

function recordCollectionAudit(
  commit: Commit,
  {id, user_id, lender_id, amount_paise}: DuesEntry,
): void {
  recordAudit(commit, {
    actor_id: lender_id,
    action: 'collectDues',
    user_id,
    target_id: id,
    details: {amount_paise},
  });
}

export const duesHandlers: Handlers<typeof duesCalls> = {
  collectDues: (context, {client_ref, user_id, amount_paise}) =>
    recordPayment(
      context,
      {
        id: getDuesPaymentId(context.caller.id, client_ref),
        kind: 'collected',
        lender_id: context.caller.id,
        user_id,
        amount_paise,
      },
      recordCollectionAudit,
    ),

  undoCollection,

  repayDues: (context, {client_ref, lender_id, amount_paise}) =>
    recordPayment(
      context,
      {
        id: getDuesPaymentId(context.caller.id, client_ref),
        kind: 'repaid',
        lender_id,
        user_id: context.caller.id,
        amount_paise,
      },
      postRepayment,
    ),
};
