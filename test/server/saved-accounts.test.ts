import {DAY_MS} from '@contract';
import {buildBillAccount, prepareBillPayment} from '@dev/seed/bills.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {
  saveSampleBill,
  saveSampleSubscriber,
} from '@dev/seed/saved-accounts.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const MOBILE = '8123456789';
const BILL_ACCOUNT = {...buildBillAccount(), values: ['170012345678']};

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
});

const listAccounts = async (service, query = '') =>
  (await agent.call('listSavedAccounts', {service, query})).accounts;
const saveMobile = () => saveSampleSubscriber(agent, 'recharge');
const removeMobile = (user, {id}) =>
  user.call('removeSavedAccount', {service: 'recharge', account_id: id});
const buildSavedRecharge = ({id}) => ({
  ...buildConfirmation(agent),
  service: 'recharge',
  account_id: id,
  amount_paise: 19_900,
});

async function saveBill() {
  await agent.call('payBill', {
    ...(await prepareBillPayment(agent, BILL_ACCOUNT)),
    save_account: true,
  });
  return (await listAccounts('bill'))[0];
}

async function changeBiller(changes) {
  const biller = await agent.call('getBiller', BILL_ACCOUNT);
  jest
    .spyOn(server.partners.bills, 'getBiller')
    .mockResolvedValue({...biller, ...changes});
}

describe('saving', () => {
  test('a payment with consent lists the account, masked', async () => {
    expect(await saveBill()).toEqual({
      id: expect.any(String),
      provider_name: expect.stringContaining('Sample'),
      customer_name: 'Sample Customer',
      masked_number: 'XXXX 5678',
      last_amount_paise: 84_250,
      last_paid_at: server.clock.now(),
    });
  });

  test('a payment without consent saves nothing', async () => {
    await agent.call('payBill', await prepareBillPayment(agent));
    await agent.call('recharge', buildRechargeInput(agent.pin));
    expect(await server.dumpFirestore()).not.toContain('savedAccounts/');
  });

  test('a failed payment saves nothing', async () => {
    await server.setPartnerSwitch(
      agent,
      'next_recharge_outcome',
      'number_invalid',
    );
    expect(await saveMobile()).toBeUndefined();
  });

  test('Firestore holds neither the number nor the mobile in readable form', async () => {
    await saveBill();
    expect(await server.dumpFirestore()).not.toMatch(
      new RegExp(`${BILL_ACCOUNT.values[0]}|${MOBILE}`),
    );
  });

  test('saving a ported mobile replaces its account', async () => {
    await saveMobile();
    await agent.call('recharge', {
      ...buildRechargeInput(agent.pin),
      number: `+91 ${MOBILE}`,
      operator_id: 'airtel',
      save_account: true,
    });
    expect(await listAccounts('recharge')).toMatchObject([
      {masked_number: '81XXXX6789', provider_name: 'Airtel'},
    ]);
  });

  test('simultaneous payments save both accounts', async () => {
    await Promise.all([saveSampleBill(agent), saveSampleBill(agent)]);
    expect(await listAccounts('bill')).toHaveLength(2);
  });
});

test('a search matches a name, the last four digits or a whole number, and no other part of a number', async () => {
  await saveBill();
  const expectedCounts = {
    custom: 1,
    '5678': 1,
    '1700 1234 5678': 1,
    '+91 81234 56789': 1,
    '1700': 0,
    '81234': 0,
  };
  const counts = {};
  for (const query of Object.keys(expectedCounts))
    counts[query] = (await listAccounts('bill', query)).length;
  expect(counts).toEqual(expectedCounts);
});

describe('paying again', () => {
  test("next month's bill reaches the partner with the saved details", async () => {
    const {id} = await saveBill();
    server.clock.advance(31 * DAY_MS);
    const submitSpy = jest.spyOn(server.partners.bills, 'submit');
    const {bill} = (await agent.call('fetchSavedBill', {account_id: id}))
      .payable;
    await agent.call('paySavedBill', {
      ...buildConfirmation(agent),
      account_id: id,
      bill_id: bill.id,
      amount_paise: bill.due_paise,
    });
    expect(submitSpy.mock.lastCall[0]).toMatchObject({
      parameters: [{value: BILL_ACCOUNT.values[0]}],
      customerMobile: MOBILE,
    });
  });

  test('a bill that is already paid is refused', async () => {
    const {id} = await saveBill();
    expect(
      (await getRefusal(agent.call('fetchSavedBill', {account_id: id}))).reason,
    ).toBe('bill_already_paid');
  });

  test('a biller without a fetch returns the earlier payment in place of a bill', async () => {
    const {id} = await saveBill();
    await changeBiller({fetch_mode: 'unsupported'});
    expect(
      (await agent.call('fetchSavedBill', {account_id: id})).payable,
    ).toMatchObject({
      bill: null,
      history: {unmatched_payments: [{amount_paise: 84_250}]},
    });
  });

  test('an account that lacks a newly required field is outdated', async () => {
    const {id} = await saveBill();
    await changeBiller({requires_payer_name: true});
    expect(
      await getRefusal(agent.call('fetchSavedBill', {account_id: id})),
    ).toEqual({reason: 'saved_account_outdated'});
  });

  test("a recharge updates the account's last amount", async () => {
    await agent.call(
      'rechargeSavedAccount',
      buildSavedRecharge(await saveMobile()),
    );
    expect(await listAccounts('recharge')).toMatchObject([
      {last_amount_paise: 19_900},
    ]);
  });

  test('a repeat after the removal returns the first result', async () => {
    const account = await saveMobile();
    const input = buildSavedRecharge(account);
    const firstResult = await agent.call('rechargeSavedAccount', input);
    await removeMobile(agent, account);
    expect(await agent.call('rechargeSavedAccount', input)).toEqual(
      firstResult,
    );
  });
});

describe('erasure', () => {
  test('removing the last account deletes the document', async () => {
    await removeMobile(agent, await saveMobile());
    expect(await server.dumpFirestore()).not.toContain('savedAccounts/');
  });

  test('another shop cannot remove an account', async () => {
    await removeMobile(await server.createUser(), await saveMobile());
    expect(await listAccounts('recharge')).toHaveLength(1);
  });

  test('an account that is removed during its payment stays removed', async () => {
    const account = await saveMobile();
    jest
      .spyOn(server.partners.recharge, 'submit')
      .mockImplementation(async () => {
        await removeMobile(agent, account);
        return {status: 'pending'};
      });
    await agent.call('rechargeSavedAccount', buildSavedRecharge(account));
    expect(await listAccounts('recharge')).toEqual([]);
  });

  test('an account expires 400 days after its last payment', async () => {
    await saveMobile();
    server.clock.advance(400 * DAY_MS);
    expect(await listAccounts('recharge')).toEqual([]);
  });

  test("deleting the agent's account erases the saved ones", async () => {
    agent = await server.createUser({balancePaise: 29_900});
    await saveSampleSubscriber(agent, 'dth');
    await agent.call('deleteAccount', buildConfirmation(agent));
    expect(await server.dumpFirestore()).not.toContain('savedAccounts/');
  });
});
