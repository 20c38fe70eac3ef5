import {randomUUID} from 'node:crypto';

import {DAY_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {executeTransaction} from '@server/money/payments/execute';
import {requeryTransaction} from '@server/money/payments/requery';
import {
  createAdmin,
  createContradictedWithdrawal,
  createUnansweredWithdrawal,
} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const OPENING_PAISE = 200_000;
const CHANGED = {reason: 'transaction_changed'};
let admin, agent, transaction;

beforeEach(async () => {
  await server.seedSlabs();
  admin = await createAdmin(server);
  agent = await server.createUser({balancePaise: OPENING_PAISE});
});

function resolveReview(resolution) {
  return admin.callWithPin('resolveReview', {
    transaction_id: transaction.id,
    expected_status: transaction.status,
    resolution,
    reason: 'Sample reason',
  });
}

const readTransaction = () =>
  server.readDocument(`transactions/${transaction.id}`);
const readBalanceChange = async () =>
  (await server.readBalance(agent)) - OPENING_PAISE;

test('a pending transaction that is not in review cannot be resolved', async () => {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
  ({transaction} = await agent.call('aepsTxn', buildWithdrawalInput()));
  expect(await getRefusal(resolveReview('mark_success'))).toEqual(CHANGED);
});

describe('an unanswered withdrawal', () => {
  beforeEach(async () => {
    transaction = await createUnansweredWithdrawal(server, agent);
  });

  test("is settled by the partner's answer to the admin's re-query", async () => {
    await server.setPartnerStatus(transaction, 'success');
    const result = await admin.call('requeryTransaction', {
      transaction_id: transaction.id,
    });
    expect(result.transaction).toMatchObject({
      status: 'success',
      in_review: false,
    });
  });

  test.each([
    ['mark_success', 'success', 100_400],
    ['mark_failed', 'failed', 0],
  ])('%s settles it as %s', async (resolution, status, changePaise) => {
    await resolveReview(resolution);
    expect(await readTransaction()).toMatchObject({status, in_review: false});
    expect(await readBalanceChange()).toBe(changePaise);
  });

  test('is not resolved once the partner has answered', async () => {
    await server.setPartnerStatus(transaction, 'failed');
    await requeryTransaction(server.dependencies, await readTransaction());
    expect(await getRefusal(resolveReview('mark_success'))).toEqual(CHANGED);
  });

  test('takes one of two simultaneous opposite decisions', async () => {
    const resolutions = ['mark_success', 'mark_failed'];
    const {refusals} = await callSimultaneously(2, index =>
      resolveReview(resolutions[index]),
    );
    expect(refusals).toEqual([CHANGED]);
  });

  test('is credited by a correction if it succeeds after being marked failed', async () => {
    await resolveReview('mark_failed');
    await server.setPartnerStatus(transaction, 'success');
    transaction = await requeryTransaction(
      server.dependencies,
      await readTransaction(),
    );
    await resolveReview('mark_success');
    expect(await readBalanceChange()).toBe(100_400);
  });

  test('asks the agent to follow up once a correction takes the credit back', async () => {
    await resolveReview('mark_success');
    await server.setPartnerStatus(transaction, 'failed');
    transaction = await requeryTransaction(
      server.dependencies,
      await readTransaction(),
    );
    await resolveReview('mark_failed');
    expect(await readTransaction()).toMatchObject({
      status: 'reversed',
      needs_follow_up: true,
    });
  });
});

describe('a withdrawal that was reversed after success', () => {
  beforeEach(async () => {
    transaction = await createContradictedWithdrawal(server, agent);
  });

  test('simultaneous corrections take back amount and commission once', async () => {
    await callSimultaneously(3, () => resolveReview('mark_failed'));
    expect(await readBalanceChange()).toBe(0);
  });

  test('can be closed without changing the wallet', async () => {
    await resolveReview('mark_success');
    expect((await readTransaction()).in_review).toBe(false);
    expect(await readBalanceChange()).toBe(100_400);
  });

  test('does not return to the queue when the partner repeats its answer', async () => {
    await resolveReview('mark_failed');
    expect(
      (await requeryTransaction(server.dependencies, await readTransaction()))
        .in_review,
    ).toBe(false);
  });
});

describe('an unanswered ₹1,000 transfer with a ₹10 charge and ₹3 commission', () => {
  async function requeryNextDay(status) {
    server.partners.banking.transfers = {
      id: 'sample-bank',
      queryStatus: async () =>
        status === 'failed' ? {status, reason: 'declined'} : {status},
    };
    server.clock.advance(DAY_MS);
    transaction = await requeryTransaction(
      server.dependencies,
      await readTransaction(),
    );
  }

  beforeEach(async () => {
    const order = {
      amountPaise: 100_000,
      chargePaise: 1000,
      customerNumber: '1234',
      payload: {},
      submit: async () => ({status: 'pending'}),
    };
    transaction = await executeTransaction(
      {...server.dependencies, caller: {parent_id: null, ...agent}},
      {
        service: 'dmt',
        clientRef: randomUUID(),
        businessFields: [],
        prepareOrder: async () => order,
      },
    );
    await requeryNextDay('pending');
  });

  test.each([
    ['mark_success', 300],
    ['mark_failed', 101_000],
  ])('%s credits and audits %i paise', async (resolution, changePaise) => {
    await resolveReview(resolution);
    expect(await readBalanceChange()).toBe(changePaise - 101_000);
    expect(await admin.listAudit()).toMatchObject([
      {details: {resolution, wallet_change_paise: changePaise}},
    ]);
  });

  test('is charged by a correction if it succeeds after a refund', async () => {
    await resolveReview('mark_failed');
    await requeryNextDay('success');
    await resolveReview('mark_success');
    expect(await readBalanceChange()).toBe(-100_700);
  });

  test('is refunded once if the partner reports a failure after a correction', async () => {
    await resolveReview('mark_success');
    await requeryNextDay('unknown_reference');
    await resolveReview('mark_failed');
    await requeryNextDay('failed');
    expect(await readBalanceChange()).toBe(0);
  });
});
