import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contract';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {
  createStuckPayout,
  requestScriptedPayout,
  resolvePayoutReview,
} from '@test/support/payouts';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  await addOwnPayoutAccount(server.db, agent);
});

const sendPayout = (outcome = 'success') =>
  requestScriptedPayout(server, agent, outcome, 200_000);
const readWallet = () => server.readDocument(`wallets/${agent.id}`);

async function requeryAfter(durationMs, {id}) {
  server.clock.advance(durationMs);
  await server.runJob('requeryPayouts');
  return server.readDocument(`payouts/${id}`);
}

test("a successful payout has the bank's UTR and leaves nothing open", async () => {
  const payout = await sendPayout();
  const [record] = await server.listPartnerRecords(agent);
  expect(payout).toMatchObject({
    status: 'paid',
    utr: record.payload.bank_reference,
  });
  expect(await readWallet()).toMatchObject({
    balance_paise: 300_000,
    open_item_count: 0,
  });
});

test("the amount is credited to the partner's account", async () => {
  const {id} = await sendPayout();
  expect((await server.readDocument(`journal/payout_${id}_1`)).legs).toEqual([
    {
      debit_account: 'company:in_transit',
      credit_account: 'partner:sample-payouts',
      amount_paise: 200_000,
    },
  ]);
});

test('its UTR cannot be sent as a deposit', async () => {
  const {utr} = await sendPayout();
  expect(
    await getRefusal(agent.call('requestTopup', {...buildDepositInput(), utr})),
  ).toMatchObject({reason: 'utr_used'});
});

test('simultaneous repeats reach the partner once', async () => {
  const input = {...buildConfirmation(agent), amount_paise: 200_000};
  await callSimultaneously(4, () => agent.call('requestPayout', input));
  expect(await server.listPartnerRecords(agent)).toMatchObject([
    {submit_count: 1},
  ]);
});

test('a declined payout is refunded', async () => {
  expect(await sendPayout('account_invalid')).toMatchObject({
    status: 'failed',
    failure: {reason: 'account_invalid'},
  });
  expect(await readWallet()).toMatchObject({
    balance_paise: 500_000,
    open_item_count: 0,
  });
});

test.each([
  ['timeout_after', 1, 'paid'],
  ['timeout_before', 1, 'sending'],
  ['timeout_before', 6, 'reversed'],
])(
  'after %s and %i minutes, it is %s',
  async (outcome, minuteCount, status) => {
    const payout = await sendPayout(outcome);
    expect(await requeryAfter(minuteCount * MINUTE_MS, payout)).toMatchObject({
      status,
    });
  },
);

test("the agent's check settles a pending payout", async () => {
  const payout = await sendPayout('pending');
  await server.setPartnerStatus(payout, 'success');
  expect(await agent.call('checkPayout', {payout_id: payout.id})).toMatchObject(
    {status: 'paid'},
  );
});

test.each([
  ['cancelPayout', 'retailer'],
  ['claimPayout', 'admin'],
])('%s is refused while the partner has it', async (callName, role) => {
  const {id} = await sendPayout('pending');
  const caller = role === 'admin' ? await createAdmin(server) : agent;
  expect(await getRefusal(caller.call(callName, {payout_id: id}))).toEqual({
    reason: 'payout_being_paid',
  });
});

test('a return on the third day is refunded', async () => {
  const payout = await requeryAfter(DAY_MS, await sendPayout());
  await server.setPartnerStatus(payout, 'reversed');
  expect(await requeryAfter(2 * DAY_MS, payout)).toMatchObject({
    status: 'reversed',
  });
  expect(await server.readBalance(agent)).toBe(500_000);
});

test('a payout whose partner was replaced enters review unrefunded', async () => {
  const payout = await sendPayout('timeout_before');
  server.partners.payouts = {...server.partners.payouts, id: 'other'};
  expect(await requeryAfter(HOUR_MS, payout)).toMatchObject({
    status: 'sending',
    in_review: true,
    review_reason: 'partner_missing',
  });
});

test.each([
  ['mark_success', 300_000],
  ['mark_failed', 500_000],
])(
  '%s of an unanswered payout leaves %i paise',
  async (resolution, balance_paise) => {
    await resolvePayoutReview(
      server,
      await createStuckPayout(server, agent, 200_000),
      resolution,
    );
    expect(await readWallet()).toMatchObject({
      balance_paise,
      open_item_count: 0,
    });
  },
);

test('a resolution is refused once the partner has answered', async () => {
  const payout = await createStuckPayout(server, agent, 200_000);
  await server.setPartnerStatus(payout, 'success');
  await agent.call('checkPayout', {payout_id: payout.id});
  expect(
    await getRefusal(resolvePayoutReview(server, payout, 'mark_failed')),
  ).toEqual({
    reason: 'transaction_changed',
  });
});

describe('a refunded payout that the partner later paid', () => {
  let payout;

  beforeEach(async () => {
    payout = await sendPayout('bank_down');
    await server.setPartnerStatus(payout, 'success');
  });

  test('holds its amount during the review', async () => {
    await requeryAfter(DAY_MS, payout);
    expect(await readWallet()).toMatchObject({
      balance_paise: 500_000,
      held_paise: 200_000,
    });
  });

  test('becomes a debt if the refund was spent', async () => {
    await requestSamplePayout(agent, 500_000);
    await resolvePayoutReview(
      server,
      await requeryAfter(DAY_MS, payout),
      'mark_success',
    );
    expect(await readWallet()).toMatchObject({
      debt_paise: 200_000,
      held_paise: 0,
    });
  });
});

test('without a payout partner, it is queued', async () => {
  delete server.partners.payouts;
  expect(await sendPayout()).toMatchObject({
    status: 'pending',
    queue_reason: 'no_partner',
  });
});

describe('with a daily limit of ₹3,000', () => {
  beforeEach(async () => {
    const admin = await createAdmin(server);
    await admin.callWithPin('updateSettings', {
      changes: {instant_payout_limit_paise: 300_000},
    });
  });

  test('simultaneous payouts cannot exceed it', async () => {
    const {results} = await callSimultaneously(2, () =>
      requestSamplePayout(agent, 200_000),
    );
    expect(new Set(results.map(({queue_reason}) => queue_reason))).toEqual(
      new Set([null, 'over_daily_limit']),
    );
  });

  test.each([
    ['success', 100_000],
    ['pending', 100_000],
    ['bank_down', 300_000],
  ])(
    'outcome %s leaves %i paise of it',
    async (outcome, instant_left_paise) => {
      await sendPayout(outcome);
      expect(await agent.call('getPayoutTerms', {})).toEqual({
        queue_reason: null,
        instant_left_paise,
        requires_whole_rupees: false,
      });
    },
  );

  test('it restarts at midnight IST', async () => {
    await sendPayout();
    server.clock.set('2027-03-11T00:00:00+05:30');
    expect(await sendPayout()).toMatchObject({status: 'paid'});
  });
});
