import {getIstDayStart, istDay, summarizeUnfinished} from '@contract';
import type {Handler} from '@server/access/handlers';
import {fetchDaySums} from '@server/money/cash/day-sums';
import {fetchUnfinishedTransactions} from '@server/money/cash/unfinished-transactions';
import {fetchBalanceBefore} from '@server/money/journal/ledger-history';

/** Reads four documents however busy the day was, and the unfinished transactions unless `omit_unfinished` is set. */
export const getDayClose: Handler<'getDayClose'> = async (
  {db, clock, caller},
  {day, omit_unfinished},
) => {
  const [openingPaise, {cash_in_paise, cash_out_paise, movements}, unfinished] =
    await Promise.all([
      fetchBalanceBefore(db, caller.id, getIstDayStart(day)),
      fetchDaySums(db, caller.id, day),
      day >= istDay(clock.now()) && !omit_unfinished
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
