import {
  COMPANY_ACCOUNTS,
  type EarningsTotals,
  getEarningsTotalsId,
  getIstMonth,
  isDayPeriod,
  istDay,
  type JournalEntry,
  sumEarnings,
  sumEarningsTotals,
  type Transaction,
} from '@contract';
import {
  earningsCollection,
  earningsTotalsCollection,
  retailerEarningsCollection,
  transactionTermsCollection,
} from '@server/db/earnings.collections';
import {
  journalCollection,
  ledgerCollection,
} from '@server/db/money.collections';

import {getSignedPaise} from '../journal/day-movements';
import {sumAccountChange} from '../journal/legs';
import type {WalletAudit} from './wallet-audit';

type DocumentAmount = [path: string, amountPaise: number];

function sumByPath(amounts: DocumentAmount[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [path, amountPaise] of amounts)
    sums.set(path, (sums.get(path) ?? 0) + amountPaise);
  return sums;
}

/** Reports each path whose amounts in `expected` and in `actual` have different sums. */
function compareByPath(
  {report}: WalletAudit,
  expected: DocumentAmount[],
  actual: DocumentAmount[],
): void {
  const expectedSums = sumByPath(expected);
  const actualSums = sumByPath(actual);
  for (const path of new Set([...expectedSums.keys(), ...actualSums.keys()])) {
    const expectedPaise = expectedSums.get(path) ?? 0;
    const actualPaise = actualSums.get(path) ?? 0;
    if (actualPaise !== expectedPaise)
      report('earnings_entries', path, expectedPaise, actualPaise);
  }
}

/** Checks that each of `transactions` has posted the share and partner's rate that its status calls for. */
async function checkTerms(
  audit: WalletAudit,
  transactions: Transaction[],
  sales: JournalEntry[],
): Promise<void> {
  const {snapshot, wallet, startAt} = audit;
  const allTerms = await snapshot.getAll(
    transactionTermsCollection(snapshot.db)
      .where('user_id', '==', wallet.user_id)
      .where('created_at', '>=', startAt)
      .orderBy('created_at'),
  );
  const statuses = new Map(transactions.map(({id, status}) => [id, status]));
  const dueTerms = allTerms.filter(({id}) => statuses.get(id) === 'success');
  const entries = sales.filter(({ref_id}) => statuses.has(ref_id));
  const {distributorShares, partnerRates} = COMPANY_ACCOUNTS;
  compareByPath(
    audit,
    dueTerms.map(terms => [`transactions/${terms.id}`, terms.share_paise]),
    entries.map(({ref_id, legs}) => [
      `transactions/${ref_id}`,
      -sumAccountChange(legs, distributorShares),
    ]),
  );
  compareByPath(
    audit,
    dueTerms.map(terms => [
      `transactions/${terms.id}`,
      terms.partner_rate_paise,
    ]),
    entries.map(({ref_id, legs}) => [
      `transactions/${ref_id}`,
      sumAccountChange(legs, partnerRates),
    ]),
  );
}

/** Checks what a retailer's distributors see for each day against the counted entries among `sales`. */
async function checkRetailerDays(
  audit: WalletAudit,
  sales: JournalEntry[],
): Promise<void> {
  const {snapshot, wallet, startAt} = audit;
  const rows = await snapshot.getAll(
    retailerEarningsCollection(snapshot.db)
      .where('retailer_id', '==', wallet.user_id)
      .where('period', '>=', istDay(startAt))
      .orderBy('period'),
  );
  const shares = sales.flatMap(
    ({sale, legs, at, is_counted}): DocumentAmount[] => {
      if (!is_counted || !sale?.distributor_id) return [];
      const totalsId = getEarningsTotalsId(sale.distributor_id, istDay(at));
      return [
        [
          `retailerEarnings/${totalsId}_${sale.user_id}`,
          sumAccountChange(legs, `earnings:${sale.distributor_id}`),
        ],
      ];
    },
  );
  compareByPath(
    audit,
    shares,
    rows
      .filter(({period}) => isDayPeriod(period))
      .map(({id, share_paise}) => [`retailerEarnings/${id}`, share_paise]),
  );
}

/** Checks each month from `startAt` against the sum of its days, and against the sum of its retailers. */
async function checkMonths(
  audit: WalletAudit,
  months: EarningsTotals[],
  days: EarningsTotals[],
): Promise<void> {
  const {snapshot, startAt} = audit;
  for (const month of months.filter(
    ({period}) => period >= getIstMonth(startAt),
  )) {
    const {user_id, period} = month;
    const path = `earningsTotals/${getEarningsTotalsId(user_id, period)}`;
    const dayRows = days
      .filter(day => day.period.startsWith(period))
      .map(sumEarningsTotals);
    const retailerRows = await snapshot.getAll(
      retailerEarningsCollection(snapshot.db)
        .where('user_id', '==', user_id)
        .where('period', '==', period),
    );
    for (const rows of [dayRows, retailerRows])
      compareByPath(
        audit,
        [[path, sumEarnings(rows).share_paise]],
        [[path, sumEarningsTotals(month).share_paise]],
      );
  }
}

/** Checks that a distributor's unpaid balance is all their shares, less what was paid or forfeited. */
async function checkEarningsAccount(audit: WalletAudit): Promise<void> {
  const {snapshot, wallet} = audit;
  const {db} = snapshot;
  const userId = wallet.user_id;
  const [account, allTotals] = await Promise.all([
    snapshot.get(earningsCollection(db).doc(userId)),
    snapshot.getAll(
      earningsTotalsCollection(db).where('user_id', '==', userId),
    ),
  ]);
  if (!account && allTotals.length === 0) return;

  const payments = await snapshot.getAll(
    ledgerCollection(db)
      .where('user_id', '==', userId)
      .where('reason', '==', 'earnings'),
  );
  const days = allTotals.filter(({period}) => isDayPeriod(period));
  const months = allTotals.filter(({period}) => !isDayPeriod(period));
  const expectedPaise =
    sumEarnings(months.map(sumEarningsTotals)).share_paise -
    payments.reduce((sum, row) => sum + getSignedPaise(row), 0) -
    (account?.forfeited_paise ?? 0);
  const path = `earnings/${userId}`;
  compareByPath(
    audit,
    [[path, expectedPaise]],
    [[path, account?.balance_paise ?? 0]],
  );
  await checkMonths(audit, months, days);
}

/** Checks the user as the source of shares and partners' rates, and as a distributor. */
export async function checkEarnings(
  audit: WalletAudit,
  transactions: Transaction[],
): Promise<void> {
  const {snapshot, wallet, startAt} = audit;
  const sales = await snapshot.getAll(
    journalCollection(snapshot.db)
      .where('sale.user_id', '==', wallet.user_id)
      .where('at', '>=', startAt)
      .orderBy('at'),
  );
  await Promise.all([
    checkTerms(audit, transactions, sales),
    checkRetailerDays(audit, sales),
    checkEarningsAccount(audit),
  ]);
}
