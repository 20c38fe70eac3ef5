import type {Firestore} from 'firebase-admin/firestore';

import {
  type CashState,
  getCashState,
  getDailyTotalsId,
  getIstDayStart,
  getWalletEffect,
  istDay,
  type PendingCash,
  sumTotalPaise,
  type Transaction,
  type WalletMovements,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {fetchAll, fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {addIncrements} from '@server/db/increments';
import {
  dailyTotalsCollection,
  dayBooksCollection,
  walletsCollection,
} from '@server/db/money.collections';
import {fetchBalanceBefore} from '@server/money/journal/ledger-history';
import {assertMigrated} from '@server/money/journal/wallet';

function fetchUnfinished(
  db: Firestore,
  userId: string,
): Promise<Transaction[]> {
  return fetchAll(
    transactionsCollection(db)
      .where('user_id', '==', userId)
      .where('needs_follow_up', '==', true)
      .orderBy('created_at', 'desc'),
  );
}

function summarizeUnfinished(unfinished: Transaction[]) {
  const filterByState = (state: CashState) =>
    unfinished.filter(transaction => getCashState(transaction) === state);
  const sumPending = (walletEffect: 'debit' | 'credit'): PendingCash => {
    const pending = filterByState('pending').filter(
      ({service}) => getWalletEffect(service) === walletEffect,
    );
    return {count: pending.length, total_paise: sumTotalPaise(pending)};
  };
  return {
    pending: {payments: sumPending('debit'), withdrawals: sumPending('credit')},
    owed_paise: sumTotalPaise(filterByState('owed_to_customer')),
    owed_by_customers_paise: sumTotalPaise(filterByState('owed_by_customer')),
    unknown_cash_paise: sumTotalPaise(filterByState('unknown')),
  };
}

/** Reads four documents and the unfinished transactions, however busy the day was. */
export const getDayClose: Handler<'getDayClose'> = async (
  {db, clock, caller},
  {day},
) => {
  const id = getDailyTotalsId(caller.id, day);
  const [wallet, openingPaise, dayBook, dailyTotals, unfinished] =
    await Promise.all([
      fetchExisting(walletsCollection(db).doc(caller.id)),
      fetchBalanceBefore(db, caller.id, getIstDayStart(day)),
      dayBooksCollection(db).doc(id).get(),
      dailyTotalsCollection(db).doc(id).get(),
      day >= istDay(clock.now()) ? fetchUnfinished(db, caller.id) : [],
    ]);
  assertMigrated(wallet);

  const {cash_in_paise = 0, cash_out_paise = 0} = dayBook.data() ?? {};
  const movements = addIncrements(
    dayBook.data()?.movements ?? {},
    dailyTotals.data()?.movements ?? {},
  ) as WalletMovements;
  return {
    day,
    generated_at: clock.now(),
    cash_in_paise,
    cash_out_paise,
    drawer_change_paise: cash_in_paise - cash_out_paise,
    opening_paise: openingPaise,
    movements,
    closing_paise: Object.values(movements).reduce(
      (sum, changePaise) => sum + changePaise,
      openingPaise,
    ),
    ...summarizeUnfinished(unfinished),
  };
};
