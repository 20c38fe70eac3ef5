import {HOUR_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, distributor, retailer;

beforeEach(async () => {
  ({admin, distributor, retailer} = await createNetwork(server, {
    kycStatus: 'pending',
  }));
});

const readRetailer = () => server.readDocument(`users/${retailer.id}`);
const approveKyc = (manager, user = retailer) =>
  manager.call('decideKyc', {
    user_id: user.id,
    decision: 'approved',
    reason: 'Checked in person',
  });
const rejectKyc = (manager, reason = 'PAN does not match') =>
  manager.call('decideKyc', {
    user_id: retailer.id,
    decision: 'rejected',
    reason,
  });
const resubmitKyc = () =>
  retailer.call('resubmitKyc', {
    name: 'Sample Corrected',
    shop_name: retailer.shop_name,
    email: retailer.email,
    pan: 'abcpd5678z',
    state: 'BR',
  });

test('approval by the distributor unlocks services', async () => {
  await approveKyc(distributor);
  const {transaction} = await retailer.call('aepsTxn', buildWithdrawalInput());
  expect(transaction.status).toBe('success');
});

test('a rejection stores its reason for the agent', async () => {
  await rejectKyc(distributor);
  expect(await readRetailer()).toMatchObject({
    kyc_status: 'rejected',
    kyc_reason: 'PAN does not match',
  });
});

test('a rejection needs a reason', async () => {
  expect(await getRefusal(rejectKyc(distributor, '  '))).toEqual({
    reason: 'invalid_input',
    field: 'reason',
    code: 'required',
  });
});

test('a repeated decision is audited once', async () => {
  await Promise.all([approveKyc(distributor), approveKyc(distributor)]);
  expect(await listAuditRecords(server, retailer)).toMatchObject([
    {
      actor_id: distributor.id,
      action: 'decideKyc',
      details: {decision: 'approved'},
    },
  ]);
});

test.each(['distributor', 'retailer'])(
  'an unrelated %s cannot decide',
  async role => {
    const unrelatedUser = await server.createUser({role});
    expect(await getRefusal(approveKyc(unrelatedUser))).toEqual({
      reason: 'forbidden',
    });
  },
);

test('a distributor cannot decide their own KYC', async () => {
  expect(await getRefusal(approveKyc(distributor, distributor))).toEqual({
    reason: 'forbidden',
  });
});

test("an admin cannot decide another admin's KYC", async () => {
  const otherAdmin = await server.createUser({role: 'admin'});
  expect(await getRefusal(approveKyc(otherAdmin, admin))).toEqual({
    reason: 'forbidden',
  });
});

test('an admin overrules a distributor', async () => {
  await approveKyc(distributor);
  await rejectKyc(admin);
  expect((await readRetailer()).kyc_status).toBe('rejected');
});

test('a distributor cannot overrule an admin', async () => {
  await rejectKyc(admin);
  expect(await getRefusal(approveKyc(distributor))).toEqual({
    reason: 'decided_by_admin',
  });
});

test("only an admin decides a resubmission after an admin's rejection", async () => {
  await rejectKyc(admin);
  await resubmitKyc();
  expect(await getRefusal(approveKyc(distributor))).toEqual({
    reason: 'decided_by_admin',
  });
});

test('a resubmission stores the corrections and is pending again', async () => {
  await rejectKyc(distributor);
  server.clock.advance(HOUR_MS);
  await resubmitKyc();
  expect(await readRetailer()).toMatchObject({
    pan: 'ABCPD5678Z',
    search_tokens: expect.arrayContaining(['corrected', retailer.mobile]),
    kyc_status: 'pending',
    kyc_reason: null,
    kyc_decided_by_role: null,
    kyc_submitted_at: server.clock.now(),
  });
});

test('a repeated resubmission succeeds and changes nothing', async () => {
  await rejectKyc(distributor);
  await resubmitKyc();
  const expected = await readRetailer();
  server.clock.advance(HOUR_MS);
  await resubmitKyc();
  expect(await readRetailer()).toEqual(expected);
});

test('details cannot change while they are under review', async () => {
  expect(await getRefusal(resubmitKyc())).toEqual({reason: 'kyc_under_review'});
});

test('details cannot change after approval', async () => {
  await approveKyc(distributor);
  expect(await getRefusal(resubmitKyc())).toEqual({reason: 'already_decided'});
});
