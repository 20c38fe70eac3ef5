import {readFile} from 'node:fs/promises';

import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {TEST_PORTS} from '@test/support/ports';

import {buildWorker, runWorker} from './run-worker';

const SEED = 1;
const OPERATION_COUNT = 200;

/** Deliberate defects. Each is applied to a bundle, never to the source files. */
const MUTATIONS = [
  {
    name: 'repeat-calls-partner-again',
    file: 'money/execute.ts',
    original: 'isNew ? order : null',
    replacement: 'order',
  },
  {
    name: 'timeout-counts-as-failure',
    file: 'money/settle.ts',
    original: "outcome: {status: 'pending'}",
    replacement: "outcome: {status: 'failed', reason: 'declined'}",
  },
  {
    name: 'refund-omits-charge',
    file: 'money/postings.ts',
    original: "'reversal', debitPaise",
    replacement: "'reversal', debitPaise - transaction.charge_paise",
  },
  {
    name: 'allowance-not-restored',
    file: 'money/settle.ts',
    original: 'await restoreAllowance(commit, next)',
    replacement: '',
  },
  {
    name: 'write-without-precondition',
    file: 'db/commit.ts',
    original: '{lastUpdateTime: version}',
    replacement: '{exists: true}',
  },
];

function createMutationPlugin({name, file, original, replacement}) {
  return {
    name,
    setup(bundler) {
      bundler.onLoad(
        {filter: new RegExp(`functions/src/${file}$`)},
        async ({path}) => {
          const source = await readFile(path, 'utf8');
          if (!source.includes(original))
            throw new Error(`${file} does not contain "${original}"`);
          return {
            contents: source.replace(original, replacement),
            loader: 'ts',
          };
        },
      );
    },
  };
}

runWithEmulators({ports: TEST_PORTS, functions: 'off'}, async () => {
  let missedCount = 0;
  for (const mutation of MUTATIONS) {
    const {violations} = await runWorker(
      await buildWorker(mutation.name, [createMutationPlugin(mutation)]),
      SEED,
      OPERATION_COUNT,
    );
    const invariantNames = [
      ...new Set(violations.map(violation => violation.split(':')[0])),
    ];
    if (violations.length === 0) missedCount++;
    console.log(
      `${mutation.name}: ${violations.length === 0 ? 'NOT DETECTED' : `detected (${invariantNames.join('; ')})`}`,
    );
  }
  return missedCount === 0 ? 0 : 1;
});
