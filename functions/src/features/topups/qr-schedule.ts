import {DAY_MS, HOUR_MS, SECOND_MS, type TopupQr} from '@contract';

/** Shorter than the job's period of one minute, so that every run finds a valid QR due. */
const VALID_QR_INTERVAL_MS = 30 * SECOND_MS;
const EXPIRED_QR_INTERVAL_MS = 4 * HOUR_MS;

/** A saved or shared QR image can still be paid after it expires. */
const LATE_PAYMENT_WINDOW_MS = DAY_MS;

/** When the schedule should next examine an unpaid `qr`; `null` for never. */
export function getNextCheckTime(qr: TopupQr, now: number): number | null {
  const isValid = now < qr.expires_at;
  if (!qr.is_tracked) return isValid ? qr.expires_at : null;
  if (isValid) return now + VALID_QR_INTERVAL_MS;
  return now < qr.expires_at + LATE_PAYMENT_WINDOW_MS
    ? now + EXPIRED_QR_INTERVAL_MS
    : null;
}
