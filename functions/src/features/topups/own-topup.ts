import type {TopupRequest} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {topupsCollection} from '@server/db/wallet.collections';

import {rejectTopup} from './settle-topup';

export async function fetchOwnTopup(
  {db, caller}: CallContext,
  topupId: string,
): Promise<TopupRequest> {
  const topup = (await topupsCollection(db).doc(topupId).get()).data();
  if (topup?.user_id !== caller.id) throw new Refusal('not_found');
  return topup;
}

export const cancelTopup: Handler<'cancelTopup'> = (context, {topup_id}) =>
  commitAtomically(context, async commit => {
    const topup = await commit.get(topupsCollection(context.db).doc(topup_id));
    if (topup?.user_id !== context.caller.id) throw new Refusal('not_found');
    if (topup.closed_as === 'cancelled') return;
    if (topup.status !== 'pending') throw new Refusal('already_decided');
    await rejectTopup(commit, topup, {closed_as: 'cancelled'});
  });
