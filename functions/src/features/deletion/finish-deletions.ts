import pMap from 'p-map';

import {MINUTE_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {fetchPages} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  type Deletion,
  deletionsCollection,
} from '@server/db/identity.collections';

import {closeAccountIfSettled} from './close-account';
import {erasePersonalData} from './erase';

/** Longer than any call that was authorised before the account closed can run. */
const FINAL_ERASURE_DELAY_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 100;
const CONCURRENCY = 5;

async function advanceDeletion(
  dependencies: ServerDependencies,
  {user_id, stage, stage_started_at}: Deletion,
): Promise<void> {
  const {db, clock} = dependencies;
  if (stage === 'closing') {
    const isClosed = await commitAtomically(dependencies, commit =>
      closeAccountIfSettled(commit, dependencies.secrets, user_id),
    );
    if (isClosed) await erasePersonalData(dependencies, user_id);
  } else if (clock.now() >= stage_started_at + FINAL_ERASURE_DELAY_MS) {
    await erasePersonalData(dependencies, user_id);
    await deletionsCollection(db)
      .doc(user_id)
      .update({stage: 'done', stage_started_at: clock.now()});
  }
}

/** Closes accounts whose payouts are paid, and repeats each erasure once, which completes an interrupted one. */
export async function finishDeletions(
  dependencies: ServerDependencies,
): Promise<void> {
  const unfinishedQuery = deletionsCollection(dependencies.db).where(
    'stage',
    'in',
    ['closing', 'erasing'],
  );
  for await (const deletions of fetchPages(unfinishedQuery, PAGE_SIZE)) {
    await pMap(
      deletions,
      deletion =>
        advanceDeletion(dependencies, deletion).catch(error =>
          logError('deletion_failed', error, {user_id: deletion.user_id}),
        ),
      {concurrency: CONCURRENCY},
    );
  }
}
