import {addPayoutAccount, buildConfirmation} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {countServerReads} from '@test/support/count-operations';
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
  server.clock.set('2027-03-10T12:00:00+05:30');
  yesterday = createEngineAt(server, '2027-03-09T23:59:59.999');
  today = createEngineAt(server, '2027-03-10T00:00');
});

function fetchDayClose(day = '2027-03-10') {
  return server.callAs(agent.claims, 'getDayClose', {day});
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

test('the drawer is the sum of the recorded cash', async () => {
  for (const order of [
    TRANSFER,
    WITHDRAWAL,
    {...TRANSFER, status: 'pending'},
    {...TRANSFER, status: 'failed'},
  ])
    await today.reportCash(agent, await today.execute(agent, order));
  expect(await fetchDayClose()).toMatchObject({
    cash_in_paise: 202_000,
    cash_out_paise: 250_000,
    drawer_change_paise: -48_000,
  });
});

test('unreported cash is listed beside the drawer', async () => {
  await today.execute(agent, WITHDRAWAL);
  expect(await fetchDayClose()).toMatchObject({
    drawer_change_paise: 0,
    unknown_cash_paise: 250_000,
  });
});

test('a rejected payout moves neither the drawer nor the wallet', async () => {
  const admin = await createAdmin(server);
  agent = await server.createUser({balancePaise: 500_000});
  await addPayoutAccount(server.db, agent);
  const {id} = await agent.call('requestPayout', {
    ...buildConfirmation(agent),
    amount_paise: 400_000,
  });
  await admin.call('claimPayout', {payout_id: id});
  await admin.call('finishPayout', {
    ...buildConfirmation(admin),
    payout_id: id,
    decision: 'rejected',
    reason: 'Sample reason',
  });
  expect(await fetchDayClose()).toMatchObject({
    drawer_change_paise: 0,
    movements: {payout: 0},
  });
});

test('pending transactions include those of earlier days', async () => {
  await yesterday.execute(agent, {...TRANSFER, status: 'pending'});
  await today.execute(agent, {...WITHDRAWAL, status: 'pending'});
  expect((await fetchDayClose()).pending).toEqual({
    payments: {count: 1, total_paise: 101_000},
    withdrawals: {count: 1, total_paise: 250_000},
  });
});

test('with omit_unfinished, unfinished transactions add no read', async () => {
  const countReads = () =>
    countServerReads(() =>
      agent.call('getDayClose', {day: '2027-03-10', omit_unfinished: true}),
    );
  const initialReadCount = await countReads();
  await today.execute(agent, WITHDRAWAL);
  await today.execute(agent, {...TRANSFER, status: 'pending'});
  expect(await countReads()).toBe(initialReadCount);
});

test("a late reversal moves the wallet on the refund's day", async () => {
  await today.settle(await yesterday.execute(agent, TRANSFER), 'reversed');
  expect((await fetchDayClose()).movements).toEqual({
    refund: 101_000,
    commission: -300,
  });
});

describe.each([
  ['withdrawal', 'success', -250_000, WITHDRAWAL],
  ['withdrawal', 'failed', 0, WITHDRAWAL],
  ['transfer', 'success', 0, TRANSFER],
  ['transfer', 'failed', -101_000, TRANSFER],
])('a %s that ends overnight as %s', (_name, status, duePaise, order) => {
  let settled, yesterdayClose;

  beforeEach(async () => {
    const pending = await yesterday.execute(agent, {
      ...order,
      status: 'pending',
    });
    await yesterday.reportCash(agent, pending);
    yesterdayClose = await fetchDayClose('2027-03-09');
    settled = await today.settle(pending, status);
  });

  test('is owed, and not counted, until the agent answers', async () => {
    expect(await fetchDayClose()).toMatchObject({
      owed_paise: Math.abs(duePaise),
      drawer_change_paise: 0,
    });
  });

  test('counts on the day of the answer alone', async () => {
    await today.acknowledge(agent, settled);
    expect(await fetchDayClose()).toMatchObject({
      owed_paise: 0,
      drawer_change_paise: duePaise,
    });
    expect(await fetchDayClose('2027-03-09')).toEqual(yesterdayClose);
  });
});
