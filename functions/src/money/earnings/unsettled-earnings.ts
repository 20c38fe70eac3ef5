import {fetchAll} from '@server/db/collection';
import type {Commit} from '@server/db/commit';
import {earningsCollection} from '@server/db/earnings.collections';
import {journalCollection} from '@server/db/money.collections';

import {sumAccountChange} from '../journal/legs';

/** Whether the user has earnings of either sign. Uncounted entries are read first, so one that is counted meanwhile is not missed. */
export async function hasUnsettledEarnings(
  commit: Commit,
  userId: string,
): Promise<boolean> {
  const uncountedEntries = await fetchAll(
    journalCollection(commit.db)
      .where('sale.distributor_id', '==', userId)
      .where('is_counted', '==', false),
  );
  const uncountedPaise = sumAccountChange(
    uncountedEntries.flatMap(({legs}) => legs),
    `earnings:${userId}`,
  );
  const account = await commit.get(earningsCollection(commit.db).doc(userId));
  return uncountedPaise !== 0 || (account?.balance_paise ?? 0) !== 0;
}
