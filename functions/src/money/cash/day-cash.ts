import {getDailyTotalsId, istDay} from '@contract';
import type {Commit} from '@server/db/commit';
import {dayBooksCollection} from '@server/db/money.collections';

export type CashOperation = 'record' | 'undo';

interface CashChange {
  userId: string;
  at: number;
  /** Into the drawer: cash that was given is negative. */
  changePaise: number;
  operation: CashOperation;
}

/** Adds a change to the drawer of its day. An undo lowers the sum that its answer raised. */
export function addDayCash(
  commit: Commit,
  {userId, at, changePaise, operation}: CashChange,
): void {
  if (changePaise === 0) return;
  const isCashIn = operation === 'undo' ? changePaise < 0 : changePaise > 0;
  commit.increment(
    dayBooksCollection(commit.db).doc(getDailyTotalsId(userId, istDay(at))),
    isCashIn ? {cash_in_paise: changePaise} : {cash_out_paise: -changePaise},
  );
}
