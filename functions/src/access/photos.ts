import type {PhotoPurpose} from '@contract';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {photosCollection} from '@server/db/photo.collections';

interface PhotoAttachment {
  photoId: string;
  /** The caller, who must have uploaded the photo for `purpose`. */
  ownerId: string;
  purpose: PhotoPurpose;
  /** One more user who may fetch it. Admins always may. */
  viewerId: string | null;
}

/** Call in the commit that stores `photoId` in a record. It cancels the photo's TTL and grants the viewer. */
export async function attachPhoto(
  commit: Commit,
  {photoId, ownerId, purpose, viewerId}: PhotoAttachment,
): Promise<void> {
  const ref = photosCollection(commit.db).doc(photoId);
  const photo = await commit.get(ref);
  if (photo?.user_id !== ownerId || photo.purpose !== purpose)
    throw new Refusal('photo_missing');

  const viewerIds = new Set(photo.viewer_ids);
  if (viewerId) viewerIds.add(viewerId);
  commit.update(ref, {viewer_ids: [...viewerIds], delete_at: null});
}
