import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

/** Writes one other active admin's document, so that deleting or disabling them concurrently conflicts with `commit`. */
export async function retainOtherAdmin(
  commit: Commit,
  adminId: string,
): Promise<void> {
  const users = usersCollection(commit.db);
  const admins = await fetchAll(
    users.where('role', '==', 'admin').where('status', '==', 'active'),
  );
  for (const {id} of admins.filter(admin => admin.id !== adminId)) {
    const {status} = await commit.getExisting(users.doc(id));
    if (status === 'active') return commit.update(users.doc(id), {});
  }
  throw new Refusal('last_admin');
}
