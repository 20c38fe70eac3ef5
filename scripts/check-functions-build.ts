import assert from 'node:assert/strict';
import {access, cp, mkdtemp, rm} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {Socket} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {mock} from 'node:test';

import {CALLABLE_FUNCTIONS, FUNCTIONS_REGION} from '@contract';
import {SCHEDULES} from '@server/jobs';

import {FILE_PACKAGES, PRODUCTION_DIRECTORY, runNpm} from './functions-bundle';

const SECRET_NAME = 'KHIDKI_HASH_KEY';

/** A new project's CPU quota does not allow many more. */
const MAX_FUNCTION_COUNT = 20;
const MAX_DOCUMENT_CONCURRENCY = 16;

interface DeployedFunction {
  /** The deployment settings, as the Firebase CLI reads them. */
  __endpoint: {
    region: string[];
    concurrency: number;
    secretEnvironmentVariables: {key: string}[];
    callableTrigger?: object;
    httpsTrigger?: object;
    scheduleTrigger?: object;
  };
  run(request: object): Promise<unknown>;
}

type DeployedFunctions = Record<string, DeployedFunction> & {
  api: DeployedFunction;
};

function getExpectedTrigger(name: string) {
  if (name in SCHEDULES) return 'scheduleTrigger';
  return name in CALLABLE_FUNCTIONS ? 'callableTrigger' : 'httpsTrigger';
}

function checkEndpoints(functions: DeployedFunctions): void {
  assert.deepEqual(
    Object.keys(functions).sort(),
    [
      ...Object.keys({...CALLABLE_FUNCTIONS, ...SCHEDULES}),
      'partnerWebhook',
    ].sort(),
  );
  assert.ok(
    Object.keys(functions).length <= MAX_FUNCTION_COUNT,
    `More than ${MAX_FUNCTION_COUNT} functions would be deployed`,
  );
  for (const [name, {__endpoint: endpoint}] of Object.entries(functions)) {
    const trigger = getExpectedTrigger(name);
    assert.ok(endpoint[trigger], `${name} has no ${trigger}`);
    assert.deepEqual(
      endpoint.region,
      [FUNCTIONS_REGION],
      `${name} is not in region ${FUNCTIONS_REGION}`,
    );
    assert.ok(
      endpoint.secretEnvironmentVariables.some(({key}) => key === SECRET_NAME),
      `${name} is not bound to secret ${SECRET_NAME}`,
    );
    if (name === 'files') {
      assert.ok(
        endpoint.concurrency <= MAX_DOCUMENT_CONCURRENCY,
        `${name} has concurrency ${endpoint.concurrency}, above ${MAX_DOCUMENT_CONCURRENCY}`,
      );
    }
  }
}

async function checkInstalledBuild(directory: string): Promise<void> {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = 'demo-build-check';
  delete process.env.KHIDKI_HASH_KEY;
  const connect = mock.method(Socket.prototype, 'connect', () => {
    throw new Error('Network access is disabled in the build check');
  });

  const requireFromBuild = createRequire(path.join(directory, 'package.json'));
  const functions: DeployedFunctions = requireFromBuild(directory);
  checkEndpoints(functions);
  await assert.rejects(
    functions.api.run({}),
    new RegExp(SECRET_NAME),
    `Start-up must fail without ${SECRET_NAME}`,
  );
  const loadedPaths = Object.keys(requireFromBuild.cache);
  for (const name of FILE_PACKAGES) {
    const packageDirectory = path.join('node_modules', name, path.sep);
    assert.ok(
      !loadedPaths.some(loadedPath => loadedPath.includes(packageDirectory)),
      `${name} must load on first use, not at start-up`,
    );
    await access(path.join(directory, packageDirectory));
  }
  assert.equal(connect.mock.callCount(), 0, 'Start-up opened a connection');
  await access(path.join(directory, 'fonts'));
  console.log(`Checked ${Object.keys(functions).length} production functions`);
}

/** Installs and loads the build outside the checkout, where it cannot resolve the project's `node_modules`. */
async function checkFunctionsBuild(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'khidki-functions-'));
  try {
    await cp(PRODUCTION_DIRECTORY, directory, {recursive: true});
    runNpm(directory, ['ci']);
    await checkInstalledBuild(directory);
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}

void checkFunctionsBuild();
