import {MINUTE_MS} from '@contract';
import {buildAepsDepositInput} from '@test/support/aeps-deposit';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OPENING_PAISE = 700_000;
const PAISE_AFTER_DEPOSIT = OPENING_PAISE - 100_000 + 100;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser({balancePaise: OPENING_PAISE});
});

const depositCash = (overrides = {}) =>
  agent.call('aepsTxn', {...buildAepsDepositInput(agent.pin), ...overrides});

test('a deposit debits the amount and credits the commission', async () => {
  await depositCash();
  expect(await server.readBalance(agent)).toBe(PAISE_AFTER_DEPOSIT);
});

test('simultaneous calls with one client_ref debit once', async () => {
  const input = buildAepsDepositInput(agent.pin);
  await callSimultaneously(4, () => agent.call('aepsTxn', input));
  expect(await server.readBalance(agent)).toBe(PAISE_AFTER_DEPOSIT);
});

test('a failed deposit is refunded', async () => {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'bank_down');
  expect((await depositCash()).transaction.status).toBe('failed');
  expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
});

test.each([
  [{pin: null}, {reason: 'invalid_input', field: 'pin'}],
  [{pin: '0000'}, {reason: 'wrong_pin'}],
  [{amount_paise: 800_000}, {reason: 'low_balance'}],
  [{amount_paise: 102_500}, {code: 'aeps_amount_multiple'}],
])(
  '%j is refused with %j before the partner is called',
  async (overrides, expected) => {
    expect(await getRefusal(depositCash(overrides))).toMatchObject(expected);
    expect(await server.listPartnerRecords(agent)).toEqual([]);
  },
);

test("a deposit above the withdrawals' OTP threshold needs no OTP", async () => {
  await server.setPartnerSwitch(agent, 'partner_steps', 'aeps_otp');
  const {transaction} = await depositCash({amount_paise: 600_000});
  expect(transaction.status).toBe('success');
});

describe('if the partner does not list deposits', () => {
  const removeOptionalServices = () =>
    delete server.partners.banking.aeps.optionalServices;

  test('the capabilities omit them', async () => {
    removeOptionalServices();
    const {services} = await agent.call('getCapabilities', {});
    expect(services).not.toContain('aeps_cd');
  });

  test('a deposit is refused', async () => {
    removeOptionalServices();
    expect(await getRefusal(depositCash())).toEqual({
      reason: 'service_unavailable',
    });
  });

  test('an earlier pending deposit still settles', async () => {
    await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'timeout_after');
    await depositCash();
    removeOptionalServices();
    server.clock.advance(MINUTE_MS);
    await server.runJob('requeryTransactions');
    expect(await server.listTransactions(agent)).toMatchObject([
      {status: 'success'},
    ]);
  });
});
