import {
  getIstDayStart,
  getIstMonth,
  getWalletTax,
  type LedgerEntry,
  type LedgerReason,
  type TaxMonth,
  type Transaction,
} from '@contract';
import {ledgerCollection} from '@server/db/money.collections';

import {getSignedPaise} from '../journal/day-movements';
import type {WalletAudit} from './wallet-audit';

/** The signed sums of the rows with one of `reasons`, by `getKey`. */
function sumRows(
  rows: LedgerEntry[],
  reasons: LedgerReason[],
  getKey: (row: LedgerEntry) => string,
): Map<string, number> {
  const sums = new Map<string, number>();
  for (const row of rows.filter(({reason}) => reasons.includes(reason))) {
    const key = getKey(row);
    sums.set(key, (sums.get(key) ?? 0) + getSignedPaise(row));
  }
  return sums;
}

function compareSums(
  {wallet, report}: WalletAudit,
  expectedPaise: number,
  actualPaise = 0,
): void {
  if (actualPaise !== expectedPaise)
    report(
      'wallet_tax',
      `wallets/${wallet.user_id}`,
      expectedPaise,
      actualPaise,
    );
}

/** Recounts each month that `rows` cover from its first day. */
function checkMonths(audit: WalletAudit, rows: LedgerEntry[]): void {
  const getMonth = ({at}: LedgerEntry) => getIstMonth(at);
  const commissions = sumRows(rows, ['commission', 'earnings'], getMonth);
  const taxDebits = sumRows(rows, ['tax'], getMonth);
  const stored = new Map<string, TaxMonth>(
    Object.values(getWalletTax(audit.wallet).years).flatMap(({months}) =>
      Object.entries(months),
    ),
  );
  for (const month of new Set([
    ...stored.keys(),
    ...commissions.keys(),
    ...taxDebits.keys(),
  ])) {
    if (getIstDayStart(`${month}-01`) < audit.startAt) continue;
    const sums = stored.get(month);
    const commissionPaise =
      (commissions.get(month) ?? 0) + (sums?.adjusted_paise ?? 0);
    compareSums(audit, commissionPaise, sums?.commission_paise);
    compareSums(audit, 0 - (taxDebits.get(month) ?? 0), sums?.tax_paise);
  }
}

function checkTransactions(
  {report}: WalletAudit,
  rows: LedgerEntry[],
  transactions: Transaction[],
): void {
  const taxDebits = sumRows(rows, ['tax'], row => row.ref_id);
  for (const {id, tax_paise = 0} of transactions) {
    const actualPaise = 0 - (taxDebits.get(id) ?? 0);
    if (actualPaise !== tax_paise)
      report('tax_entries', `transactions/${id}`, tax_paise, actualPaise);
  }
}

/** Checks the tax sums of the wallet and of `transactions` against the ledger. */
export async function checkTax(
  audit: WalletAudit,
  rows: LedgerEntry[],
  transactions: Transaction[],
): Promise<void> {
  const {snapshot, wallet} = audit;
  checkMonths(audit, rows);
  checkTransactions(audit, rows, transactions);
  const deferralRows = await snapshot.getAll(
    ledgerCollection(snapshot.db)
      .where('user_id', '==', wallet.user_id)
      .where('reason', '==', 'deferral'),
  );
  compareSums(
    audit,
    deferralRows.reduce((sum, row) => sum + getSignedPaise(row), 0),
    getWalletTax(wallet).deferred_paise,
  );
}
