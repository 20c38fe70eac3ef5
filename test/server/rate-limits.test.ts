import {CALLS, HOUR_MS} from '@contract';
import {SHARED_ADDRESS_FACTOR} from '@server/access/rate-limit';
import {invokeCall} from '@server/invoke-call';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

/**
 * The callables that need a limit, with the calls of a busy hour: a customer every
 * minute at one counter, or for a public call 30 agents who share one IP address.
 * `sendRemitterOtp` and `sendPinOtp` are limited by `issueOtp`, below.
 */
const PEAK_HOURLY_CALLS = {
  register: 60,
  addRetailer: 60,
  sendPasswordOtp: 45,
  resetPassword: 90,
  sendAepsOtp: 60,
  sendTransferOtp: 60,
  verifyAgentFingerprint: 10,
  verifyRemitter: 120,
  lookUpRemitter: 240,
  detectOperator: 120,
  listRechargePlans: 120,
  getBiller: 120,
  fetchBill: 120,
  getBillHistory: 120,
  findTransactions: 300,
  checkTransaction: 240,
  requeryTransaction: 240,
  checkTopup: 720,
  checkPanApplication: 30,
  checkBeneficiaryName: 60,
  addBeneficiary: 60,
  verifyPayoutAccount: 5,
  uploadPhoto: 60,
  submitPan: 15,
  getPhoto: 240,
  getReceiptPdf: 120,
  sendReceiptSms: 120,
  getStatementPdf: 30,
  getStatementCsvChunk: 150,
  getCertificatePdf: 5,
};

test.each(Object.entries(PEAK_HOURLY_CALLS))(
  '%s has an hourly limit above %i calls',
  (name, peakCallCount) => {
    expect(CALLS[name].hourlyLimit).toBeGreaterThan(peakCallCount);
  },
);

describe('with a limit of three calls', () => {
  const HOURLY_LIMIT = 3;
  const server = setUpTestServer();
  let agent;

  beforeEach(async () => {
    jest.replaceProperty(CALLS.detectOperator, 'hourlyLimit', HOURLY_LIMIT);
    jest.replaceProperty(CALLS.sendPasswordOtp, 'hourlyLimit', HOURLY_LIMIT);
    agent = await server.createUser();
  });
  afterEach(() => jest.restoreAllMocks());

  const detectOperator = user =>
    user.call('detectOperator', {number: '8123456789'});
  const exhaustLimit = () =>
    callSimultaneously(HOURLY_LIMIT, () => detectOperator(agent));
  const requestUnknownMobileOtp = ipAddress =>
    invokeCall(server.dependencies, 'sendPasswordOtp', {
      ipAddress,
      data: {mobile: '8123456789'},
    });

  test('simultaneous calls cannot exceed the limit', async () => {
    const {results} = await callSimultaneously(8, () => detectOperator(agent));
    expect(results).toHaveLength(HOURLY_LIMIT);
  });

  test('the refusal gives the end of the window', async () => {
    const windowEndAt = server.clock.now() + HOUR_MS;
    await exhaustLimit();
    server.clock.advance(HOUR_MS - 1);
    expect(await getRefusal(detectOperator(agent))).toEqual({
      reason: 'rate_limited',
      retry_at: windowEndAt,
    });
  });

  test('a limited call does not reach the partner', async () => {
    await exhaustLimit();
    const partnerLookup = jest.spyOn(
      server.partners.recharge,
      'detectOperator',
    );
    await getRefusal(detectOperator(agent));
    expect(partnerLookup).not.toHaveBeenCalled();
  });

  test('a new window starts after an hour', async () => {
    await exhaustLimit();
    server.clock.advance(HOUR_MS);
    await expect(detectOperator(agent)).resolves.toHaveProperty('detection');
  });

  test('each user has their own counter', async () => {
    await exhaustLimit();
    await expect(
      detectOperator(await server.createUser()),
    ).resolves.toHaveProperty('detection');
  });

  test('each callable has its own counter', async () => {
    await agent.call('lookUpRemitter', {mobile: '8123456789'});
    expect((await exhaustLimit()).refusals).toEqual([]);
  });

  const exhaustAddress = (ipAddress, callCount = HOURLY_LIMIT) =>
    callSimultaneously(callCount, () => requestUnknownMobileOtp(ipAddress));
  const getRefusalReason = async ipAddress =>
    (await getRefusal(requestUnknownMobileOtp(ipAddress))).reason;

  test('calls that the handler refuses are counted', async () => {
    await exhaustAddress('2001:db8::1');
    expect(await getRefusalReason('2001:db8::1')).toBe('rate_limited');
  });

  test('the addresses of one IPv6 /64 share a counter', async () => {
    await exhaustAddress('2001:db8::1');
    expect(await getRefusalReason('2001:0DB8:0:0:ffff::2')).toBe(
      'rate_limited',
    );
  });

  test('each IPv6 /64 has its own counter', async () => {
    await exhaustAddress('2001:db8::1');
    expect(await getRefusalReason('2001:db8:0:1::1')).toBe('mobile_unknown');
  });

  test('an IPv4 address has room for several subscribers, in either notation', async () => {
    await exhaustAddress('192.0.2.1', HOURLY_LIMIT * SHARED_ADDRESS_FACTOR - 1);
    expect(await getRefusalReason('192.0.2.1')).toBe('mobile_unknown');
    expect(await getRefusalReason('::ffff:192.0.2.1')).toBe('rate_limited');
  });

  test('each IPv4 address has its own counter', async () => {
    await exhaustAddress('192.0.2.1', HOURLY_LIMIT * SHARED_ADDRESS_FACTOR);
    expect(await getRefusalReason('192.0.2.2')).toBe('mobile_unknown');
  });

  test('the IP address is not stored', async () => {
    await getRefusal(requestUnknownMobileOtp('192.0.2.1'));
    expect(await server.dumpFirestore()).not.toContain('192.0.2.1');
  });
});

describe('a call with a limit and a PIN', () => {
  const server = setUpTestServer();
  let agent;

  beforeEach(async () => {
    jest.replaceProperty(CALLS.setSweep, 'hourlyLimit', 1);
    agent = await server.createUser();
  });
  afterEach(() => jest.restoreAllMocks());

  const getRefusalReason = async pin =>
    (await getRefusal(agent.call('setSweep', {pin, rule: null}))).reason;

  test('counts a wrong PIN toward the limit', async () => {
    expect(await getRefusalReason('7391')).toBe('wrong_pin');
    expect(await getRefusalReason(agent.pin)).toBe('rate_limited');
  });

  test('does not judge a PIN above the limit', async () => {
    await agent.call('setSweep', {pin: agent.pin, rule: null});
    expect(await getRefusalReason('7391')).toBe('rate_limited');
    expect(await server.readDocument(`users/${agent.id}`)).toMatchObject({
      pin_fail_count: 0,
    });
  });
});

describe('OTP messages', () => {
  const server = setUpTestServer();

  test('one agent sends at most 120 an hour, whichever mobiles receive them', async () => {
    const agent = await server.createUser();
    const sendOtp = index =>
      agent.call('sendRemitterOtp', {mobile: String(8_200_000_000 + index)});
    for (let index = 0; index < 120; index++) await sendOtp(index);
    expect((await getRefusal(sendOtp(120))).reason).toBe('rate_limited');
  });
});
