import {readPanStanding} from '@server/access/agent-pans';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {replaceKycPhotos} from '@server/access/kyc-photos';
import {assertSameEpoch} from '@server/access/sessions';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

export const saveKycPhoto: Handler<'saveKycPhoto'> = (
  context,
  {field, photo_id},
) =>
  commitAtomically(context, async commit => {
    const {caller, db} = context;
    const user = await commit.getExisting(usersCollection(db).doc(caller.id));
    assertSameEpoch(user, caller);
    if (user.kyc_status === 'approved') throw new Refusal('already_decided');
    await replaceKycPhotos(commit, user, {[field]: photo_id ?? null});
  });

export const getPanStanding: Handler<'getPanStanding'> = (context, {user_id}) =>
  commitAtomically(context, async commit => {
    const {caller, db, secrets} = context;
    const user = await commit.getExisting(usersCollection(db).doc(user_id));
    assertManages(caller, user);
    return readPanStanding(commit, secrets, user);
  });
