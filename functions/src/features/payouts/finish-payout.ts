import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {claimUtr} from '@server/money/utr';
import {closeWalletItem} from '@server/money/journal/wallet';

import {assertClaimer} from './claim-payout';
import {postPayoutChange} from './payout-legs';

export const finishPayout: Handler<'finishPayout'> = (context, input) => {
  const {db, caller} = context;
  const {payout_id, client_ref, decision} = input;
  const utr = decision === 'paid' ? input.utr : null;
  const reason = decision === 'rejected' ? input.reason : null;
  const ref = payoutsCollection(db).doc(payout_id);
  const destinationRef = payoutDestinationsCollection(db).doc(payout_id);

  return commitAtomically(context, async commit => {
    await commit.preload(ref, destinationRef);
    const payout = await commit.getExisting(ref);
    if (payout.decision_ref === client_ref)
      return confirmRepeat(payout, {status: decision, utr});
    assertClaimer(caller, payout);
    if (decision === 'paid' && payout.is_blocked)
      throw new Refusal('payout_blocked');

    const {user_id, amount_paise} = payout;
    // The claim also stops the agent from quoting this UTR as a deposit.
    if (utr)
      await claimUtr(commit, utr, {ref_type: 'payout', ref_id: payout_id});
    await postPayoutChange(commit, payout, {...payout, status: decision});
    await closeWalletItem(commit, user_id);
    commit.delete(destinationRef);
    commit.update(ref, {
      status: decision,
      utr,
      reason,
      decision_ref: client_ref,
      decided_at: commit.now,
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'finishPayout',
      user_id,
      target_id: payout_id,
      reason,
      details: {decision, amount_paise, ...(utr && {utr})},
    });
    return commit.getExisting(ref);
  });
};
