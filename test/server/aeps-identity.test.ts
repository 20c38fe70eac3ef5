import {describeReceipt} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const VIRTUAL_ID = '2341234123412341';

const server = setUpTestServer();
let agent, submitSpy;

beforeEach(async () => {
  agent = await server.createUser();
  submitSpy = jest.spyOn(server.partners.banking.aeps, 'submit');
});

const callWith = (overrides, name = 'aepsTxn') =>
  agent.call(name, {...buildWithdrawalInput(), ...overrides});

describe('a Virtual ID', () => {
  test('reaches the partner as 16 digits', async () => {
    await callWith({aadhaar: '2341 2341 2341 2341'});
    expect(submitSpy).toHaveBeenCalledWith(
      expect.objectContaining({aadhaar: VIRTUAL_ID}),
    );
  });

  test('is stored as its last four digits only', async () => {
    const {transaction} = await callWith({aadhaar: VIRTUAL_ID});
    expect(transaction.customer_ref).toBe('2341');
    expect(await server.dumpFirestore()).not.toContain(VIRTUAL_ID);
  });

  test('is named on the receipt', async () => {
    const {transaction} = await callWith({aadhaar: VIRTUAL_ID});
    const {sections} = describeReceipt({transaction, shopName: ''}, 'en');
    expect(sections.flat()).toContainEqual({
      label: 'Virtual ID',
      value: expect.stringMatching(/2341$/),
    });
  });

  test("can request the customer's OTP", async () => {
    expect(await callWith({aadhaar: VIRTUAL_ID}, 'sendAepsOtp')).toHaveProperty(
      'otp_reference',
    );
  });

  test.each([
    ['aepsTxn', '2341234123412342', 'virtual_id_checksum'],
    ['aepsTxn', '23412341234123', 'virtual_id_length'],
    ['verifyAgentFingerprint', VIRTUAL_ID, 'aadhaar_length'],
  ])('%s refuses %s as %s', async (name, aadhaar, code) => {
    expect(await getRefusal(callWith({aadhaar}, name))).toEqual({
      reason: 'invalid_input',
      field: 'aadhaar',
      code,
    });
  });
});

describe('an iris scan', () => {
  test('is refused unless the partner declares it', async () => {
    expect(await getRefusal(callWith({biometric: 'iris'}))).toMatchObject({
      code: 'iris_unavailable',
    });
  });

  test('reaches a partner that declares it', async () => {
    await server.setPartnerSwitch(agent, 'partner_steps', 'aeps_iris');
    await callWith({biometric: 'iris'});
    expect(submitSpy).toHaveBeenCalledWith(
      expect.objectContaining({biometric: 'iris'}),
    );
  });
});
