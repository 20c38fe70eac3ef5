import {FUNCTIONS_REGION} from '@contract';

import {DEV_HOST, DEV_PROJECT_ID, type Ports} from './environment';
import type {DevCommand, DevState} from './server/control';

export function getFunctionsUrl(ports: Ports): string {
  return `http://${DEV_HOST}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getFunctionUrl(ports: Ports, name: string): string {
  return `${getFunctionsUrl(ports)}/${name}`;
}

/** Calls the dev entry's `devControl` function. */
export async function sendDevCommand(
  ports: Ports,
  command: DevCommand,
): Promise<DevState> {
  const response = await fetch(getFunctionUrl(ports, 'devControl'), {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({data: command}),
  });
  if (!response.ok)
    throw new Error(
      `devControl ${command.action} returned HTTP ${response.status}`,
    );
  return ((await response.json()) as {result: DevState}).result;
}
