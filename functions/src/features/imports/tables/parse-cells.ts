import {daySchema, normalizeLine, rupeesOrZeroSchema} from '@contract';
import {Refusal} from '@server/core/refusal';

import type {SheetRow} from './read-sheets';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

const TIME = String.raw`(?:,?[ T]\d\d?[:.]\d\d[\d:.+Z]*(?: ?[AP]M)?(?: IST)?)?`;

/** Indian banks and partners put a numeric day before the month. */
const DATE_PATTERNS = [
  String.raw`(?<day>\d\d?)[-/. ](?<month>\d\d?|[a-z]{3,9})(?:[-/. ]|, ?)(?<year>(?:20)?\d\d)`,
  String.raw`(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<month>[a-z]{3,9}) (?<day>\d\d?),? (?<year>20\d\d)`,
].map(date => new RegExp(`^'?${date}${TIME}$`, 'i'));

/** The day (`YYYY-MM-DD`) of a date with an optional time, or `null`. */
export function parseDay(text: string): string | null {
  const parts = DATE_PATTERNS.find(pattern => pattern.test(text))?.exec(text);
  if (!parts?.groups) return null;
  const {day = '', month = '', year = ''} = parts.groups;
  const monthNumber =
    Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const isoDay = [
    year.padStart(4, '20'),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return daySchema.safeParse(isoDay).data ?? null;
}

/** Signed paise, or `null` if `text` is not an amount. */
export function parsePaise(text: string): number | null {
  const magnitude = text.replace(/^[-−](.*)$|^\((.*)\)$|^(.*\d)-$/, '$1$2$3');
  const {data: paise} = rupeesOrZeroSchema.safeParse(
    magnitude.replace(/^['+]/, ''),
  );
  if (paise === undefined || !Number.isSafeInteger(paise)) return null;
  return magnitude === text || paise === 0 ? paise : -paise;
}

/** At most `maxLength` characters of `text`, without half a surrogate pair. */
export function truncateText(text: string, maxLength = 40): string {
  return normalizeLine(text.slice(0, maxLength));
}

/** The refusal for a date or amount of `row` that is missing or malformed. */
export function createCellRefusal(row: SheetRow, text: string): Refusal {
  return text === ''
    ? new Refusal('file_row_incomplete', {row: row.number})
    : new Refusal('file_cell_unreadable', {
        row: row.number,
        value: truncateText(text),
      });
}

/** An amount that was a cell, unlike one in a sentence: after a delimiter, between two, or beside another. */
const AMOUNT_CELL_PATTERNS = [
  /(?<![\d,])[,;|][ ",;|]{0,30}(INR |₹)?\d[\d,]{0,20}\.\d/,
  /(?<!\d)[,;]\d+[,;]|\d{3}[,;]\d+[,;]/,
  /\.\d\d?[ ",;|-]{1,30}\d[\d,]{0,20}\.\d/,
];

/** The table library puts all that follows an unclosed quote in one cell. That is harmless only in a notice. */
export function assertQuotesClosed(row: SheetRow): void {
  const hasHiddenRows = row.cells.some(
    cell =>
      cell.startsWith('"') &&
      /\d[-/. ](\d\d?|[a-z]{3})[-/. ]\d\d/i.test(cell) &&
      AMOUNT_CELL_PATTERNS.some(pattern => pattern.test(cell)),
  );
  if (hasHiddenRows)
    throw new Refusal('file_quote_unclosed', {row: row.number});
}

/** The first and last day of `records`, which must not be empty. */
export function getDayRange(records: {day: string}[]) {
  const days = records.map(({day}) => day).sort();
  return {first_day: days[0] ?? '', last_day: days.at(-1) ?? ''};
}
