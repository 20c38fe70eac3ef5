import {getBalanceLevel, istDay} from '@contract';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection, usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {walletsCollection} from '@server/db/money.collections';

/** Sets the fields by which a distributor finds the retailers with a low balance or no recent transaction. */
export async function migrateActivity(
  commit: Commit,
  userId: string,
): Promise<void> {
  const {db} = commit;
  const userRef = usersCollection(db).doc(userId);
  const [user, wallet, [latestSuccess]] = await Promise.all([
    commit.getExisting(userRef),
    commit.getExisting(walletsCollection(db).doc(userId)),
    fetchAll(
      transactionsCollection(db)
        .where('user_id', '==', userId)
        .where('status', '==', 'success')
        .orderBy('created_at', 'desc')
        .limit(1),
    ),
  ]);
  commit.update(userRef, {
    balance_level: getBalanceLevel(wallet.balance_paise),
    last_active_day: istDay((latestSuccess ?? user).created_at),
  });
}
