import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';

import {z} from 'zod';

import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {TEST_PORTS} from '@test/support/ports';

import {buildWorker, runWorker} from './run-worker';
import {addStatusCount} from './status-counts';

function parseOptions() {
  const {values} = parseArgs({
    options: {
      seed: {type: 'string', default: '1'},
      operations: {type: 'string', default: '500'},
      'seed-count': {type: 'string', default: '1'},
    },
  });
  const countSchema = z.coerce.number().int().positive();
  const parsed = z
    .object({
      seed: z.coerce.number().int(),
      operations: countSchema,
      'seed-count': countSchema,
    })
    .safeParse(values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}

/** One list of seeds for each core. A worker runs several, because its start costs seconds. */
function partitionSeeds(seeds) {
  const workerCount = Math.min(availableParallelism(), seeds.length);
  return Array.from({length: workerCount}, (_, workerIndex) =>
    seeds.filter((_seed, index) => index % workerCount === workerIndex),
  );
}

function printTable(title, rowsByName) {
  const names = Object.keys(rowsByName).sort();
  console.log(title);
  console.table(
    Object.fromEntries(names.map(name => [name, rowsByName[name]])),
  );
}

const options = parseOptions();

runWithEmulators({ports: TEST_PORTS, functions: 'off'}, async () => {
  const bundlePath = await buildWorker('simulation');
  const seeds = Array.from(
    {length: options['seed-count']},
    (_, index) => options.seed + index,
  );
  const faultTotals = {};
  const statusTotals = {};
  let faultedCount = 0;
  let violationCount = 0;

  function addReport(report) {
    const {seed, faultedOperationCount, faultCounts, statusCounts, violations} =
      report;
    console.log(
      `Seed ${seed}: ${options.operations} operations, ${faultedOperationCount} faulted, ${violations.length} violations`,
    );
    for (const violation of violations) console.log(`  ${violation}`);
    for (const [kind, count] of Object.entries(faultCounts))
      faultTotals[kind] = (faultTotals[kind] ?? 0) + count;
    for (const [kind, counts] of Object.entries(statusCounts)) {
      for (const [status, count] of Object.entries(counts))
        addStatusCount(statusTotals, kind, status, count);
    }
    faultedCount += faultedOperationCount;
    violationCount += violations.length;
  }

  await Promise.all(
    partitionSeeds(seeds).map(workerSeeds =>
      runWorker(bundlePath, workerSeeds, options.operations, addReport),
    ),
  );

  printTable('Faults by kind', faultTotals);
  printTable('Records by final status', statusTotals);
  console.log(
    `Total: ${seeds.length * options.operations} operations, ${faultedCount} faulted, ${violationCount} violations`,
  );
  return violationCount === 0 ? 0 : 1;
});
