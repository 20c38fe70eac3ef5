import {randomUUID} from 'node:crypto';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contract';
import {executeTransaction} from '@server/money/payments/execute';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const SUCCESS = {status: 'success', providerRef: 'P1'};
const FAILED = {status: 'failed', reason: 'bank_down'};
const PENDING = {status: 'pending'};
const OPENING_PAISE = 200_000;
let agent, submit, queryStatus;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser({balancePaise: OPENING_PAISE});
  submit = jest.fn().mockResolvedValue(SUCCESS);
  queryStatus = jest.fn().mockResolvedValue(PENDING);
  server.partners.banking.transfers.queryStatus = queryStatus;
});

/** Debits ₹1,000 plus a ₹10 charge; the sample slab pays ₹3. */
function executeDebit({clientRef = randomUUID(), ...overrides} = {}) {
  const order = {
    amountPaise: 100_000,
    chargePaise: 1000,
    customerNumber: '123456789',
    payload: {},
    submit,
    ...overrides,
  };
  return executeTransaction(
    {...server.dependencies, caller: {parent_id: null, ...agent}},
    {
      service: 'dmt',
      clientRef,
      businessFields: [order.amountPaise],
      prepareOrder: async () => order,
    },
  );
}

async function runRequeryAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runJob('requeryTransactions');
  return (await server.listTransactions(agent))[0];
}

describe('reserve', () => {
  test('a success debits amount plus charge and credits the commission', async () => {
    await executeDebit();
    expect(await server.readBalance(agent)).toBe(99_300);
  });

  test('a low balance is refused with the balance and the shortfall', async () => {
    expect(await getRefusal(executeDebit({amountPaise: 200_000}))).toEqual({
      reason: 'low_balance',
      balance_paise: 200_000,
      shortfall_paise: 1000,
    });
    expect(submit).not.toHaveBeenCalled();
  });

  test('a repeat returns the first result ahead of the balance check', async () => {
    const first = await executeDebit();
    expect(await executeDebit({clientRef: first.client_ref})).toEqual(first);
  });

  test('a repeat with other business fields is refused', async () => {
    const {client_ref} = await executeDebit();
    expect(
      (
        await getRefusal(
          executeDebit({clientRef: client_ref, amountPaise: 50_000}),
        )
      ).reason,
    ).toBe('reference_reused');
  });

  test('a paused service refuses new references but answers a repeat', async () => {
    const first = await executeDebit({amountPaise: 10_000});
    await server.db.doc('settings/business').set({paused_services: ['dmt']});
    expect((await getRefusal(executeDebit())).reason).toBe('service_paused');
    expect(
      await executeDebit({clientRef: first.client_ref, amountPaise: 10_000}),
    ).toEqual(first);
  });

  test('the partner is not called after the send-by time', async () => {
    const transaction = await executeDebit({
      onReserve: () => server.clock.advance(MINUTE_MS),
    });
    expect(submit).not.toHaveBeenCalled();
    expect(transaction.status).toBe('failed');
  });

  test('payload fields outside the allow-list are dropped', async () => {
    submit.mockResolvedValue({
      ...SUCCESS,
      payload: {bank_reference: '42', account_no: '123456789'},
    });
    expect((await executeDebit()).payload).toEqual({bank_reference: '42'});
  });
});

describe('resolveReference', () => {
  test('returns the transaction of a lost reply for follow-up', async () => {
    const {client_ref} = await executeDebit();
    expect(
      (await agent.call('resolveReference', {client_ref})).transaction,
    ).toMatchObject({status: 'success', needs_follow_up: true});
  });

  test('does not reopen a follow-up that the agent acknowledged', async () => {
    const {id, client_ref, status} = await executeDebit();
    await agent.call('resolveReference', {client_ref});
    await agent.call('acknowledgeTransaction', {transaction_id: id, status});
    const {transaction} = await agent.call('resolveReference', {client_ref});
    expect(transaction.needs_follow_up).toBe(false);
  });

  test('prevents a delayed request from running afterwards', async () => {
    const clientRef = randomUUID();
    expect(
      await agent.call('resolveReference', {client_ref: clientRef}),
    ).toEqual({transaction: null});
    expect((await getRefusal(executeDebit({clientRef}))).reason).toBe(
      'reference_cancelled',
    );
  });
});

describe('settle', () => {
  test('an immediate failure is refunded as failed', async () => {
    submit.mockResolvedValue(FAILED);
    expect((await executeDebit()).status).toBe('failed');
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test('an unrecognised partner status is pending', async () => {
    submit.mockResolvedValue({status: 'on_hold'});
    expect((await executeDebit()).status).toBe('pending');
  });

  test('a later failure posts one reversal under overlapping runs', async () => {
    submit.mockResolvedValue(PENDING);
    await executeDebit();
    queryStatus.mockResolvedValue(FAILED);
    server.clock.advance(MINUTE_MS);
    await callSimultaneously(4, () => server.runJob('requeryTransactions'));
    const reversals = (await server.listLedger(agent)).filter(
      ({reason}) => reason === 'reversal',
    );
    expect(reversals).toMatchObject([
      {amount_paise: 101_000, balance_after_paise: OPENING_PAISE},
    ]);
  });

  test('a reversal after success refunds and takes the commission back', async () => {
    await executeDebit();
    queryStatus.mockResolvedValue({
      status: 'reversed',
      reason: 'account_invalid',
    });
    expect((await runRequeryAfter(DAY_MS)).status).toBe('reversed');
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test('a confirmed success is asked about once', async () => {
    await executeDebit();
    queryStatus.mockResolvedValue(SUCCESS);
    await runRequeryAfter(DAY_MS);
    await runRequeryAfter(DAY_MS);
    expect(queryStatus).toHaveBeenCalledTimes(1);
  });
});

describe('a transaction without an answer', () => {
  beforeEach(async () => {
    submit.mockResolvedValue(PENDING);
    await executeDebit();
  });

  test('is re-queried every 60 s for 30 minutes, then every four hours', async () => {
    for (let minute = 1; minute <= 35; minute++)
      await runRequeryAfter(MINUTE_MS);
    expect(queryStatus).toHaveBeenCalledTimes(30);
    await runRequeryAfter(4 * HOUR_MS);
    expect(queryStatus).toHaveBeenCalledTimes(31);
  });

  test('enters review after 30 minutes and is not refunded', async () => {
    expect(await runRequeryAfter(30 * MINUTE_MS)).toMatchObject({
      status: 'pending',
      in_review: true,
      review_reason: 'no_answer',
    });
    expect(await server.readBalance(agent)).toBe(99_000);
  });

  test('fails as an unknown reference only after the longest call', async () => {
    queryStatus.mockResolvedValue({status: 'unknown_reference'});
    expect((await runRequeryAfter(5 * MINUTE_MS)).status).toBe('pending');
    expect((await runRequeryAfter(MINUTE_MS)).status).toBe('reversed');
  });

  test('enters review if the partner reports success after it was closed as failed', async () => {
    queryStatus
      .mockResolvedValueOnce({status: 'unknown_reference'})
      .mockResolvedValue(SUCCESS);
    await runRequeryAfter(10 * MINUTE_MS);
    expect(await runRequeryAfter(DAY_MS)).toMatchObject({
      status: 'reversed',
      in_review: true,
      review_reason: 'success_after_failure',
    });
  });
});

test('customer_ref does not split a surrogate pair', async () => {
  const transaction = await executeDebit({customerNumber: '12🙏345'});
  expect(transaction.customer_ref).toBe('🙏345');
});

test('a reversal is refunded after status queries failed for over a week', async () => {
  await executeDebit();
  queryStatus.mockRejectedValue(new Error('Partner timeout'));
  await runRequeryAfter(8 * DAY_MS);
  queryStatus.mockResolvedValue({status: 'reversed', reason: 'declined'});
  await runRequeryAfter(DAY_MS);
  expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
});
