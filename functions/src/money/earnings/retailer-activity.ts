import {getBalanceLevel, istDay, type JournalEntry} from '@contract';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {walletsCollection} from '@server/db/money.collections';

/** The time of each user's latest successful transaction in `entries`; 0 if only their wallet moved. */
function getLastSaleTimes(entries: JournalEntry[]): Map<string, number> {
  const times = new Map(
    entries.flatMap(({user_ids}) => user_ids).map(userId => [userId, 0]),
  );
  for (const {sale, at} of entries) {
    if (sale && sale.count > 0)
      times.set(sale.user_id, Math.max(at, times.get(sale.user_id) ?? 0));
  }
  return times;
}

/** Updates `balance_level` and `last_active_day` of the retailers in `entries`, where either has changed. */
export async function updateRetailerActivity(
  commit: Commit,
  entries: JournalEntry[],
): Promise<void> {
  const users = usersCollection(commit.db);
  const wallets = walletsCollection(commit.db);
  const lastSaleTimes = getLastSaleTimes(entries);
  await commit.preload(
    ...[...lastSaleTimes.keys()].flatMap(id => [
      users.doc(id),
      wallets.doc(id),
    ]),
  );

  for (const [userId, lastSaleAt] of lastSaleTimes) {
    const user = await commit.get(users.doc(userId));
    const wallet = await commit.get(wallets.doc(userId));
    if (user?.role !== 'retailer' || !wallet) continue;

    // `increment` sets a string without a precondition, so the retailer's PIN checks cannot make this commit retry.
    const balance_level = getBalanceLevel(wallet.balance_paise);
    if (balance_level !== user.balance_level)
      commit.increment(users.doc(userId), {balance_level});
    const last_active_day = istDay(lastSaleAt);
    if (last_active_day > user.last_active_day)
      commit.increment(users.doc(userId), {last_active_day});
  }
}
