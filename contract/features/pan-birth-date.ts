import {daySchema} from '../input/identifiers';
import {normalizeTyped, rawTextSchema} from '../input/text';
import {istDay} from '../time';

const EARLIEST_BIRTH_DAY = '1900-01-01';

/** The start of each month's name in English, Hindi and Marathi. */
const MONTH_PREFIXES = [
  ['jan', 'जन', 'जाने'],
  ['feb', 'फ', '\u095e'],
  ['mar', 'मार'],
  ['apr', 'अप', 'एप'],
  ['may', 'मई', 'मे'],
  ['jun', 'जून', 'जुन'],
  ['jul', 'जुल', 'जूल'],
  ['aug', 'अग', 'ऑग'],
  ['sep', 'सित', 'सप'],
  ['oct', 'अक', 'ऑक'],
  ['nov', 'नव', 'नोव'],
  ['dec', 'दिस', 'डिस'],
];

/** Returns -1 unless `word` names a month. */
function findMonthIndex(word: string): number {
  return MONTH_PREFIXES.findIndex(prefixes =>
    prefixes.some(prefix => word.startsWith(prefix)),
  );
}

/** Returns day, month and year as typed, whatever separates them. */
function splitDate(text: string): string[] {
  const compactMatch = text.match(/^(\d\d)(\d\d)(\d\d|\d{4})$/);
  if (compactMatch) return compactMatch.slice(1);
  const parts =
    text
      .replace(/(\d)(st|nd|rd|th)\b/, '$1')
      .replace(/\bof\b/, '')
      .match(/\d+|[^\d\s,./\p{Pd}]+/gu) ?? [];
  return parts[0]?.length === 4 ? [...parts].reverse() : parts;
}

/** Rearranges a typed date as year-month-day. The result is not yet validated. */
function toIsoOrder(text: string): string {
  const parts = splitDate(text.toLowerCase());
  if (parts.length !== 3) return text;
  const [first = '', second = '', year = ''] = parts;
  const [day, month] =
    findMonthIndex(first) < 0 ? [first, second] : [second, first];
  const monthIndex = findMonthIndex(month);
  const monthNumber = monthIndex < 0 ? month : String(monthIndex + 1);
  return `${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Parses `15/8/1990`, `15081990`, `15 अगस्त 1990`, `Aug 15, 1990` or `1990-08-15` to `YYYY-MM-DD`. */
export const birthDateSchema = rawTextSchema
  .overwrite(text => toIsoOrder(normalizeTyped(text)))
  .min(1, {error: 'required', abort: true})
  .refine(day => !/^\d\d-\d\d-\d\d$/.test(day), {
    error: 'birth_date_year',
    abort: true,
  })
  .regex(/^\d{4}-\d\d-\d\d$/, {error: 'birth_date_format', abort: true})
  .refine(day => daySchema.safeParse(day).success, {
    error: 'birth_date_calendar',
    abort: true,
  })
  .refine(day => day >= EARLIEST_BIRTH_DAY && day <= istDay(Date.now()), {
    error: 'birth_date_range',
  });
