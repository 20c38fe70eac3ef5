import type {DocumentData, Query} from 'firebase-admin/firestore';

import {fetchSnapshotPages} from './collection';

const BATCH_SIZE = 400;

export async function deleteDocuments<Data>(query: Query<Data>): Promise<void> {
  for await (const snapshots of fetchSnapshotPages(
    query.select(),
    BATCH_SIZE,
  )) {
    const batch = query.firestore.batch();
    for (const {ref} of snapshots) batch.delete(ref);
    await batch.commit();
  }
}

export async function updateDocuments<Data>(
  query: Query<Data>,
  getChanges: (data: Data) => DocumentData,
): Promise<void> {
  for await (const snapshots of fetchSnapshotPages(query, BATCH_SIZE)) {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) {
      const changes = getChanges(snapshot.data());
      if (Object.keys(changes).length > 0) batch.update(snapshot.ref, changes);
    }
    await batch.commit();
  }
}
