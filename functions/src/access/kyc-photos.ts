import {KYC_PHOTO_FIELDS, type KycPhotoField, type User} from '@contract';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {photosCollection} from '@server/db/photo.collections';

import {attachPhoto} from './photos';

type KycPhotoIds = Partial<Pick<User, KycPhotoField>>;

export const NO_KYC_PHOTOS = {pan_photo_id: null, shop_photo_id: null};

function listPhotoIds(photoIds: KycPhotoIds): string[] {
  return KYC_PHOTO_FIELDS.flatMap(field => photoIds[field] ?? []);
}

/** Stores `changes` in `user`, whom `commit` has read, and deletes each photo that is no longer referenced. */
export async function replaceKycPhotos(
  commit: Commit,
  user: User,
  changes: KycPhotoIds,
): Promise<void> {
  for (const photoId of listPhotoIds(changes))
    await attachPhoto(commit, {
      photoId,
      ownerId: user.id,
      purpose: 'kyc',
      viewerId: null,
    });

  const retainedIds = listPhotoIds({...user, ...changes});
  const unusedRefs = listPhotoIds(user)
    .filter(photoId => !retainedIds.includes(photoId))
    .map(photoId => photosCollection(commit.db).doc(photoId));
  await commit.preload(...unusedRefs);
  for (const ref of unusedRefs) commit.delete(ref);
  commit.update(usersCollection(commit.db).doc(user.id), changes);
}
