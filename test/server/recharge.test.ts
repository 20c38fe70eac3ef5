import {MINUTE_MS} from '@contract';
import {
  buildRechargeInput,
  SAMPLE_DTH_SUBSCRIBER,
} from '@dev/seed/recharge.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OPENING_PAISE = 100_000;
const server = setUpTestServer();
let agent;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser({balancePaise: OPENING_PAISE});
});

const callRecharge = (overrides = {}) =>
  agent.call('recharge', {...buildRechargeInput(agent.pin), ...overrides});

describe('recharge @bills', () => {
  test('a recharge debits the amount and credits the commission', async () => {
    await callRecharge();
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE - 29_900 + 598);
  });

  test('only the last four digits of the number are stored', async () => {
    const {transaction} = await callRecharge({number: '+91 81234 56789'});
    expect(transaction.customer_ref).toBe('6789');
    expect(await server.dumpFirestore()).not.toMatch(/81234 ?56789/);
  });

  test('a DTH id reaches the partner with its leading zero and no circle', async () => {
    const submit = jest.spyOn(server.partners.recharge, 'submit');
    await callRecharge({
      ...SAMPLE_DTH_SUBSCRIBER,
      number: '012 3456 7890',
      circle_id: undefined,
    });
    expect(submit.mock.calls).toMatchObject([
      [{service: 'dth', number: '01234567890', circleId: null}],
    ]);
  });

  test('simultaneous calls with one client_ref reach the partner once', async () => {
    const input = buildRechargeInput(agent.pin);
    await callSimultaneously(4, () => agent.call('recharge', input));
    expect(await server.listPartnerRecords(agent)).toMatchObject([
      {submit_count: 1},
    ]);
  });

  test('a client_ref cannot be reused for another number', async () => {
    const {client_ref} = (await callRecharge()).transaction;
    const refusal = await getRefusal(
      callRecharge({client_ref, number: '9123456789'}),
    );
    expect(refusal.reason).toBe('reference_reused');
  });

  test('a pending recharge that fails is refunded', async () => {
    await server.setPartnerSwitch(agent, 'next_recharge_outcome', 'pending');
    await server.setPartnerStatus((await callRecharge()).transaction, 'failed');
    server.clock.advance(MINUTE_MS);
    await server.runJob('requeryTransactions');
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test('a wrong PIN is refused', async () => {
    expect((await getRefusal(callRecharge({pin: '9753'}))).reason).toBe(
      'wrong_pin',
    );
  });

  test.each([
    [{number: '5123456789'}, 'number', 'mobile_prefix'],
    [
      {...SAMPLE_DTH_SUBSCRIBER, number: '11234567890'},
      'number',
      'field_pattern',
    ],
    [{operator_id: 'dish-tv'}, 'operator_id', 'not_in_list'],
    [{circle_id: null}, 'circle_id', 'not_in_list'],
    [{amount_paise: 900}, 'amount_paise', 'recharge_amount_range'],
    [{amount_paise: 19_950}, 'amount_paise', 'recharge_amount_whole'],
  ])('%j is refused on %s as %s', async (overrides, field, code) => {
    expect(await getRefusal(callRecharge(overrides))).toEqual({
      reason: 'invalid_input',
      field,
      code,
    });
  });

  test('without a recharge partner the service is unavailable', async () => {
    delete server.partners.recharge;
    expect((await getRefusal(callRecharge())).reason).toBe(
      'service_unavailable',
    );
  });

  test('plans whose price cannot be paid are not listed', async () => {
    server.partners.recharge.listPlans = async () => [
      {amount_paise: 500},
      {amount_paise: 1900},
    ];
    const {plans} = await agent.call(
      'listRechargePlans',
      SAMPLE_DTH_SUBSCRIBER,
    );
    expect(plans).toEqual([{amount_paise: 1900}]);
  });
});
