export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has no daylight saving, so IST is always UTC+05:30. */
export const IST_OFFSET_MS = 5 * HOUR_MS + 30 * MINUTE_MS;

/** The IST calendar day (`YYYY-MM-DD`) that contains `epochMs`. */
export function istDay(epochMs: number): string {
  return new Date(epochMs + IST_OFFSET_MS).toISOString().slice(0, 10);
}

/** The IST calendar month (`YYYY-MM`) that contains `epochMs`. */
export function getIstMonth(epochMs: number): string {
  return getMonth(istDay(epochMs));
}

/** Epoch milliseconds of 00:00 IST on `day` (`YYYY-MM-DD`). */
export function getIstDayStart(day: string): number {
  return Date.parse(`${day}T00:00:00Z`) - IST_OFFSET_MS;
}

/** The day that is `dayCount` days after `day`; negative counts go back. */
export function addDays(day: string, dayCount: number): string {
  return istDay(getIstDayStart(day) + dayCount * DAY_MS);
}

/** A period is an IST day (`YYYY-MM-DD`) or month (`YYYY-MM`). */
export function isDayPeriod(period: string): boolean {
  return period.length === 'YYYY-MM-DD'.length;
}

/** The month (`YYYY-MM`) that contains `period`. */
export function getMonth(period: string): string {
  return period.slice(0, 'YYYY-MM'.length);
}
