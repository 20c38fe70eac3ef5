import dayjs from 'dayjs';
import 'dayjs/locale/hi.js';
import utc from 'dayjs/plugin/utc.js';

import {IST_OFFSET_MS} from './time';

dayjs.extend(utc);

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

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
  return dayjs
    .utc(epochMs + IST_OFFSET_MS)
    .locale(language)
    .format(DATE_PATTERNS[style]);
}

/** Formats with Indian digit grouping: `₹1,00,000`, or `₹10.50` with paise. */
export function formatRupees(amountPaise: number): string {
  const magnitude = Math.abs(amountPaise);
  const rupees = String(Math.floor(magnitude / 100)).replace(
    /(\d)(?=(\d\d)*\d{3}$)/g,
    '$1,',
  );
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
