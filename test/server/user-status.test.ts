import {MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, distributor, retailer;

beforeEach(async () => {
  ({admin, distributor, retailer} = await createNetwork(server));
});

const setStatus = (manager, status, overrides = {}) =>
  manager.call('setUserStatus', {
    user_id: retailer.id,
    status,
    reason: 'Shop closed',
    ...overrides,
  });
const callAsRetailer = () => retailer.call('getCapabilities', {});
const isSignInBlocked = async () =>
  (await server.auth.getUser(retailer.id)).disabled;

test('disabling ends the current session at once', async () => {
  await setStatus(distributor, 'disabled');
  expect(await getRefusal(callAsRetailer())).toEqual({
    reason: 'account_disabled',
  });
});

test('sign-in is blocked until the account is enabled', async () => {
  await setStatus(distributor, 'disabled');
  expect(await isSignInBlocked()).toBe(true);
  await setStatus(distributor, 'active');
  expect(await isSignInBlocked()).toBe(false);
});

test('enabling does not restore a session from before the disabling', async () => {
  await setStatus(distributor, 'disabled');
  await setStatus(distributor, 'active');
  expect(await getRefusal(callAsRetailer())).toEqual({reason: 'session_ended'});
});

test('enabling an active account keeps its session', async () => {
  await setStatus(distributor, 'active');
  expect(await callAsRetailer()).toHaveProperty('services');
});

test('disabling is audited with its reason', async () => {
  await setStatus(distributor, 'disabled');
  expect(await listAuditRecords(server, retailer)).toMatchObject([
    {actor_id: distributor.id, action: 'setUserStatus', reason: 'Shop closed'},
  ]);
});

test.each([
  ['disabled', {reason: null}, 'reason'],
  ['deleted', {}, 'status'],
])('status %s with %j is invalid at %s', async (status, overrides, field) => {
  expect(await getRefusal(setStatus(admin, status, overrides))).toMatchObject({
    reason: 'invalid_input',
    field,
  });
});

test('a distributor cannot disable outside their downline', async () => {
  const otherDistributor = await server.createUser({role: 'distributor'});
  expect(await getRefusal(setStatus(otherDistributor, 'disabled'))).toEqual({
    reason: 'forbidden',
  });
});

test('an admin cannot disable themselves', async () => {
  expect(
    await getRefusal(setStatus(admin, 'disabled', {user_id: admin.id})),
  ).toEqual({reason: 'forbidden'});
});

test.each(['active', 'disabled'])(
  'a distributor cannot set %s on an account that an admin disabled',
  async status => {
    await setStatus(admin, 'disabled');
    expect(await getRefusal(setStatus(distributor, status))).toEqual({
      reason: 'decided_by_admin',
    });
  },
);

test('a distributor cannot repeat a disabling that an admin overruled', async () => {
  await setStatus(distributor, 'disabled');
  await setStatus(admin, 'active');
  expect(await getRefusal(setStatus(distributor, 'disabled'))).toEqual({
    reason: 'decided_by_admin',
  });
});

test('a distributor can disable after an admin undoes their own disabling', async () => {
  await setStatus(admin, 'disabled');
  await setStatus(admin, 'active');
  await setStatus(distributor, 'disabled');
  expect(await isSignInBlocked()).toBe(true);
});

test("a disabled retailer's pending withdrawal still settles", async () => {
  await server.seedSlabs();
  await server.setPartnerSwitch(retailer, 'next_aeps_outcome', 'pending');
  const {transaction} = await retailer.call('aepsTxn', buildWithdrawalInput());
  await setStatus(distributor, 'disabled');

  await server.setPartnerStatus(transaction, 'success');
  server.clock.advance(MINUTE_MS);
  await server.runJob('requeryTransactions');
  expect(await server.readBalance(retailer)).toBe(100_400);
});
