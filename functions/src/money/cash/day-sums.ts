import type {Firestore} from 'firebase-admin/firestore';

import {getDailyTotalsId, type WalletMovements} from '@contract';
import {fetchExisting} from '@server/db/collection';
import {addIncrements} from '@server/db/increments';
import {
  dailyTotalsCollection,
  type DayBook,
  dayBooksCollection,
  walletsCollection,
} from '@server/db/money.collections';

import {assertMigrated} from '../journal/wallet';

/** One user's recorded cash and wallet movements on an IST `day`. */
export async function fetchDaySums(
  db: Firestore,
  userId: string,
  day: string,
): Promise<Required<DayBook>> {
  const id = getDailyTotalsId(userId, day);
  const [wallet, dayBook, dailyTotals] = await Promise.all([
    fetchExisting(walletsCollection(db).doc(userId)),
    dayBooksCollection(db).doc(id).get(),
    dailyTotalsCollection(db).doc(id).get(),
  ]);
  assertMigrated(wallet);
  const {
    cash_in_paise = 0,
    cash_out_paise = 0,
    movements = {},
  } = dayBook.data() ?? {};
  return {
    cash_in_paise,
    cash_out_paise,
    movements: addIncrements(
      movements,
      dailyTotals.data()?.movements ?? {},
    ) as WalletMovements,
  };
}
