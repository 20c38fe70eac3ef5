import {formatIst, getIstDayStart, type Language} from '@contract';

/** Names the month of `day` (`YYYY-MM-DD`), so that a swapped day and month is noticed. */
export function formatBirthDate(day: string, language: Language): string {
  return formatIst(getIstDayStart(day), 'date', language);
}
