import {CALLS, type DeletionResult, type User} from '@contract';
import {retainOtherAdmin} from '@server/access/admins';
import {closeAccount} from '@server/access/close-account';
import type {Handler} from '@server/access/handlers';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {deletionsCollection} from '@server/db/identity.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

import {listBlockers} from './blockers';
import {erasePersonalData} from './erase';
import {runOutstandingRechecks} from './run-rechecks';

async function assertNoBlocker(commit: Commit, user: User): Promise<void> {
  const [blocker] = await listBlockers(commit, user);
  if (blocker) throw new Refusal(blocker);
}

export const deleteAccount: Handler<'deleteAccount'> = async (
  context,
  {client_ref},
) => {
  const {db, caller, secrets} = context;
  const deletionRef = deletionsCollection(db).doc(caller.id);
  const userRef = usersCollection(db).doc(caller.id);
  // No partner is asked about an account that is blocked anyway.
  await commitAtomically(context, async commit => {
    if (!(await commit.get(deletionRef))) await assertNoBlocker(commit, caller);
  });
  const isRechecked = await runOutstandingRechecks(context, caller.id);

  const isClosed = await commitAtomically(context, async commit => {
    const existing = await commit.get(deletionRef);
    if (existing) return existing.stage !== 'closing';
    const user = await commit.getExisting(userRef);
    await assertNoBlocker(commit, user);
    if (!isRechecked) throw new Refusal('partner_unreachable');
    if (user.role === 'admin') await retainOtherAdmin(commit, user.id);

    commit.update(userRef, {deletion_blocker: null});
    commit.set(deletionRef, {
      user_id: user.id,
      client_ref,
      stage: 'closing',
      stage_started_at: commit.now,
    });
    const wallet = await readWallet(commit, user.id);
    const hasOpenPayout = wallet.open_item_count > 0;
    if (hasOpenPayout) updateWallet(commit, wallet, {closure: 'closing'});
    else await closeAccount(commit, secrets, user);
    return !hasOpenPayout;
  });

  if (isClosed) await erasePersonalData(context, caller.id);
  return {status: isClosed ? 'deleted' : 'closing'};
};

/** The result for a repeat of the call that deleted the account, which can no longer be authorised. */
export async function findRepeatedDeletion(
  {db}: ServerDependencies,
  userId: string,
  data: unknown,
): Promise<DeletionResult | null> {
  const deletion = (await deletionsCollection(db).doc(userId).get()).data();
  const clientRef = CALLS.deleteAccount.input.safeParse(data).data?.client_ref;
  const isRepeat =
    deletion &&
    deletion.stage !== 'closing' &&
    deletion.client_ref === clientRef;
  return isRepeat ? {status: 'deleted'} : null;
}
