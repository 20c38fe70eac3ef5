/** Runs the stages of `npm test`. They share the emulators, in which each test has its own project. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import {runWithEmulators} from '@dev/emulators/run-with-emulators';

import {servePreviewBuild} from './serve-preview-build';
import {TEST_EMULATOR_OPTIONS} from './test-emulators';

const FAILURE_LINE_COUNT = 30;
/** How Jest and Playwright start the report of a failure. */
const FAILURE_HEADING = /^(FAIL | +1\) )/;

/** Printed again at the end, because a CI log may keep only its last lines. */
const failureLines = [];

function selectFailureLines(outputLines) {
  const lines = outputLines.filter(line => line.trim() !== '');
  const startIndex = lines.findIndex(line => FAILURE_HEADING.test(line));
  return startIndex === -1
    ? lines.slice(-FAILURE_LINE_COUNT)
    : lines.slice(startIndex, startIndex + FAILURE_LINE_COUNT);
}

async function runStage(name, command, commandArguments) {
  const startTime = Date.now();
  // Vite's build sets NODE_ENV to `production` in this process.
  const child = spawn(command, commandArguments, {
    env: {...process.env, NODE_ENV: 'test'},
  });
  process.once('exit', () => child.kill());
  const outputLines = [];
  for (const input of [child.stdout, child.stderr])
    createInterface({input}).on('line', line => {
      outputLines.push(line);
      console.log(`[${name}] ${line}`);
    });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) failureLines.push(...selectFailureLines(outputLines));
  return {
    name,
    hasPassed: exitCode === 0,
    seconds: Math.round((Date.now() - startTime) / 1000),
  };
}

const unitStage = runStage('unit', 'jest', [
  '--selectProjects',
  'unit',
  'native',
  '--runInBand',
]);
const preview = servePreviewBuild();

runWithEmulators(TEST_EMULATOR_OPTIONS, async () => {
  const serverResult = await runStage('server', 'jest', [
    '--selectProjects',
    'server',
    '--maxWorkers=100%',
  ]);
  // The browsers fill every core, and would starve the server tests' many round trips.
  await preview;
  const browserResult = await runStage('browser', 'playwright', ['test']);
  const results = [await unitStage, serverResult, browserResult];
  for (const line of failureLines) console.log(line);
  console.table(results);
  return results.every(({hasPassed}) => hasPassed) ? 0 : 1;
});
