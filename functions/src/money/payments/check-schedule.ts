import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@contract';

import {type EngineRecord, getSettlementRules} from './engine-record';

/** The partner is called within this time of the reserve, or never. */
export const SEND_WINDOW_MS = 30 * SECOND_MS;

export const REQUERY_INTERVAL_MS = MINUTE_MS;
const REQUERY_WINDOW_MS = 30 * MINUTE_MS;
const SLOW_REQUERY_INTERVAL_MS = 4 * HOUR_MS;

/** After this, an unanswered recheck repeats daily. */
const FREQUENT_RECHECK_WINDOW_MS = 7 * DAY_MS;

/** How long after a transfer its sender can claim a held refund before an admin is asked. */
const REFUND_CLAIM_WINDOW_MS = 30 * DAY_MS;

export function isRefundClaimWindowOver(
  {created_at}: EngineRecord,
  now: number,
): boolean {
  return now >= created_at + REFUND_CLAIM_WINDOW_MS;
}

export function isRequeryWindowOver(
  {created_at}: EngineRecord,
  now: number,
): boolean {
  return now >= created_at + REQUERY_WINDOW_MS;
}

/** When an open transaction is next asked about. */
export function getNextRequeryTime(
  transaction: EngineRecord,
  now: number,
): number {
  if (isRequeryWindowOver(transaction, now))
    return now + SLOW_REQUERY_INTERVAL_MS;
  // Whole intervals from creation, so that a run every 60 s always finds the record due.
  const ageMs = Math.max(0, now - transaction.created_at);
  const intervalCount = Math.floor(ageMs / REQUERY_INTERVAL_MS) + 1;
  return transaction.created_at + intervalCount * REQUERY_INTERVAL_MS;
}

/** The first recheck after `time` of a status that was set at `settledAt`; `null` if none is left. */
export function getNextRecheckTime(
  transaction: EngineRecord,
  settledAt: number,
  time: number,
): number | null {
  const delaysMs =
    getSettlementRules(transaction).listRecheckDelaysMs(transaction);
  return (
    delaysMs
      .map(delayMs => settledAt + delayMs)
      .find(recheckAt => recheckAt > time) ?? null
  );
}

export function isRecentlySettled(
  {settled_at}: EngineRecord,
  now: number,
): boolean {
  return now < (settled_at ?? now) + FREQUENT_RECHECK_WINDOW_MS;
}

/** When a recheck that got no final answer is repeated. */
export function getRecheckRetryTime(
  transaction: EngineRecord,
  now: number,
): number {
  return (
    now +
    (isRecentlySettled(transaction, now) ? SLOW_REQUERY_INTERVAL_MS : DAY_MS)
  );
}
