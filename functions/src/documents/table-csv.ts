import type {DocumentFile} from '@contract';

import {stringifyCsv} from './csv';

export function formatDecimalRupees(amountPaise: number): string {
  return (amountPaise / 100).toFixed(2);
}

/** Renders `rows` as a CSV file that Excel opens without altering a value. */
export async function renderCsvFile(
  name: string,
  rows: (string | number)[][],
): Promise<DocumentFile> {
  const csv = await stringifyCsv(rows, {
    bom: true,
    // A negative number is not a formula.
    cast: {number: value => ({value: String(value), escape_formulas: false})},
  });
  return {
    name,
    mime_type: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}
