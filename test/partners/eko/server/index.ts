/**
 * A loopback server written from Eko's public API description (github.com/ekoindia/eps-platform).
 * Paths, required fields and status codes are Eko's. Status 1 stands in where it gives no code.
 */
import {createHmac, generateKeyPairSync} from 'node:crypto';
import {EventEmitter, once} from 'node:events';

import express from 'express';

import {MINUTE_MS} from '@contract';
import {DEV_HOST} from '@dev/environment';

import {AGENT_ROUTES} from './agent-routes';
import {BILL_ROUTES} from './bill-routes';
import {buildRejection, EkoState} from './state';
import {TOOL_ROUTES} from './tool-routes';
import {TRANSFER_ROUTES} from './transfer-routes';

const ROUTES = [
  ...AGENT_ROUTES,
  ...BILL_ROUTES,
  ...TOOL_ROUTES,
  ...TRANSFER_ROUTES,
];
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
const CREDENTIALS = {
  developerKey: 'sample-developer-key',
  accessKey: 'sample-access-key',
  initiatorId: '9000000000',
  callbackToken: 'sample-callback-token',
  aadhaarPublicKey: generateKeyPairSync('rsa', {modulusLength: 1024}).publicKey,
};

/** What replaces the response to a request that has been processed. */
const FAULTS = {
  no_response() {},
  connection_reset: response => response.destroy(),
  http_502: response => response.sendStatus(502),
  html_body: response => response.send('<html>Maintenance</html>'),
  truncated_json: response => response.type('json').send('{"status":0,"da'),
  empty_object: response => response.json({}),
  missing_data: response => response.json({status: 0}),
  unlisted_tx_status: response =>
    response.json({status: 0, data: {tx_status: '5'}}),
};

function findAuthenticationError({headers}, usedTimestamps) {
  const timestamp = headers['secret-key-timestamp'];
  if (headers.developer_key !== CREDENTIALS.developerKey) return 2483;
  if (!timestamp || !headers['secret-key']) return 2487;
  if (!/^\d{13}$/.test(timestamp)) return 2486;
  const skewMs = Math.abs(Date.now() - Number(timestamp));
  if (skewMs > MAX_CLOCK_SKEW_MS || usedTimestamps.has(timestamp)) return 2485;

  const key = Buffer.from(CREDENTIALS.accessKey).toString('base64');
  const signature = createHmac('sha256', key)
    .update(timestamp)
    .digest('base64');
  if (headers['secret-key'] !== signature) return 2484;
  usedTimestamps.add(timestamp);
  return null;
}

function findFieldRejection(state, fields, requiredNames) {
  if (fields.initiator_id !== CREDENTIALS.initiatorId)
    return buildRejection(319);
  const missingName = requiredNames.find(name => !fields[name]);
  if (missingName)
    return buildRejection(97, {invalid_params: {[missingName]: 'Required'}});
  if (fields.client_ref_id && !/^.{10,20}$/.test(fields.client_ref_id))
    return buildRejection(97, {invalid_params: {client_ref_id: 'Length'}});
  if (fields.user_code && !state.agentsByCode.has(fields.user_code))
    return buildRejection(346);
  return null;
}

export async function startEkoServer() {
  const state = new EkoState();
  const events = new EventEmitter();
  const usedTimestamps = new Set();
  const nextFaultsByMethod = new Map();

  const app = express().use(express.json());
  app.use((request, response, next) => {
    const errorCode = findAuthenticationError(request, usedTimestamps);
    if (errorCode) return response.status(401).json(buildRejection(errorCode));
    if (request.is('json') === false) return response.sendStatus(415);
    response.locals.fault = nextFaultsByMethod.get(request.method);
    nextFaultsByMethod.delete(request.method);
    if (response.locals.fault === 'http_503_unprocessed')
      return response.sendStatus(503);
    next();
  });
  for (const [route, requiredNames, handle] of ROUTES) {
    const [method, path] = route.split(' ');
    app[method](path, ({query, body, params}, response) => {
      const fields = {...query, ...body, ...params};
      const envelope =
        findFieldRejection(state, fields, requiredNames) ??
        handle(state, fields);
      if (!response.locals.fault) return response.json(envelope);
      FAULTS[response.locals.fault](response);
      events.emit('fault', response);
    });
  }

  const server = app.listen(0, DEV_HOST);
  await once(server, 'listening');
  return {
    state,
    events,
    settings: {
      ...CREDENTIALS,
      baseUrl: `http://${DEV_HOST}:${server.address().port}`,
    },
    /** A money request is a POST, and a lookup or status query is a GET. */
    setNextFault: (method, name) => nextFaultsByMethod.set(method, name),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
