import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {listRiskAlerts} from '@test/support/risk-alerts';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const MUMBAI = {latitude: 19.08, longitude: 72.88};

const server = setUpTestServer();
let agent, admin;

beforeEach(async () => {
  agent = await server.createUser();
  admin = await server.createUser({role: 'admin'});
});

async function withdrawCash(amountPaise = 100_000, overrides = {}) {
  const input = {...buildWithdrawalInput(amountPaise), ...overrides};
  return (await agent.call('aepsTxn', input)).transaction;
}
const checkBalance = (overrides = {}) =>
  withdrawCash(0, {service: 'aeps_be', ...overrides});
const callAboutAgent = (name, input = {}) =>
  admin.call(name, {
    pin: admin.pin,
    user_id: agent.id,
    reason: 'Sample reason',
    ...input,
  });
const failNextAttempt = () =>
  server.setPartnerSwitch(agent, 'next_aeps_outcome', 'fingerprint_mismatch');

async function scanForAlerts() {
  await server.runJob('scanAepsTransactions');
  return listRiskAlerts(server);
}

describe('the approval', () => {
  test('lapses after 90 idle days', async () => {
    server.clock.advance(90 * DAY_MS);
    expect((await agent.call('getAepsSetup', {})).needs_approval).toBe(true);
    expect((await getRefusal(withdrawCash())).reason).toBe(
      'aeps_approval_required',
    );
  });

  test('lasts 90 days from the latest transaction', async () => {
    server.clock.advance(89 * DAY_MS);
    await checkBalance();
    server.clock.advance(89 * DAY_MS);
    expect((await withdrawCash()).status).toBe('success');
  });

  test('is renewed by an admin', async () => {
    server.clock.advance(90 * DAY_MS);
    await callAboutAgent('approveAeps');
    expect((await withdrawCash()).status).toBe('success');
  });

  test('is requested by one alert, which the renewal closes', async () => {
    server.clock.advance(90 * DAY_MS);
    await agent.call('requestAepsApproval', {});
    await agent.call('requestAepsApproval', {});
    expect(await listRiskAlerts(server)).toMatchObject([
      {kind: 'aeps_idle', status: 'open'},
    ]);
    await callAboutAgent('approveAeps');
    expect(await listRiskAlerts(server)).toMatchObject([{status: 'closed'}]);
  });
});

describe('a daily limit of ₹2,500', () => {
  beforeEach(() => callAboutAgent('setAepsDailyLimit', {limit_paise: 250_000}));

  test('refuses a withdrawal above the remainder, and names it', async () => {
    await withdrawCash(200_000);
    expect(await getRefusal(withdrawCash(55_000))).toEqual({
      reason: 'aeps_daily_limit',
      limit_paise: 250_000,
      remaining_paise: 50_000,
    });
  });

  test('holds for simultaneous withdrawals', async () => {
    const {results} = await callSimultaneously(5, () => withdrawCash());
    expect(results).toHaveLength(2);
  });

  test('does not count a failed withdrawal', async () => {
    await failNextAttempt();
    await withdrawCash(250_000);
    expect((await withdrawCash(250_000)).status).toBe('success');
  });

  test('does not refuse the repeat of a withdrawal that used it up', async () => {
    const {id, client_ref} = await withdrawCash(250_000);
    expect((await withdrawCash(250_000, {client_ref})).id).toBe(id);
  });

  test('does not stop an enquiry', async () => {
    await withdrawCash(250_000);
    expect((await checkBalance()).status).toBe('success');
  });

  test('restarts the next day', async () => {
    await withdrawCash(250_000);
    server.clock.advance(DAY_MS);
    expect((await withdrawCash(250_000)).status).toBe('success');
  });
});

test('a transaction keeps its consent, device and rounded location', async () => {
  const device = {
    id: 'sample-id',
    model: 'Sample',
    os: 'Android 14',
    app_version: '2.0.0',
  };
  const location = {latitude: 18.520431, longitude: 73.856744};
  const {id} = await withdrawCash(100_000, {device, location});
  expect(await server.readDocument(`aepsEvidence/${id}`)).toMatchObject({
    consented_at: server.clock.now(),
    device,
    location: {latitude: 18.52, longitude: 73.86},
  });
});

describe('the scan', () => {
  test('lists a withdrawal that was split', async () => {
    const first = await withdrawCash(300_000);
    server.clock.advance(MINUTE_MS);
    const second = await withdrawCash(300_000);
    expect(await scanForAlerts()).toMatchObject([
      {
        kind: 'split_withdrawal',
        user_ids: [agent.id],
        transaction_ids: [first.id, second.id],
      },
    ]);
  });

  test('ignores two withdrawals whose sum exceeds the largest one', async () => {
    await withdrawCash(1_000_000);
    await withdrawCash(300_000);
    expect(await scanForAlerts()).toEqual([]);
  });

  test('ignores a retry after a failure', async () => {
    await failNextAttempt();
    await withdrawCash();
    await withdrawCash();
    expect(await scanForAlerts()).toEqual([]);
  });

  test('ignores withdrawals from two banks', async () => {
    await withdrawCash();
    await withdrawCash(100_000, {bank_id: '607027'});
    expect(await scanForAlerts()).toEqual([]);
  });

  test("lists a customer's fourth enquiry", async () => {
    await callSimultaneously(3, () => checkBalance());
    expect(await scanForAlerts()).toEqual([]);
    await checkBalance({service: 'aeps_ms'});
    expect(await scanForAlerts()).toMatchObject([{kind: 'repeated_enquiries'}]);
  });

  test("lists business far from the agent's usual location", async () => {
    await callSimultaneously(3, () => checkBalance());
    server.clock.advance(HOUR_MS);
    await withdrawCash(100_000, {location: MUMBAI});
    expect(await scanForAlerts()).toMatchObject([
      {kind: 'unusual_location', facts: {distance_km: 120}},
    ]);
  });

  test('reopens a closed alert only for a new transaction', async () => {
    await callSimultaneously(2, () => withdrawCash());
    const [{id}] = await scanForAlerts();
    await admin.call('closeRiskAlert', {alert_id: id, reason: 'Sample reason'});
    expect(await scanForAlerts()).toMatchObject([{status: 'closed'}]);
    await withdrawCash();
    expect(await scanForAlerts()).toMatchObject([{status: 'open'}]);
  });
});
