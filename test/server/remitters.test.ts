import {MINUTE_MS} from '@contract';
import {
  addSampleBeneficiary,
  SAMPLE_BENEFICIARY_ACCOUNT,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const mobile = '8123456789';
const ID_DOCUMENT = {
  type: 'aadhaar',
  number: '234123412346',
  birth_date: '1990-12-25',
  address: 'Sample Street, Pune',
};
let agent;

beforeEach(async () => {
  agent = await server.createUser();
});

const lookUpRemitter = (caller = agent) =>
  caller.call('lookUpRemitter', {mobile});

describe('registration', () => {
  let otp;
  const register = (overrides = {}) =>
    agent.call('verifyRemitter', {
      mobile,
      otp,
      name: 'Sample Sender',
      ...overrides,
    });
  const declareIdDocument = () =>
    server.setPartnerSwitch(agent, 'partner_steps', 'remitter_id_document');
  const spyOnPartner = () =>
    jest.spyOn(server.partners.banking.transfers, 'registerRemitter');

  beforeEach(async () => {
    await agent.call('sendRemitterOtp', {mobile});
    otp = await server.readOtp(mobile);
  });

  test('a new remitter has the full monthly allowance', async () => {
    await register();
    expect((await lookUpRemitter()).remitter).toMatchObject({
      name: 'Sample Sender',
      remaining_paise: 2_500_000,
      beneficiaries: [],
    });
  });

  test('a new remitter needs a name', async () => {
    expect(await getRefusal(register({name: null}))).toMatchObject({
      field: 'name',
    });
  });

  test('an expired OTP is refused', async () => {
    server.clock.advance(5 * MINUTE_MS);
    expect((await getRefusal(register())).reason).toBe('otp_expired');
  });

  test('a reused OTP is refused', async () => {
    await register();
    expect((await getRefusal(register())).reason).toBe('otp_expired');
  });

  test('an over-guessed OTP is refused', async () => {
    const wrongOtp = otp === '000000' ? '000001' : '000000';
    await callSimultaneously(5, () => register({otp: wrongOtp}));
    expect((await getRefusal(register())).reason).toBe('otp_expired');
  });

  test('an OTP is not valid at another shop', async () => {
    agent = await server.createUser();
    expect((await getRefusal(register())).reason).toBe('otp_expired');
  });

  test('a remitter whom the partner rejects is not stored', async () => {
    await server.setPartnerSwitch(
      agent,
      'next_remitter_registration',
      'rejected',
    );
    expect((await getRefusal(register())).reason).toBe('remitter_rejected');
    expect((await lookUpRemitter()).is_registered).toBe(false);
  });

  test('a partner error leaves the OTP valid', async () => {
    spyOnPartner().mockRejectedValueOnce(new Error('timeout'));
    expect((await getRefusal(register())).reason).toBe('partner_unreachable');
    await register();
    expect((await lookUpRemitter()).is_registered).toBe(true);
  });

  test('a declared ID document is required', async () => {
    await declareIdDocument();
    expect(await getRefusal(register())).toMatchObject({
      code: 'id_document_required',
    });
  });

  test('a declared ID document reaches the partner and is not stored', async () => {
    await declareIdDocument();
    const registerRemitter = spyOnPartner();
    await register({id_document: ID_DOCUMENT});
    expect(registerRemitter.mock.calls[0][0].idDocument).toEqual(ID_DOCUMENT);
    expect(await server.dumpFirestore()).not.toMatch(
      /234123412346|1990-12-25|Sample Street/,
    );
  });

  test('an undeclared ID document is not passed on', async () => {
    const registerRemitter = spyOnPartner();
    await register({id_document: ID_DOCUMENT});
    expect(registerRemitter.mock.calls[0][0].idDocument).toBeNull();
  });
});

describe('a registered remitter', () => {
  let account;
  const checkName = (overrides = {}) =>
    agent.call('checkBeneficiaryName', {...account, ...overrides});
  const addBeneficiary = (overrides = {}) =>
    agent.call('addBeneficiary', {
      ...account,
      name: 'SAMPLE HOLDER 89',
      ...overrides,
    });
  const listBeneficiaries = async caller =>
    (await lookUpRemitter(caller)).remitter.beneficiaries;

  beforeEach(async () => {
    const {id} = await verifySampleRemitter(server.db, agent, mobile);
    account = {...SAMPLE_BENEFICIARY_ACCOUNT, remitter_id: id};
  });

  test('is hidden from a shop at which they gave no OTP', async () => {
    expect(await lookUpRemitter(await server.createUser())).toMatchObject({
      is_registered: true,
      remitter: null,
    });
  });

  test('shows their beneficiaries at another shop after one OTP', async () => {
    const beneficiary = await addBeneficiary();
    const otherAgent = await server.createUser();
    await verifySampleRemitter(server.db, otherAgent, mobile);
    expect(await listBeneficiaries(otherAgent)).toEqual([beneficiary]);
  });

  test.each([
    'checkBeneficiaryName',
    'addBeneficiary',
    'deleteBeneficiary',
    'sendTransferOtp',
  ])('%s is refused at a shop at which they gave no OTP', async name => {
    const {id} = await addBeneficiary();
    const otherAgent = await server.createUser();
    const input = {
      ...account,
      name: 'Sample Holder',
      beneficiary_id: id,
      amount_paise: 10_000,
    };
    expect((await getRefusal(otherAgent.call(name, input))).reason).toBe(
      'remitter_otp_required',
    );
  });

  test('an accepted name check gives a verified, masked beneficiary', async () => {
    await addSampleBeneficiary(agent, account.remitter_id);
    expect(await listBeneficiaries()).toEqual([
      {
        id: expect.any(String),
        name: 'SAMPLE HOLDER 89',
        account_last4: '6789',
        ifsc: 'SBIN0001234',
        bank_name: 'State Bank of India',
        verified: true,
      },
    ]);
  });

  test.each([{name: 'Sample Other'}, {account_no: '999123456789'}])(
    'a name check does not verify a beneficiary with %j',
    async overrides => {
      await checkName();
      expect((await addBeneficiary(overrides)).verified).toBe(false);
    },
  );

  test('adding a verified account again keeps its verified name', async () => {
    const beneficiary = await addSampleBeneficiary(agent, account.remitter_id);
    await addBeneficiary({name: 'Sample Other'});
    expect(await listBeneficiaries()).toEqual([beneficiary]);
  });

  test('an account that the bank does not know is refused on its field', async () => {
    await server.setPartnerSwitch(agent, 'next_name_check', 'invalid_account');
    expect(await getRefusal(checkName())).toMatchObject({
      field: 'account_no',
      code: 'account_not_found',
    });
  });

  test('an IFSC of no bank is refused on its field', async () => {
    expect(
      await getRefusal(addBeneficiary({ifsc: 'QQQQ0001234'})),
    ).toMatchObject({field: 'ifsc', code: 'ifsc_unknown'});
  });

  test('the 26th beneficiary is refused', async () => {
    await callSimultaneously(25, index =>
      addBeneficiary({account_no: String(500_000_000 + index)}),
    );
    expect((await getRefusal(addBeneficiary())).reason).toBe(
      'beneficiary_limit',
    );
  });

  test('deleting a beneficiary removes the account number', async () => {
    const {id} = await addSampleBeneficiary(agent, account.remitter_id);
    await agent.call('deleteBeneficiary', {beneficiary_id: id});
    expect(await server.dumpFirestore()).not.toContain(account.account_no);
  });
});
