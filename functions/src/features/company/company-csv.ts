import {
  COMPANY_ACCOUNTS,
  type CompanyExport,
  getNetDebit,
  listAccounts,
  listClosingRows,
  listPeriodRows,
  type MonthTotals,
  sumRows,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {formatDecimalRupees, renderCsvFile} from '@server/documents/table-csv';
import {fetchMonthTotals} from '@server/money/books/balances';
import {readAtSnapshot} from '@server/money/books/snapshot';

const ACCOUNT_NAMES: Record<string, string> = {
  wallet: "Agents' wallets",
  receivable: 'Owed by agents',
  earnings: "Distributors' unpaid earnings",
  [COMPANY_ACCOUNTS.bank]: 'Bank',
  [COMPANY_ACCOUNTS.inTransit]: 'Payments under way',
  [COMPANY_ACCOUNTS.opening]: 'Opening balances',
  [COMPANY_ACCOUNTS.taxWithheld]: 'TDS to pay',
  [COMPANY_ACCOUNTS.gstPaid]: 'GST paid',
  [COMPANY_ACCOUNTS.other]: 'Other money in and out',
  [COMPANY_ACCOUNTS.charges]: 'Charges',
  [COMPANY_ACCOUNTS.partnerRates]: 'Partner income',
  [COMPANY_ACCOUNTS.commission]: "Agents' commission",
  [COMPANY_ACCOUNTS.distributorShares]: "Distributors' shares",
  [COMPANY_ACCOUNTS.coupons]: 'Coupons',
  [COMPANY_ACCOUNTS.adjustments]: 'Adjustments',
};

/** Text columns, then amount columns, which the last row sums. */
interface AmountTable {
  textColumns: string[];
  amountColumns: string[];
  rows: {texts: string[]; amountsPaise: number[]}[];
}

function getAccountName(account: string): string {
  return ACCOUNT_NAMES[account] ?? account.replace('partner:', 'Partner ');
}

function splitBalance(netDebitPaise: number): [debit: number, credit: number] {
  return [Math.max(netDebitPaise, 0), Math.max(-netDebitPaise, 0)];
}

function buildTrialBalance(totals: MonthTotals, period: string): AmountTable {
  const periodRows = listPeriodRows(totals.days, period);
  const closingRows = listClosingRows(totals, period);
  const rows = listAccounts(closingRows).map(account => {
    const posted = sumRows(periodRows.filter(row => row.account === account));
    const closingPaise = getNetDebit(closingRows, account);
    return {
      texts: [account, getAccountName(account)],
      amountsPaise: [
        ...splitBalance(closingPaise - getNetDebit(periodRows, account)),
        posted.debit_paise,
        posted.credit_paise,
        ...splitBalance(closingPaise),
      ],
    };
  });
  return {
    textColumns: ['Account', 'Name'],
    amountColumns: [
      'Opening debit',
      'Opening credit',
      'Debit',
      'Credit',
      'Closing debit',
      'Closing credit',
    ],
    rows: rows.filter(row => row.amountsPaise.some(paise => paise !== 0)),
  };
}

function buildJournalTotals({days}: MonthTotals, period: string): AmountTable {
  const rows = listPeriodRows(days, period).map(row => ({
    texts: [row.period, row.cause, row.account, getAccountName(row.account)],
    amountsPaise: [row.debit_paise, row.credit_paise],
  }));
  return {
    textColumns: ['Date', 'Cause', 'Account', 'Name'],
    amountColumns: ['Debit', 'Credit'],
    rows: rows.sort((left, right) =>
      left.texts.join().localeCompare(right.texts.join()),
    ),
  };
}

const TABLE_BUILDERS: Record<CompanyExport, typeof buildTrialBalance> = {
  trial_balance: buildTrialBalance,
  journal_totals: buildJournalTotals,
};

function listCells({
  textColumns,
  amountColumns,
  rows,
}: AmountTable): string[][] {
  const totalRow = {
    texts: textColumns.map((_, index) => (index === 0 ? 'Total' : '')),
    amountsPaise: amountColumns.map((_, index) =>
      rows.reduce((sum, row) => sum + (row.amountsPaise[index] ?? 0), 0),
    ),
  };
  return [
    [...textColumns, ...amountColumns],
    ...[...rows, totalRow].map(row => [
      ...row.texts,
      ...row.amountsPaise.map(formatDecimalRupees),
    ]),
  ];
}

export const getCompanyCsv: Handler<'getCompanyCsv'> = async (
  {db},
  {kind, period},
) => {
  const totals = await readAtSnapshot(db, snapshot =>
    fetchMonthTotals(snapshot, period),
  );
  return renderCsvFile(
    `khidki-${kind.replace('_', '-')}-${period}.csv`,
    listCells(TABLE_BUILDERS[kind](totals, period)),
  );
};
