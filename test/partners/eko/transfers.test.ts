import {DAY_MS} from '@contract';
import {SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {
  buildEkycInput,
  SAMPLE_PERSONAL_DETAILS,
} from '@test/support/ekyc-inputs';

import {
  addBeneficiary,
  CUSTOMER_MOBILE,
  OPENING_PAISE,
  postCallback,
  prepareTransfer,
  readBalance,
  readTransaction,
  registerSender,
  fetchPartnerOtp,
  setUpEkoShop,
} from './eko-shop';
import {TX_STATUS} from './server/state';

const DEBITED_BALANCE_PAISE = OPENING_PAISE - 101_000;

const shop = setUpEkoShop();

async function sendTransfer(txStatus = TX_STATUS.success, changes = {}) {
  const input = await prepareTransfer(shop);
  shop.eko.state.nextTxStatus = txStatus;
  return (await shop.agent.call('sendTransfer', {...input, ...changes}))
    .transaction;
}

test("a new sender's transfer succeeds with Eko's references", async () => {
  const transfer = await sendTransfer();
  const [{tid, bank_ref_num}] = shop.eko.state.transactions;
  expect(transfer).toMatchObject({
    status: 'success',
    provider_ref: tid,
    payload: {bank_reference: bank_ref_num},
  });
});

test("the sender's allowance counts what they sent outside Khidki", async () => {
  await registerSender(shop);
  shop.eko.state.sendersByMobile.get(CUSTOMER_MOBILE).remainingRupees = 700;
  const {remitter} = await shop.agent.call('lookUpRemitter', {
    mobile: CUSTOMER_MOBILE,
  });
  expect(remitter.remaining_paise).toBe(70_000);
});

test('a beneficiary whom Eko already has keeps their id', async () => {
  const remitterId = await registerSender(shop);
  await addBeneficiary(shop, remitterId);
  const {id} = await addBeneficiary(shop, remitterId);
  expect(await shop.server.readDocument(`beneficiaries/${id}`)).toMatchObject({
    partner_ref: '1',
  });
});

test.each(['R. K. Sharma', 'रमेश कुमार'])(
  'Eko accepts a sender named %s',
  async name => {
    const {status} =
      await shop.server.partners.banking.transfers.remitters.startEkyc({
        agent: {partnerCodes: {}},
        remitter: {mobile: CUSTOMER_MOBILE, name},
        details: SAMPLE_PERSONAL_DETAILS,
        aadhaar: SAMPLE_AADHAAR,
        pidXml: buildEkycInput().pid_xml,
      });
    expect(status).toBe('otp_sent');
  },
);

test('a wrong transfer OTP fails the transfer', async () => {
  const {failure} = await sendTransfer(TX_STATUS.success, {otp: '00000000'});
  expect(failure.reason).toBe('otp_rejected');
});

test("Eko's low balance raises an alert, and is not the transfer's reason", async () => {
  shop.eko.state.balance = 0;
  const {failure} = await sendTransfer();
  expect(failure).toEqual({reason: 'provider_down', code: null});
  expect(await shop.server.readDocument('partnerAlerts/eko')).toBeDefined();
});

test("a held refund reaches the wallet only after the sender's OTP", async () => {
  const input = {
    transaction_id: (await sendTransfer(TX_STATUS.refundPending)).id,
  };
  const otp = await fetchPartnerOtp(shop, 'sendRefundOtp', input);
  expect(await readBalance(shop)).toBe(DEBITED_BALANCE_PAISE);

  await shop.agent.call('confirmRefund', {...input, ...otp});
  expect(await readBalance(shop)).toBe(OPENING_PAISE);
});

test.each([
  ['success', 'refunded', {status: 'reversed'}],
  ['success', 'refundPending', {status: 'pending', awaits_refund_otp: true}],
  ['failed', 'success', {status: 'failed', in_review: true}],
])(
  "the next day's recheck finds a change from %s to %s",
  async (first, later, expected) => {
    const transfer = await sendTransfer(TX_STATUS[first]);
    shop.eko.state.transactions[0].tx_status = TX_STATUS[later];
    shop.server.clock.advance(DAY_MS);
    await shop.server.runJob('requeryTransactions');
    expect(await readTransaction(shop, transfer)).toMatchObject(expected);
  },
);

describe('a pending transfer that Eko has paid', () => {
  let transfer;
  beforeEach(async () => {
    transfer = await sendTransfer(TX_STATUS.awaited);
    shop.eko.state.transactions[0].tx_status = TX_STATUS.success;
  });

  test('is settled by the callback', async () => {
    expect(await postCallback(shop)).toBe(200);
    expect((await readTransaction(shop, transfer)).status).toBe('success');
  });

  test('stays pending after a callback with a wrong token', async () => {
    expect(await postCallback(shop, 'wrong')).toBe(401);
    expect((await readTransaction(shop, transfer)).status).toBe('pending');
  });
});
