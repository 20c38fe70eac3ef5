import * as xlsx from '@e965/xlsx';
import {stringify} from 'csv-stringify/sync';
import dayjs from 'dayjs';

/** In rupees. The second narration has a comma, and the first date is ambiguous. */
const MOVEMENTS = [
  ['2026-04-03', 'UPI/700912345678/note', 125_000.5, 170_000.5],
  ['2026-04-03', 'RENT, APRIL', -20_000, 150_000.5],
  ['2026-04-14', 'CASH DEPOSIT BY - TEST AGENT', 500, 150_500.5],
].map(([day, narration, amount, balance], index) => ({
  serial: index + 1,
  formatDay: pattern => dayjs(day).format(pattern),
  narration,
  amount: Math.abs(amount),
  side: amount > 0 ? 'CR' : 'DR',
  debit: Math.max(0, -amount),
  credit: Math.max(0, amount),
  balance,
}));

export const LAYOUT_TOTALS = {
  credit_count: 2,
  credit_paise: 12_550_050,
  debit_count: 1,
  debit_paise: 2_000_000,
  first_day: '2026-04-03',
  last_day: '2026-04-14',
  opening_paise: 4_500_000,
  closing_paise: 15_050_050,
};

export function writeWorkbook(bookType, ...sheets) {
  const workbook = xlsx.utils.book_new();
  for (const rows of sheets)
    xlsx.utils.book_append_sheet(
      workbook,
      xlsx.utils.aoa_to_sheet(rows, {UTC: true}),
    );
  return xlsx.write(workbook, {
    type: 'buffer',
    bookType,
    bookSST: true,
    compression: true,
  });
}

function writeHtmlTable(rows) {
  const lines = rows.map(
    cells => `<tr><td>${cells.join('</td><td>')}</td></tr>`,
  );
  return `<table>${lines.join('')}</table>`;
}

const WRITERS = {
  xls: rows => writeWorkbook('biff8', rows),
  xlsx: rows => writeWorkbook('xlsx', rows),
  csv: rows => stringify(rows),
  tabs: rows => rows.map(cells => cells.join('\t')).join('\n'),
  unquoted: rows =>
    rows
      .map((cells, index) => cells.join('  ,') + (index % 2 ? '\r\n' : '\n'))
      .join(''),
  html: ([title, ...rows]) =>
    `<html><body>${writeHtmlTable([title])}${writeHtmlTable(rows)}</body></html>`,
};

/** A made-up statement. `layout.header` separates names with `|`, and `layout.cells` has a constant or a function for each. */
export function writeStatement(
  layout,
  selectMovements = movements => movements,
) {
  const {titleRowCount = 1, leadingRows = [], footer = []} = layout;
  const rows = selectMovements(MOVEMENTS).map(movement =>
    layout.cells.map(cell =>
      typeof cell === 'function' ? cell(movement) : cell,
    ),
  );
  return Buffer.from(
    WRITERS[layout.format]([
      ...(layout.titleRows ??
        Array(titleRowCount).fill(['Account Name :', 'TEST CO'])),
      layout.header.split('|'),
      ...leadingRows,
      ...(layout.isNewestFirst ? rows.reverse() : rows),
      ...footer,
    ]),
  );
}
