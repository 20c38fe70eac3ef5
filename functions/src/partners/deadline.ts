import pTimeout from 'p-timeout';

import {SECOND_MS} from '@contract';
import type {Clock} from '@server/core/dependencies';

import type {Deadline} from './money.partner';

/** Leaves the callable time to settle before its own timeout. */
export const SUBMIT_TIMEOUT_MS = 200 * SECOND_MS;
export const STATUS_TIMEOUT_MS = 30 * SECOND_MS;

/** Runs `callPartner`, and rejects after `timeoutMs`. Its signal aborts as soon as the engine stops waiting. */
export async function runWithDeadline<Result>(
  clock: Clock,
  timeoutMs: number,
  callPartner: (deadline: Deadline) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const deadline = {
    signal: controller.signal,
    deadlineAt: clock.now() + timeoutMs,
  };
  try {
    return await pTimeout(callPartner(deadline), {milliseconds: timeoutMs});
  } finally {
    controller.abort();
  }
}
