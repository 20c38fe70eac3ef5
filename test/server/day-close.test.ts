import {
  createEngineAt,
  TRANSFER,
  WITHDRAWAL,
} from '@test/support/dated-transactions';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent, yesterday, today;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await createEngineAt(server, '2027-03-01T10:00').createUser({
    balancePaise: 500_000,
  });
  yesterday = createEngineAt(server, '2027-03-09T23:59:59.999');
  today = createEngineAt(server, '2027-03-10T00:00');
});

function fetchDayClose(day = '2027-03-10') {
  return agent.call('getDayClose', {day});
}

test('a day without entries opens and closes at the last balance', async () => {
  await yesterday.execute(agent, WITHDRAWAL);
  expect(await fetchDayClose()).toMatchObject({
    opening_paise: 751_000,
    closing_paise: 751_000,
  });
});

test('payments, withdrawals, commission and top-ups are summed apart', async () => {
  await today.execute(agent, TRANSFER);
  await today.execute(agent, WITHDRAWAL);
  await today.creditTopup(agent, 200_000);
  expect((await fetchDayClose()).movements).toEqual({
    payment: -101_000,
    withdrawal: 250_000,
    commission: 1300,
    topup: 200_000,
  });
});

test('a payment that is refunded on the same day moves no cash', async () => {
  await today.settle(await today.execute(agent, TRANSFER), 'reversed');
  expect((await fetchDayClose()).movements).toEqual({
    payment: 0,
    commission: 0,
  });
});

test('a pending payment is held and not counted as cash', async () => {
  await today.execute(agent, {...TRANSFER, status: 'pending'});
  expect((await fetchDayClose()).movements).toEqual({held: -101_000});
});

test('pending transactions include those of earlier days', async () => {
  await yesterday.execute(agent, {...TRANSFER, status: 'pending'});
  await today.execute(agent, {...WITHDRAWAL, status: 'pending'});
  expect((await fetchDayClose()).pending).toEqual({
    payments: {count: 1, total_paise: 101_000},
    withdrawals: {count: 1, total_paise: 250_000},
  });
});

test('a late reversal counts on the day of the refund', async () => {
  await today.settle(await yesterday.execute(agent, TRANSFER), 'reversed');
  expect((await fetchDayClose()).movements).toEqual({
    late_refund: 101_000,
    commission: -300,
  });
});

test('a late reversal leaves the earlier day close unchanged', async () => {
  const transfer = await yesterday.execute(agent, TRANSFER);
  const expected = await fetchDayClose('2027-03-09');
  await today.settle(transfer, 'reversed');
  expect(await fetchDayClose('2027-03-09')).toEqual(expected);
});

test('a withdrawal that succeeds late counts on the day of the result', async () => {
  const withdrawal = await yesterday.execute(agent, {
    ...WITHDRAWAL,
    status: 'pending',
  });
  await today.settle(withdrawal, 'success');
  expect((await fetchDayClose()).movements).toEqual({
    withdrawal: 250_000,
    commission: 1000,
  });
});

describe('cash owed to customers', () => {
  async function settleLate(order, status) {
    return today.settle(
      await today.execute(agent, {...order, status: 'pending'}),
      status,
    );
  }

  test.each([
    ['an approved withdrawal', 250_000, WITHDRAWAL, 'success'],
    ['a refunded transfer', 101_000, TRANSFER, 'failed'],
    ['a failed withdrawal', 0, WITHDRAWAL, 'failed'],
    ['a successful transfer', 0, TRANSFER, 'success'],
  ])('for %s is %i paise', async (_, expectedPaise, order, status) => {
    await settleLate(order, status);
    expect((await fetchDayClose()).owed_paise).toBe(expectedPaise);
  });

  test('excludes cash that is marked as handed over', async () => {
    const {id, status} = await settleLate(WITHDRAWAL, 'success');
    await agent.call('acknowledgeTransaction', {transaction_id: id, status});
    expect((await fetchDayClose()).owed_paise).toBe(0);
  });

  test('excludes a result of a later day', async () => {
    await today.settle(await yesterday.execute(agent, TRANSFER), 'reversed');
    expect((await fetchDayClose('2027-03-09')).owed_paise).toBe(0);
  });
});
