import type {DocumentFile} from '@contract';

import {stringifyCsv} from './csv';

const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;

export function formatDecimalRupees(amountPaise: number): string {
  return (amountPaise / 100).toFixed(2);
}

/** A negative number starts like a formula, and must stay a number. */
function castCell(cell: string | number) {
  const value = String(cell);
  return {value, escape_formulas: !NEGATIVE_NUMBER.test(value)};
}

/** Renders `rows` as a CSV file that Excel opens without altering a value. */
export async function renderCsvFile(
  name: string,
  rows: (string | number)[][],
): Promise<DocumentFile> {
  const csv = await stringifyCsv(rows, {
    bom: true,
    cast: {number: castCell, string: castCell},
  });
  return {
    name,
    mime_type: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}
