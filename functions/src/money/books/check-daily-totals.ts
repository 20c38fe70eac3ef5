import {
  addTotals,
  getDailyTotalsId,
  getDisplayStatus,
  istDay,
  type Totals,
  type Transaction,
  ZERO_TOTALS,
} from '@contract';
import {dailyTotalsCollection} from '@server/db/money.collections';

import {getTransactionTotals} from '../payments/daily-totals';
import type {WalletAudit} from './wallet-audit';

const AMOUNT_FIELDS = [
  'amount_paise',
  'charge_paise',
  'commission_paise',
] as const;

/** Totals by `day/service/status`. */
type TotalsByKey = Map<string, Totals>;

function recountTotals(transactions: Transaction[]): TotalsByKey {
  const totalsByKey: TotalsByKey = new Map();
  for (const transaction of transactions) {
    const {created_at, service, status} = transaction;
    const key = [istDay(created_at), service, getDisplayStatus(status)].join(
      '/',
    );
    totalsByKey.set(
      key,
      addTotals(
        totalsByKey.get(key) ?? ZERO_TOTALS,
        getTransactionTotals(transaction),
      ),
    );
  }
  return totalsByKey;
}

async function fetchStoredTotals({
  snapshot,
  wallet,
  startAt,
}: WalletAudit): Promise<TotalsByKey> {
  const days = await snapshot.getAll(
    dailyTotalsCollection(snapshot.db)
      .where('user_id', '==', wallet.user_id)
      .where('day', '>=', istDay(startAt))
      .orderBy('day'),
  );
  const totalsByKey: TotalsByKey = new Map();
  for (const {day, services} of days) {
    for (const [service, totalsByStatus] of Object.entries(services)) {
      for (const [status, totals] of Object.entries(totalsByStatus))
        totalsByKey.set([day, service, status].join('/'), totals);
    }
  }
  return totalsByKey;
}

export async function checkDailyTotals(
  audit: WalletAudit,
  transactions: Transaction[],
): Promise<void> {
  const recounted = recountTotals(transactions);
  const stored = await fetchStoredTotals(audit);
  for (const key of new Set([...recounted.keys(), ...stored.keys()])) {
    const expected = recounted.get(key) ?? ZERO_TOTALS;
    const actual = stored.get(key) ?? ZERO_TOTALS;
    const differingField = AMOUNT_FIELDS.find(
      name => expected[name] !== actual[name],
    );
    if (!differingField && expected.count === actual.count) continue;
    const field = differingField ?? 'amount_paise';
    const id = getDailyTotalsId(
      audit.wallet.user_id,
      key.slice(0, key.indexOf('/')),
    );
    audit.report(
      'daily_totals',
      `dailyTotals/${id}`,
      expected[field],
      actual[field],
    );
  }
}
