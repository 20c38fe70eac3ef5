import {CALLS, type DeletionResult} from '@contract';
import type {Handler} from '@server/access/handlers';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {deletionsCollection} from '@server/db/identity.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

import {listBlockers} from './blockers';
import {closeAccountIfSettled} from './close-account';
import {erasePersonalData} from './erase';

export const deleteAccount: Handler<'deleteAccount'> = async (
  context,
  {client_ref},
) => {
  const {db, caller} = context;
  const deletionRef = deletionsCollection(db).doc(caller.id);

  const isClosed = await commitAtomically(context, async commit => {
    const existing = await commit.get(deletionRef);
    if (existing) return existing.stage !== 'closing';
    const [blocker] = await listBlockers(commit, caller);
    if (blocker) throw new Refusal(blocker);

    updateWallet(commit, await readWallet(commit, caller.id), {
      closure: 'closing',
    });
    commit.set(deletionRef, {
      user_id: caller.id,
      client_ref,
      stage: 'closing',
      stage_started_at: commit.now,
    });
    return closeAccountIfSettled(commit, context.secrets, caller.id);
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
