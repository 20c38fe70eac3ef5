import {spawnSync} from 'node:child_process';
import {createServer} from 'node:net';

import which from 'which';

import {DEV_HOST} from '../environment';

export function assertProgramsInstalled(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java was not found. The Firestore emulator needs Java 17 or later on PATH.',
    );
  }
  if (!which.sync('firebase', {nothrow: true})) {
    throw new Error(
      'The Firebase CLI was not found on PATH. It is the npm package firebase-tools@14.',
    );
  }
}

function assertPortFree(name: string, port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(
        new Error(
          `Port ${port} (${name}) is in use. Stop the process that holds it.`,
        ),
      ),
    );
    server.listen(port, DEV_HOST, () => server.close(() => resolve()));
  });
}

export async function assertPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports))
    await assertPortFree(name, port);
}
