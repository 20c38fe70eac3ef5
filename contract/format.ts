import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import {getLabels, type Language} from './locales';
import {getIstDayStart, isDayPeriod, IST_OFFSET_MS} from './time';

dayjs.extend(utc);

const DATE_PATTERNS = {
  time: 'h:mm A',
  date: 'D MMM YYYY',
  dayMonth: 'D MMM',
  month: 'MMMM YYYY',
  dateTime: 'D MMM YYYY, h:mm A',
  shortDateTime: 'D MMM, h:mm A',
} as const;
export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats `epochMs` in IST, whatever the device's time zone. */
export function formatIst(
  epochMs: number,
  style: DateStyle,
  language: Language,
): string {
  // dayjs has no Odia or Assamese locale, so every language brings its own month names.
  const {months, shortMonths} = getLabels(language);
  return dayjs
    .utc(epochMs + IST_OFFSET_MS)
    .locale(`${language}-in`, {months, monthsShort: shortMonths})
    .format(DATE_PATTERNS[style]);
}

/** Formats `day` (`YYYY-MM-DD`) as `9 Mar 2027`. */
export function formatDay(day: string, language: Language): string {
  return formatIst(getIstDayStart(day), 'date', language);
}

/** Formats an IST day as `9 Mar 2027`, and a month as `March 2027`. */
export function formatPeriod(period: string, language: Language): string {
  return isDayPeriod(period)
    ? formatDay(period, language)
    : formatIst(getIstDayStart(`${period}-01`), 'month', language);
}

/** Formats with Indian digit grouping, and with ASCII digits in every language: `1,00,000`. */
export function formatInteger(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Formats as `₹1,00,000`, or `₹10.50` with paise. */
export function formatRupees(amountPaise: number): string {
  const magnitude = Math.abs(amountPaise);
  const rupees = formatInteger(Math.floor(magnitude / 100));
  const paise = magnitude % 100;
  const fraction = paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`;
  return `${amountPaise < 0 ? '-' : ''}₹${rupees}${fraction}`;
}

/** The text that `rupeesSchema` parses back to `amountPaise`; for prefilling fields. */
export function toRupeesText(amountPaise: number): string {
  return formatRupees(amountPaise).replace(/[₹,]/g, '');
}

/** Formats an account, card, Aadhaar or mobile number of which only `lastDigits` are kept. */
export function formatMaskedNumber(lastDigits: string): string {
  return `XXXX ${lastDigits}`;
}
