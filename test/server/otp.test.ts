import {MINUTE_MS} from '@contract';
import {consumeOtp, issueOtp} from '@server/access/otp';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const SCOPE = {
  purpose: 'remitter_access',
  mobile: '8123456789',
  binding: ['agent'],
};

async function issueCode() {
  await issueOtp(server.dependencies, SCOPE, 'agent');
  return server.readOtp(SCOPE.mobile);
}
const consumeCode = (code, overrides = {}) =>
  consumeOtp(server.dependencies, {...SCOPE, ...overrides}, code);

test('a code is accepted once, even by simultaneous calls', async () => {
  const code = await issueCode();
  expect(
    (await callSimultaneously(6, () => consumeCode(code))).results,
  ).toHaveLength(1);
});

test('a code expires after five minutes', async () => {
  const code = await issueCode();
  server.clock.advance(5 * MINUTE_MS);
  expect((await getRefusal(consumeCode(code))).reason).toBe('otp_expired');
});

test('five wrong guesses invalidate the code', async () => {
  const code = await issueCode();
  const {refusals} = await callSimultaneously(12, () => consumeCode('wrong'));
  expect(refusals.filter(({reason}) => reason === 'otp_wrong')).toHaveLength(5);
  expect((await getRefusal(consumeCode(code))).reason).toBe('otp_expired');
});

test.each([{purpose: 'transfer'}, {binding: ['other-agent']}])(
  'a code is not valid for scope %j',
  async overrides => {
    expect(
      (await getRefusal(consumeCode(await issueCode(), overrides))).reason,
    ).toBe('otp_expired');
  },
);

test('the eleventh code for one mobile in an hour is refused', async () => {
  const {refusals} = await callSimultaneously(11, issueCode);
  expect(refusals).toMatchObject([{reason: 'rate_limited'}]);
});

test('neither the code nor the mobile is stored', async () => {
  const code = await issueCode();
  expect(await server.dumpFirestore()).not.toMatch(
    new RegExp(`"${code}"|${SCOPE.mobile}`),
  );
});
