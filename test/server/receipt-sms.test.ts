import {randomUUID} from 'node:crypto';

import {formatIst, MINUTE_MS} from '@contract';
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
  await sendSms({client_ref: randomUUID()});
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

test('each request without a client_ref sends a message', async () => {
  await sendSms();
  await sendSms();
  expect(sendReceipt).toHaveBeenCalledTimes(2);
});

describe('a repeated client_ref', () => {
  const request = {client_ref: randomUUID()};

  /** Starts a request, and returns once it is waiting for the partner. */
  async function startStalledRequest() {
    let finishDelivery;
    let reply;
    await new Promise(resolveStart => {
      sendReceipt.mockImplementationOnce(() => {
        resolveStart();
        return new Promise(resolve => (finishDelivery = resolve));
      });
      reply = sendSms(request);
    });
    return async function finishRequest() {
      finishDelivery();
      await reply;
    };
  }

  test('sends once, and does not count against the limit of three', async () => {
    for (let index = 0; index < 4; index++) await sendSms(request);
    expect(sendReceipt).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['client_ref', {client_ref: randomUUID()}],
    ['mobile', {mobile: '8123456700'}],
    ['language', {language: 'hi'}],
  ])('sends again once the %s differs', async (_field, overrides) => {
    await sendSms(request);
    await sendSms({...request, ...overrides});
    expect(sendReceipt).toHaveBeenCalledTimes(2);
  });

  test('sends again after the status changed', async () => {
    const transactionRef = server.db.doc(`transactions/${transaction.id}`);
    await transactionRef.update({in_review: true});
    await sendSms(request);
    await transactionRef.update({in_review: false});
    await sendSms(request);
    expect(sendReceipt.mock.calls.map(([{text}]) => text)).toEqual([
      expect.stringContaining('Pending'),
      expect.stringContaining('Successful'),
    ]);
  });

  test('sends again after a failed delivery', async () => {
    sendReceipt.mockRejectedValueOnce(new Error('Gateway down'));
    await getRefusal(sendSms(request));
    await sendSms(request);
    expect(sendReceipt).toHaveBeenCalledTimes(2);
  });

  test('is refused while the first request waits for the partner', async () => {
    const finishRequest = await startStalledRequest();
    const refusal = await getRefusal(sendSms(request));
    await finishRequest();
    expect(refusal).toEqual({reason: 'partner_unreachable'});
    expect(sendReceipt).toHaveBeenCalledTimes(1);
  });

  test('sends again once an unfinished request is a minute old', async () => {
    const finishRequest = await startStalledRequest();
    server.clock.advance(MINUTE_MS);
    await sendSms(request);
    await finishRequest();
    expect(sendReceipt).toHaveBeenCalledTimes(2);
  });
});
