import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

/** The hold is stored on the wallet, whose precondition makes a reserve that is under way see it. */
export const setAgentHold: Handler<'setAgentHold'> = (
  context,
  {user_id, is_on_hold, reason},
) =>
  commitAtomically(context, async commit => {
    const user = await commit.getExisting(
      usersCollection(commit.db).doc(user_id),
    );
    assertManages(context.caller, user);
    if (user.role === 'admin') throw new Refusal('forbidden');

    const wallet = await readWallet(commit, user_id);
    if (wallet.is_on_hold === is_on_hold) return;
    updateWallet(commit, wallet, {is_on_hold});
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'setAgentHold',
      user_id,
      reason,
      details: {is_on_hold},
      previous: {is_on_hold: !is_on_hold},
    });
  });
