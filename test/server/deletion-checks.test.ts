import {DAY_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {buildTicketInput} from '@dev/seed/support.seed';
import {
  addPayoutAccount,
  buildConfirmation,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {uploadNoisePhoto} from '@test/support/noise-photo';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent;

beforeEach(async () => {
  [admin, agent] = await Promise.all([
    server.createUser({role: 'admin'}),
    server.createUser(),
  ]);
});

const getReason = async call => (await getRefusal(call)).reason;
const deleteAccount = (user = agent) =>
  user.call('deleteAccount', buildConfirmation(user));
const readAgent = () => server.readDocument(`users/${agent.id}`);
const readSmsPurpose = async () =>
  (await server.readDocument(`devSms/${agent.mobile}`)).purpose;
const withdrawCash = async () =>
  (await agent.call('aepsTxn', buildWithdrawalInput())).transaction;

/** Leaves the wallet empty, and returns the recharge. */
async function earnAndSpend() {
  const {amount_paise} = await withdrawCash();
  return (
    await agent.call('recharge', buildRechargeInput(agent.pin, amount_paise))
  ).transaction;
}

describe('a picture that an admin sent to two agents', () => {
  let otherAgent, photo_id;
  beforeEach(async () => {
    otherAgent = await server.createUser();
    photo_id = await uploadNoisePhoto(admin, 'ticket');
    for (const user of [agent, otherAgent]) {
      const ticket = await user.call('createTicket', buildTicketInput());
      await admin.call('replyToTicket', {
        ...buildTicketInput(),
        ticket_id: ticket.id,
        image_url: photo_id,
      });
    }
  });

  test('stays for one when the other deletes their account', async () => {
    await deleteAccount();
    expect(await otherAgent.call('getPhoto', {photo_id})).toHaveProperty(
      'base64',
    );
  });

  test('is deleted with the last of them', async () => {
    await Promise.all([deleteAccount(), deleteAccount(otherAgent)]);
    expect(await getReason(admin.call('getPhoto', {photo_id}))).toBe(
      'not_found',
    );
  });
});

test('cash that is owed to a customer blocks deletion until it is returned', async () => {
  const recharge = await earnAndSpend();
  const recordCash = status =>
    agent.call('acknowledgeTransaction', {transaction_id: recharge.id, status});
  const listBlockers = async () =>
    (await agent.call('listDeletionBlockers', {})).blockers;
  await recordCash('success');
  await server.setPartnerStatus(recharge, 'reversed');
  await admin.call('requeryTransaction', {transaction_id: recharge.id});
  expect(await listBlockers()).toContain('cash_owed');

  await recordCash('reversed');
  expect(await listBlockers()).not.toContain('cash_owed');
});

test('a PAN application under way is a warning', async () => {
  const applicantAgent = await server.createUser({balancePaise: 100_000});
  await applicantAgent.call('submitPan', buildPanInput(applicantAgent.pin));
  expect(
    (await applicantAgent.call('listDeletionBlockers', {})).warnings,
  ).toContain('pan_in_progress');
});

test('a coupon is a warning until it expires', async () => {
  await admin.call('issueCoupon', {
    ...buildConfirmation(admin),
    user_id: agent.id,
    value_paise: 10_000,
    valid_day_count: 1,
  });
  expect(await agent.call('listDeletionBlockers', {})).toEqual({
    blockers: [],
    warnings: ['coupon_unused'],
  });
  server.clock.advance(2 * DAY_MS);
  expect((await agent.call('listDeletionBlockers', {})).warnings).toEqual([]);
});

test('a reversal at the partner is refunded before the account can be deleted', async () => {
  await server.setPartnerStatus(await earnAndSpend(), 'reversed');
  expect(await getReason(deleteAccount())).toBe('wallet_not_empty');
});

test('a partner that does not answer a recheck postpones the deletion', async () => {
  await earnAndSpend();
  jest
    .spyOn(server.partners.recharge, 'queryStatus')
    .mockRejectedValue(new Error('Timeout'));
  expect(await getReason(deleteAccount())).toBe('partner_unreachable');
});

describe('an account that waits for its payout', () => {
  let withdrawal, payout;
  beforeEach(async () => {
    withdrawal = await withdrawCash();
    await addPayoutAccount(server.db, agent);
    payout = await requestSamplePayout(agent, withdrawal.amount_paise);
    await deleteAccount();
  });

  async function finishPayout(decision) {
    await admin.call('claimPayout', {payout_id: payout.id});
    await admin.call('finishPayout', {
      ...buildConfirmation(admin),
      payout_id: payout.id,
      decision,
      utr: 'SAMPLE000001',
      reason: 'Sample reason',
    });
    await server.runJob('finishDeletions');
  }

  test('is told by SMS that it was deleted', async () => {
    await finishPayout('paid');
    expect(await readSmsPurpose()).toBe('account_deleted');
  });

  test('is told why a rejected payout stopped the deletion', async () => {
    await finishPayout('rejected');
    expect((await readAgent()).deletion_blocker).toBe('wallet_not_empty');
    expect(await readSmsPurpose()).toBe('deletion_stopped');
  });

  test('can cancel the deletion', async () => {
    await agent.call('cancelDeletion', {});
    await finishPayout('paid');
    expect((await withdrawCash()).status).toBe('success');
  });

  test('also waits for a review that its last recheck opens', async () => {
    await server.setPartnerStatus(withdrawal, 'reversed');
    await finishPayout('paid');
    expect(
      (await server.readDocument(`transactions/${withdrawal.id}`)).in_review,
    ).toBe(true);
    expect((await readAgent()).status).toBe('active');
  });
});

test('one of two admins who delete their accounts at once stays', async () => {
  const admins = [admin, await server.createUser({role: 'admin'})];
  expect(
    await callSimultaneously(2, index => deleteAccount(admins[index])),
  ).toEqual({
    results: [{status: 'deleted'}],
    refusals: [{reason: 'last_admin'}],
  });
});
