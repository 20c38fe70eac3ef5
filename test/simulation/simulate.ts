import {
  DAY_MS,
  getIstDayStart,
  getIstMonth,
  HOUR_MS,
  SECOND_MS,
} from '@contract';

import {
  COMMIT_FAULT_KINDS,
  installCommitFaults,
  runWithFault,
} from './fault-injection';
import {listViolations} from './invariants';
import {createRandom} from './random';
import {runOperation} from './run-operation';
import {ignoreExpectedFailure} from './scenarios';
import {MINUTE_JOBS, settleWorld} from './settle-world';
import {countStatuses} from './status-counts';
import {createWorld} from './world';

/** Operations that run concurrently. */
const ROUND_SIZE = 10;
const ROUNDS_PER_MONTH = 40;
const MONTH_END_ROUND_INDEX = 5;

function getMsUntilMonthEnd(now) {
  const monthStart = getIstDayStart(`${getIstMonth(now)}-01`);
  return getIstDayStart(`${getIstMonth(monthStart + 32 * DAY_MS)}-01`) - now;
}

/** Runs the every-minute jobs beside a round, sometimes twice at once and sometimes with a fault. */
function runSchedules(world, random, countFault) {
  const runCount = random.pickItem([1, 1, 2]);
  if (runCount > 1) countFault('overlapping_schedules');
  const kind = random.getBoolean(0.3)
    ? random.pickItem([...COMMIT_FAULT_KINDS, 'status_query_timeout'])
    : null;
  const fault = {
    kind,
    random,
    commitIndex: random.getInteger(0, 1),
    record: () => countFault(`schedule_${kind}`),
  };
  const jobNames = Array(runCount).fill(MINUTE_JOBS).flat();
  return Promise.all(
    jobNames.map(jobName =>
      runWithFault(fault, () => ignoreExpectedFailure(world.runJob(jobName))),
    ),
  );
}

/** Disabling an agent ends their session; this gives each a current one. */
async function renewSessions({db, agents}) {
  const snapshots = await db.getAll(
    ...agents.map(({id}) => db.doc(`users/${id}`)),
  );
  snapshots.forEach(
    (snapshot, index) =>
      (agents[index].claims.pin_epoch = snapshot.get('pin_epoch')),
  );
}

async function runRound(world, report, firstIndex) {
  const {seed, operationCount, faultCounts} = report;
  const random = createRandom(`${seed}/round/${firstIndex}`);
  const countFault = kind => (faultCounts[kind] = (faultCounts[kind] ?? 0) + 1);

  const isMonthEnd =
    (firstIndex / ROUND_SIZE) % ROUNDS_PER_MONTH === MONTH_END_ROUND_INDEX;
  const ordinaryGapMs = random.getBoolean(0.05)
    ? random.getInteger(1, 30) * HOUR_MS
    : random.getInteger(20, 180) * SECOND_MS;
  if (isMonthEnd) countFault('month_end');
  // The clock moves a second per finished operation, so a month ends while others are in flight.
  world.clock.advance(
    isMonthEnd
      ? getMsUntilMonthEnd(world.clock.now()) - 2 * SECOND_MS
      : ordinaryGapMs,
  );
  await Promise.all([world.network.runDueEvents(), renewSessions(world)]);

  const operations = Array.from(
    {length: Math.min(ROUND_SIZE, operationCount - firstIndex)},
    async (_, offset) => {
      const faultKind = await runOperation(
        world,
        createRandom(`${seed}/operation/${firstIndex + offset}`),
      );
      world.clock.advance(SECOND_MS);
      if (faultKind === null) return;
      report.faultedOperationCount++;
      countFault(faultKind);
    },
  );
  const outcomes = await Promise.allSettled([
    ...operations,
    runSchedules(world, random, countFault),
  ]);
  for (const {reason} of outcomes.filter(({status}) => status === 'rejected'))
    report.violations.push(`internal error: ${reason.stack}`);
}

/**
 * Runs `operationCount` money operations through the real handlers, then settles
 * and checks the invariants. The seed fixes the operations and their faults; the
 * interleaving of concurrent ones is left to the emulator.
 */
export async function runSimulation(seed, operationCount) {
  const report = {
    seed,
    operationCount,
    faultedOperationCount: 0,
    faultCounts: {},
    violations: [],
  };
  const world = await createWorld();
  const removeCommitFaults = installCommitFaults();
  for (
    let firstIndex = 0;
    firstIndex < operationCount;
    firstIndex += ROUND_SIZE
  )
    await runRound(world, report, firstIndex);
  removeCommitFaults();

  await settleWorld(world);
  report.violations.push(...(await listViolations(world)));
  const statusCounts = await countStatuses(world.db);
  await world.db.terminate();
  return {...report, statusCounts};
}
