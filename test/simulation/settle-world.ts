import {DAY_MS, HOUR_MS} from '@contract';

import {
  askAboutChangedEnquiries,
  correctContradictions,
  rejectOpenRequests,
} from './back-office';
import {MINUTE_JOBS} from './run-schedules';

/**
 * With the faults stopped, gives the schedule an hour for pending results and one day for
 * rechecks, and lets the back office finish. What remains is left for the checks.
 */
export async function settleWorld(world) {
  for (const durationMs of [HOUR_MS, DAY_MS]) {
    world.advanceTime(durationMs);
    await Promise.all(MINUTE_JOBS.map(world.runJob));
  }
  await rejectOpenRequests(world);
  await askAboutChangedEnquiries(world);
  await correctContradictions(world);
  await world.runJob('payEarnings');
  await world.runJob('sumJournal');
}
