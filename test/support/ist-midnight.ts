import {DAY_MS, getIstDayStart, istDay, MINUTE_MS} from '@contract';

/** Several times the duration of the longest journey. */
const JOURNEY_MARGIN_MS = MINUTE_MS;

/** How long a journey that would start at `now` must wait, so that it runs within one IST day. */
export function getMidnightDelayMs(now) {
  const remainingMs = getIstDayStart(istDay(now)) + DAY_MS - now;
  return remainingMs <= JOURNEY_MARGIN_MS ? remainingMs : 0;
}
