import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {postLedgerEntry} from '@server/money/ledger';
import {claimUtr} from '@server/money/utr';
import {closeWalletItem} from '@server/money/wallet';

import {assertClaimer} from './claim-payout';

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
    if (payout.decision_ref === client_ref) {
      if (payout.status !== decision || payout.utr !== utr)
        throw new Refusal('reference_reused');
      return payout;
    }
    assertClaimer(caller, payout);

    const {user_id, amount_paise} = payout;
    const source = {ref_type: 'payout', ref_id: payout_id} as const;
    // The claim also stops the agent from quoting this UTR as a deposit.
    if (utr) await claimUtr(commit, utr, source);
    if (decision === 'rejected') {
      await postLedgerEntry(commit, {
        ...source,
        user_id,
        amount_paise,
        type: 'credit',
        reason: 'reversal',
      });
    }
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
      details: {decision, amount_paise},
    });
    return commit.getExisting(ref);
  });
};
