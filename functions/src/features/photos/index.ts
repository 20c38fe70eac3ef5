import {
  canOverrule,
  DAY_MS,
  istDay,
  type photosCalls,
  type User,
} from '@contract';
import type {CallContext, Handlers} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  type Photo,
  photoQuotasCollection,
  photosCollection,
} from '@server/db/photo.collections';

const AGENT_DAILY_UPLOAD_LIMIT = 20;
const ADMIN_DAILY_UPLOAD_LIMIT = 200;

async function consumeUploadQuota(commit: Commit, user: User): Promise<void> {
  const limit =
    user.role === 'admin' ? ADMIN_DAILY_UPLOAD_LIMIT : AGENT_DAILY_UPLOAD_LIMIT;
  const ref = photoQuotasCollection(commit.db).doc(
    `${user.id}_${istDay(commit.now)}`,
  );
  const uploadCount = (await commit.get(ref))?.upload_count ?? 0;
  if (uploadCount >= limit) throw new Refusal('photo_quota', {limit});
  commit.set(ref, {
    upload_count: uploadCount + 1,
    delete_at: new Date(commit.now + DAY_MS),
  });
}

/** A KYC's approver is looked up on each request, because a retailer can move to another distributor. */
async function canViewPhoto(
  {db, caller}: CallContext,
  photo: Photo,
): Promise<boolean> {
  if (caller.role === 'admin' || photo.user_id === caller.id) return true;
  // Anyone else sees a slip or KYC photo only as a distributor.
  if (photo.purpose !== 'ticket' && caller.kyc_status !== 'approved')
    return false;
  if (photo.purpose !== 'kyc') return photo.viewer_ids.includes(caller.id);
  const owner = await fetchExisting(usersCollection(db).doc(photo.user_id));
  return (
    owner.parent_id === caller.id &&
    canOverrule(caller.role, owner.kyc_decided_by_role)
  );
}

export const photosHandlers: Handlers<typeof photosCalls> = {
  async uploadPhoto(context, {purpose, photo: base64}) {
    const {db, secrets, caller} = context;
    const id = computeKeyedHash(secrets, 'photo-id', [
      caller.id,
      purpose,
      base64,
    ]);
    const ref = photosCollection(db).doc(id);
    await commitAtomically(context, async commit => {
      if (await commit.get(ref)) return;
      await consumeUploadQuota(commit, caller);
      commit.set(ref, {
        id,
        user_id: caller.id,
        purpose,
        base64,
        viewer_ids: [],
        created_at: commit.now,
        delete_at: new Date(commit.now + DAY_MS),
      });
    });
    return {id};
  },

  async getPhoto(context, {photo_id}) {
    const photo = (
      await photosCollection(context.db).doc(photo_id).get()
    ).data();
    if (!photo || !(await canViewPhoto(context, photo)))
      throw new Refusal('not_found');
    return {base64: photo.base64};
  },
};
