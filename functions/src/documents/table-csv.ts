import type {DocumentFile} from '@contract';

export function formatDecimalRupees(amountPaise: number): string {
  return (amountPaise / 100).toFixed(2);
}

/** Renders `rows` as a CSV file that Excel opens without altering a value. */
export async function renderCsvFile(
  name: string,
  rows: string[][],
): Promise<DocumentFile> {
  // Loaded here, so that only the `files` function loads it.
  const {stringify} = await import('csv-stringify/sync');
  const csv = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  return {
    name,
    mime_type: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}
