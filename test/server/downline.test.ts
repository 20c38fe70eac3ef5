import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let distributor, retailer;

beforeEach(async () => {
  ({distributor, retailer} = await createNetwork(server));
});

const addRetailer = (caller, overrides = {}) =>
  caller.call('addRetailer', {
    name: 'Sample Newcomer',
    shop_name: 'Sample General Store',
    mobile: '+91 81234 56789',
    email: 'newcomer@example.com',
    pan: 'abcpd1234z',
    state: 'BR',
    ...overrides,
  });
const getVolumes = caller =>
  caller.call('getDownlineVolumes', {user_ids: [retailer.id]});
const withdrawAt = (time, amountPaise) => {
  server.clock.set(time);
  return retailer.call('aepsTxn', buildWithdrawalInput(amountPaise));
};

test("an added retailer is in the distributor's downline with KYC pending", async () => {
  const {id} = await addRetailer(distributor);
  expect(await server.readDocument(`users/${id}`)).toMatchObject({
    role: 'retailer',
    mobile: '8123456789',
    parent_id: distributor.id,
    kyc_status: 'pending',
  });
});

test('a distributor cannot choose the password', async () => {
  const {id} = await addRetailer(distributor, {password: 'a long password'});
  expect((await server.auth.getUser(id)).passwordHash).toBeUndefined();
});

test('adding a retailer is audited', async () => {
  const added = await addRetailer(distributor);
  expect(await listAuditRecords(server, added)).toMatchObject([
    {actor_id: distributor.id, action: 'addRetailer'},
  ]);
});

test('a retry returns the same retailer', async () => {
  const expected = await addRetailer(distributor);
  expect(await addRetailer(distributor)).toEqual(expected);
});

test('the same mobile with other details is refused', async () => {
  await addRetailer(distributor);
  expect(
    await getRefusal(addRetailer(distributor, {name: 'Sample Other'})),
  ).toEqual({reason: 'mobile_taken', field: 'mobile'});
});

test('the same details from another distributor are refused', async () => {
  await addRetailer(distributor);
  const otherDistributor = await server.createUser({role: 'distributor'});
  expect((await getRefusal(addRetailer(otherDistributor))).reason).toBe(
    'mobile_taken',
  );
});

test('a retailer cannot add a retailer', async () => {
  expect(await getRefusal(addRetailer(retailer))).toEqual({
    reason: 'forbidden',
  });
});

test('the volume covers the current IST month', async () => {
  await withdrawAt('2027-03-31T23:59:00+05:30', 50_000);
  await withdrawAt('2027-04-01T00:01:00+05:30', 100_000);
  await withdrawAt('2027-04-02T12:00:00+05:30', 200_000);
  expect(await getVolumes(distributor)).toEqual({[retailer.id]: 300_000});
});

test('the volume excludes failed transactions', async () => {
  await server.setPartnerSwitch(
    retailer,
    'next_aeps_outcome',
    'fingerprint_mismatch',
  );
  await retailer.call('aepsTxn', buildWithdrawalInput());
  expect(await getVolumes(distributor)).toEqual({[retailer.id]: 0});
});

test('a distributor gets no volume outside their downline', async () => {
  const otherDistributor = await server.createUser({role: 'distributor'});
  expect(await getVolumes(otherDistributor)).toEqual({});
});
