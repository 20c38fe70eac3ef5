import {spawnSync} from 'node:child_process';

import {buildSync} from 'esbuild';

import {toAuthEmail} from '@contract';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const MOBILE = '9000000077';
const PASSWORD = 'sample-password-77';
const BUNDLE_PATH = 'build/create-admin.cjs';
const NPM_COMMAND = ['npm', 'run', '--silent', 'create-admin', '--'];
/** The same script, which starts several times faster as a bundle. */
const BUNDLE_COMMAND = [process.execPath, BUNDLE_PATH];

beforeAll(() => {
  buildSync({
    entryPoints: ['scripts/create-admin.ts'],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
});

/** The script inherits the emulator hosts from this process's environment. */
function runScript(
  {passwords = [PASSWORD, PASSWORD], ...overrides} = {},
  [command, ...commandArguments] = BUNDLE_COMMAND,
) {
  const options = {
    project: server.projectId,
    name: 'Sample Admin',
    office: 'Sample Back Office',
    mobile: MOBILE,
    email: 'admin@example.com',
    pan: 'ABCPD1234Z',
    state: 'MH',
    ...overrides,
  };
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return spawnSync(command, [...commandArguments, ...flags], {
    input: passwords.join('\n'),
    encoding: 'utf8',
    env: {...process.env, METADATA_SERVER_DETECTION: 'none'},
  });
}

test('creates an admin with the claim, the password and no PIN', async () => {
  expect(runScript({}, NPM_COMMAND).status).toBe(0);
  const authUser = await server.auth.getUserByEmail(toAuthEmail(MOBILE));
  expect(authUser).toMatchObject({
    customClaims: {admin: true},
    passwordHash: expect.stringContaining(PASSWORD),
  });
  expect(await server.readDocument(`users/${authUser.uid}`)).toMatchObject({
    role: 'admin',
    pin_hash: null,
  });
});

test.each([
  ['no password', {passwords: []}, '8 to 128 characters'],
  ['a mistyped repeat', {passwords: [PASSWORD, 'other']}, 'passwords differ'],
  [
    'a password as an option',
    {password: PASSWORD},
    "Unknown option '--password'",
  ],
  [
    'a short mobile',
    {mobile: '90000'},
    '--mobile: A mobile number has 10 digits',
  ],
])('%s creates nothing', async (_name, overrides, message) => {
  expect(runScript(overrides)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
  expect((await server.auth.listUsers()).users).toEqual([]);
});

test("an agent's mobile is refused", async () => {
  await server.createUser({mobile: MOBILE});
  expect(runScript().stderr).toContain('An account already has this number');
});

test("an approved agent's PAN is refused", async () => {
  const {pan} = await server.createUser();
  expect(runScript({pan}).stderr).toContain('already has this PAN');
});
