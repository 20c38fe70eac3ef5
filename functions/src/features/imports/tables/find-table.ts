import {MAX_TABLE_ROW_COUNT} from '@contract';
import {Refusal} from '@server/core/refusal';

import type {SheetRow} from './read-sheets';

/** The header is among this many first rows of a sheet. */
const HEADER_SEARCH_ROW_COUNT = 100;

export type ColumnIndexes<Column extends string> = Partial<
  Record<Column, number>
>;

export interface TableLayout<Column extends string> {
  /** The header names of each column, in order of preference. */
  headerNames: Record<Column, readonly string[]>;
  hasRequiredColumns(columns: ColumnIndexes<Column>): boolean;
}

export interface Table<Column extends string> {
  header: SheetRow;
  columns: ColumnIndexes<Column>;
  /** The rows below the header, on every sheet that has it. */
  rows: SheetRow[];
  /** The rows above the header, and those of other sheets. */
  outerRows: SheetRow[];
}

/** Keeps only the letters of a header or label, without a unit such as `(INR)`. */
export function normalizeLabel(text: string): string {
  return text.toLowerCase().replace(/\([^()]*\)|[^a-z]/g, '');
}

function findColumns<Column extends string>(
  {cells}: SheetRow,
  {headerNames}: TableLayout<Column>,
): ColumnIndexes<Column> {
  const labels = cells.map(normalizeLabel);
  const columns: ColumnIndexes<Column> = {};
  for (const column of Object.keys(headerNames) as Column[]) {
    const columnIndex = headerNames[column]
      .map(name => labels.indexOf(normalizeLabel(name)))
      .find(index => index >= 0);
    if (columnIndex !== undefined) columns[column] = columnIndex;
  }
  return columns;
}

/** Finds the header by its names, wherever it is. Returns `null` if no row has the required columns. */
export function findTable<Column extends string>(
  sheets: SheetRow[][],
  layout: TableLayout<Column>,
): Table<Column> | null {
  const header = sheets
    .flatMap(rows => rows.slice(0, HEADER_SEARCH_ROW_COUNT))
    .find(row => layout.hasRequiredColumns(findColumns(row, layout)));
  if (!header) return null;

  const isHeader = ({cells}: SheetRow) =>
    header.cells.every((name, index) => name === cells[index]);
  const table: Table<Column> = {
    header,
    columns: findColumns(header, layout),
    rows: [],
    outerRows: [],
  };
  for (const rows of sheets) {
    let section = table.outerRows;
    for (const row of rows) {
      if (isHeader(row)) section = table.rows;
      else section.push(row);
    }
  }
  return table;
}

/** The text at `columnIndex`; empty if the table lacks that column. */
export function getCell(
  row: SheetRow,
  columnIndex: number | undefined,
): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

export function assertRecordCount(
  recordCount: number,
  maxCount = MAX_TABLE_ROW_COUNT,
): void {
  if (recordCount === 0) throw new Refusal('file_has_no_rows');
  if (recordCount > maxCount)
    throw new Refusal('file_too_many_rows', {max_count: maxCount});
}
