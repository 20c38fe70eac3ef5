import {DAY_MS, MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {buildTicketInput} from '@dev/seed/support.seed';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
  SAMPLE_PAYOUT_ACCOUNT,
} from '@dev/seed/wallet.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const DETAILS = {
  name: 'Sample Departing',
  shop_name: 'Shuttered Emporium',
  mobile: '8765432109',
  email: 'departing@example.com',
  pan: 'ZZZPZ9876Q',
};
const PHOTO = '/9j/samplephoto1';
let admin, agent;

beforeEach(async () => {
  admin = await server.createUser({role: 'admin'});
  agent = await server.createUser(DETAILS);
});

const deleteAccount = (user = agent) =>
  user.call('deleteAccount', buildConfirmation(user));
const readStatus = async () =>
  (await server.readDocument(`users/${agent.id}`)).status;
const fundWallet = () => agent.call('aepsTxn', buildWithdrawalInput());

/** Requests a payout of the whole balance, and returns the function with which an admin finishes it. */
async function requestFullPayout() {
  await addPayoutAccount(server.db, agent);
  const {id} = await requestSamplePayout(
    agent,
    await server.readBalance(agent),
  );
  await admin.call('claimPayout', {payout_id: id});
  return decision =>
    admin.call('finishPayout', {
      ...buildConfirmation(admin),
      payout_id: id,
      decision,
      utr: 'SAMPLE000001',
      reason: 'Account closed',
    });
}

describe('blockers', () => {
  test('a balance', async () => {
    await fundWallet();
    expect((await getRefusal(deleteAccount())).reason).toBe('wallet_not_empty');
  });

  test('a pending transaction', async () => {
    await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
    await fundWallet();
    expect((await getRefusal(deleteAccount())).reason).toBe('items_pending');
  });

  test('a pending top-up', async () => {
    await agent.call('requestTopup', buildDepositInput());
    expect((await getRefusal(deleteAccount())).reason).toBe('items_pending');
  });

  test('a downline', async () => {
    const distributor = await server.createUser({role: 'distributor'});
    await server.createUser({parentId: distributor.id});
    expect((await getRefusal(deleteAccount(distributor))).reason).toBe(
      'downline_not_empty',
    );
  });

  test('being the only admin', async () => {
    expect((await getRefusal(deleteAccount(admin))).reason).toBe('last_admin');
  });
});

test('a repeat returns the first result', async () => {
  const input = buildConfirmation(agent);
  await agent.call('deleteAccount', input);
  expect(await agent.call('deleteAccount', input)).toEqual({status: 'deleted'});
});

test('the mobile can register again', async () => {
  await deleteAccount();
  expect((await server.createUser(DETAILS)).id).not.toBe(agent.id);
});

test('a closing account starts no new transaction', async () => {
  await fundWallet();
  await requestFullPayout();
  expect(await deleteAccount()).toEqual({status: 'closing'});
  expect((await getRefusal(fundWallet())).reason).toBe('account_closing');
});

test('a rejected payout cancels the deletion', async () => {
  await fundWallet();
  const finishPayout = await requestFullPayout();
  await deleteAccount();
  await finishPayout('rejected');
  await server.runJob('finishDeletions');
  expect((await fundWallet()).transaction.status).toBe('success');
});

test('after the payout is paid, no personal detail remains and the records stay', async () => {
  await fundWallet();
  await agent.call('payBill', await prepareBillPayment(agent));
  const photo = await agent.call('uploadPhoto', {
    purpose: 'ticket',
    photo: PHOTO,
  });
  await agent.call('createTicket', {
    ...buildTicketInput(),
    body: `Call ${agent.name} on ${agent.mobile}`,
    image_url: photo.id,
  });
  await admin.call('adjustWallet', {
    ...buildConfirmation(admin),
    user_id: agent.id,
    type: 'credit',
    amount_paise: 100,
    reason: `For ${agent.shop_name}`,
  });
  const finishPayout = await requestFullPayout();
  await deleteAccount();
  await finishPayout('paid');
  await server.runJob('finishDeletions');

  const personalValues = [
    ...Object.values(DETAILS),
    'departing',
    'shuttered',
    'Sample Customer',
    SAMPLE_PAYOUT_ACCOUNT.account_no,
    PHOTO,
  ];
  const stored = await server.dumpFirestore();
  expect(personalValues.filter(value => stored.includes(value))).toEqual([]);
  expect(await server.listTransactions(agent)).toHaveLength(2);
});

test("a distributor's reason for rejecting a top-up is removed", async () => {
  const distributor = await server.createUser({role: 'distributor'});
  const retailer = await server.createUser({parentId: distributor.id});
  const topup = await retailer.call('requestTopup', buildDepositInput());
  await distributor.call('approveTopup', {
    ...buildConfirmation(distributor),
    topup_id: topup.id,
    decision: 'rejected',
    reason: `Call me on ${distributor.mobile}`,
  });
  await admin.call('moveRetailer', {
    pin: admin.pin,
    user_id: retailer.id,
    reason: 'Sample reason',
  });
  await deleteAccount(distributor);
  expect(await server.dumpFirestore()).not.toContain(distributor.mobile);
});

test('the audit of a changed mobile loses its digits', async () => {
  await admin.call('changeMobile', {
    pin: admin.pin,
    user_id: agent.id,
    mobile: '8200000001',
    reason: 'Sample reason',
  });
  const {pin_epoch} = await server.readDocument(`users/${agent.id}`);
  await server.callAs(
    {...agent.claims, pin_epoch},
    'deleteAccount',
    buildConfirmation(agent),
  );
  expect(await server.dumpFirestore()).not.toContain('masked_mobile');
});

test("a PAN application in the agent's own name is anonymised", async () => {
  await fundWallet();
  const input = buildPanInput(agent.pin);
  await agent.call('submitPan', {
    ...input,
    applicant: {...input.applicant, first_name: agent.name},
  });
  const finishPayout = await requestFullPayout();
  await finishPayout('paid');
  await deleteAccount();
  expect(await server.dumpFirestore()).not.toContain(agent.name);
});

test('the schedule finishes an interrupted deletion', async () => {
  await agent.call('createTicket', buildTicketInput());
  jest
    .spyOn(server.auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(deleteAccount()).rejects.toThrow('Auth is unavailable');
  server.clock.advance(5 * MINUTE_MS);
  await server.runJob('finishDeletions');
  expect(await server.dumpFirestore()).not.toContain('tickets/');
  await expect(server.auth.getUser(agent.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a reversal after deletion goes to review instead of the closed wallet', async () => {
  await fundWallet();
  const {transaction} = await agent.call(
    'recharge',
    buildRechargeInput(agent.pin, 100_000),
  );
  await deleteAccount();
  await server.setPartnerStatus(transaction, 'reversed');
  server.clock.advance(DAY_MS);
  await server.runJob('requeryTransactions');
  expect(
    await server.readDocument(`transactions/${transaction.id}`),
  ).toMatchObject({status: 'success', in_review: true});
  expect(await readStatus()).toBe('deleted');
});
