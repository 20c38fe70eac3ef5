import {isPayoutUnclaimed, type Payout} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {claimUtr} from '@server/money/utr';
import {updatePayout} from '@server/money/payouts/settle-payout';

import {assertClaimer, readIsPayoutStopped} from './claim-payout';

/** Gives a queued payout its final status, and deletes the copy of its account. */
export async function closeQueuedPayout(
  commit: Commit,
  payout: Payout,
  changes: Pick<Payout, 'status'> & Partial<Payout>,
): Promise<Payout> {
  await deleteDestination(commit, payout);
  return updatePayout(commit, payout, {
    ...changes,
    transition_count: payout.transition_count + 1,
    decided_at: commit.now,
  });
}

export async function deleteDestination(
  commit: Commit,
  {id}: Payout,
): Promise<void> {
  const ref = payoutDestinationsCollection(commit.db).doc(id);
  await commit.preload(ref);
  commit.delete(ref);
}

export const cancelPayout: Handler<'cancelPayout'> = (context, {payout_id}) =>
  commitAtomically(context, async commit => {
    const payout = await commit.getExisting(
      payoutsCollection(commit.db).doc(payout_id),
    );
    if (payout.user_id !== context.caller.id) throw new Refusal('not_found');
    if (payout.status === 'cancelled') return payout;
    if (payout.decided_at !== null) throw new Refusal('already_decided');
    if (!isPayoutUnclaimed(payout)) throw new Refusal('payout_being_paid');
    return closeQueuedPayout(commit, payout, {status: 'cancelled'});
  });

export const finishPayout: Handler<'finishPayout'> = (context, input) => {
  const {db, caller} = context;
  const {payout_id, client_ref, decision} = input;
  const utr = decision === 'paid' ? input.utr : null;
  const is_already_paid = decision === 'paid' && input.is_already_paid;
  const reason = decision === 'rejected' ? input.reason : null;
  const ref = payoutsCollection(db).doc(payout_id);

  return commitAtomically(context, async commit => {
    const payout = await commit.getExisting(ref);
    if (payout.decision_ref === client_ref)
      return confirmRepeat(payout, {status: decision, utr});
    assertClaimer(caller, payout);
    if (decision === 'paid') {
      const isStopped = await readIsPayoutStopped(commit, payout);
      if (payout.is_blocked || (isStopped && !is_already_paid))
        throw new Refusal('payout_blocked');
    }

    const {user_id, amount_paise} = payout;
    // The claim also stops the agent from quoting this UTR as a deposit.
    if (utr)
      await claimUtr(commit, utr, {ref_type: 'payout', ref_id: payout_id});
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'finishPayout',
      user_id,
      target_id: payout_id,
      reason,
      details: {
        decision,
        amount_paise,
        ...(utr && {utr}),
        ...(is_already_paid && {is_already_paid}),
      },
    });
    return closeQueuedPayout(commit, payout, {
      status: decision,
      utr,
      reason,
      decision_ref: client_ref,
    });
  });
};
