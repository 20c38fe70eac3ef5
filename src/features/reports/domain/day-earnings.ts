import type {DayClose} from '@contract';

/** The day's commission and payments for retailers' business, after tax. */
export function sumDayEarnings({
  commission = 0,
  earnings = 0,
  tax = 0,
  deferral = 0,
}: DayClose['movements']): number {
  return commission + earnings + tax + deferral;
}
