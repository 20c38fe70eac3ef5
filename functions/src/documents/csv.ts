import type {Input, Options} from 'csv-stringify/sync';

/** Spreadsheets can also split cells at these, after which the rest of a name could start a formula. */
const OTHER_DELIMITERS = /[;\t|]/;

/** Renders `records` as CSV in which users' text stays text. */
export async function stringifyCsv(
  records: Input,
  options: Options,
): Promise<string> {
  // Loaded here, so that only the `files` function loads it.
  const {stringify} = await import('csv-stringify/sync');
  return stringify(records, {
    escape_formulas: true,
    quoted_match: OTHER_DELIMITERS,
    record_delimiter: 'windows',
    ...options,
  });
}
