import type {DocumentFile} from '@contract';

import {stringifyCsv} from './csv';

export function formatDecimalRupees(amountPaise: number): string {
  return (amountPaise / 100).toFixed(2);
}

/** Renders `rows` as a CSV file that Excel opens without altering a value. */
export async function renderCsvFile(
  name: string,
  rows: string[][],
): Promise<DocumentFile> {
  const csv = await stringifyCsv(rows, {bom: true});
  return {
    name,
    mime_type: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}
