import {HOUR_MS, SECOND_MS} from '@contract';

import {correctContradictions} from './back-office';
import {listViolations, readCollections} from './checks';
import {installFaults} from './fault-injection';
import {INCIDENTS} from './incidents';
import {createRandom} from './random';
import {runCashCalls} from './run-cash-calls';
import {runOperation} from './run-operation';
import {runSchedules} from './run-schedules';
import {settleWorld} from './settle-world';
import {countStatuses} from './status-counts';
import {createWorld, MONTH_END_AT} from './world';

/** Operations that run concurrently. */
const ROUND_SIZE = 10;
const LONG_GAP_PROBABILITY = 0.1;

/** After a short gap. The emulator scans a collection for each of a run's queries. */
const SCHEDULE_PROBABILITY = 0.4;

function countFault({faultCounts}, kind) {
  faultCounts[kind] = (faultCounts[kind] ?? 0) + 1;
}

function pickGapMs(random) {
  return random.getBoolean(LONG_GAP_PROBABILITY)
    ? random.getInteger(1, 30) * HOUR_MS
    : random.getInteger(20, 180) * SECOND_MS;
}

async function reportErrors(report, promises) {
  for (const {status, reason} of await Promise.allSettled(promises)) {
    if (status === 'rejected')
      report.violations.push(`internal error: ${reason.stack}`);
  }
}

async function runRound(world, report, roundIndex, isMonthEnd) {
  const {seed, operationCount} = report;
  const random = createRandom(`${seed}/round/${roundIndex}`);
  // The clock moves a second per finished operation, so the month ends while others are in flight.
  const gapMs = isMonthEnd
    ? Math.max(0, MONTH_END_AT - world.clock.now() - SECOND_MS)
    : pickGapMs(random);
  world.advanceTime(gapMs);

  const firstIndex = roundIndex * ROUND_SIZE;
  const tasks = Array.from(
    {length: Math.min(ROUND_SIZE, operationCount - firstIndex)},
    async (_, offset) => {
      const name = `${seed}/operation/${firstIndex + offset}`;
      await runOperation(world, createRandom(name), kind => {
        report.faultedOperationCount++;
        countFault(report, kind);
      });
      world.clock.advance(SECOND_MS);
    },
  );
  tasks.push(runCashCalls(world, createRandom(`${seed}/cash/${roundIndex}`)));
  if (gapMs >= HOUR_MS || random.getBoolean(SCHEDULE_PROBABILITY)) {
    const schedules = runSchedules(world, random, kind =>
      countFault(report, kind),
    );
    tasks.push(schedules.then(() => correctContradictions(world)));
  }
  await reportErrors(report, tasks);
  await reportErrors(
    report,
    world.pendingRepeats.splice(0).map(repeat => repeat()),
  );
}

async function runIncident(world, report, kind) {
  const random = createRandom(`${report.seed}/incident/${kind}`);
  try {
    await INCIDENTS[kind]({world, agent: world.incidentAgent, random});
    countFault(report, kind);
  } catch (error) {
    report.violations.push(`${kind}: ${error.stack}`);
  }
}

/** The month end, and each incident, falls on one random round. */
async function runRounds(world, report) {
  const random = createRandom(`${report.seed}/plan`);
  const roundCount = Math.ceil(report.operationCount / ROUND_SIZE);
  const monthEndRoundIndex = random.getInteger(0, roundCount - 1);
  const incidentsByRound = Array.from({length: roundCount}, () => []);
  for (const kind of Object.keys(INCIDENTS))
    random.pickItem(incidentsByRound).push(kind);

  for (const [roundIndex, kinds] of incidentsByRound.entries()) {
    await runRound(
      world,
      report,
      roundIndex,
      roundIndex === monthEndRoundIndex,
    );
    for (const kind of kinds) await runIncident(world, report, kind);
  }
  if ([...world.model.orders.values()].some(({months}) => months.size > 1))
    countFault(report, 'month_end_during_call');
}

/**
 * Runs `operationCount` money operations through the real handlers, then settles and
 * compares the result with the model. The seed fixes the operations and their faults; the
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
  const removeFaults = installFaults();
  await runRounds(world, report).finally(removeFaults);

  await reportErrors(report, [settleWorld(world)]);
  const stored = await readCollections(world.db);
  report.violations.push(...(await listViolations(world, stored)));
  await world.db.terminate();
  return {...report, statusCounts: countStatuses(stored)};
}
