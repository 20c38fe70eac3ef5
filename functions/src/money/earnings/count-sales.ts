import {
  type EarningsAccount,
  getEarningsTotalsId,
  getIstMonth,
  istDay,
  type JournalEntry,
} from '@contract';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  earningsCollection,
  earningsTotalsCollection,
  retailerEarningsCollection,
} from '@server/db/earnings.collections';

import {sumAccountChange} from '../journal/legs';

async function addShare(
  commit: Commit,
  distributorId: string,
  sharePaise: number,
): Promise<void> {
  const ref = earningsCollection(commit.db).doc(distributorId);
  const account: EarningsAccount = (await commit.get(ref)) ?? {
    user_id: distributorId,
    balance_paise: 0,
    forfeited_paise: 0,
    transition_count: 0,
    last_paid_day: null,
  };
  commit.set(ref, {
    ...account,
    balance_paise: account.balance_paise + sharePaise,
  });
}

async function countSale(
  commit: Commit,
  {sale, service, legs, at}: JournalEntry,
): Promise<void> {
  if (!sale?.distributor_id || !service) return;
  const {db} = commit;
  const {distributor_id, user_id: retailerId, count, volume_paise} = sale;
  const retailer = await commit.get(usersCollection(db).doc(retailerId));
  const share_paise = sumAccountChange(legs, `earnings:${distributor_id}`);
  const sums = {count, volume_paise, share_paise};

  for (const period of [istDay(at), getIstMonth(at)]) {
    const totalsId = getEarningsTotalsId(distributor_id, period);
    const id = `${totalsId}_${retailerId}`;
    commit.increment(earningsTotalsCollection(db).doc(totalsId), {
      user_id: distributor_id,
      period,
      services: {[service]: sums},
    });
    commit.increment(retailerEarningsCollection(db).doc(id), {
      id,
      user_id: distributor_id,
      period,
      retailer_id: retailerId,
      name: retailer?.name ?? '',
      shop_name: retailer?.shop_name ?? '',
      ...sums,
    });
  }
  if (share_paise !== 0) await addShare(commit, distributor_id, share_paise);
}

/** Adds the sales among `entries` to their distributors' sums. `commit` must mark `entries` as counted. */
export async function countSales(
  commit: Commit,
  entries: JournalEntry[],
): Promise<void> {
  const {db} = commit;
  const paths = entries.flatMap(({sale}) =>
    sale?.distributor_id
      ? [
          usersCollection(db).doc(sale.user_id).path,
          earningsCollection(db).doc(sale.distributor_id).path,
        ]
      : [],
  );
  await commit.preload(...[...new Set(paths)].map(path => ({path})));
  for (const entry of entries) await countSale(commit, entry);
}
