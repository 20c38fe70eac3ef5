import type {DisplayStatus, PartnerReportRow} from '@contract';
import {Refusal} from '@server/core/refusal';

import {
  assertRecordCount,
  type ColumnIndexes,
  findTable,
  getCell,
  type TableLayout,
} from '../tables/find-table';
import {
  assertQuotesClosed,
  createCellRefusal,
  parseDay,
  parsePaise,
  truncateText,
} from '../tables/parse-cells';
import {readSheets, type SheetRow} from '../tables/read-sheets';

const MAX_REFERENCE_LENGTH = 100;

const HEADER_NAMES = {
  reference: [
    'Merchant Transaction Id',
    'Partner Txn Id',
    'Client Ref',
    'Client Ref Id',
    'Client Reference',
    'Reference',
  ],
  providerRef: [
    'Fingpay Transaction Id',
    'APB Txn Id',
    'Order Id',
    'Platform Bill Id',
    'Transaction Id',
    'Txn Id',
    'TID',
  ],
  amount: ['Original Amount', 'Transaction Amount', 'Amount', 'Amount Paid'],
  date: [
    'Requested Timestamp',
    'Transaction Date',
    'Payment Date',
    'Date',
    'Timestamp',
  ],
  status: [
    'Status',
    'Transaction Status',
    'Status Message',
    'Platform Bill Status',
  ],
  type: ['Transaction Type'],
  description: ['Description'],
};
type ReportColumn = keyof typeof HEADER_NAMES;
type Columns = ColumnIndexes<ReportColumn>;

const REPORT_LAYOUT: TableLayout<ReportColumn> = {
  headerNames: HEADER_NAMES,
  hasRequiredColumns: columns =>
    ('reference' in columns || 'providerRef' in columns) &&
    'amount' in columns &&
    'date' in columns,
};

const REVERSAL_TEXT = /refund|revers/i;

/** The first match applies. Any other text is the cause of a failure. */
const STATUS_PATTERNS: [DisplayStatus, RegExp][] = [
  ['pending', /pending/i],
  ['reversed', REVERSAL_TEXT],
  ['failed', /fail|unsuccess|unpaid|\bnot\b/i],
  ['pending', /in.?(process|progress)|^processing$|initiated|await|hold/i],
  ['success', /success|completed|approved|paid|settled/i],
];

function readStatus(row: SheetRow, columns: Columns): DisplayStatus {
  // A report without statuses lists only money that moved.
  if (columns.status === undefined) {
    const text = getCell(row, columns.type) + getCell(row, columns.description);
    return REVERSAL_TEXT.test(text) ? 'reversed' : 'success';
  }
  const text = getCell(row, columns.status);
  // A numeric code means something else at each partner.
  if (!/\p{L}/u.test(text)) throw createCellRefusal(row, text);
  return (
    STATUS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'failed'
  );
}

function readReference(row: SheetRow, columnIndex: number | undefined): string {
  return truncateText(getCell(row, columnIndex), MAX_REFERENCE_LENGTH).replace(
    /^'/,
    '',
  );
}

/** Returns `null` for a total or a notice. */
function parseReportRow(
  row: SheetRow,
  columns: Columns,
): PartnerReportRow | null {
  assertQuotesClosed(row);
  const reference = readReference(row, columns.reference).toUpperCase();
  const providerRef = readReference(row, columns.providerRef);
  const dateText = getCell(row, columns.date);
  const amountText = getCell(row, columns.amount);
  const day = parseDay(dateText);
  const paise = parsePaise(amountText);
  const isTotal = row.cells.some(cell => /^(grand )?total\b/i.test(cell));
  if (!day && (isTotal || paise === null || !(reference || providerRef)))
    return null;
  if (!day) throw createCellRefusal(row, dateText);
  if (paise === null) throw createCellRefusal(row, amountText);
  return {
    row_number: row.number,
    reference,
    provider_ref: providerRef,
    day,
    amount_paise: Math.abs(paise),
    status: readStatus(row, columns),
  };
}

/** The transactions in a partner's report. */
export async function readReport(base64: string): Promise<PartnerReportRow[]> {
  const table = findTable(await readSheets(base64), REPORT_LAYOUT);
  if (!table) throw new Refusal('report_header_missing');
  const rows = table.rows.flatMap(
    row => parseReportRow(row, table.columns) ?? [],
  );
  assertRecordCount(rows.length);
  return rows;
}
