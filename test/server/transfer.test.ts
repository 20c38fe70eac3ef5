import {HOUR_MS, MINUTE_MS} from '@contract';
import {
  addSampleBeneficiary,
  buildTransferInput,
  SAMPLE_BENEFICIARY_ACCOUNT,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const mobile = '8123456789';
const OPENING_PAISE = 1_010_000;
const CONTENTION_TIMEOUT_MS = 240_000;
let agent, remitter, beneficiary;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: OPENING_PAISE});
  remitter = await verifySampleRemitter(server.db, agent, mobile);
  beneficiary = await addSampleBeneficiary(agent, remitter.id);
});

async function sendTransfer(overrides = {}, caller = agent) {
  const input = {...buildTransferInput(caller, beneficiary.id), ...overrides};
  return (await caller.call('sendTransfer', input)).transaction;
}

const readAllowance = async () =>
  (await agent.call('lookUpRemitter', {mobile})).remitter.remaining_paise;
const setNextOutcome = outcome =>
  server.setPartnerSwitch(agent, 'next_transfer_outcome', outcome);

describe('sendTransfer', () => {
  test.each([
    [10_000, 1000],
    [100_100, 1001],
    [500_000, 5000],
  ])(
    '%i paise is debited with a charge of %i',
    async (amountPaise, expectedCharge) => {
      await sendTransfer({amount_paise: amountPaise});
      expect(await server.readBalance(agent)).toBe(
        OPENING_PAISE - amountPaise - expectedCharge,
      );
    },
  );

  test.each([
    [9900, 'transfer_amount_range'],
    [500_100, 'transfer_amount_range'],
    [10_050, 'transfer_whole_rupees'],
  ])('%i paise is refused with %s', async (amountPaise, expectedCode) => {
    expect(
      (await getRefusal(sendTransfer({amount_paise: amountPaise}))).code,
    ).toBe(expectedCode);
  });

  test('the partner receives the full account and the mode', async () => {
    const submit = jest.spyOn(server.partners.banking.transfers, 'submit');
    await sendTransfer({mode: 'NEFT'});
    expect(submit.mock.calls).toMatchObject([
      [
        {
          amountPaise: 100_000,
          mode: 'NEFT',
          remitter: {mobile},
          beneficiary: {accountNo: '000123456789', ifsc: 'SBIN0001234'},
        },
      ],
    ]);
  });

  test('the transaction holds neither the mobile nor the full account', async () => {
    expect(JSON.stringify(await sendTransfer())).not.toMatch(
      new RegExp(`${mobile}|${SAMPLE_BENEFICIARY_ACCOUNT.account_no}`),
    );
  });

  test('a shop at which the remitter gave no OTP cannot send', async () => {
    const otherAgent = await server.createUser({balancePaise: OPENING_PAISE});
    expect((await getRefusal(sendTransfer({}, otherAgent))).reason).toBe(
      'remitter_otp_required',
    );
  });

  test('a repeat returns the first result after the beneficiary is deleted', async () => {
    const first = await sendTransfer();
    await agent.call('deleteBeneficiary', {beneficiary_id: beneficiary.id});
    expect(await sendTransfer({client_ref: first.client_ref})).toEqual(first);
  });

  test('a wrong PIN counts toward the sign-in lock', async () => {
    await callSimultaneously(4, () => agent.call('verifyPin', {pin: '0000'}));
    expect((await getRefusal(sendTransfer({pin: '0000'}))).reason).toBe(
      'locked',
    );
  });

  test(
    'fifty simultaneous sends each get a true answer and never overdraw',
    async () => {
      const {results, refusals} = await callSimultaneously(50, () =>
        sendTransfer(),
      );
      expect(results.map(({status}) => status)).toEqual(
        Array(10).fill('success'),
      );
      expect(refusals).toEqual(
        Array(40).fill({
          reason: 'low_balance',
          balance_paise: 0,
          shortfall_paise: 101_000,
        }),
      );
      expect(await server.listPartnerRecords(agent)).toHaveLength(10);
      expect(await server.readBalance(agent)).toBe(0);
    },
    CONTENTION_TIMEOUT_MS,
  );
});

describe('the monthly allowance', () => {
  test('is reduced by the amount, without the charge', async () => {
    await sendTransfer();
    expect(await readAllowance()).toBe(2_400_000);
  });

  test('is restored by an immediate failure', async () => {
    await setNextOutcome('bank_down');
    await sendTransfer();
    expect(await readAllowance()).toBe(2_500_000);
  });

  test(
    'stops twenty simultaneous agents at ₹25,000',
    async () => {
      const {results: agents} = await callSimultaneously(20, () =>
        server.createUser({balancePaise: OPENING_PAISE}),
      );
      for (const caller of agents) {
        // One mobile receives at most ten OTPs an hour.
        server.clock.advance(HOUR_MS);
        await verifySampleRemitter(server.db, caller, mobile);
      }
      const {results, refusals} = await callSimultaneously(20, index =>
        sendTransfer({amount_paise: 500_000}, agents[index]),
      );
      expect(results).toHaveLength(5);
      expect(refusals).toEqual(
        Array(15).fill({reason: 'monthly_limit', remaining_paise: 0}),
      );
    },
    CONTENTION_TIMEOUT_MS,
  );
});

describe('a transfer that is pending at the end of an IST month', () => {
  let pending;

  async function runOverlappingRequeries(delayMs) {
    server.clock.advance(delayMs);
    await callSimultaneously(4, () => server.runJob('requeryTransactions'));
  }

  beforeEach(async () => {
    server.clock.set('2027-03-31T23:59:30+05:30');
    await setNextOutcome('pending');
    pending = await sendTransfer();
  });

  test('posts one reversal of amount plus charge when it fails', async () => {
    await server.setPartnerStatus(pending, 'failed');
    await runOverlappingRequeries(MINUTE_MS);
    const ledger = await server.listLedger(agent);
    expect(ledger.filter(({reason}) => reason === 'reversal')).toMatchObject([
      {type: 'credit', amount_paise: 101_000},
    ]);
  });

  test('returns its allowance to its own month when it fails', async () => {
    server.clock.set('2027-04-01T00:00:00+05:30');
    await sendTransfer({amount_paise: 200_000});
    await server.setPartnerStatus(pending, 'failed');
    await runOverlappingRequeries(MINUTE_MS);
    expect(await server.readDocument(`remitters/${remitter.id}`)).toMatchObject(
      {
        used_paise: 200_000,
        used_by_month: {'2027-03': 0, '2027-04': 200_000},
      },
    );
  });

  test('reaches the review queue unrefunded when there is no answer', async () => {
    await runOverlappingRequeries(30 * MINUTE_MS);
    expect(await server.listTransactions(agent)).toMatchObject([
      {status: 'pending', in_review: true},
    ]);
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE - 101_000);
  });
});

describe('with transfer_otp declared', () => {
  const requestCode = (amountPaise = 100_000) =>
    agent.call('sendTransferOtp', {
      beneficiary_id: beneficiary.id,
      amount_paise: amountPaise,
    });

  async function receiveCode(amountPaise) {
    await requestCode(amountPaise);
    return server.readOtp(mobile);
  }

  beforeEach(() =>
    server.setPartnerSwitch(agent, 'partner_steps', 'transfer_otp'),
  );

  test('a transfer without an OTP is refused', async () => {
    expect((await getRefusal(sendTransfer())).code).toBe(
      'transfer_otp_required',
    );
  });

  test('one OTP authorises one of several simultaneous transfers', async () => {
    const otp = await receiveCode();
    expect(
      (await callSimultaneously(4, () => sendTransfer({otp}))).results,
    ).toHaveLength(1);
  });

  test('the OTP is bound to the amount', async () => {
    const otp = await receiveCode(10_000);
    expect((await getRefusal(sendTransfer({otp}))).reason).toBe('otp_expired');
  });

  test('the OTP is bound to the beneficiary', async () => {
    const otp = await receiveCode();
    const other = await addSampleBeneficiary(agent, remitter.id, {
      account_no: '999123456700',
      ifsc: 'HDFC0000001',
    });
    expect(
      (await getRefusal(sendTransfer({otp, beneficiary_id: other.id}))).reason,
    ).toBe('otp_expired');
  });

  test('the OTP is bound to the agent', async () => {
    const otp = await receiveCode();
    const otherAgent = await server.createUser({balancePaise: OPENING_PAISE});
    await verifySampleRemitter(server.db, otherAgent, mobile);
    await server.setPartnerSwitch(otherAgent, 'partner_steps', 'transfer_otp');
    expect((await getRefusal(sendTransfer({otp}, otherAgent))).reason).toBe(
      'otp_expired',
    );
  });

  test('a wrong PIN leaves the OTP valid', async () => {
    const otp = await receiveCode();
    await getRefusal(sendTransfer({otp, pin: '0000'}));
    expect((await sendTransfer({otp})).status).toBe('success');
  });

  test('simultaneous repeats of one client_ref all return the one transaction', async () => {
    const input = {
      ...buildTransferInput(agent, beneficiary.id),
      otp: await receiveCode(),
    };
    expect(
      (await callSimultaneously(4, () => sendTransfer(input))).refusals,
    ).toEqual([]);
    expect(await server.listPartnerRecords(agent)).toHaveLength(1);
  });

  test('a repeat returns the first result after the OTP is consumed', async () => {
    const otp = await receiveCode();
    const first = await sendTransfer({otp});
    expect(await sendTransfer({otp, client_ref: first.client_ref})).toEqual(
      first,
    );
  });

  test('an OTP that the partner issued is passed back to the partner', async () => {
    const {transfers} = server.partners.banking;
    transfers.sendTransferOtp = async () => ({otpReference: 'OTP1'});
    const submit = jest.spyOn(transfers, 'submit');
    await sendTransfer({...(await requestCode()), otp: '123456'});
    expect(submit.mock.calls[0][0].otp).toEqual({
      code: '123456',
      reference: 'OTP1',
    });
  });
});
