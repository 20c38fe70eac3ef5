import {randomUUID} from 'node:crypto';

import {MAX_CASH_PAYMENT_PAISE, MAX_PIN_FAILURES, MINUTE_MS} from '@contract';
import {SAMPLE_DUE_PAISE} from '@dev/partners/bills';
import {buildBillAccount, prepareBillPayment} from '@dev/seed/bills.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OPENING_PAISE = 10_000_000;
const ACCOUNTS_BY_RULE = {
  exact: buildBillAccount(),
  at_most: {
    ...buildBillAccount(),
    biller_id: 'water-1',
    values: ['AB001234', ''],
  },
  at_least: {
    ...buildBillAccount(),
    biller_id: 'insurance-1',
    values: ['P1234', '01-01-1990'],
  },
  any: {...buildBillAccount(), biller_id: 'gas-1'},
};

const server = setUpTestServer();
let agent;

const createFundedAgent = () =>
  server.createUser({balancePaise: OPENING_PAISE});
const payAsNewIntent = (input, payer = agent) =>
  payer.call('payBill', {...input, pin: payer.pin, client_ref: randomUUID()});
const getRefusalReason = async call => (await getRefusal(call)).reason;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await createFundedAgent();
});

describe('paying a fetched bill @bills', () => {
  let payment;

  beforeEach(async () => {
    payment = await prepareBillPayment(agent, ACCOUNTS_BY_RULE.exact);
  });

  test('the wallet pays the amount to the paisa and receives the commission', async () => {
    await payAsNewIntent(payment);
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE - 84_250 + 120);
  });

  test("the transaction holds the bill system's reference and the approval number", async () => {
    expect((await payAsNewIntent(payment)).transaction.payload).toMatchObject({
      bill_reference: expect.stringMatching(/^Sample\d+$/),
      approval_number: expect.stringMatching(/^\d{8}$/),
    });
  });

  test('the partner receives its own fetch reference', async () => {
    const submit = jest.spyOn(server.partners.bills, 'submit');
    await payAsNewIntent(payment);
    expect(submit.mock.lastCall[0].fetchReference).toMatch(/^SAMPLE\d{12}$/);
  });

  test("neither the field values nor the customer's mobile is stored", async () => {
    await payAsNewIntent(payment);
    const stored = await server.dumpFirestore();
    expect(stored).not.toContain(payment.values[0]);
    expect(stored).not.toContain(payment.customer_mobile);
  });

  test.each([
    {bill_id: null},
    {values: ['000000000001']},
    {biller_id: 'electricity-2'},
  ])('a payment with %j needs its own fetch', async overrides => {
    expect(
      await getRefusalReason(payAsNewIntent({...payment, ...overrides})),
    ).toBe('bill_fetch_required');
  });

  test('another agent cannot use the fetch', async () => {
    expect(
      await getRefusalReason(
        payAsNewIntent(payment, await createFundedAgent()),
      ),
    ).toBe('bill_fetch_required');
  });

  test('a fetch expires after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE_MS);
    expect(await getRefusalReason(payAsNewIntent(payment))).toBe(
      'bill_expired',
    );
  });

  test('a wrong PIN is refused ahead of an expired fetch', async () => {
    server.clock.advance(15 * MINUTE_MS);
    expect(
      await getRefusalReason(agent.call('payBill', {...payment, pin: '7391'})),
    ).toBe('wrong_pin');
  });

  test("a locked agent's payment does not reach the partner", async () => {
    const payWithWrongPin = () =>
      getRefusalReason(agent.call('payBill', {...payment, pin: '7391'}));
    for (let index = 0; index < MAX_PIN_FAILURES; index++)
      await payWithWrongPin();
    const billerLookup = jest.spyOn(server.partners.bills, 'getBiller');
    expect(await payWithWrongPin()).toBe('locked');
    expect(billerLookup).not.toHaveBeenCalled();
  });

  test('a repeat returns the first result, even after the fetch expired', async () => {
    const first = await agent.call('payBill', payment);
    server.clock.advance(20 * MINUTE_MS);
    expect(await agent.call('payBill', payment)).toEqual(first);
  });

  test.each([
    ['success', 'bill_already_paid'],
    ['pending', 'bill_payment_pending'],
  ])(
    'after the outcome %s, paying or fetching again is refused as %s',
    async (outcome, reason) => {
      await server.setPartnerSwitch(agent, 'next_bill_outcome', outcome);
      await payAsNewIntent(payment);
      expect(await getRefusalReason(payAsNewIntent(payment))).toBe(reason);
      expect(await getRefusalReason(agent.call('fetchBill', payment))).toBe(
        reason,
      );
    },
  );

  test('a bill can be paid again after a failed payment', async () => {
    await server.setPartnerSwitch(agent, 'next_bill_outcome', 'provider_down');
    await payAsNewIntent(payment);
    expect((await payAsNewIntent(payment)).transaction.status).toBe('success');
  });

  test('of four simultaneous payments, one is accepted', async () => {
    const {results} = await callSimultaneously(4, () =>
      payAsNewIntent(payment),
    );
    expect(results).toHaveLength(1);
  });

  test('of two agents who pay the same bill at once, one is accepted', async () => {
    const payers = [agent, await createFundedAgent()];
    const payments = [
      payment,
      await prepareBillPayment(payers[1], ACCOUNTS_BY_RULE.exact),
    ];
    const {results} = await callSimultaneously(2, index =>
      payAsNewIntent(payments[index], payers[index]),
    );
    expect(results).toHaveLength(1);
  });
});

describe('amount rules @bills', () => {
  const payAmount = async (rule, amount_paise) =>
    payAsNewIntent({
      ...(await prepareBillPayment(agent, ACCOUNTS_BY_RULE[rule])),
      amount_paise,
    });

  test.each([
    ['exact', SAMPLE_DUE_PAISE - 1, 'bill_amount_exact'],
    ['exact', SAMPLE_DUE_PAISE + 1, 'bill_amount_exact'],
    ['at_least', SAMPLE_DUE_PAISE - 1, 'bill_amount_low'],
    ['at_most', SAMPLE_DUE_PAISE + 1, 'bill_amount_high'],
    ['any', MAX_CASH_PAYMENT_PAISE + 1, 'bill_cash_limit'],
  ])('rule %s refuses %i paise as %s', async (rule, amountPaise, code) => {
    expect((await getRefusal(payAmount(rule, amountPaise))).code).toBe(code);
  });

  test.each([
    ['at_least', SAMPLE_DUE_PAISE],
    ['at_most', SAMPLE_DUE_PAISE],
    ['any', MAX_CASH_PAYMENT_PAISE],
  ])('rule %s accepts %i paise', async (rule, amountPaise) => {
    expect((await payAmount(rule, amountPaise)).transaction.status).toBe(
      'success',
    );
  });

  test('a partial payment uses up its fetch', async () => {
    const payment = {
      ...(await prepareBillPayment(agent, ACCOUNTS_BY_RULE.at_most)),
      amount_paise: 10_000,
    };
    await payAsNewIntent(payment);
    expect(await getRefusalReason(payAsNewIntent(payment))).toBe(
      'bill_already_paid',
    );
  });

  test('the rest of a partly paid bill can be paid after a new fetch', async () => {
    await payAmount('at_most', 10_000);
    expect((await payAmount('at_most', 74_250)).transaction.status).toBe(
      'success',
    );
  });

  test.each([
    ['optional', 'gas-1'],
    ['unsupported', 'broadband-1'],
  ])(
    'a biller whose fetch is %s takes a typed amount',
    async (_, biller_id) => {
      const {transaction} = await payAsNewIntent({
        ...buildBillAccount(),
        biller_id,
        amount_paise: 58_882,
      });
      expect(transaction).toMatchObject({
        status: 'success',
        amount_paise: 58_882,
      });
    },
  );
});
