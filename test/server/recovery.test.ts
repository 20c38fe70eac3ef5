import {MINUTE_MS, toAuthEmail} from '@contract';
import {updateUserAndEndSessions} from '@server/access/sessions';
import {createIdToken, TOKEN_CLOCK_TIME} from '@test/support/id-token';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  server.clock.set(TOKEN_CLOCK_TIME);
  agent = await server.createUser();
});

const getSessionRefusal = async () =>
  (await getRefusal(agent.call('getCapabilities', {}))).reason;
const lockAccount = () =>
  server.db
    .doc(`users/${agent.id}`)
    .update({locked_until: server.clock.now() + MINUTE_MS});

/** Ends the agent's sessions after the next call is authorised and before it commits. */
function endSessionsDuringNextCall() {
  const verifyIdToken = server.auth.verifyIdToken.bind(server.auth);
  jest
    .spyOn(server.auth, 'verifyIdToken')
    .mockImplementationOnce(async idToken => {
      const token = await verifyIdToken(idToken);
      await updateUserAndEndSessions(server.dependencies, agent.id, () => ({}));
      return token;
    });
}

describe('resetPassword', () => {
  async function resetPassword(overrides = {}) {
    const {mobile, pin} = agent;
    await server.callAs(undefined, 'sendPasswordOtp', {mobile});
    const otp = await server.readOtp(mobile);
    return server.callAs(undefined, 'resetPassword', {
      mobile,
      otp,
      pin,
      new_password: 'a new password',
      ...overrides,
    });
  }

  test('ends other sessions', async () => {
    await resetPassword();
    expect(await getSessionRefusal()).toBe('session_ended');
  });

  test.each([
    ['is unchanged', async () => {}],
    [
      'has another email',
      () => server.auth.updateUser(agent.id, {email: 'other@example.com'}),
    ],
    ['was deleted', () => server.auth.deleteUser(agent.id)],
  ])(
    'sets the credentials of an Auth user that %s',
    async (_, changeAuthUser) => {
      await changeAuthUser();
      await resetPassword();
      // The Auth emulator's hash contains the password as plain text.
      expect(
        await server.auth.getUserByEmail(toAuthEmail(agent.mobile)),
      ).toMatchObject({
        uid: agent.id,
        passwordHash: expect.stringContaining('a new password'),
      });
    },
  );

  test('a wrong OTP leaves the PIN failure count unchanged', async () => {
    expect(
      (await getRefusal(resetPassword({otp: '000000', pin: '0000'}))).reason,
    ).toBe('otp_wrong');
    expect(
      (await server.readDocument(`users/${agent.id}`)).pin_fail_count,
    ).toBe(0);
  });

  test('a wrong PIN counts toward the lock', async () => {
    expect(await getRefusal(resetPassword({pin: '0000'}))).toEqual({
      reason: 'wrong_pin',
      tries_left: 4,
    });
  });

  test('an OTP alone is not enough once a PIN is set', async () => {
    expect((await getRefusal(resetPassword({pin: null}))).field).toBe('pin');
  });

  test('does not lift a running lock', async () => {
    await lockAccount();
    expect((await getRefusal(resetPassword())).reason).toBe('locked');
  });
});

describe('resetPin', () => {
  async function prepareReset() {
    const password_proof = createIdToken(server, agent.id);
    await agent.call('sendPinOtp', {password_proof});
    return {
      password_proof,
      otp: await server.readOtp(agent.mobile),
      new_pin: '7391',
    };
  }

  test('refuses the current PIN, and leaves the OTP valid', async () => {
    const input = await prepareReset();
    const refusal = await getRefusal(
      agent.call('resetPin', {...input, new_pin: agent.pin}),
    );
    expect(refusal.code).toBe('pin_unchanged');
    expect(await agent.call('resetPin', input)).toHaveProperty('token');
  });

  test('ends other sessions', async () => {
    await agent.call('resetPin', await prepareReset());
    expect(await getSessionRefusal()).toBe('session_ended');
  });

  test('does not lift a running lock', async () => {
    const input = await prepareReset();
    await lockAccount();
    expect((await getRefusal(agent.call('resetPin', input))).reason).toBe(
      'locked',
    );
  });

  test('returns no session if the sessions were ended during the call', async () => {
    const input = await prepareReset();
    endSessionsDuringNextCall();
    expect((await getRefusal(agent.call('resetPin', input))).reason).toBe(
      'session_ended',
    );
  });

  test("a session's own token is not proof of the password", async () => {
    const input = {
      ...(await prepareReset()),
      password_proof: createIdToken(server, agent.id, 'custom'),
    };
    expect((await getRefusal(agent.call('resetPin', input))).reason).toBe(
      'password_proof_required',
    );
  });
});

describe('changePassword', () => {
  const changePassword = password_proof =>
    agent.call('changePassword', {
      password_proof,
      new_password: 'a new password',
    });

  test('ends other sessions', async () => {
    await changePassword(createIdToken(server, agent.id));
    expect(await getSessionRefusal()).toBe('session_ended');
  });

  test('returns no session if the sessions were ended during the call', async () => {
    const proof = createIdToken(server, agent.id);
    endSessionsDuringNextCall();
    expect((await getRefusal(changePassword(proof))).reason).toBe(
      'session_ended',
    );
  });

  test('refuses a proof older than five minutes', async () => {
    const proof = createIdToken(server, agent.id);
    server.clock.advance(6 * MINUTE_MS);
    expect((await getRefusal(changePassword(proof))).reason).toBe(
      'password_proof_required',
    );
  });

  test("refuses another user's proof", async () => {
    const proof = createIdToken(server, (await server.createUser()).id);
    expect((await getRefusal(changePassword(proof))).reason).toBe(
      'password_proof_required',
    );
  });
});
