import {isPayoutUnclaimed, type Payout} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutAccountsCollection,
  type PayoutDestination,
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {updatePayout} from '@server/money/payouts/settle-payout';

import {closeQueuedPayout, deleteDestination} from './finish-payout';
import {readNameStatus} from './holder-name';
import {
  readPayoutFacts,
  type RoutedPayout,
  routePayout,
  sendRoutedPayout,
} from './route-payout';

/** The account of a payout. Once it has left the queue, that is known only while it is still the agent's saved account. */
async function findDestination(
  commit: Commit,
  payoutId: string,
): Promise<PayoutDestination | undefined> {
  const {db} = commit;
  const payout = await commit.getExisting(payoutsCollection(db).doc(payoutId));
  const destination = await commit.get(
    payoutDestinationsCollection(db).doc(payoutId),
  );
  if (destination) return destination;
  const account = await commit.get(
    payoutAccountsCollection(db).doc(payout.user_id),
  );
  const isSameAccount =
    account?.ifsc === payout.ifsc &&
    account.account_no.endsWith(payout.account_last4);
  return isSameAccount ? account : undefined;
}

export const getPayoutHolder: Handler<'getPayoutHolder'> = (
  context,
  {payout_id},
) =>
  commitAtomically(context, async commit => {
    const destination = await findDestination(commit, payout_id);
    if (!destination) return {holder: null};
    const name_status = await readNameStatus(commit, destination);
    return {holder: {holder_name: destination.holder_name, name_status}};
  });

/**
 * Refunds a queued payout whose holder's name is rejected, or routes one again that waited for
 * the name. Returns `null` if there is nothing to send.
 */
function applyNameStatus(
  context: CallContext,
  {id}: Payout,
): Promise<RoutedPayout | null> {
  const {db, partners} = context;
  return commitAtomically(context, async commit => {
    const payout = await commit.getExisting(payoutsCollection(db).doc(id));
    if (!isPayoutUnclaimed(payout) || payout.queue_reason === 'migrated')
      return null;
    const destination = await commit.getExisting(
      payoutDestinationsCollection(db).doc(id),
    );
    const facts = await readPayoutFacts(partners, commit, destination);
    if (facts.nameStatus === 'rejected') {
      await closeQueuedPayout(commit, payout, {
        status: 'rejected',
        queue_reason: 'name_rejected',
      });
      return null;
    }
    if (payout.queue_reason !== 'name_unconfirmed') return null;
    const route = routePayout(commit, facts, payout.amount_paise);
    if (route.status === 'sending') await deleteDestination(commit, payout);
    return {
      payout: await updatePayout(commit, payout, route),
      agent: facts.agent,
      destination,
    };
  });
}

async function releaseWaitingPayouts(
  context: CallContext,
  userId: string,
): Promise<void> {
  const payouts = await fetchAll(
    payoutsCollection(context.db)
      .where('user_id', '==', userId)
      .where('status', '==', 'pending'),
  );
  for (const payout of payouts) {
    const routed = await applyNameStatus(context, payout);
    if (routed) await sendRoutedPayout(context, routed);
  }
}

export const decidePayoutName: Handler<'decidePayoutName'> = async (
  context,
  {payout_id, decision, expected_status},
) => {
  const {db, caller} = context;
  const userId = await commitAtomically(context, async commit => {
    const destination = await findDestination(commit, payout_id);
    if (!destination) throw new Refusal('not_found');
    const {user_id, holder_name} = destination;
    if (user_id === caller.id) throw new Refusal('forbidden');
    const status = await readNameStatus(commit, destination);
    if (status === decision) return user_id;
    if (status !== expected_status) throw new Refusal('already_decided');

    const agent = await commit.getExisting(usersCollection(db).doc(user_id));
    const accountRef = payoutAccountsCollection(db).doc(user_id);
    const {name_decisions} = await commit.getExisting(accountRef);
    commit.update(accountRef, {
      name_decisions: [
        ...name_decisions,
        {holder_name, agent_name: agent.name, decision},
      ],
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'decidePayoutName',
      user_id,
      target_id: payout_id,
      details: {decision},
    });
    return user_id;
  });
  await releaseWaitingPayouts(context, userId);
};
