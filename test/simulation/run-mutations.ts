import {readFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';

import pMap from 'p-map';

import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {TEST_PORTS} from '@test/support/ports';

import {MUTATIONS} from './mutations';
import {buildWorker, runWorker} from './run-worker';

const SEED = 1;
const OPERATION_COUNT = 100;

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

/** The mutations named on the command line, or all. */
function selectMutations(names) {
  if (names.length === 0) return MUTATIONS;
  return names.map(name => {
    const mutation = MUTATIONS.find(candidate => candidate.name === name);
    if (!mutation) throw new Error(`Unknown mutation "${name}"`);
    return mutation;
  });
}

async function listViolatedInvariants(bundleName, plugins) {
  const invariants = new Set();
  const bundlePath = await buildWorker(bundleName, plugins);
  await runWorker(bundlePath, [SEED], OPERATION_COUNT, ({violations}) => {
    for (const violation of violations) invariants.add(violation.split(':')[0]);
  });
  return [...invariants];
}

/** Returns whether the simulation detected `mutation`. */
async function runMutation(mutation) {
  const invariants = await listViolatedInvariants(mutation.name, [
    createMutationPlugin(mutation),
  ]);
  const isDetected = invariants.length > 0;
  console.log(
    `${mutation.name}: ${isDetected ? `detected (${invariants.join('; ')})` : 'NOT DETECTED'}`,
  );
  return isDetected;
}

const mutations = selectMutations(process.argv.slice(2));

runWithEmulators({ports: TEST_PORTS, functions: 'off'}, async () => {
  const baselineInvariants = await listViolatedInvariants('baseline', []);
  if (baselineInvariants.length > 0)
    throw new Error(
      `The unchanged engine violates: ${baselineInvariants.join('; ')}`,
    );
  console.log('baseline: no violations');

  const detections = await pMap(mutations, runMutation, {
    concurrency: availableParallelism(),
  });
  return detections.includes(false) ? 1 : 0;
});
