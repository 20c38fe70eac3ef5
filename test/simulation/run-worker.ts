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

/** Runs `seeds` in turn in one process, with the server's log in a file. Passes each seed's report to `onReport`. */
export async function runWorker(bundlePath, seeds, operationCount, onReport) {
  const logPath = `${bundlePath}.${seeds[0]}.log`;
  const logDescriptor = openSync(logPath, 'w');
  const worker = fork(bundlePath, [operationCount, ...seeds], {
    // A larger young generation, because nearly every object is short-lived.
    execArgv: ['--min-semi-space-size=64', '--max-semi-space-size=64'],
    stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
  });
  const stopWorker = () => worker.kill();
  process.once('exit', stopWorker);
  let reportCount = 0;
  worker.on('message', report => {
    reportCount++;
    onReport(report);
  });
  await once(worker, 'close');
  process.off('exit', stopWorker);
  if (reportCount < seeds.length)
    throw new Error(
      `Seed ${seeds[reportCount]} ended without a report. See ${logPath}`,
    );
}
