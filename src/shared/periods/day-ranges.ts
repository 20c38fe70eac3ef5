import {
  addDays,
  DAY_MS,
  type DayRange,
  getFinancialYear,
  getIstDayStart,
  getMonth,
} from '@contract';

/** Bounds the documents that one report reads. */
export const MAX_RANGE_DAY_COUNT = 366;

export const RANGE_PRESETS = [
  'today',
  'thisMonth',
  'lastMonth',
  'lastSevenDays',
  'financialYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getMonthStartDay(day: string): string {
  return `${getMonth(day)}-01`;
}

function getFinancialYearStartDay(day: string): string {
  return `${getFinancialYear(getIstDayStart(day))}-04-01`;
}

export function getPresetRange(preset: RangePreset, today: string): DayRange {
  switch (preset) {
    case 'today':
      return {from_day: today, to_day: today};
    case 'lastSevenDays':
      return {from_day: addDays(today, -6), to_day: today};
    case 'thisMonth':
      return {from_day: getMonthStartDay(today), to_day: today};
    case 'lastMonth': {
      const lastDay = addDays(getMonthStartDay(today), -1);
      return {from_day: getMonthStartDay(lastDay), to_day: lastDay};
    }
    case 'financialYear':
      return {from_day: getFinancialYearStartDay(today), to_day: today};
  }
}

export function countDays({from_day, to_day}: DayRange): number {
  return (getIstDayStart(to_day) - getIstDayStart(from_day)) / DAY_MS + 1;
}

export function listDays(range: DayRange): string[] {
  return Array.from({length: countDays(range)}, (_, index) =>
    addDays(range.from_day, index),
  );
}

function clampDay(day: string, minDay: string, maxDay: string): string {
  if (day < minDay) return minDay;
  return day > maxDay ? maxDay : day;
}

/** Sets `from_day`, and moves `to_day` if the range would be reversed or too long. */
export function moveRangeStart(range: DayRange, from_day: string): DayRange {
  const maxDay = addDays(from_day, MAX_RANGE_DAY_COUNT - 1);
  return {from_day, to_day: clampDay(range.to_day, from_day, maxDay)};
}

/** Sets `to_day`, and moves `from_day` if the range would be reversed or too long. */
export function moveRangeEnd(range: DayRange, to_day: string): DayRange {
  const minDay = addDays(to_day, 1 - MAX_RANGE_DAY_COUNT);
  return {from_day: clampDay(range.from_day, minDay, to_day), to_day};
}
