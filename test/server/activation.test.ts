import {DAY_MS} from '@contract';
import {createNetwork} from '@test/support/network';
import {buildAgentDetails, registerAgent} from '@test/support/registration';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const NEW_MOBILE = '8200000001';
let admin, distributor, retailer;

const getReason = async call => (await getRefusal(call)).reason;
const readUser = ({id}) => server.readDocument(`users/${id}`);
const callAnonymously = (name, input) => server.callAs(undefined, name, input);

async function activateAccount(mobile) {
  await callAnonymously('sendPasswordOtp', {mobile});
  await callAnonymously('resetPassword', {
    mobile,
    otp: await server.readOtp(mobile),
    new_password: 'a new password',
  });
}

test('an OTP alone does not open a registration that has no PIN yet', async () => {
  await registerAgent(server, NEW_MOBILE);
  expect(await getReason(activateAccount(NEW_MOBILE))).toBe(
    'registration_incomplete',
  );
});

describe('an invitation after seven days', () => {
  let invitee;
  beforeEach(async () => {
    distributor = await server.createUser({role: 'distributor'});
    invitee = await distributor.call(
      'addRetailer',
      buildAgentDetails(NEW_MOBILE),
    );
    server.clock.advance(7 * DAY_MS);
  });

  test('has expired', async () => {
    expect(await getReason(activateAccount(NEW_MOBILE))).toBe(
      'activation_expired',
    );
  });

  test('can be renewed, and its OTP verifies the mobile', async () => {
    await distributor.call('renewInvitation', {user_id: invitee.id});
    await activateAccount(NEW_MOBILE);
    expect((await readUser(invitee)).mobile_verified_at).toBe(
      server.clock.now(),
    );
  });
});

describe("an admin's reset", () => {
  beforeEach(async () => {
    ({admin, distributor, retailer} = await createNetwork(server));
  });

  const resetCredentials = () =>
    admin.call('resetCredentials', {
      pin: admin.pin,
      user_id: retailer.id,
      reason: 'Sample reason',
    });

  test('expires after two days', async () => {
    await resetCredentials();
    server.clock.advance(2 * DAY_MS);
    expect(await getReason(activateAccount(retailer.mobile))).toBe(
      'activation_expired',
    );
  });

  test('can be issued again, and counts as recent from its use', async () => {
    await resetCredentials();
    server.clock.advance(120 * DAY_MS);
    await resetCredentials();
    server.clock.advance(DAY_MS);
    await activateAccount(retailer.mobile);
    expect((await readUser(retailer)).recovered_at).toBe(server.clock.now());
  });

  test('cannot be renewed by the distributor', async () => {
    await resetCredentials();
    expect(
      await getReason(
        distributor.call('renewInvitation', {user_id: retailer.id}),
      ),
    ).toBe('already_decided');
  });
});
