import {fork} from 'node:child_process';
import {once} from 'node:events';
import {openSync} from 'node:fs';

import {build} from 'esbuild';

/** Bundles the simulation with the server's source, and returns the bundle's path. */
export async function buildWorker(name, plugins = []) {
  const outfile = `build/simulation/${name}.cjs`;
  await build({
    entryPoints: ['test/simulation/worker.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
    plugins,
  });
  return outfile;
}

/** Runs one seed in its own process, with the server's log in a file, and returns its report. */
export async function runWorker(bundlePath, seed, operationCount) {
  const logPath = `${bundlePath}.${seed}.log`;
  const logDescriptor = openSync(logPath, 'w');
  const worker = fork(bundlePath, [seed, operationCount], {
    execArgv: [],
    stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
  });
  const stopWorker = () => worker.kill();
  process.once('exit', stopWorker);
  let report;
  worker.once('message', message => (report = message));
  await once(worker, 'close');
  process.off('exit', stopWorker);
  if (!report)
    throw new Error(`Seed ${seed} ended without a report. See ${logPath}`);
  return report;
}
