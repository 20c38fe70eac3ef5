import {DAY_MS, MINUTE_MS} from '@contract';
import {SAMPLE_BIOMETRIC_MARKER} from '@dev/devices/sample-capture';
import {buildWithdrawalInput, SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser();
});

const callAeps = (overrides = {}) =>
  agent.call('aepsTxn', {...buildWithdrawalInput(), ...overrides});

test('a withdrawal credits the amount and the commission', async () => {
  await callAeps({aadhaar: '2341-2341-2346'});
  expect(await server.listLedger(agent)).toMatchObject([
    {type: 'credit', reason: 'txn', amount_paise: 100_000},
    {
      type: 'credit',
      reason: 'commission',
      amount_paise: 400,
      balance_after_paise: 100_400,
    },
  ]);
});

test('eight simultaneous calls with one client_ref reach the partner once and credit once', async () => {
  const input = buildWithdrawalInput();
  const {results} = await callSimultaneously(8, () =>
    agent.call('aepsTxn', input),
  );
  expect(results).toHaveLength(8);
  expect(await server.listPartnerRecords(agent)).toMatchObject([
    {submit_count: 1},
  ]);
  expect(await server.readBalance(agent)).toBe(100_400);
});

test('a failed withdrawal records the cause and posts no entry', async () => {
  await server.setPartnerSwitch(
    agent,
    'next_aeps_outcome',
    'fingerprint_mismatch',
  );
  expect((await callAeps()).transaction).toMatchObject({
    status: 'failed',
    failure: {reason: 'fingerprint_mismatch'},
  });
  expect(await server.listLedger(agent)).toEqual([]);
});

test('a late success is credited and needs follow-up', async () => {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'timeout_after');
  await callAeps();
  server.clock.advance(MINUTE_MS);
  await server.runJob('requeryTransactions');
  expect(await server.listTransactions(agent)).toMatchObject([
    {status: 'success', needs_follow_up: true},
  ]);
  expect(await server.readBalance(agent)).toBe(100_400);
});

test('a mini statement is returned but not stored', async () => {
  const {account} = await callAeps({service: 'aeps_ms', amount_paise: 0});
  expect(account.statement_rows).toHaveLength(3);
  expect(await server.dumpFirestore()).not.toContain(
    account.statement_rows[0].narration,
  );
});

test('neither the Aadhaar number nor the fingerprint is stored', async () => {
  await callAeps();
  const stored = await server.dumpFirestore();
  expect(stored).toContain('"customer_ref":"2346"');
  expect(stored).not.toContain(SAMPLE_AADHAAR);
  expect(stored).not.toContain(SAMPLE_BIOMETRIC_MARKER);
});

test.each([
  [{aadhaar: '234123412345'}, 'aadhaar_checksum'],
  [{amount_paise: 102_500}, 'aeps_amount_multiple'],
  [{amount_paise: 5000}, 'aeps_amount_range'],
  [{amount_paise: 1_005_000}, 'aeps_amount_range'],
  [{consent: false}, 'consent_required'],
  [{location: null}, 'required'],
  [{bank_id: '000000'}, 'not_in_list'],
  [{pid_xml: '<PidData><Resp errCode="700"/></PidData>'}, 'capture_invalid'],
])('%j is refused as %s and changes nothing', async (overrides, code) => {
  const storedBefore = await server.dumpFirestore();
  expect(await getRefusal(callAeps(overrides))).toEqual({
    reason: 'invalid_input',
    field: Object.keys(overrides)[0],
    code,
  });
  expect(await server.dumpFirestore()).toBe(storedBefore);
});

test('an agent whose KYC is pending is refused', async () => {
  agent = await server.createUser({kycStatus: 'pending'});
  expect((await getRefusal(callAeps())).reason).toBe('kyc_required');
});

test('without a banking partner the service is unavailable', async () => {
  delete server.partners.banking;
  expect((await getRefusal(callAeps())).reason).toBe('service_unavailable');
});

describe('declared steps', () => {
  test("the agent's fingerprint unlocks withdrawals for one IST day", async () => {
    await server.setPartnerSwitch(
      agent,
      'partner_steps',
      'agent_daily_fingerprint',
    );
    await agent.call('verifyAgentFingerprint', buildWithdrawalInput());
    expect((await callAeps()).transaction.status).toBe('success');
    server.clock.advance(DAY_MS);
    expect((await getRefusal(callAeps())).reason).toBe(
      'agent_fingerprint_required',
    );
  });

  test('a rejected agent fingerprint unlocks nothing', async () => {
    await server.setPartnerSwitch(
      agent,
      'partner_steps',
      'agent_daily_fingerprint',
    );
    await server.setPartnerSwitch(agent, 'next_agent_fingerprint', 'mismatch');
    await getRefusal(
      agent.call('verifyAgentFingerprint', buildWithdrawalInput()),
    );
    expect((await getRefusal(callAeps())).reason).toBe(
      'agent_fingerprint_required',
    );
  });

  test("the customer's mobile is required", async () => {
    await server.setPartnerSwitch(
      agent,
      'partner_steps',
      'aeps_customer_mobile',
    );
    expect((await getRefusal(callAeps())).field).toBe('customer_mobile');
  });

  test('a customer OTP is required above the threshold only', async () => {
    await server.setPartnerSwitch(agent, 'partner_steps', 'aeps_otp');
    expect((await callAeps({amount_paise: 500_000})).transaction.status).toBe(
      'success',
    );
    expect((await getRefusal(callAeps({amount_paise: 505_000}))).code).toBe(
      'customer_otp_required',
    );
  });
});
