import {parse} from 'csv-parse/sync';

/** Parses an English statement into its transaction rows and its totals row. */
export function parseStatement(content) {
  const records = parse(content, {bom: true, columns: true});
  return {rows: records.slice(0, -1), totalsRow: records.at(-1)};
}

/** The sum of a rupee column, in paise. */
export function sumColumn(rows, column) {
  return rows.reduce((sum, row) => sum + Math.round(row[column] * 100), 0);
}
