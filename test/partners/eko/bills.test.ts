import {randomUUID} from 'node:crypto';

import {prepareBillPayment} from '@dev/seed/bills.seed';
import {getRefusal} from '@test/support/test-server';

import {
  CUSTOMER_MOBILE,
  OPENING_PAISE,
  postCallback,
  readBalance,
  readTransaction,
  setUpEkoShop,
} from './eko-shop';
import {TX_STATUS} from './server/state';

const shop = setUpEkoShop();
let input;

beforeEach(async () => {
  const {billers} = await shop.agent.call('searchBillers', {
    category: 'electricity',
    query: '',
  });
  input = await prepareBillPayment(shop.agent, {
    biller_id: billers[0].id,
    values: ['S2', '0123456789'],
    customer_mobile: CUSTOMER_MOBILE,
    payer_name: 'Sample Payer',
  });
});

async function payBill(changes = {}) {
  return (await shop.agent.call('payBill', {...input, ...changes})).transaction;
}

test('a fetched bill is paid to the paisa', async () => {
  expect((await payBill()).status).toBe('success');
  expect(await readBalance(shop)).toBe(OPENING_PAISE - 84_255);
});

test("after a lost response, the status query uses the fetch's reference", async () => {
  shop.eko.setNextFault('POST', 'connection_reset');
  const {id, status} = await payBill();
  const {transaction} = await shop.agent.call('checkTransaction', {
    transaction_id: id,
  });
  expect([status, transaction.status]).toEqual(['pending', 'success']);
});

test("a callback that names the fetch's reference settles the payment", async () => {
  shop.eko.state.nextTxStatus = TX_STATUS.awaited;
  const payment = await payBill();
  shop.eko.state.transactions[0].tx_status = TX_STATUS.success;
  await postCallback(shop);
  expect((await readTransaction(shop, payment)).status).toBe('success');
});

test('a retry after a failure needs a new fetch, so no two payments share a reference', async () => {
  shop.eko.state.nextTxStatus = TX_STATUS.failed;
  await payBill();
  expect(await getRefusal(payBill({client_ref: randomUUID()}))).toEqual({
    reason: 'bill_fetch_used',
  });
});

test('Khidki leaves the confirmation SMS to Eko', async () => {
  const {id} = await payBill();
  expect(
    await shop.server.readDocument(`billConfirmations/${id}`),
  ).toBeUndefined();
});
