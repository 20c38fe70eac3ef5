import type {Firestore} from 'firebase-admin/firestore';

import {
  type DailyTotals,
  getDailyTotalsId,
  getDisplayStatus,
  istDay,
  type Totals,
  type Transaction,
} from '@contract';
import {fetchAll} from '@server/db/collection';
import type {Commit} from '@server/db/commit';
import {dailyTotalsCollection} from '@server/db/money.collections';

/** What `transaction` contributes to the totals of its current status. */
export function getTransactionTotals(transaction: Transaction): Totals {
  return {
    count: 1,
    amount_paise: transaction.amount_paise,
    charge_paise: transaction.charge_paise,
    commission_paise:
      transaction.status === 'success' ? transaction.commission_paise : 0,
  };
}

function buildIncrements(transaction: Transaction, sign: 1 | -1) {
  const fields = Object.entries(getTransactionTotals(transaction)).map(
    ([field, value]) => [field, sign * value],
  );
  return {[getDisplayStatus(transaction.status)]: Object.fromEntries(fields)};
}

/** Moves a transaction between the status totals of its day. `previous` is `null` for a new one. */
export function updateDailyTotals(
  commit: Commit,
  previous: Transaction | null,
  next: Transaction,
): void {
  const day = istDay(next.created_at);
  commit.increment(getTotalsRef(commit.db, next.user_id, next.created_at), {
    user_id: next.user_id,
    day,
    services: {
      [next.service]: {
        ...(previous && buildIncrements(previous, -1)),
        ...buildIncrements(next, 1),
      },
    },
  });
}

/** The totals of at most 30 users, from `firstDay` on. */
export function fetchDailyTotals(
  db: Firestore,
  userIds: string[],
  firstDay: string,
): Promise<DailyTotals[]> {
  return fetchAll(
    dailyTotalsCollection(db)
      .where('user_id', 'in', userIds)
      .where('day', '>=', firstDay),
  );
}

function getTotalsRef(db: Firestore, userId: string, at: number) {
  return dailyTotalsCollection(db).doc(getDailyTotalsId(userId, istDay(at)));
}

/** For `Commit.preload`, ahead of `readDayVolume`. */
export function getDailyTotalsPath(
  db: Firestore,
  userId: string,
  at: number,
): {path: string} {
  return getTotalsRef(db, userId, at);
}

/** The successful and pending paise of the agent, service and day of a transaction, before this commit. */
export async function readDayVolume(
  commit: Commit,
  {user_id, service, created_at}: Transaction,
): Promise<number> {
  const totals = await commit.get(getTotalsRef(commit.db, user_id, created_at));
  const {success, pending} = totals?.services[service] ?? {};
  return (success?.amount_paise ?? 0) + (pending?.amount_paise ?? 0);
}
