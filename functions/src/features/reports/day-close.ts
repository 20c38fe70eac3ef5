import {
  type CashState,
  getCashState,
  getIstDayStart,
  getWalletEffect,
  istDay,
  type PendingCash,
  sumTotalPaise,
  type Transaction,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {fetchDaySums} from '@server/money/cash/day-sums';
import {fetchUnfinishedTransactions} from '@server/money/cash/unfinished-transactions';
import {fetchBalanceBefore} from '@server/money/journal/ledger-history';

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
  const [openingPaise, {cash_in_paise, cash_out_paise, movements}, unfinished] =
    await Promise.all([
      fetchBalanceBefore(db, caller.id, getIstDayStart(day)),
      fetchDaySums(db, caller.id, day),
      day >= istDay(clock.now())
        ? fetchUnfinishedTransactions(db, caller.id)
        : [],
    ]);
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
