import {DAY_MS, HOUR_MS} from '@contract';
import {
  addPayoutAccount,
  buildConfirmation,
  requestSamplePayout,
  SAMPLE_PAYOUT_ACCOUNT,
} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let agent;
let admin;
let payout_id;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  admin = await createAdmin(server);
  await addPayoutAccount(server.db, agent);
  payout_id = (await requestSamplePayout(agent, 200_000)).id;
});

const readPayout = () => server.readDocument(`payouts/${payout_id}`);
const requestAnotherPayout = () => requestSamplePayout(agent, 100_000);
const decideName = (decision, expected_status = 'unconfirmed') =>
  admin.callWithPin('decidePayoutName', {payout_id, decision, expected_status});
const addOtherHolderAccount = () =>
  addPayoutAccount(server.db, agent, {
    ...SAMPLE_PAYOUT_ACCOUNT,
    account_no: '000011119876',
  });

test('a payout to a doubtful name is queued, and no partner is called', async () => {
  expect(await readPayout()).toMatchObject({
    status: 'pending',
    queue_reason: 'name_unconfirmed',
  });
  expect(await server.listPartnerRecords(agent)).toEqual([]);
});

test('simultaneous approvals send the waiting payout once', async () => {
  server.clock.advance(HOUR_MS);
  await callSimultaneously(3, () => decideName('approved'));
  expect(await readPayout()).toMatchObject({status: 'paid'});
  expect(await server.listPartnerRecords(agent)).toMatchObject([
    {submit_count: 1},
  ]);
});

test('an approval does not send a payout that an admin has claimed', async () => {
  await admin.call('claimPayout', {payout_id});
  await decideName('approved');
  expect(await readPayout()).toMatchObject({status: 'claimed'});
});

test("an approval does not send a disabled agent's payout", async () => {
  await admin.call('setUserStatus', {
    user_id: agent.id,
    status: 'disabled',
    reason: 'Sample reason',
  });
  await decideName('approved');
  expect(await readPayout()).toMatchObject({
    status: 'pending',
    queue_reason: 'agent_stopped',
  });
});

test('an approval still applies after a change to another account and back', async () => {
  await decideName('approved');
  await addOtherHolderAccount();
  await addPayoutAccount(server.db, agent);
  expect(await requestAnotherPayout()).toMatchObject({status: 'paid'});
});

test('an approval does not cover another holder', async () => {
  await decideName('approved');
  await addOtherHolderAccount();
  expect(await requestAnotherPayout()).toMatchObject({
    queue_reason: 'name_unconfirmed',
  });
});

test('a payout whose name is rejected after its claim cannot be paid', async () => {
  await admin.call('claimPayout', {payout_id});
  await decideName('rejected');
  const payment = admin.call('finishPayout', {
    ...buildConfirmation(admin),
    payout_id,
    decision: 'paid',
    utr: '412345678901',
  });
  expect(await getRefusal(payment)).toEqual({reason: 'payout_blocked'});
});

describe('a payout that is requested in the day after a recovery', () => {
  beforeEach(async () => {
    await server.db
      .doc(`users/${agent.id}`)
      .update({recovered_at: server.clock.now()});
    payout_id = (await requestAnotherPayout()).id;
  });

  test('keeps that warning when its name is approved a day later', async () => {
    server.clock.advance(DAY_MS);
    await decideName('approved');
    expect(await readPayout()).toMatchObject({
      status: 'pending',
      queue_reason: 'recently_recovered',
    });
  });

  test('is refunded when its name is rejected', async () => {
    await decideName('rejected');
    expect(await readPayout()).toMatchObject({status: 'rejected'});
  });
});

describe('after a rejection', () => {
  beforeEach(() => decideName('rejected'));

  test('the waiting payout is refunded', async () => {
    expect(await readPayout()).toMatchObject({
      status: 'rejected',
      queue_reason: 'name_rejected',
    });
    expect(await server.readBalance(agent)).toBe(500_000);
  });

  test('a new payout is refused', async () => {
    expect(await getRefusal(requestAnotherPayout())).toEqual({
      reason: 'payout_account_rejected',
    });
  });

  test('an admin who has not seen it cannot approve', async () => {
    expect(await getRefusal(decideName('approved'))).toEqual({
      reason: 'already_decided',
    });
  });

  test('an admin who has seen it can overrule it', async () => {
    await decideName('approved', 'rejected');
    expect(await requestAnotherPayout()).toMatchObject({status: 'paid'});
  });
});
