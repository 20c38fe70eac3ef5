import {HOUR_MS} from '@contract';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
  SAMPLE_PAYOUT_ACCOUNT,
} from '@dev/seed/wallet.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OTHER_ACCOUNT = {account_no: '000011119876', ifsc: 'HDFC0001234'};
const PAID = {decision: 'paid', utr: '412345678901'};
const REJECTED = {decision: 'rejected', reason: 'Account is frozen'};

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  await addPayoutAccount(server.db, agent);
});

const getReason = async call => (await getRefusal(call)).reason;
const readWallet = () => server.readDocument(`wallets/${agent.id}`);

let admin;
let otherAdmin;
let payout_id;

beforeEach(async () => {
  admin = await server.createUser({role: 'admin'});
  otherAdmin = await server.createUser({role: 'admin'});
  payout_id = (await requestSamplePayout(agent, 200_000)).id;
  await admin.call('claimPayout', {payout_id});
});

const finishPayout = (user, outcome) =>
  user.call('finishPayout', {
    ...buildConfirmation(user),
    payout_id,
    ...outcome,
  });
const takeOverPayout = () =>
  otherAdmin.call('claimPayout', {payout_id, is_takeover: true});

test('the claimer sees the account of the request, even after the agent changes it', async () => {
  await addPayoutAccount(server.db, agent, OTHER_ACCOUNT);
  expect(await admin.call('getPayoutDestination', {payout_id})).toEqual({
    account_no: SAMPLE_PAYOUT_ACCOUNT.account_no,
    holder_name: 'SAMPLE HOLDER 21',
    is_same_name: false,
  });
});

test('another admin cannot see the account', async () => {
  expect(
    await getReason(otherAdmin.call('getPayoutDestination', {payout_id})),
  ).toBe('payout_not_claimed');
});

test.each([PAID, REJECTED])(
  'another admin cannot finish it as $decision',
  async outcome => {
    expect(await getReason(finishPayout(otherAdmin, outcome))).toBe(
      'payout_not_claimed',
    );
  },
);

test('one of two simultaneous claims of a released payout succeeds', async () => {
  await admin.call('releasePayout', {payout_id});
  const {refusals} = await callSimultaneously(2, index =>
    [admin, otherAdmin][index].call('claimPayout', {payout_id}),
  );
  expect(refusals).toMatchObject([{reason: 'payout_claimed'}]);
});

test('a recent claim cannot be taken over', async () => {
  expect(await getReason(takeOverPayout())).toBe('payout_claimed');
});

test('a stale claim does not lapse by itself', async () => {
  server.clock.advance(2 * HOUR_MS);
  expect(await getReason(otherAdmin.call('claimPayout', {payout_id}))).toBe(
    'payout_claimed',
  );
});

test('after the takeover of a stale claim, the first claimer cannot finish', async () => {
  server.clock.advance(2 * HOUR_MS);
  await takeOverPayout();
  expect(await getReason(finishPayout(admin, PAID))).toBe('payout_not_claimed');
});

test("a disabled admin's claim can be taken over at once", async () => {
  await server.db.doc(`users/${admin.id}`).update({status: 'disabled'});
  await takeOverPayout();
  expect(await server.readDocument(`payouts/${payout_id}`)).toMatchObject({
    claimed_by: otherAdmin.id,
    was_taken_over: true,
  });
});

test('payment records the UTR and closes the wallet item', async () => {
  expect(await finishPayout(admin, PAID)).toMatchObject({
    status: 'paid',
    utr: PAID.utr,
  });
  expect(await readWallet()).toMatchObject({
    balance_paise: 300_000,
    open_item_count: 0,
  });
});

test('finishing deletes the copy of the full account', async () => {
  await finishPayout(admin, PAID);
  expect(
    await server.readDocument(`payoutDestinations/${payout_id}`),
  ).toBeUndefined();
});

test('the UTR of a payout cannot be sent as a deposit', async () => {
  await finishPayout(admin, PAID);
  expect(
    await getReason(
      agent.call('requestTopup', {...buildDepositInput(), utr: PAID.utr}),
    ),
  ).toBe('utr_used');
});

test('simultaneous rejections reverse the debit once', async () => {
  const {results} = await callSimultaneously(3, () =>
    finishPayout(admin, REJECTED),
  );
  expect(results).toHaveLength(1);
  expect(await readWallet()).toMatchObject({
    balance_paise: 500_000,
    open_item_count: 0,
  });
});

test('a repeated finish returns the first result', async () => {
  const outcome = {...PAID, ...buildConfirmation(admin)};
  const first = await finishPayout(admin, outcome);
  expect(await finishPayout(admin, outcome)).toEqual(first);
});

test('a paid payout cannot be rejected', async () => {
  await finishPayout(admin, PAID);
  expect(await getReason(finishPayout(admin, REJECTED))).toBe(
    'already_decided',
  );
});

test('a claimed payout cannot be cancelled', async () => {
  expect(await getReason(agent.call('cancelPayout', {payout_id}))).toBe(
    'payout_being_paid',
  );
});

test('a payout that was taken over cannot be cancelled after its release', async () => {
  server.clock.advance(2 * HOUR_MS);
  await takeOverPayout();
  await otherAdmin.call('releasePayout', {payout_id});
  expect(await getReason(agent.call('cancelPayout', {payout_id}))).toBe(
    'payout_being_paid',
  );
});

describe.each([
  ['setUserStatus', {status: 'disabled'}],
  ['setAgentHold', {is_on_hold: true}],
])('after %s with %j', (callName, change) => {
  beforeEach(() =>
    admin.call(callName, {
      ...change,
      pin: admin.pin,
      user_id: agent.id,
      reason: 'Sample reason',
    }),
  );

  test('the account is withheld', async () => {
    expect(
      await getReason(admin.call('getPayoutDestination', {payout_id})),
    ).toBe('payout_blocked');
  });

  test('the payout cannot be paid', async () => {
    expect(await getReason(finishPayout(admin, PAID))).toBe('payout_blocked');
  });

  test('an earlier payment can be recorded', async () => {
    expect(
      await finishPayout(admin, {...PAID, is_already_paid: true}),
    ).toMatchObject({status: 'paid'});
  });

  test('a later claimer cannot record an earlier payment', async () => {
    await admin.call('releasePayout', {payout_id});
    await otherAdmin.call('claimPayout', {payout_id});
    expect(
      await getReason(
        finishPayout(otherAdmin, {...PAID, is_already_paid: true}),
      ),
    ).toBe('payout_blocked');
  });
});
