import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';

import {MINUTE_MS} from '@contract';

import accounts from './accounts.json';
import {createViteConfig} from './browser/vite.config';
import {
  getEmulatorDirectory,
  runWithEmulators,
} from './emulators/run-with-emulators';
import {DEV_HOST, DEV_PORTS} from './environment';
import {seedDevData} from './seed';
import {sendDevCommand} from './send-dev-command';

const {parallel} = parseArgs({options: {parallel: {type: 'boolean'}}}).values;

async function serveUntilStopped(): Promise<never> {
  console.log('Seeding sample data…');
  const {createServer} = await import('vite');
  const runTick = () =>
    sendDevCommand(DEV_PORTS, {action: 'runJobs', scope: 'every_minute'});
  const [preview] = await Promise.all([
    createServer(createViteConfig(DEV_PORTS)),
    seedDevData(),
    // Starts the functions worker before the first tap needs it.
    sendDevCommand(DEV_PORTS, {action: 'getState'}),
  ]);
  await preview.listen();

  console.table(accounts);
  console.log(`Khidki is running at http://${DEV_HOST}:${DEV_PORTS.app}`);
  console.log(
    `Logs are in ${getEmulatorDirectory(DEV_PORTS)}. Press Ctrl-C to stop.`,
  );

  while (true) {
    await sleep(MINUTE_MS);
    void runTick().catch((error: Error) =>
      console.error(`Scheduled jobs failed: ${error.message}`),
    );
  }
}

console.log('Starting the Firebase emulators…');
runWithEmulators(
  {ports: DEV_PORTS, functions: parallel ? 'parallel' : 'sequential'},
  serveUntilStopped,
);
