import {addPayoutAccount} from '@dev/seed/wallet.seed';
import {listAuditRecords} from '@test/support/network';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const OTHER_ACCOUNT = {account_no: '000011119876', ifsc: 'HDFC0001234'};

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  await addPayoutAccount(server.db, agent);
});

const getReason = async call => (await getRefusal(call)).reason;

const verifyOtherAccount = () =>
  agent.call('verifyPayoutAccount', OTHER_ACCOUNT);

test('the agent gets only the last four digits back', async () => {
  expect(await agent.call('getPayoutAccount', {})).toEqual({
    account: {
      bank_name: 'State Bank of India',
      ifsc: 'SBIN0001234',
      account_last4: '4321',
    },
  });
});

test('a change is audited with the last digits of both accounts', async () => {
  await addPayoutAccount(server.db, agent, OTHER_ACCOUNT);
  const records = await listAuditRecords(server, agent);
  expect(records.map(({details}) => details)).toContainEqual({
    previous_masked_account_no: 'XXXX 4321',
    masked_account_no: 'XXXX 9876',
  });
});

test('a change with a wrong OTP is refused', async () => {
  const {holder_name} = await verifyOtherAccount();
  const otp =
    (await server.readOtp(agent.mobile)) === '000000' ? '000001' : '000000';
  expect(
    await getReason(
      agent.call('savePayoutAccount', {...OTHER_ACCOUNT, holder_name, otp}),
    ),
  ).toBe('otp_wrong');
});

test.each([{account_no: '000011115555'}, {holder_name: 'Sample Agent'}])(
  'the OTP does not authorise %p',
  async change => {
    const {holder_name} = await verifyOtherAccount();
    const otp = await server.readOtp(agent.mobile);
    expect(
      await getReason(
        agent.call('savePayoutAccount', {
          ...OTHER_ACCOUNT,
          holder_name,
          otp,
          ...change,
        }),
      ),
    ).toBe('otp_expired');
  },
);

test('saving an account again takes the name that its bank has corrected', async () => {
  await server.setPartnerSwitch(agent, 'next_name_check', 'agent_name');
  await addPayoutAccount(server.db, agent);
  expect(await agent.call('getPayoutTerms', {})).toMatchObject({
    queue_reason: null,
  });
});

test('an account in an unrelated name is refused', async () => {
  await server.db
    .doc(`users/${agent.id}`)
    .update({name: 'Example Agent', shop_name: 'Example Store'});
  expect(await getReason(verifyOtherAccount())).toBe('payout_account_not_own');
});

test('an account whose bank gives no name is refused', async () => {
  await server.setPartnerSwitch(agent, 'next_name_check', 'unsupported');
  expect(await getReason(verifyOtherAccount())).toBe(
    'payout_account_unverifiable',
  );
});

test('an applicant with an empty wallet gets no name check', async () => {
  const applicant = await server.createUser({kycStatus: 'pending'});
  expect(
    await getReason(applicant.call('verifyPayoutAccount', OTHER_ACCOUNT)),
  ).toBe('kyc_required');
});

test('an unrelated name that the agent declares as their own is left to an admin', async () => {
  await server.db
    .doc(`users/${agent.id}`)
    .update({name: 'Example Agent', shop_name: 'Example Store'});
  expect(
    await agent.call('verifyPayoutAccount', {
      ...OTHER_ACCOUNT,
      is_declared_own: true,
    }),
  ).toMatchObject({name_status: 'unconfirmed'});
});
