import {
  COMMIT_FAULT_KINDS,
  ignoreExpectedFailure,
  runWithFault,
} from './fault-injection';

export const MINUTE_JOBS = [
  'requeryTransactions',
  'requeryPayouts',
  'sumJournal',
  'checkQrTopups',
  'finishDeletions',
];

/** Runs the every-minute jobs and the daily payment, sometimes twice at once and sometimes with a fault. */
export async function runSchedules(world, random, countFault) {
  const {queriedReferences} = world.network;
  const firstQueryIndex = queriedReferences.length;
  const runCount = random.pickItem([1, 1, 2]);
  const kind = random.getBoolean(0.3)
    ? random.pickItem([...COMMIT_FAULT_KINDS, 'status_query_timeout'])
    : null;
  let hasTakenEffect = false;
  const fault = {
    kind,
    commitIndex: random.getInteger(0, 1),
    record: () => (hasTakenEffect = true),
  };

  const jobNames = Array(runCount)
    .fill([...MINUTE_JOBS, 'payEarnings'])
    .flat();
  await Promise.all(
    jobNames.map(jobName =>
      runWithFault(fault, () => ignoreExpectedFailure(world.runJob(jobName))),
    ),
  );

  if (hasTakenEffect) countFault(`schedule_${kind}`);
  const references = queriedReferences.slice(firstQueryIndex);
  const hasRepeatedQuery = new Set(references).size < references.length;
  if (runCount > 1 && hasRepeatedQuery) countFault('overlapping_schedules');
}
