import {getPayoutChangePaise} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {payoutsCollection} from '@server/db/wallet.collections';
import {buildDecisionResponse} from '@server/money/payments/partner-response';
import {requeryPayout} from '@server/money/payouts/requery-payouts';
import {settlePayout} from '@server/money/payouts/settle-payout';

export const checkPayout: Handler<'checkPayout'> = async (
  context,
  {payout_id},
) => {
  const {db, caller} = context;
  const payout = await fetchExisting(payoutsCollection(db).doc(payout_id));
  const {user_id, status, reference} = payout;
  if (caller.role !== 'admin') {
    if (user_id !== caller.id) throw new Refusal('not_found');
    return status === 'sending' ? requeryPayout(context, payout) : payout;
  }

  if (reference === null) return payout;
  await commitAtomically(context, async commit =>
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'checkPayout',
      user_id,
      target_id: payout_id,
      details: {reference},
    }),
  );
  return requeryPayout(context, payout, 'admin_query');
};

export const resolvePayoutReview: Handler<'resolvePayoutReview'> = (
  context,
  {payout_id, expected_status, resolution, reason},
) =>
  commitAtomically(context, async commit => {
    const payout = await commit.getExisting(
      payoutsCollection(commit.db).doc(payout_id),
    );
    if (payout.user_id === context.caller.id) throw new Refusal('forbidden');
    if (!payout.in_review || payout.status !== expected_status)
      throw new Refusal('transaction_changed');

    await settlePayout(
      commit,
      payout,
      buildDecisionResponse(payout, resolution, commit.now),
    );
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'resolvePayoutReview',
      user_id: payout.user_id,
      target_id: payout_id,
      reason,
      details: {
        reference: payout.reference,
        resolution,
        wallet_change_paise: getPayoutChangePaise(
          payout,
          resolution === 'mark_success',
        ),
      },
    });
  });
