import {
  getShortfallPaise,
  HOUR_MS,
  isAgentStopped,
  isHolderNameAccepted,
  type Payout,
  type User,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

import {readNameStatus} from './holder-name';

/** After this, another admin may take the claim over. It never lapses by itself, since the claimer may have paid. */
const EXCLUSIVE_CLAIM_MS = 2 * HOUR_MS;

/** Refuses unless `payout` is unfinished and claimed by `admin`. */
export function assertClaimer(admin: User, payout: Payout): void {
  if (payout.decided_at !== null) throw new Refusal('already_decided');
  if (payout.claimed_by !== admin.id) throw new Refusal('payout_not_claimed');
}

/** Whether the agent of a queued `payout` is now disabled or on hold, or its holder's name is rejected. */
export async function readIsPayoutStopped(
  commit: Commit,
  {id, user_id}: Payout,
): Promise<boolean> {
  const {db} = commit;
  const agent = await commit.getExisting(usersCollection(db).doc(user_id));
  const destination = await commit.getExisting(
    payoutDestinationsCollection(db).doc(id),
  );
  return (
    isAgentStopped(agent, await readWallet(commit, user_id)) ||
    (await readNameStatus(commit, destination)) === 'rejected'
  );
}

async function readIsBlocked(commit: Commit, payout: Payout): Promise<boolean> {
  const wallet = await readWallet(commit, payout.user_id);
  updateWallet(commit, wallet, {});
  return (
    getShortfallPaise(wallet, 0) > 0 || readIsPayoutStopped(commit, payout)
  );
}

async function isActiveAdmin(commit: Commit, userId: string): Promise<boolean> {
  const user = await commit.get(usersCollection(commit.db).doc(userId));
  return user?.role === 'admin' && user.status === 'active';
}

export const claimPayout: Handler<'claimPayout'> = (
  context,
  {payout_id, is_takeover},
) =>
  commitAtomically(context, async commit => {
    const {db, caller} = context;
    const ref = payoutsCollection(db).doc(payout_id);
    const payout = await commit.getExisting(ref);
    const {user_id, decided_at, claimed_by, claimed_at} = payout;
    if (user_id === caller.id) throw new Refusal('forbidden');
    if (decided_at !== null) throw new Refusal('already_decided');
    if (payout.status === 'sending') throw new Refusal('payout_being_paid');
    if (claimed_by === caller.id) return;

    if (claimed_by !== null && claimed_at !== null) {
      const exclusiveUntil = claimed_at + EXCLUSIVE_CLAIM_MS;
      const isExclusive =
        commit.now < exclusiveUntil &&
        (await isActiveAdmin(commit, claimed_by));
      if (isExclusive || !is_takeover)
        throw new Refusal('payout_claimed', {exclusive_until: exclusiveUntil});
      commit.update(ref, {was_taken_over: true});
    } else {
      // Decided only here: once an admin has seen the account, they may have paid and must be able to record it.
      commit.update(ref, {is_blocked: await readIsBlocked(commit, payout)});
    }
    commit.update(ref, {
      status: 'claimed',
      claimed_by: caller.id,
      claimed_at: commit.now,
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'claimPayout',
      user_id,
      target_id: payout_id,
      details: {
        amount_paise: payout.amount_paise,
        ...(claimed_by && {previous_claimer_id: claimed_by}),
      },
    });
  });

export const releasePayout: Handler<'releasePayout'> = (context, {payout_id}) =>
  commitAtomically(context, async commit => {
    const ref = payoutsCollection(context.db).doc(payout_id);
    const payout = await commit.getExisting(ref);
    assertClaimer(context.caller, payout);
    commit.update(ref, {status: 'pending', claimed_by: null, claimed_at: null});
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'releasePayout',
      user_id: payout.user_id,
      target_id: payout_id,
      details: {amount_paise: payout.amount_paise},
    });
  });

export const getPayoutDestination: Handler<'getPayoutDestination'> = (
  context,
  {payout_id},
) =>
  commitAtomically(context, async commit => {
    const {db, caller} = context;
    const payout = await commit.getExisting(
      payoutsCollection(db).doc(payout_id),
    );
    assertClaimer(caller, payout);
    if (payout.is_blocked || (await readIsPayoutStopped(commit, payout)))
      throw new Refusal('payout_blocked');
    const destination = await commit.getExisting(
      payoutDestinationsCollection(db).doc(payout_id),
    );
    return {
      account_no: destination.account_no,
      holder_name: destination.holder_name,
      is_same_name: isHolderNameAccepted(
        await readNameStatus(commit, destination),
      ),
    };
  });
