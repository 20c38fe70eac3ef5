import {
  type DocumentFile,
  type FinancialQuarter,
  getQuarterId,
  istDay,
  listQuarterMonths,
  type TdsReport,
  type TdsRow,
  type TdsSums,
} from '@contract';

import {formatDecimalRupees, renderCsvFile} from './table-csv';

/** Form 140's codes for commission, and for a deductee without a PAN. */
const COMMISSION_SECTION_CODE = '1006';
const NO_PAN_REASON_CODE = 'C';

function formatSums({
  commission_paise,
  tax_paise,
  monthly_tax_paise,
}: TdsSums): string[] {
  return [commission_paise, tax_paise, ...monthly_tax_paise].map(
    formatDecimalRupees,
  );
}

function buildCells(row: TdsRow, rowIndex: number): string[] {
  const last = row.last_withholding;
  return [
    String(rowIndex + 1),
    row.pan,
    row.name,
    COMMISSION_SECTION_CODE,
    ...formatSums(row),
    formatDecimalRupees(row.year_commission_paise),
    last ? String(last.percent) : '',
    last ? istDay(last.at) : '',
    row.pan ? '' : NO_PAN_REASON_CODE,
  ];
}

/** One row for each PAN, then the totals. It is in English, as the return is. */
export function renderTdsCsv(
  quarter: FinancialQuarter,
  {rows, totals}: TdsReport,
): Promise<DocumentFile> {
  const header = [
    'Serial',
    'PAN',
    'Name',
    'Section code',
    'Commission credited',
    'Tax deducted',
    ...listQuarterMonths(quarter).map(month => `Tax deducted in ${month}`),
    'Commission since April',
    'Rate (%)',
    'Last deducted on',
    'Reason code',
  ];
  const totalsCells = ['Total', '', '', '', ...formatSums(totals)];
  return renderCsvFile(`tds-${getQuarterId(quarter)}.csv`, [
    header,
    ...rows.map(buildCells),
    header.map((_, columnIndex) => totalsCells[columnIndex] ?? ''),
  ]);
}
