import {readFile} from 'node:fs/promises';

import {TEST_PORTS} from './ports';

/** Over one test run, the optimising compiler and the G1 collector cost more CPU than they save. */
const JAVA_OPTIONS = [
  '-XX:TieredStopAtLevel=1',
  '-XX:ReservedCodeCacheSize=240m',
  '-XX:+UseSerialGC',
  '-Xmn512m',
];

/**
 * The emulator compiles the initial rules again for each project, and the Admin SDK
 * bypasses them. So they are minimal, and a test with a client loads the real ones.
 */
export const TEST_EMULATOR_OPTIONS = {
  ports: TEST_PORTS,
  functions: 'off',
  rulesPath: 'test/support/deny-all.rules',
  javaOptions: JAVA_OPTIONS,
} as const;

/** Applies `firestore.rules` to `projectId`. */
export async function loadSecurityRules(projectId) {
  const content = await readFile('firestore.rules', 'utf8');
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:securityRules`,
    {method: 'PUT', body: JSON.stringify({rules: {files: [{content}]}})},
  );
  if (!response.ok)
    throw new Error(
      `securityRules returned status ${response.status}: ${await response.text()}`,
    );
}
