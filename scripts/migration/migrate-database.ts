import type {Firestore} from 'firebase-admin/firestore';
import pMap from 'p-map';

import type {Clock} from '@server/core/dependencies';
import {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {walletsCollection} from '@server/db/money.collections';
import {FORMAT_VERSION} from '@server/money/journal/wallet';

import {migrateSharedRecords} from './migrate-shared-records';
import {migrateWallet} from './migrate-wallet';
import type {MigrationContext} from './migration.types';

const CONCURRENCY = 8;

interface MigrationOptions {
  db: Firestore;
  clock: Clock;
  isDryRun: boolean;
  log(line: string): void;
}

/** Takes a database to the current format. It can be interrupted and repeated. */
export async function migrateDatabase({
  db,
  clock,
  isDryRun,
  log,
}: MigrationOptions): Promise<void> {
  const {docs} = await walletsCollection(db).select('format_version').get();
  const userIds = docs
    .filter(wallet => wallet.get('format_version') !== FORMAT_VERSION)
    .map(({id}) => id);
  if (userIds.length === 0)
    return log(`The database is already in format ${FORMAT_VERSION}.`);

  const context: MigrationContext = {
    db,
    log,
    runCommit: build =>
      isDryRun
        ? build(new Commit(db, clock.now()))
        : commitAtomically({db, clock}, build),
  };
  // First, because each wallet is in use again as soon as it is migrated.
  log('Migrating bank references, bill claims and books checks');
  await migrateSharedRecords(context);

  let doneCount = 0;
  await pMap(
    userIds,
    async userId => {
      await migrateWallet(context, userId);
      doneCount += 1;
      log(`Wallet ${doneCount} of ${userIds.length}`);
    },
    {concurrency: CONCURRENCY, stopOnError: false},
  );
  log(
    isDryRun
      ? 'This was a dry run: nothing was written.'
      : `The database is now in format ${FORMAT_VERSION}.`,
  );
}
