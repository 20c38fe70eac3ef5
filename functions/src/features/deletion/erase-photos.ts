import pMap from 'p-map';

import type {ServerDependencies} from '@server/core/dependencies';
import {commitAtomically} from '@server/db/commit-atomically';
import {photosCollection} from '@server/db/photo.collections';

const CONCURRENCY = 5;

/**
 * Deletes the photos that the user uploaded, or was sent in a ticket. An admin's photo is
 * one document however many agents were sent it, so it stays while another agent has it.
 */
export async function erasePhotos(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const photos = photosCollection(dependencies.db);
  const [uploaded, received] = await Promise.all([
    photos.where('user_id', '==', userId).select().get(),
    photos
      .where('viewer_ids', 'array-contains', userId)
      .where('purpose', '==', 'ticket')
      .select()
      .get(),
  ]);

  const erasePhoto = ({id}: {id: string}) =>
    commitAtomically(dependencies, async commit => {
      const ref = photos.doc(id);
      const photo = await commit.get(ref);
      if (!photo) return;
      const viewer_ids = photo.viewer_ids.filter(
        viewerId => viewerId !== userId,
      );
      if (photo.purpose === 'ticket' && viewer_ids.length > 0)
        commit.update(ref, {viewer_ids});
      else commit.delete(ref);
    });
  await pMap([...uploaded.docs, ...received.docs], erasePhoto, {
    concurrency: CONCURRENCY,
  });
}
