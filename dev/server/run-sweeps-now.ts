import {istDay} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {fetchAll, fetchExisting} from '@server/db/collection';
import {walletsCollection} from '@server/db/money.collections';
import {sweepsCollection} from '@server/db/wallet.collections';
import {SCHEDULED_JOBS} from '@server/jobs';

/** Brings each sweep that has not run today forward to now, and runs it. */
export async function runSweepsNow(
  dependencies: ServerDependencies,
): Promise<void> {
  const {db, clock} = dependencies;
  const now = clock.now();
  for (const {user_id} of await fetchAll(sweepsCollection(db))) {
    const {last_sweep} = await fetchExisting(
      walletsCollection(db).doc(user_id),
    );
    if (!last_sweep || istDay(last_sweep.due_at) !== istDay(now))
      await sweepsCollection(db).doc(user_id).update({next_check_at: now});
  }
  await SCHEDULED_JOBS.runSweeps.run(dependencies);
}
