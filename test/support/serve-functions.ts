import {once} from 'node:events';

import express from 'express';
import {getApps, initializeApp} from 'firebase-admin/app';

import {CALLABLE_FUNCTIONS} from '@contract';
import {DEV_HOST, DEV_PROJECT_ID} from '@dev/environment';
import {createFunctions} from '@server/server';

/** Serves the real callables on a free loopback port. The Functions emulator could serve only one project. */
export async function serveFunctions(dependencies) {
  // A callable verifies ID tokens with the default app.
  if (!getApps().some(({name}) => name === '[DEFAULT]'))
    initializeApp({projectId: DEV_PROJECT_ID});

  const functions = createFunctions(dependencies);
  // Like the Functions Framework, which keeps each body as `rawBody`.
  const app = express().use(
    express.json({
      limit: '32mb',
      verify: (request, _response, rawBody) =>
        Object.assign(request, {rawBody}),
    }),
  );
  for (const name of [...Object.keys(CALLABLE_FUNCTIONS), 'partnerWebhook'])
    app.all(`/${name}`, functions[name]);
  const server = app.listen(0, DEV_HOST);
  await once(server, 'listening');
  return {
    functionsUrl: `http://${DEV_HOST}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
