import {randomUUID} from 'node:crypto';

import {DAY_MS} from '@contract';
import {SAMPLE_DUE_PAISE} from '@dev/partners/bills';
import {findSampleBiller} from '@dev/partners/bills-catalogue';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const buildAccount = (biller_id, ...values) => ({
  biller_id,
  values,
  customer_mobile: '8123456789',
});
const GAS_ACCOUNT = buildAccount('gas-1', '73915428');

const server = setUpTestServer();
/** `otherAgent` makes the earlier payments, so every case crosses shops. */
let agent, otherAgent;

const fetchBill = (account = GAS_ACCOUNT) => agent.call('fetchBill', account);

async function payFetched(payer, overrides = {}, account = GAS_ACCOUNT) {
  const payment = await prepareBillPayment(payer, account);
  return (await payer.call('payBill', {...payment, ...overrides})).transaction;
}

async function payUnfetched(payer, overrides = {}) {
  const {transaction} = await payer.call('payBill', {
    ...GAS_ACCOUNT,
    client_ref: randomUUID(),
    pin: payer.pin,
    amount_paise: SAMPLE_DUE_PAISE,
    ...overrides,
  });
  return transaction;
}

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 1_000_000});
  otherAgent = await server.createUser({balancePaise: 1_000_000});
});

describe('a bill that is paid in full @bills', () => {
  test.each(['late_fee', 'overdue'])(
    'is refused when restated as %s',
    async option => {
      const {created_at} = await payFetched(otherAgent);
      server.clock.advance(10 * DAY_MS);
      await server.setPartnerSwitch(agent, 'next_bill_fetch', option);
      expect(await getRefusal(fetchBill())).toEqual({
        reason: 'bill_already_paid',
        last_paid_paise: SAMPLE_DUE_PAISE,
        last_paid_at: created_at,
      });
    },
  );

  test('is refused after two part payments', async () => {
    await payFetched(otherAgent, {amount_paise: 40_000});
    await payFetched(otherAgent, {amount_paise: 44_250});
    expect((await getRefusal(fetchBill())).reason).toBe('bill_already_paid');
  });

  test("does not affect next month's bill", async () => {
    await payFetched(otherAgent);
    server.clock.advance(30 * DAY_MS);
    expect((await payFetched(agent)).status).toBe('success');
  });

  test('can be paid again after a reversal', async () => {
    await server.setPartnerStatus(await payFetched(otherAgent), 'reversed');
    server.clock.advance(DAY_MS);
    await server.runJob('requeryTransactions');
    expect((await payFetched(agent)).status).toBe('success');
  });
});

describe('the identity of an account @bills', () => {
  const countPayments = async account =>
    (await agent.call('getBillHistory', account)).unmatched_payments.length;

  test('excludes optional fields', async () => {
    await payFetched(otherAgent, {}, buildAccount('water-1', 'AB001234', ''));
    const refusal = await getRefusal(
      fetchBill(buildAccount('water-1', 'AB001234', 'Ward 7')),
    );
    expect(refusal.reason).toBe('bill_already_paid');
  });

  test.each([
    [{values: ['0042 AB']}, 1],
    [{values: ['४२ab']}, 1],
    [{customer_mobile: '8123456700'}, 1],
    [{values: ['420-ab']}, 0],
    [{biller_id: 'broadband-2'}, 0],
  ])('after a payment to 42-ab, %j has %i', async (changes, expected) => {
    const account = buildAccount('broadband-1', '42-ab');
    await payUnfetched(otherAgent, account);
    expect(await countPayments({...account, ...changes})).toBe(expected);
  });

  test('includes optional fields if the biller requires none', async () => {
    const biller = findSampleBiller('gas-1');
    const fields = biller.fields.map(field => ({...field, is_optional: true}));
    server.partners.bills.getBiller = async () => ({...biller, fields});
    await payUnfetched(otherAgent);
    expect(await countPayments(buildAccount('gas-1', '11112222'))).toBe(0);
  });
});

describe('a partly paid bill @bills', () => {
  beforeEach(async () => {
    await payFetched(otherAgent, {amount_paise: 10_000});
    await payFetched(otherAgent, {amount_paise: 20_000});
  });

  test('lists its payments, without their shop, and the remainder', async () => {
    const paid_at = server.clock.now();
    expect((await fetchBill()).history).toEqual({
      part_payments: [
        {amount_paise: 10_000, paid_at},
        {amount_paise: 20_000, paid_at},
      ],
      remaining_paise: 54_250,
      unmatched_payments: [],
    });
  });

  test('refuses the whole amount', async () => {
    expect(await getRefusal(payFetched(agent))).toEqual({
      reason: 'bill_partly_paid',
      remaining_paise: 54_250,
    });
  });

  test('accepts the remainder from one of two simultaneous shops', async () => {
    const {results} = await callSimultaneously(2, index =>
      payFetched([agent, otherAgent][index], {amount_paise: 54_250}),
    );
    expect(results).toHaveLength(1);
  });
});

describe.each([
  ['without a fetch, after a fetched one', payFetched, payUnfetched],
  ['with a fetch, after an unfetched one', payUnfetched, payFetched],
  ['without a fetch, after an unfetched one', payUnfetched, payUnfetched],
])('a payment %s @bills', (_name, payFirst, paySecond) => {
  const CONFIRMATION = {confirmed_paid_paise: SAMPLE_DUE_PAISE};

  test('is refused with the time and amount of the last payment', async () => {
    const {created_at} = await payFirst(otherAgent);
    expect(await getRefusal(paySecond(agent))).toEqual({
      reason: 'bill_recently_paid',
      last_paid_paise: SAMPLE_DUE_PAISE,
      last_paid_at: created_at,
    });
  });

  test('is accepted from one of two shops that confirm it at once', async () => {
    await payFirst(otherAgent);
    const {results} = await callSimultaneously(2, index =>
      paySecond([agent, otherAgent][index], CONFIRMATION),
    );
    expect(results).toMatchObject([{status: 'success'}]);
  });

  test('cannot be confirmed while the first is pending', async () => {
    await server.setPartnerSwitch(otherAgent, 'next_bill_outcome', 'pending');
    await payFirst(otherAgent);
    expect(await getRefusal(paySecond(agent, CONFIRMATION))).toEqual({
      reason: 'bill_payment_pending',
    });
  });
});

describe('confirmation @bills', () => {
  test('is required for a renumbered bill', async () => {
    await payFetched(otherAgent);
    await server.setPartnerSwitch(agent, 'next_bill_fetch', 'renumbered');
    expect((await getRefusal(payFetched(agent))).reason).toBe(
      'bill_recently_paid',
    );
  });

  test('is required after a failure is corrected to a success', async () => {
    const admin = await createAdmin(server);
    await server.setPartnerSwitch(
      otherAgent,
      'next_bill_outcome',
      'provider_down',
    );
    const failed = await payUnfetched(otherAgent);
    await server.setPartnerStatus(failed, 'success');
    await admin.call('requeryTransaction', {transaction_id: failed.id});
    await resolveReviewAs(server, admin, failed, 'mark_success');
    expect((await getRefusal(payUnfetched(agent))).reason).toBe(
      'bill_recently_paid',
    );
  });

  test('is not required to repeat a request whose reply was lost', async () => {
    const first = await payUnfetched(agent);
    expect(await payUnfetched(agent, {client_ref: first.client_ref})).toEqual(
      first,
    );
  });
});
