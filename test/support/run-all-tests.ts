/** Runs the stages of `npm test` side by side, each on emulators of its own. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {createInterface} from 'node:readline';

import pMap from 'p-map';

import {getTestPorts} from './ports';
import {buildPreview} from './serve-preview-build';

/** Longest first. The browser tests are split, because one Firestore emulator slows down over a long run. */
const STAGES = [
  {name: 'browser 1', npmArguments: ['test:e2e', '--', '--shard=1/2']},
  {name: 'browser 2', npmArguments: ['test:e2e', '--', '--shard=2/2']},
  {name: 'server', npmArguments: ['test:server']},
  {name: 'unit', npmArguments: ['test:unit', '--', '--runInBand']},
].map((stage, index) => ({...stage, ports: getTestPorts(index)}));

async function runStage({name, npmArguments, ports}, previewDirectory) {
  const startTime = Date.now();
  const child = spawn('npm', ['run', '--silent', ...npmArguments], {
    env: {
      ...process.env,
      KHIDKI_TEST_PORT: String(ports.app),
      KHIDKI_PREVIEW_BUILD: previewDirectory,
    },
  });
  for (const input of [child.stdout, child.stderr])
    createInterface({input}).on('line', line =>
      console.log(`[${name}] ${line}`),
    );
  const [exitCode] = await once(child, 'close');
  return {
    name,
    hasPassed: exitCode === 0,
    seconds: Math.round((Date.now() - startTime) / 1000),
  };
}

async function runAllTests() {
  const previewDirectory = await buildPreview(STAGES.map(({ports}) => ports));
  const results = await pMap(
    STAGES,
    stage => runStage(stage, previewDirectory),
    {concurrency: availableParallelism()},
  );
  console.table(results);
  process.exitCode = results.every(({hasPassed}) => hasPassed) ? 0 : 1;
}

void runAllTests();
