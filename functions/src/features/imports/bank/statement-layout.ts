import type {Table, TableLayout} from '../tables/find-table';

const HEADER_NAMES = {
  date: [
    'Transaction Date',
    'Txn Date',
    'Tran Date',
    'Date',
    'Txn Posted Date',
    'Post Date',
    'Value Date',
  ],
  narration: [
    'Narration',
    'Description',
    'Particulars',
    'Details',
    'Transaction Remarks',
    'Transaction Particulars',
    'Transaction Details',
    'Remarks',
  ],
  utr: ['UTR', 'UTR No', 'UTR Number'],
  reference: [
    'Chq/Ref No',
    'Chq/Ref Number',
    'Cheque No/Ref No',
    'Ref No/Cheque No',
    'Reference Number',
    'Reference No',
    'Ref No',
    'Reference',
    'Cheque No',
    'Cheque Number',
    'Chq No',
  ],
  debit: [
    'Debit',
    'Debits',
    'Debit Amount',
    'Debit Amt',
    'Dr',
    'Dr Amount',
    'Withdrawal',
    'Withdrawals',
    'Withdrawal Amount',
    'Withdrawal Amt',
  ],
  credit: [
    'Credit',
    'Credits',
    'Credit Amount',
    'Credit Amt',
    'Cr',
    'Cr Amount',
    'Deposit',
    'Deposits',
    'Deposit Amount',
    'Deposit Amt',
  ],
  amount: ['Amount', 'Transaction Amount', 'Txn Amount'],
  side: ['Dr/Cr', 'Cr/Dr', 'Debit/Credit', 'Credit/Debit', 'Type'],
  balance: [
    'Balance',
    'Bal',
    'Closing Balance',
    'Running Balance',
    'Available Balance',
    'Balance Amount',
  ],
};

export type StatementColumn = keyof typeof HEADER_NAMES;
export type StatementTable = Table<StatementColumn>;

export function hasTwoAmountColumns(
  columns: StatementTable['columns'],
): boolean {
  return 'debit' in columns && 'credit' in columns;
}

/** Banks give either a debit and a credit column, or one amount with its side. */
export const STATEMENT_LAYOUT: TableLayout<StatementColumn> = {
  headerNames: HEADER_NAMES,
  hasRequiredColumns: columns =>
    'date' in columns &&
    'narration' in columns &&
    ('amount' in columns || hasTwoAmountColumns(columns)),
};
