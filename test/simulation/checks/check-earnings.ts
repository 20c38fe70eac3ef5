import {formatDay} from '../model/calendar';
import {addAmount} from '../model/expected-books';
import {compareAmounts} from './check-amounts';

const PERIOD_KINDS = {7: 'months', 10: 'days'};

/** Compares each distributor's days and months, by service and by retailer, with the model. */
export function checkEarningsTotals({paidOrders, stored}) {
  const expected = new Map();
  for (const order of paidOrders.filter(({distributorId}) => distributorId)) {
    for (const kind of Object.values(PERIOD_KINDS)) {
      for (const group of [order.service, order.userId]) {
        const key = `${order.distributorId}/${kind}/${group}`;
        addAmount(expected, `${key}/share`, order.sharePaise);
        addAmount(expected, `${key}/volume`, order.amountPaise);
      }
    }
  }

  const actual = new Map();
  const addSums = ({user_id, period}, group, sums) => {
    const key = `${user_id}/${PERIOD_KINDS[period.length]}/${group}`;
    addAmount(actual, `${key}/share`, sums.share_paise);
    addAmount(actual, `${key}/volume`, sums.volume_paise);
  };
  for (const row of stored.retailerEarnings) addSums(row, row.retailer_id, row);
  for (const totals of stored.earningsTotals) {
    for (const [service, sums] of Object.entries(totals.services))
      addSums(totals, service, sums);
  }
  return compareAmounts('earnings totals', expected, actual);
}

export function* checkDailyPayments({stored}) {
  const paidDays = new Set();
  for (const {ref_type, legs, at} of stored.journal) {
    const [{credit_account}] = legs;
    if (ref_type !== 'earnings' || !credit_account.startsWith('wallet:'))
      continue;
    const key = `${credit_account} on ${formatDay(at)}`;
    if (paidDays.has(key)) yield `earnings paid twice: ${key}`;
    paidDays.add(key);
  }
}
