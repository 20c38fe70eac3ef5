import {type BankStatementTotals, formatRupees} from '@contract';
import {Refusal} from '@server/core/refusal';

import {groupByKey} from '../group-by';
import {getCell, normalizeLabel} from '../tables/find-table';
import {parseDay} from '../tables/parse-cells';
import type {SheetRow} from '../tables/read-sheets';
import {parseFigure} from './parse-entry';
import type {StatementTable} from './statement-layout';

type TotalName = Exclude<keyof BankStatementTotals, 'first_day' | 'last_day'>;

/** Each is tested on a normalised label. ICICI prints `Withdrawls`. */
const TOTAL_LABELS: [TotalName, RegExp][] = [
  ['opening_paise', /^openingbal(ance)?$/],
  ['closing_paise', /^closingbal(ance)?$/],
  ['debit_paise', /^(total)?(debit|withdrawa?l)s?(amount)?$/],
  ['credit_paise', /^(total)?(credit|deposit)s?(amount)?$/],
  ['debit_count', /^(drcount|totalnumberofdebits)$/],
  ['credit_count', /^(crcount|totalnumberofcredits)$/],
];

/** Its figures are in the debit and credit columns. */
const COLUMN_TOTAL_LABEL = /^(grand|page|transaction)?totals?$/;

/** What can stand between a label and its figure: an "as on" date, a colon or a currency. */
const FIGURE_SEPARATOR =
  /as on (?:\d\d? [a-z]+ \d+|\S+)(?: \d\d?:[\d:]+)?|:|\bINR\b|\bRs\b\.?/i;

interface PrintedTotal {
  name: TotalName;
  rowNumber: number;
  /** Unsigned, in paise or rows. */
  value: number;
}

/** The first of `texts` that is a figure, as a list of at most one total. */
function parseTotal(
  name: TotalName,
  row: SheetRow,
  texts: string[],
): PrintedTotal[] {
  const paise = texts.map(parseFigure).find(figure => figure !== null);
  if (paise === undefined) return [];
  const value = Math.abs(name.endsWith('_count') ? paise / 100 : paise);
  return [{name, rowNumber: row.number, value}];
}

/** The labels and figures in `cell`. */
function splitCell(cell: string): string[] {
  if (parseDay(cell)) return [];
  return cell
    .split(FIGURE_SEPARATOR)
    .map(part => part.trim())
    .filter(part => /\w/.test(part));
}

/** A figure follows its label in the same cell, or is to its right, or is below it. */
function listLabelledTotals(
  row: SheetRow,
  nextRow: SheetRow | undefined,
): PrintedTotal[] {
  return row.cells.flatMap((cell, index) => {
    const [label = '', afterLabel = ''] = splitCell(cell);
    const normalized = normalizeLabel(label);
    const [name] =
      TOTAL_LABELS.find(([, pattern]) => pattern.test(normalized)) ?? [];
    if (!name) return [];

    const rightCells = row.cells.slice(index + 1).flatMap(splitCell);
    // An unquoted figure is split at its commas, and an unused amount column may hold zero.
    const beside = parseTotal(name, row, [
      afterLabel,
      rightCells.join(','),
      rightCells.find(text => parseFigure(text) !== 0) ?? '',
    ]);
    if (beside.length > 0 || nextRow?.number !== row.number + 1) return beside;
    return parseTotal(name, nextRow, [getCell(nextRow, index)]);
  });
}

function listColumnTotals(
  row: SheetRow,
  {columns}: StatementTable,
): PrintedTotal[] {
  if (!row.cells.some(cell => COLUMN_TOTAL_LABEL.test(normalizeLabel(cell))))
    return [];
  return [
    ...parseTotal('debit_paise', row, [getCell(row, columns.debit)]),
    ...parseTotal('credit_paise', row, [getCell(row, columns.credit)]),
  ];
}

function assertTotalsAgree(
  printedTotals: PrintedTotal[],
  totals: BankStatementTotals,
): void {
  for (const [name, printed] of groupByKey(
    printedTotals,
    total => total.name,
  )) {
    const computed = totals[name];
    const lastPrinted = printed.at(-1);
    if (computed === null || !lastPrinted) continue;
    // A file of several pages may print a total for each.
    const values = printed.map(({value}) => value);
    const pageSum = values.reduce((sum, value) => sum + value);
    if ([...values, pageSum].includes(Math.abs(computed))) continue;

    const formatValue = name.endsWith('_count') ? String : formatRupees;
    throw new Refusal('statement_total_differs', {
      row: lastPrinted.rowNumber,
      printed: formatValue(lastPrinted.value),
      computed: formatValue(computed),
    });
  }
}

/** Compares `totals` with those printed in `summaryRows`. Only this detects rows lost from either end of a file. */
export function assertPrintedTotals(
  summaryRows: SheetRow[],
  table: StatementTable,
  totals: BankStatementTotals,
): void {
  assertTotalsAgree(
    summaryRows.flatMap((row, index) =>
      listLabelledTotals(row, summaryRows[index + 1]),
    ),
    totals,
  );
  assertTotalsAgree(
    summaryRows.flatMap(row => listColumnTotals(row, table)),
    totals,
  );
}
