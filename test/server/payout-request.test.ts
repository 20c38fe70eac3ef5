import {
  addPayoutAccount,
  buildConfirmation,
  requestSamplePayout,
  SAMPLE_PAYOUT_ACCOUNT,
} from '@dev/seed/wallet.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  await addPayoutAccount(server.db, agent);
});

const getReason = async call => (await getRefusal(call)).reason;
const readWallet = () => server.readDocument(`wallets/${agent.id}`);

test('the amount is debited at once', async () => {
  await requestSamplePayout(agent, 200_000);
  expect(await readWallet()).toMatchObject({
    balance_paise: 300_000,
    open_item_count: 1,
  });
});

test('a saved account whose bank has merged is refused before the debit', async () => {
  await server.db
    .doc(`payoutAccounts/${agent.id}`)
    .update({ifsc: 'SYNB0000445'});
  expect(await getRefusal(requestSamplePayout(agent, 200_000))).toMatchObject({
    reason: 'invalid_input',
    code: 'ifsc_merged',
    bank_name: 'Canara Bank',
  });
  expect(await server.readBalance(agent)).toBe(500_000);
});

test('the readable record holds no full account number', async () => {
  const {id} = await requestSamplePayout(agent, 200_000);
  expect(
    JSON.stringify(await server.readDocument(`payouts/${id}`)),
  ).not.toContain(SAMPLE_PAYOUT_ACCOUNT.account_no);
});

test('simultaneous repeats debit once and all return the request', async () => {
  const input = {...buildConfirmation(agent), amount_paise: 500_000};
  const {results} = await callSimultaneously(4, () =>
    agent.call('requestPayout', input),
  );
  expect(results).toEqual(Array(4).fill(results[0]));
  expect(await readWallet()).toMatchObject({
    balance_paise: 0,
    open_item_count: 1,
  });
});

test('simultaneous requests cannot overdraw', async () => {
  const {refusals} = await callSimultaneously(2, () =>
    requestSamplePayout(agent, 300_000),
  );
  expect(refusals).toEqual([
    {reason: 'low_balance', balance_paise: 200_000, shortfall_paise: 100_000},
  ]);
});

test('a wrong PIN is refused', async () => {
  expect(
    await getReason(requestSamplePayout({...agent, pin: '0001'}, 100)),
  ).toBe('wrong_pin');
});

test('a request without an account is refused', async () => {
  const newAgent = await server.createUser({balancePaise: 100});
  expect(await getReason(requestSamplePayout(newAgent, 100))).toBe(
    'payout_account_required',
  );
});

test('an agent whose KYC was rejected can withdraw every paisa', async () => {
  const rejectedAgent = await server.createUser({
    kycStatus: 'rejected',
    balancePaise: 75,
  });
  await addPayoutAccount(server.db, rejectedAgent);
  await requestSamplePayout(rejectedAgent, 75);
  expect(await server.readBalance(rejectedAgent)).toBe(0);
});

test('less than ₹100 of a larger balance is refused', async () => {
  expect(await getReason(requestSamplePayout(agent, 9_999))).toBe(
    'payout_below_minimum',
  );
});

test('simultaneous cancellations refund once', async () => {
  const {id} = await requestSamplePayout(agent, 200_000);
  const {results} = await callSimultaneously(3, () =>
    agent.call('cancelPayout', {payout_id: id}),
  );
  expect(results).toMatchObject(Array(3).fill({status: 'cancelled'}));
  expect(await readWallet()).toMatchObject({
    balance_paise: 500_000,
    open_item_count: 0,
  });
});

test('of a simultaneous cancellation and claim, one is refused', async () => {
  const admin = await server.createUser({role: 'admin'});
  const input = {payout_id: (await requestSamplePayout(agent, 200_000)).id};
  const {refusals} = await callSimultaneously(2, index =>
    index === 0
      ? agent.call('cancelPayout', input)
      : admin.call('claimPayout', input),
  );
  expect(refusals).toHaveLength(1);
});
