import {describeReceipt, HOUR_MS} from '@contract';
import {SAMPLE_DUE_PAISE} from '@dev/partners/bills';
import {billSmsCollection} from '@dev/partners/sms';
import {setPartnerSwitch} from '@dev/partners/switches';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {fetchAll} from '@server/db/collection';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const OPENING_PAISE = 100_000;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: OPENING_PAISE});
});

async function payBill(outcome = 'success', account, changes) {
  const input = await prepareBillPayment(agent, account);
  await server.setPartnerSwitch(agent, 'next_bill_outcome', outcome);
  return (await agent.call('payBill', {...input, ...changes})).transaction;
}

describe("a biller with a fee, a drop-down and the payer's name", () => {
  const ACCOUNT = {
    biller_id: 'electricity-1',
    values: ['north-1', '000123456789'],
    customer_mobile: '8123456789',
    payer_name: 'Sample Payer',
  };
  const FEE = {charge_paise: 590};

  beforeEach(() =>
    setPartnerSwitch(server.db, 'biller_terms', 'fee_list_and_payer'),
  );

  test('the wallet pays the bill and the fee', async () => {
    await payBill('success', ACCOUNT, FEE);
    expect(await server.readBalance(agent)).toBe(
      OPENING_PAISE - SAMPLE_DUE_PAISE - 590,
    );
  });

  test('a failure refunds the fee too', async () => {
    await payBill('provider_down', ACCOUNT, FEE);
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test('a fee that the agent was not shown is refused', async () => {
    expect(await getRefusal(payBill('success', ACCOUNT))).toEqual({
      ...FEE,
      reason: 'bill_fee_changed',
    });
  });

  test('the typed field, not the drop-down, identifies the customer', async () => {
    expect((await payBill('success', ACCOUNT, FEE)).customer_ref).toBe('6789');
  });

  test.each([
    ['values.0', {values: ['Sample North', '000123456789']}],
    ['payer_name', {payer_name: undefined}],
  ])('a fetch is refused at an invalid %s', async (field, changes) => {
    expect(
      await getRefusal(agent.call('fetchBill', {...ACCOUNT, ...changes})),
    ).toMatchObject({reason: 'invalid_input', field});
  });
});

describe('the confirmation SMS', () => {
  const runJob = () => server.runJob('sendBillConfirmations');
  const listMessages = () => fetchAll(billSmsCollection(server.db));

  test("has the bill system's reference", async () => {
    const {payload} = await payBill();
    await runJob();
    expect(await listMessages()).toMatchObject([
      {mobile: '8123456789', isPaid: true, reference: payload.bill_reference},
    ]);
  });

  test('is sent once by overlapping and later runs', async () => {
    await payBill();
    await Promise.all([runJob(), runJob()]);
    server.clock.advance(HOUR_MS);
    await runJob();
    expect(await listMessages()).toHaveLength(1);
  });

  test('waits for the result of a pending payment', async () => {
    const payment = await payBill('pending');
    await runJob();
    await server.setPartnerStatus(payment, 'failed');
    await agent.call('checkTransaction', {transaction_id: payment.id});
    await runJob();
    expect(await listMessages()).toMatchObject([{isPaid: false}]);
  });
});

describe('a complaint', () => {
  let transaction_id;
  let first;
  const raiseComplaint = () =>
    agent.call('raiseBillComplaint', {
      transaction_id,
      type: 'paid_twice',
      description: 'Sample complaint',
    });

  async function trackComplaint(partnerStatus) {
    await server.setPartnerSwitch(agent, 'bill_complaint', partnerStatus);
    return (await agent.call('getBillComplaint', {transaction_id})).complaint;
  }

  beforeEach(async () => {
    transaction_id = (await payBill()).id;
    first = await raiseComplaint();
  });

  test('is not raised twice while it is open', async () => {
    expect(await raiseComplaint()).toEqual(first);
  });

  test("takes the partner's status and remarks", async () => {
    expect(await trackComplaint('resolved')).toMatchObject({
      status: 'resolved',
      remarks: 'Sample remarks',
    });
  });

  test('keeps its id while the partner is unreachable', async () => {
    expect(await trackComplaint('unreachable')).toMatchObject({
      ...first,
      is_stale: true,
    });
  });

  test('can be followed by another after a rejection', async () => {
    await trackComplaint('rejected');
    expect((await raiseComplaint()).complaint_id).not.toBe(first.complaint_id);
  });
});

describe("with the operator's marks", () => {
  beforeEach(() => setPartnerSwitch(server.db, 'bill_marks', 'sample'));

  test.each([
    ['success', 'Sample assured'],
    ['pending', 'Sample bill system'],
  ])('a receipt with status %s has the mark "%s"', async (outcome, label) => {
    const {marks} = await agent.call('getBillSystem', {});
    const source = {transaction: await payBill(outcome), billMarks: marks};
    expect(describeReceipt(source, 'en').mark.label).toBe(label);
  });

  test('the PDF receipt has an image', async () => {
    const file = await agent.call('getReceiptPdf', {
      transaction_id: (await payBill()).id,
      language: 'en',
    });
    expect(atob(file.base64)).toContain('/Subtype /Image');
  });
});
