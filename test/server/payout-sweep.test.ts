import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

const setSweep = rule => agent.call('setSweep', {pin: agent.pin, rule});
const readLastRun = async () =>
  (await server.readDocument(`wallets/${agent.id}`)).last_sweep;

/** `dayAndTime` is in March 2027, IST. */
function runSweepsAt(dayAndTime) {
  server.clock.set(`2027-03-${dayAndTime}:00+05:30`);
  return server.runJob('runSweeps');
}

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 4_500_000});
  await addOwnPayoutAccount(server.db, agent);
  await setSweep({hour: 20, keep_paise: 500_000});
});

test('it does not run before its hour', async () => {
  await runSweepsAt('10T19:59');
  expect(await server.readBalance(agent)).toBe(4_500_000);
});

test('overlapping runs pay the surplus once', async () => {
  await callSimultaneously(3, () => runSweepsAt('10T20:00'));
  expect(await server.listPartnerRecords(agent)).toMatchObject([
    {amount_paise: 4_000_000, submit_count: 1},
  ]);
});

test('the wallet names the payout for the Dashboard', async () => {
  await runSweepsAt('10T20:00');
  const {payout_id} = await readLastRun();
  expect(await server.readDocument(`payouts/${payout_id}`)).toMatchObject({
    status: 'paid',
    is_sweep: true,
  });
});

test.each([
  ['10T22:00', 500_000],
  ['11T22:00', 0],
])(
  'a rule that is set again after a run leaves, at %s, %i paise',
  async (dayAndTime, balancePaise) => {
    await runSweepsAt('10T20:00');
    await setSweep(null);
    await setSweep({hour: 22, keep_paise: 0});
    await runSweepsAt(dayAndTime);
    expect(await server.readBalance(agent)).toBe(balancePaise);
  },
);

test('a failed sweep is not repeated that day', async () => {
  await server.setPartnerSwitch(agent, 'next_payout_outcome', 'bank_down');
  await runSweepsAt('10T20:00');
  await runSweepsAt('10T20:01');
  expect(await server.listPartnerRecords(agent)).toHaveLength(1);
});

test('a sweep that is turned off does not run', async () => {
  await setSweep(null);
  await runSweepsAt('10T20:00');
  expect(await readLastRun()).toBeNull();
});

test('a surplus below ₹100 stays', async () => {
  await setSweep({hour: 20, keep_paise: 4_490_001});
  await runSweepsAt('10T20:00');
  expect(await readLastRun()).toMatchObject({
    payout_id: null,
    skip_reason: 'nothing_to_move',
  });
});

test('a run that is delayed past midnight moves nothing', async () => {
  await runSweepsAt('11T09:00');
  expect(await readLastRun()).toMatchObject({
    payout_id: null,
    skip_reason: 'missed',
  });
});

test("a missed run does not cancel that evening's", async () => {
  await runSweepsAt('11T09:00');
  await runSweepsAt('11T20:00');
  expect(await server.readBalance(agent)).toBe(500_000);
});

test.each([
  ['users', {status: 'disabled'}, 'account_disabled'],
  ['wallets', {is_on_hold: true}, 'account_on_hold'],
])(
  'with %s set to %j, it is skipped as %s',
  async (collection, changes, skip_reason) => {
    await server.db.doc(`${collection}/${agent.id}`).update(changes);
    await runSweepsAt('10T20:00');
    expect(await readLastRun()).toMatchObject({payout_id: null, skip_reason});
  },
);

describe("after the account's bank has merged", () => {
  beforeEach(() =>
    server.db.doc(`payoutAccounts/${agent.id}`).update({ifsc: 'SYNB0000445'}),
  );

  test('it is skipped, naming the successor', async () => {
    await runSweepsAt('10T20:00');
    expect(await readLastRun()).toMatchObject({
      payout_id: null,
      skip_reason: 'invalid_input',
      skip_values: {code: 'ifsc_merged', bank_name: 'Canara Bank'},
    });
  });

  test('it cannot be set', async () => {
    expect(await getRefusal(setSweep({hour: 21, keep_paise: 0}))).toMatchObject(
      {
        code: 'ifsc_merged',
      },
    );
  });

  test('it can be turned off', async () => {
    await setSweep(null);
    expect(await server.readDocument(`sweeps/${agent.id}`)).toBeUndefined();
  });
});

test('it cannot be set without a payout account', async () => {
  agent = await server.createUser();
  expect(await getRefusal(setSweep({hour: 20, keep_paise: 0}))).toEqual({
    reason: 'payout_account_required',
  });
});
