import {
  getMinPayoutPaise,
  getPayoutId,
  getSpendablePaise,
  type Payout,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutAccountsCollection,
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {
  assertNoDebt,
  assertNotOnHold,
  getWalletPath,
  openWalletItem,
} from '@server/money/journal/wallet';
import {postPayoutChange} from '@server/money/payouts/payout-legs';
import {assertBankNotMerged} from '@server/partners/bank-accounts';
import type {Partners} from '@server/partners/partners';

import {findQueueReason, type PayoutFacts} from './instant-rule';
import {maskAccount, readPayoutAccount} from './payout-account';
import {
  readPayoutFacts,
  type RoutedPayout,
  routePayout,
  sendRoutedPayout,
} from './route-payout';

function assertPayoutAllowed(
  {agent, wallet, nameStatus}: PayoutFacts,
  amountPaise: number,
): void {
  if (agent.status !== 'active') throw new Refusal('account_disabled');
  assertNotOnHold(wallet);
  if (nameStatus === 'rejected') throw new Refusal('payout_account_rejected');
  if (amountPaise < getMinPayoutPaise(getSpendablePaise(wallet)))
    throw new Refusal('payout_below_minimum');
}

/** Debits the wallet and creates the payout, for an agent's request or for their sweep. */
export async function createPayout(
  partners: Partners,
  commit: Commit,
  order: Pick<Payout, 'id' | 'user_id' | 'amount_paise' | 'is_sweep'>,
): Promise<RoutedPayout> {
  const {id, user_id, amount_paise} = order;
  await assertNoDebt(commit, user_id);
  const {name_decisions, ...destination} = await readPayoutAccount(
    commit,
    user_id,
  );
  const facts = await readPayoutFacts(partners, commit, destination);
  assertPayoutAllowed(facts, amount_paise);
  assertBankNotMerged(destination.ifsc);

  const payout: Payout = {
    ...order,
    ...maskAccount(destination),
    ...routePayout(commit, facts, amount_paise),
    transition_count: 0,
    provider_ref: null,
    failure: null,
    in_review: false,
    review_reason: null,
    claimed_by: null,
    claimed_at: null,
    was_taken_over: false,
    is_blocked: false,
    utr: null,
    reason: null,
    decision_ref: null,
    created_at: commit.now,
    decided_at: null,
  };
  await openWalletItem(commit, user_id);
  await postPayoutChange(commit, null, payout);
  commit.set(payoutsCollection(commit.db).doc(id), payout);
  if (payout.status === 'pending')
    commit.set(payoutDestinationsCollection(commit.db).doc(id), destination);
  return {payout, agent: facts.agent, destination};
}

export const requestPayout: Handler<'requestPayout'> = async (
  context,
  {client_ref, amount_paise},
) => {
  const {db, caller, partners} = context;
  const ref = payoutsCollection(db).doc(getPayoutId(caller.id, client_ref));
  const order = {id: ref.id, user_id: caller.id, amount_paise, is_sweep: false};

  const {payout, routed} = await commitAtomically(context, async commit => {
    await commit.preload(
      ref,
      payoutAccountsCollection(db).doc(caller.id),
      usersCollection(db).doc(caller.id),
      getWalletPath(db, caller.id),
    );
    const existing = await commit.get(ref);
    if (existing) return {payout: existing, routed: null};
    const created = await createPayout(partners, commit, order);
    return {payout: created.payout, routed: created};
  });
  return routed
    ? sendRoutedPayout(context, routed)
    : confirmRepeat(payout, {amount_paise});
};

export const getPayoutTerms: Handler<'getPayoutTerms'> = context =>
  commitAtomically(context, async commit => {
    const account = await readPayoutAccount(commit, context.caller.id);
    const facts = await readPayoutFacts(context.partners, commit, account);
    return {
      queue_reason: findQueueReason(facts, 0),
      instant_left_paise: facts.instantLeftPaise,
      requires_whole_rupees: facts.requiresWholeRupees,
    };
  });
