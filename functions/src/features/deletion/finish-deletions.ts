import pMap from 'p-map';

import {MINUTE_MS} from '@contract';
import {logError} from '@server/core/logging';
import {fetchPages} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  type Deletion,
  deletionsCollection,
} from '@server/db/identity.collections';
import {readWallet} from '@server/money/journal/wallet';
import type {EngineDependencies} from '@server/money/payments/service-module';
import {runLookup} from '@server/partners/lookup';

import {finishClosing} from './close-account';
import {erasePersonalData} from './erase';
import {runOutstandingRechecks} from './run-rechecks';

/** Longer than any call that was authorised before the account closed can run. */
const FINAL_ERASURE_DELAY_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 100;
const CONCURRENCY = 5;

/** The outcome is also sent by SMS, because the user may no longer open the app. */
async function advanceClosing(
  dependencies: EngineDependencies,
  userId: string,
): Promise<void> {
  const {
    secrets,
    partners: {sms},
  } = dependencies;
  const wallet = await commitAtomically(dependencies, commit =>
    readWallet(commit, userId),
  );
  if (wallet.open_item_count > 0) return;
  if (!(await runOutstandingRechecks(dependencies, userId))) return;

  const outcome = await commitAtomically(dependencies, commit =>
    finishClosing(commit, secrets, userId),
  );
  if (!outcome) return;
  const {isClosed, mobile} = outcome;
  if (isClosed) await erasePersonalData(dependencies, userId);
  if (sms)
    await runLookup('sms.sendNotice', () =>
      sms.sendNotice({
        mobile,
        purpose: isClosed ? 'account_deleted' : 'deletion_stopped',
      }),
    );
}

async function advanceDeletion(
  dependencies: EngineDependencies,
  {user_id, stage, stage_started_at}: Deletion,
): Promise<void> {
  const {db, clock} = dependencies;
  if (stage === 'closing') {
    await advanceClosing(dependencies, user_id);
  } else if (clock.now() >= stage_started_at + FINAL_ERASURE_DELAY_MS) {
    await erasePersonalData(dependencies, user_id);
    await deletionsCollection(db)
      .doc(user_id)
      .update({stage: 'done', stage_started_at: clock.now()});
  }
}

/** Closes accounts whose payouts are paid, and repeats each erasure once, which completes an interrupted one. */
export async function finishDeletions(
  dependencies: EngineDependencies,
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
