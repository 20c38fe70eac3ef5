import dayjs from 'dayjs';

import type {DayPickerProps} from './views.types';

/**
 * Converts days to the native picker's dates. The picker displays local time, so both directions
 * use it and the day is the same in every time zone. `new Date(day)` would parse as UTC.
 */
export function getPickerDates({
  day,
  minDay,
  maxDay,
}: Pick<DayPickerProps, 'day' | 'minDay' | 'maxDay'>) {
  return {
    value: dayjs(day).hour(12).toDate(),
    minimumDate: minDay ? dayjs(minDay).startOf('day').toDate() : undefined,
    maximumDate: maxDay ? dayjs(maxDay).endOf('day').toDate() : undefined,
  };
}

/** The day (`YYYY-MM-DD`) that the native picker displayed for `date`. */
export function formatPickedDay(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}
