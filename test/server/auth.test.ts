import {MINUTE_MS, SECOND_MS, toAuthEmail} from '@contract';
import {computePinHash} from '@server/access/pin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();

const REGISTRATION = {
  name: 'Sample Agent',
  shop_name: 'Sample Shop',
  mobile: '+91 81234 56789',
  email: 'sample@example.com',
  pan: 'abcpd1234z',
  state: 'MH',
  password: 'a long password',
};
const registerAgent = (overrides = {}) =>
  server.callAs(undefined, 'register', {...REGISTRATION, ...overrides});
const getPasswordClaims = user => ({
  uid: user.id,
  auth_time: server.clock.now() / SECOND_MS,
});

async function enterWrongPins(user, count) {
  const refusals = [];
  for (let index = 0; index < count; index++)
    refusals.push(await getRefusal(user.call('verifyPin', {pin: '0000'})));
  return refusals;
}

describe('register', () => {
  test('creates a pending retailer from typed input', async () => {
    const {id} = await registerAgent({role: 'admin', kyc_status: 'approved'});
    expect(await server.readDocument(`users/${id}`)).toMatchObject({
      role: 'retailer',
      kyc_status: 'pending',
      mobile: '8123456789',
      pan: 'ABCPD1234Z',
      parent_id: null,
    });
  });

  test('sets parent_id from the referral code', async () => {
    const distributor = await server.createUser({role: 'distributor'});
    const {id} = await registerAgent({
      referral_code: ` ${distributor.referralCode.toLowerCase()} `,
    });
    expect((await server.readDocument(`users/${id}`)).parent_id).toBe(
      distributor.id,
    );
  });

  test('refuses an unknown referral code and stores no user', async () => {
    expect(await getRefusal(registerAgent({referral_code: 'NOPE'}))).toEqual({
      reason: 'referral_code_unknown',
      field: 'referral_code',
    });
    expect((await server.auth.listUsers()).users).toEqual([]);
  });

  test('simultaneous registrations of one mobile create one account', async () => {
    const {results} = await callSimultaneously(6, () => registerAgent());
    expect(results).toEqual([
      {id: (await server.auth.getUserByEmail(toAuthEmail('8123456789'))).uid},
    ]);
  });

  test('an Auth user without a User document does not block the mobile', async () => {
    await server.auth.createUser({
      email: toAuthEmail('8123456789'),
      password: 'another password',
    });
    const {id} = await registerAgent();
    expect(
      (await server.auth.getUserByEmail(toAuthEmail('8123456789'))).uid,
    ).toBe(id);
  });

  test('an Auth user without a User document can call nothing', async () => {
    expect(
      (
        await getRefusal(
          server.callAs(getPasswordClaims({id: 'orphan'}), 'setPin', {
            pin: '1111',
          }),
        )
      ).reason,
    ).toBe('unauthenticated');
  });
});

describe('PIN', () => {
  test('the first sign-in sets it', async () => {
    const claims = getPasswordClaims(await registerAgent());
    await server.callAs(claims, 'setPin', {pin: '7391'});
    expect(await server.callAs(claims, 'verifyPin', {pin: '7391'})).toEqual({
      token: expect.any(String),
    });
  });

  test('five wrong PINs count down and then lock for 30 minutes', async () => {
    expect(await enterWrongPins(await server.createUser(), 5)).toEqual([
      ...[4, 3, 2, 1].map(tries_left => ({reason: 'wrong_pin', tries_left})),
      {reason: 'locked', locked_until: server.clock.now() + 30 * MINUTE_MS},
    ]);
  });

  test('a locked account is refused with the correct PIN', async () => {
    const user = await server.createUser();
    await enterWrongPins(user, 5);
    server.clock.advance(30 * MINUTE_MS - 1);
    expect(
      (await getRefusal(user.call('verifyPin', {pin: user.pin}))).reason,
    ).toBe('locked');
  });

  test('the count restarts when the lock expires', async () => {
    const user = await server.createUser();
    await enterWrongPins(user, 5);
    server.clock.advance(30 * MINUTE_MS);
    expect(await enterWrongPins(user, 1)).toEqual([
      {reason: 'wrong_pin', tries_left: 4},
    ]);
  });

  test('a correct PIN resets the count', async () => {
    const user = await server.createUser();
    await enterWrongPins(user, 4);
    await user.call('verifyPin', {pin: user.pin});
    expect(await enterWrongPins(user, 1)).toEqual([
      {reason: 'wrong_pin', tries_left: 4},
    ]);
  });

  test('of sixteen simultaneous wrong PINs, five are judged', async () => {
    const user = await server.createUser();
    const {refusals} = await callSimultaneously(16, index =>
      user.call('verifyPin', {pin: String(1000 + index)}),
    );
    expect(refusals.filter(({reason}) => reason === 'wrong_pin')).toHaveLength(
      4,
    );
    expect((await server.readDocument(`users/${user.id}`)).pin_fail_count).toBe(
      5,
    );
  });

  test.each([
    ['1234', 'pin_guessable'],
    ['4826', 'pin_unchanged'],
  ])('4826 cannot be replaced by %s', async (pin, code) => {
    const user = await server.createUser({pin: '4826'});
    expect(
      await getRefusal(user.call('setPin', {pin, current_pin: user.pin})),
    ).toEqual({reason: 'invalid_input', field: 'pin', code});
  });

  test('the first one cannot be guessable', async () => {
    const user = await server.createUser();
    await server.db.doc(`users/${user.id}`).update({pin_hash: null});
    expect((await getRefusal(user.call('setPin', {pin: '0000'}))).code).toBe(
      'pin_guessable',
    );
  });

  test('an existing guessable one still works', async () => {
    const user = await server.createUser({pin: '1234'});
    expect(await user.call('verifyPin', {pin: '1234'})).toHaveProperty('token');
  });

  test('a password alone cannot replace it', async () => {
    const claims = getPasswordClaims(await server.createUser());
    expect(
      (await getRefusal(server.callAs(claims, 'setPin', {pin: '1111'}))).reason,
    ).toBe('current_pin_required');
  });

  test('a password alone cannot call other functions', async () => {
    const claims = getPasswordClaims(await server.createUser());
    expect(
      (await getRefusal(server.callAs(claims, 'getCapabilities'))).reason,
    ).toBe('pin_required');
  });

  test.each([
    ['PIN-verified', user => user.claims],
    ['password-only', getPasswordClaims],
  ])('replacing it ends an older %s session', async (_kind, getClaims) => {
    const user = await server.createUser();
    const olderClaims = getClaims(user);
    server.clock.advance(MINUTE_MS);
    await user.call('setPin', {pin: '7391', current_pin: user.pin});
    expect(
      (await getRefusal(server.callAs(olderClaims, 'verifyPin', {pin: '7391'})))
        .reason,
    ).toBe('session_ended');
  });

  test('its hash depends on the server secret', async () => {
    const computeWithKey = key =>
      computePinHash(
        {...server, secrets: {getHashKey: () => key}},
        '1234',
        'salt',
      );
    expect(await computeWithKey('first')).not.toBe(
      await computeWithKey('second'),
    );
  });
});
