import {getDailyTotalsId, istDay, type WalletMovements} from '@contract';
import {fetchSnapshotPages} from '@server/db/collection';
import {
  dayBooksCollection,
  ledgerCollection,
  walletsCollection,
} from '@server/db/money.collections';
import {
  getSignedPaise,
  getWalletMovement,
} from '@server/money/journal/day-movements';
import {FORMAT_VERSION} from '@server/money/journal/wallet';

import type {MigrationContext} from './migration.types';

const LEDGER_PAGE_SIZE = 1000;

/** Sums a user's ledger by day for Day close. It sets each sum, so it can repeat. */
export async function migrateDayMovements(
  {db, runCommit}: MigrationContext,
  userId: string,
): Promise<void> {
  const movementsByDay: Record<string, WalletMovements> = {};
  const query = ledgerCollection(db).where('user_id', '==', userId);
  for await (const snapshots of fetchSnapshotPages(query, LEDGER_PAGE_SIZE)) {
    for (const row of snapshots.map(snapshot => snapshot.data())) {
      const movements = (movementsByDay[istDay(row.at)] ??= {});
      const movement = getWalletMovement(row);
      movements[movement] = (movements[movement] ?? 0) + getSignedPaise(row);
    }
  }

  const walletRef = walletsCollection(db).doc(userId);
  const getDayBookRef = (day: string) =>
    dayBooksCollection(db).doc(getDailyTotalsId(userId, day));
  await runCommit(async commit => {
    await commit.preload(
      walletRef,
      ...Object.keys(movementsByDay).map(getDayBookRef),
    );
    // Another run may have finished this wallet, and put it back in use.
    const wallet = await commit.getExisting(walletRef);
    if (wallet.format_version === FORMAT_VERSION) return;
    commit.update(walletRef, {});
    for (const [day, movements] of Object.entries(movementsByDay)) {
      const ref = getDayBookRef(day);
      commit.set(ref, {...(await commit.get(ref)), movements});
    }
  });
}
