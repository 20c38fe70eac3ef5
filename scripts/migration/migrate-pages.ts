import type {DocumentReference, Query} from 'firebase-admin/firestore';

import {fetchSnapshotPages} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

import type {MigrationContext} from './migration.types';

const PAGE_SIZE = 200;

/** Passes each document of `query` to `migrateDocument`, which must skip one that is current. Each page is one commit. */
export async function migratePages<Data>(
  {runCommit}: MigrationContext,
  query: Query<Data>,
  migrateDocument: (
    commit: Commit,
    ref: DocumentReference<Data>,
    data: Data,
  ) => void | Promise<void>,
): Promise<void> {
  for await (const snapshots of fetchSnapshotPages(query, PAGE_SIZE)) {
    await runCommit(async commit => {
      const refs = snapshots.map(({ref}) => ref);
      await commit.preload(...refs);
      for (const ref of refs) {
        const data = await commit.get(ref);
        if (data) await migrateDocument(commit, ref, data);
      }
    });
  }
}
