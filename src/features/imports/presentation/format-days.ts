import {formatIst, getIstDayStart, type Language} from '@contract';

export function formatDay(day: string, language: Language): string {
  return formatIst(getIstDayStart(day), 'date', language);
}

export function formatDayRange(
  {first_day, last_day}: {first_day: string; last_day: string},
  language: Language,
): string {
  return [...new Set([first_day, last_day])]
    .map(day => formatDay(day, language))
    .join(' – ');
}
