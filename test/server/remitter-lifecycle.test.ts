import {DAY_MS} from '@contract';
import {
  addSampleBeneficiary,
  buildTransferInput,
  SAMPLE_BENEFICIARY_ACCOUNT,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const mobile = '8123456789';
let agent, remitter, beneficiary;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 1_000_000});
  remitter = await verifySampleRemitter(server.db, agent, mobile);
  beneficiary = await addSampleBeneficiary(agent, remitter.id);
});

const lookUpRemitter = (caller = agent) =>
  caller.call('lookUpRemitter', {mobile});
const sendTransfer = () =>
  agent.call('sendTransfer', buildTransferInput(agent, beneficiary.id));
const deleteBeneficiary = () =>
  agent.call('deleteBeneficiary', {beneficiary_id: beneficiary.id});
const readBeneficiary = () =>
  server.readDocument(`beneficiaries/${beneficiary.id}`);

describe("a shop's access", () => {
  test('lapses after a year without a transfer', async () => {
    server.clock.advance(365 * DAY_MS);
    expect(await lookUpRemitter()).toMatchObject({
      remitter: null,
      has_lapsed: true,
    });
    expect((await getRefusal(sendTransfer())).reason).toBe(
      'remitter_otp_required',
    );
  });

  test('lasts a year from the latest transfer', async () => {
    server.clock.advance(300 * DAY_MS);
    await sendTransfer();
    server.clock.advance(364 * DAY_MS);
    expect((await lookUpRemitter()).remitter).not.toBeNull();
    server.clock.advance(DAY_MS);
    expect((await lookUpRemitter()).remitter).toBeNull();
  });

  test('returns with an OTP', async () => {
    server.clock.advance(365 * DAY_MS);
    const {beneficiaries} = await verifySampleRemitter(
      server.db,
      agent,
      mobile,
    );
    expect(beneficiaries).toEqual([beneficiary]);
  });
});

describe("a mobile's new holder", () => {
  async function registerNewHolder(caller = agent, overrides = {}) {
    await caller.call('sendRemitterOtp', {mobile});
    await caller.call('verifyRemitter', {
      mobile,
      otp: await server.readOtp(mobile),
      name: 'Sample Newcomer',
      is_new_holder: true,
      ...overrides,
    });
  }

  test('has their own name and no beneficiaries', async () => {
    await registerNewHolder();
    expect((await lookUpRemitter()).remitter).toMatchObject({
      name: 'Sample Newcomer',
      beneficiaries: [],
    });
  });

  test('needs a name', async () => {
    expect(
      await getRefusal(registerNewHolder(agent, {name: null})),
    ).toMatchObject({field: 'name'});
  });

  test("is hidden from the previous holder's shops", async () => {
    await registerNewHolder(await server.createUser());
    expect((await lookUpRemitter()).remitter).toBeNull();
  });

  test("does not reset the month's allowance", async () => {
    await sendTransfer();
    await registerNewHolder();
    expect((await lookUpRemitter()).remitter.remaining_paise).toBe(2_400_000);
  });

  test('leaves the record of where past transfers went', async () => {
    await sendTransfer();
    await registerNewHolder();
    expect(await readBeneficiary()).toMatchObject(SAMPLE_BENEFICIARY_ACCOUNT);
  });
});

describe('a deleted beneficiary that has a transfer', () => {
  beforeEach(async () => {
    await sendTransfer();
    await deleteBeneficiary();
  });

  test('is stored but not listed', async () => {
    expect(await readBeneficiary()).toMatchObject(SAMPLE_BENEFICIARY_ACCOUNT);
    expect((await lookUpRemitter()).remitter.beneficiaries).toEqual([]);
  });

  test('cannot be paid', async () => {
    expect((await getRefusal(sendTransfer())).reason).toBe('not_found');
  });

  test('can be added again', async () => {
    await addSampleBeneficiary(agent, remitter.id);
    expect((await lookUpRemitter()).remitter.beneficiaries).toEqual([
      beneficiary,
    ]);
  });
});

test('a beneficiary that is deleted during its first transfer is not paid', async () => {
  const {banking} = server.partners;
  const steps = await banking.getRequiredSteps(agent.id);
  jest.spyOn(banking, 'getRequiredSteps').mockImplementationOnce(async () => {
    await deleteBeneficiary();
    return steps;
  });
  expect((await getRefusal(sendTransfer())).reason).toBe('not_found');
});

test('a saved beneficiary whose bank has merged is not paid', async () => {
  await server.db
    .doc(`beneficiaries/${beneficiary.id}`)
    .update({ifsc: 'SYNB0000445'});
  expect(await getRefusal(sendTransfer())).toMatchObject({
    code: 'ifsc_merged',
    bank_name: 'Canara Bank',
  });
});

describe('a new beneficiary', () => {
  const buildAccount = ifsc => ({account_no: '000123450001', ifsc});
  const addUnchecked = ifsc =>
    agent.call('addBeneficiary', {
      ...buildAccount(ifsc),
      remitter_id: remitter.id,
      name: 'Sample Holder',
    });

  test("with a merged bank's IFSC is refused, naming the successor", async () => {
    expect(await getRefusal(addUnchecked('SYNB0000445'))).toMatchObject({
      field: 'ifsc',
      code: 'ifsc_merged',
      bank_name: 'Canara Bank',
    });
  });

  test('with an unlisted IFSC is refused without a name check', async () => {
    expect((await getRefusal(addUnchecked('SBIN0999999'))).code).toBe(
      'ifsc_unlisted',
    );
  });

  test('with an unlisted IFSC is saved after a name check', async () => {
    expect(
      await addSampleBeneficiary(
        agent,
        remitter.id,
        buildAccount('SBIN0999999'),
      ),
    ).toMatchObject({ifsc: 'SBIN0999999', verified: true});
  });
});
