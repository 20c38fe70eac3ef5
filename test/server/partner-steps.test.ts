import {DAY_MS} from '@contract';
import {SAMPLE_BIOMETRIC_MARKER} from '@dev/devices/sample-capture';
import {SAMPLE_REMAINING_PAISE} from '@dev/partners/enrolment';
import {buildWithdrawalInput, SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  SAMPLE_BENEFICIARY_ACCOUNT,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {
  buildEkycInput,
  SAMPLE_PERSONAL_DETAILS,
} from '@test/support/ekyc-inputs';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent;
let remitter;
let beneficiary;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 600_000});
  remitter = await verifySampleRemitter(server.db, agent, '8123456789');
  beneficiary = await addSampleBeneficiary(agent, remitter.id);
});

const declareStep = step =>
  server.setPartnerSwitch(agent, 'partner_onboarding', step);
const buildTransfer = amountPaise =>
  buildTransferInput(agent, beneficiary.id, amountPaise);
const startRemitterEkyc = () =>
  agent.call('startRemitterEkyc', {
    ...buildEkycInput(),
    remitter_id: remitter.id,
    details: SAMPLE_PERSONAL_DETAILS,
  });

test.each([
  ['agent_enrolment', 'aepsTxn', 'enrolment_required', buildWithdrawalInput],
  [
    'agent_enrolment',
    'matmTxn',
    'enrolment_required',
    buildCardWithdrawalInput,
  ],
  ['agent_enrolment', 'sendTransfer', 'enrolment_required', buildTransfer],
  ['agent_ekyc', 'aepsTxn', 'enrolment_required', buildWithdrawalInput],
  ['remitter_ekyc', 'sendTransfer', 'remitter_ekyc_required', buildTransfer],
])(
  'with %s declared, %s is refused as %s',
  async (step, name, reason, buildInput) => {
    await declareStep(step);
    expect(await getRefusal(agent.call(name, buildInput()))).toEqual({reason});
  },
);

test("a transfer does not need the agent's eKYC", async () => {
  await declareStep('agent_ekyc');
  const {transaction} = await agent.call('sendTransfer', buildTransfer());
  expect(transaction.status).toBe('success');
});

test("a rejected fingerprint leaves the agent's eKYC to do", async () => {
  await declareStep('agent_ekyc');
  await server.setPartnerSwitch(agent, 'next_ekyc_fingerprint', 'mismatch');
  await getRefusal(
    agent.call('completeAgentEkyc', {
      ...buildEkycInput(),
      ekyc_reference: 'SAMPLE',
    }),
  );
  expect(await agent.call('getCapabilities', {})).toMatchObject({
    enrolment_step: 'agent_ekyc',
  });
});

test("a wrong OTP for a remitter's eKYC is refused at its field", async () => {
  const input = {
    ...(await startRemitterEkyc()),
    remitter_id: remitter.id,
    otp: '00000',
  };
  expect(await getRefusal(agent.call('confirmRemitterEkyc', input))).toEqual({
    reason: 'partner_otp_wrong',
    field: 'otp',
  });
});

test('enrolment and eKYC store no Aadhaar number, fingerprint or address', async () => {
  await agent.call('enrolAgent', SAMPLE_PERSONAL_DETAILS);
  await agent.call('completeAgentEkyc', {
    ...buildEkycInput(),
    ekyc_reference: 'SAMPLE',
  });
  await startRemitterEkyc();
  const documents = await server.dumpFirestore();
  const secrets = [
    SAMPLE_AADHAAR,
    SAMPLE_BIOMETRIC_MARKER,
    SAMPLE_PERSONAL_DETAILS.street,
  ];
  expect(secrets.filter(secret => documents.includes(secret))).toEqual([]);
});

test.each(['sendTransferOtp', 'sendTransfer'])(
  "%s is refused above the partner's remaining limit",
  async name => {
    await declareStep('remitter_limit');
    expect(
      await getRefusal(
        agent.call(name, buildTransfer(SAMPLE_REMAINING_PAISE + 100)),
      ),
    ).toEqual({
      reason: 'monthly_limit',
      remaining_paise: SAMPLE_REMAINING_PAISE,
    });
  },
);

test('a beneficiary without a declared mobile is refused at that field', async () => {
  await declareStep('beneficiary_mobile');
  expect(
    await getRefusal(addSampleBeneficiary(agent, remitter.id)),
  ).toMatchObject({field: 'mobile', code: 'beneficiary_mobile_required'});
});

describe('a beneficiary that an earlier partner registered', () => {
  let transfers;
  beforeEach(() => {
    const previous = server.partners.banking.transfers;
    transfers = {
      ...previous,
      id: 'sample-new-bank',
      addBeneficiary: jest.fn(async () => ({partnerRef: 'NEW1'})),
      submit: jest.fn(previous.submit),
    };
    server.partners.banking.transfers = transfers;
  });

  const addAgain = () =>
    agent.call('addBeneficiary', {
      ...SAMPLE_BENEFICIARY_ACCOUNT,
      remitter_id: remitter.id,
      name: 'Typed Name',
      mobile: '8200000001',
    });

  test("is sent to under the new partner's own id", async () => {
    await agent.call('sendTransfer', buildTransfer());
    expect(transfers.submit.mock.calls).toMatchObject([
      [{beneficiary: {partnerRef: 'NEW1'}}],
    ]);
  });

  test('is registered with the new partner once', async () => {
    await agent.call('sendTransferOtp', buildTransfer());
    await agent.call('sendTransfer', buildTransfer());
    expect(transfers.addBeneficiary).toHaveBeenCalledTimes(1);
  });

  test('is refused if the new partner needs its mobile', async () => {
    await declareStep('beneficiary_mobile');
    expect(
      await getRefusal(agent.call('sendTransfer', buildTransfer())),
    ).toEqual({reason: 'beneficiary_not_registered'});
  });

  test('can be sent to once it is added again with its mobile', async () => {
    await declareStep('beneficiary_mobile');
    await addAgain();
    const {transaction} = await agent.call('sendTransfer', buildTransfer());
    expect(transaction.status).toBe('success');
  });

  test('keeps its verified name when it is added again', async () => {
    expect(await addAgain()).toEqual(beneficiary);
  });
});

test("the next day's recheck does not restore a dismissed low balance alert", async () => {
  const admin = await server.createUser({role: 'admin'});
  const readAlert = () => server.readDocument('partnerAlerts/sample-bank');
  await server.setPartnerSwitch(
    agent,
    'next_transfer_outcome',
    'partner_low_balance',
  );
  await agent.call('sendTransfer', buildTransfer());
  expect(await readAlert()).toBeDefined();

  await admin.call('dismissPartnerAlert', {partner_id: 'sample-bank'});
  server.clock.advance(DAY_MS);
  await server.runJob('requeryTransactions');
  expect(await readAlert()).toBeUndefined();
});
