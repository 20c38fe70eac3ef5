import {formatDay} from '../model/calendar';
import {addAmount, computeAllowances} from '../model/expected-books';

const USER_ACCOUNT = /^(wallet|receivable)(:.*)?$/;

/** A key that is absent from either map has an amount of 0 there. */
export function* compareAmounts(invariant, expectedAmounts, actualAmounts) {
  const keys = new Set([...expectedAmounts.keys(), ...actualAmounts.keys()]);
  for (const key of keys) {
    const expectedPaise = expectedAmounts.get(key) ?? 0;
    const actualPaise = actualAmounts.get(key) ?? 0;
    if (actualPaise !== expectedPaise)
      yield `${invariant}: ${key} is ${actualPaise}, expected ${expectedPaise}`;
  }
}

function listTotalsRows(journalTotals) {
  return journalTotals.flatMap(({period, causes}) =>
    Object.entries(causes).flatMap(([cause, accounts]) =>
      Object.entries(accounts).map(([account, sums]) => ({
        period,
        cause,
        account,
        ...sums,
      })),
    ),
  );
}

export function checkAccounts({balances, stored}) {
  const actual = new Map();
  for (const leg of stored.journal.flatMap(({legs}) => legs)) {
    addAmount(actual, leg.debit_account, -leg.amount_paise);
    addAmount(actual, leg.credit_account, leg.amount_paise);
  }
  return compareAmounts('account balance', balances, actual);
}

export function* checkWallets({model, balances, stored}) {
  const actual = new Map();
  for (const wallet of stored.wallets) {
    const userId = wallet.user_id;
    actual.set(`wallet:${userId}`, wallet.balance_paise);
    actual.set(`receivable:${userId}`, -wallet.debt_paise);
    if (wallet.open_item_count !== 0 || wallet.held_paise !== 0)
      yield `open items remain: ${userId}`;
    if (wallet.closure !== (model.deletedUserIds.has(userId) ? 'closed' : null))
      yield `wallet closure: ${userId} is ${wallet.closure}`;
  }
  const expected = new Map(
    [...balances].filter(([account]) => USER_ACCOUNT.test(account)),
  );
  yield* compareAmounts('wallet document', expected, actual);
}

/** Compares the all-time net totals with the model. Which cause repays a debt depends on timing, so wallets and debts count as one. */
export function checkTotalsByCause({movements, stored}) {
  const getKey = (cause, account) =>
    `${cause}/${account.replace(/^(agent|wallet|receivable).*/, 'agents').replace(/^earnings:.*/, 'earnings')}`;
  const expected = new Map();
  for (const {cause, from, to, amountPaise} of movements) {
    addAmount(expected, getKey(cause, from), -amountPaise);
    addAmount(expected, getKey(cause, to), amountPaise);
  }
  const actual = new Map();
  for (const row of listTotalsRows(stored.journalTotals)) {
    const netPaise = row.credit_paise - row.debit_paise;
    if (row.period === 'all')
      addAmount(actual, getKey(row.cause, row.account), netPaise);
  }
  return compareAmounts('journal totals', expected, actual);
}

/** Compares each period's debits and credits with a recount of the journal. */
export function checkTotalsByPeriod({stored}) {
  const expected = new Map();
  for (const {service, ref_type, legs, at} of stored.journal) {
    for (const period of [formatDay(at), 'all']) {
      const getKey = (account, side) =>
        `${period}/${service ?? ref_type}/${account.replace(/^(wallet|receivable|earnings):.*/, '$1')}/${side}`;
      for (const {debit_account, credit_account, amount_paise} of legs) {
        addAmount(expected, getKey(debit_account, 'debit'), amount_paise);
        addAmount(expected, getKey(credit_account, 'credit'), amount_paise);
      }
    }
  }
  const actual = new Map();
  for (const row of listTotalsRows(stored.journalTotals)) {
    const key = `${row.period}/${row.cause}/${row.account}`;
    actual.set(`${key}/debit`, row.debit_paise);
    actual.set(`${key}/credit`, row.credit_paise);
  }
  return compareAmounts('journal totals', expected, actual);
}

export function checkAllowances({paidOrders, stored}) {
  const actual = new Map();
  for (const {id, used_by_month} of stored.remitters) {
    for (const [month, usedPaise] of Object.entries(used_by_month))
      actual.set(`${id}/${month}`, usedPaise);
  }
  return compareAmounts('allowance', computeAllowances(paidOrders), actual);
}
