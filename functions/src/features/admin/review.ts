import {
  getDisplayStatus,
  getResolutionChangePaise,
  isOpenStatus,
  listReviewResolutions,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {buildDecisionResponse} from '@server/money/payments/partner-response';
import {queryPartner} from '@server/money/payments/requery';
import {
  callPartnerAndSettle,
  settleTransaction,
} from '@server/money/payments/settle';

export const resolveReview: Handler<'resolveReview'> = (context, input) =>
  commitAtomically(context, async commit => {
    const {transaction_id, expected_status, resolution, reason} = input;
    const ref = transactionsCollection(commit.db).doc(transaction_id);
    const transaction = await commit.getExisting(ref);
    if (
      transaction.status !== expected_status ||
      !listReviewResolutions(transaction).includes(resolution)
    ) {
      throw new Refusal('transaction_changed');
    }

    const settled = await settleTransaction(
      context,
      commit,
      transaction,
      buildDecisionResponse(transaction, resolution, commit.now),
    );
    // Until a transaction succeeds, its `withheld_paise` is an estimate.
    const {withheld_paise} =
      settled.status === 'success' ? settled : transaction;
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'resolveReview',
      user_id: transaction.user_id,
      target_id: transaction_id,
      reason,
      details: {
        reference: transaction.reference,
        resolution,
        transaction_status: getDisplayStatus(settled.status),
        wallet_change_paise: getResolutionChangePaise(
          {...transaction, withheld_paise},
          resolution,
        ),
      },
      previous: {transaction_status: getDisplayStatus(transaction.status)},
    });
  });

export const requeryAsAdmin: Handler<'requeryTransaction'> = async (
  context,
  {transaction_id},
) => {
  const ref = transactionsCollection(context.db).doc(transaction_id);
  const transaction = await fetchExisting(ref);
  await commitAtomically(context, async commit =>
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'requeryTransaction',
      user_id: transaction.user_id,
      target_id: transaction_id,
      details: {reference: transaction.reference},
    }),
  );
  let isAnswered = false;
  const current = await callPartnerAndSettle(
    context,
    transaction,
    'admin_query',
    async deadline => {
      const outcome = await queryPartner(context, transaction, deadline);
      isAnswered =
        outcome.status !== 'pending' && outcome.status !== 'partner_missing';
      return outcome;
    },
  );
  return {
    transaction: current,
    is_answered: isAnswered && !isOpenStatus(current.status),
  };
};
