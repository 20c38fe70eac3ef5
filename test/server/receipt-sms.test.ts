import {formatIst} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const MOBILE = '8123456789';

const server = setUpTestServer();
let agent;
let transaction;
let sendReceipt;

const withdrawCash = async () =>
  (await agent.call('aepsTxn', buildWithdrawalInput())).transaction;

const sendSms = (overrides = {}) =>
  agent.call('sendReceiptSms', {
    transaction_id: transaction.id,
    mobile: MOBILE,
    language: 'en',
    ...overrides,
  });

beforeEach(async () => {
  agent = await server.createUser();
  transaction = await withdrawCash();
  sendReceipt = jest.spyOn(server.partners.sms, 'sendReceipt');
  sendReceipt.mockReset().mockResolvedValue();
});

test('the message has the result and the company, and no balance', async () => {
  await server.db
    .doc('settings/business')
    .set({company_name: 'Sample Pay'}, {merge: true});
  await sendSms({mobile: '+91 81234 56789'});
  expect(sendReceipt).toHaveBeenCalledWith({
    mobile: MOBILE,
    language: 'en',
    text: [
      'Aadhaar withdrawal Rs.1,000: Successful',
      `Aadhaar: XXXX ${transaction.customer_ref}`,
      'Charge: Rs.0',
      `Reference: ${transaction.reference}`,
      formatIst(transaction.created_at, 'dateTime', 'en'),
      'Sample Pay',
    ].join('\n'),
  });
});

test('the message follows the requested language', async () => {
  await sendSms({language: 'hi'});
  expect(sendReceipt.mock.lastCall[0].text).toContain(
    'आधार निकासी Rs.1,000: सफल',
  );
});

test('the mobile is not stored', async () => {
  await sendSms();
  expect(await server.dumpFirestore()).not.toContain(MOBILE);
});

test('one receipt is sent at most three times an hour', async () => {
  for (let index = 0; index < 3; index++)
    await sendSms({mobile: `812345670${index}`});
  expect(await getRefusal(sendSms())).toMatchObject({reason: 'rate_limited'});
  expect(sendReceipt).toHaveBeenCalledTimes(3);
});

test('one mobile gets at most ten receipts an hour', async () => {
  for (let index = 0; index < 10; index++) {
    const id = `${transaction.id}-${index}`;
    await server.db.doc(`transactions/${id}`).set({...transaction, id});
    await sendSms({transaction_id: id});
    await server.db.doc(`transactions/${id}`).delete();
  }
  expect(await getRefusal(sendSms())).toMatchObject({reason: 'rate_limited'});
});

test('a failed delivery is reported', async () => {
  sendReceipt.mockRejectedValue(new Error('Template rejected'));
  expect(await getRefusal(sendSms())).toEqual({reason: 'partner_unreachable'});
});
