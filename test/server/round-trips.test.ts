import {DAY_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {
  saveSampleBill,
  saveSampleSubscriber,
} from '@dev/seed/saved-accounts.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {createTransferShop} from '@test/e2e/flows/transfer';
import {countRoundTrips} from '@test/support/count-round-trips';
import {createServerHelpers} from '@test/support/server-helpers';
import {setUpTestServer} from '@test/support/test-server';

import {addInstantPartners} from '../../bench/server/instant-partners';

// A PIN hash takes one round, so a read that does not overlap it raises the count.
jest.mock('node:crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  const {joinRound} = jest.requireActual('@test/support/count-round-trips');
  return {
    ...crypto,
    scrypt(password, salt, keyLength, options, callback) {
      const key = crypto.scryptSync(password, salt, keyLength, options);
      void joinRound(Promise.resolve()).then(() => callback(null, key));
    },
  };
});

const server = setUpTestServer();
let agent, beneficiary;

beforeEach(async () => {
  await server.seedSlabs();
  ({agent, beneficiary} = await createTransferShop(server, 1_000_000));
});

function countCallRoundTrips(name, input, expectedStatus = 'success') {
  const {callAs} = createServerHelpers(addInstantPartners(server.dependencies));
  return countRoundTrips(async () => {
    const {transaction} = await callAs(agent.claims, name, input);
    expect(transaction.status).toBe(expectedStatus);
  });
}

/** One for the caller, and a read and a write for each of the PIN, reserve and settle commits. */
const PAYMENT_ROUND_COUNT = 7;

test.each([
  ['sendTransfer', () => buildTransferInput(agent, beneficiary.id)],
  ['payBill', () => prepareBillPayment(agent)],
  ['recharge', () => buildRechargeInput(agent.pin)],
  ['submitPan', () => buildPanInput(agent.pin)],
  [
    'aepsTxn',
    () => ({...buildWithdrawalInput(), service: 'aeps_cd', pin: agent.pin}),
  ],
])('a payment by %s takes 7 round trips', async (name, buildInput) => {
  expect(await countCallRoundTrips(name, await buildInput())).toBe(
    PAYMENT_ROUND_COUNT,
  );
});

test('an Aadhaar withdrawal takes 6 round trips', async () => {
  expect(await countCallRoundTrips('aepsTxn', buildWithdrawalInput())).toBe(6);
});

test("a card's authorisation takes 6 round trips", async () => {
  const input = buildCardWithdrawalInput();
  expect(await countCallRoundTrips('matmTxn', input, 'pending')).toBe(6);
});

test("a card's confirmation takes 5 round trips", async () => {
  const input = buildCardWithdrawalInput();
  await agent.call('matmTxn', input);
  expect(
    await countCallRoundTrips('finishMatmTxn', {
      client_ref: input.client_ref,
      card_answer: 'approved',
    }),
  ).toBe(5);
});

test('a saved bill takes 3 more round trips, for its last payment and its account', async () => {
  const {id} = await saveSampleBill(agent);
  server.clock.advance(31 * DAY_MS);
  const {payable} = await agent.call('fetchSavedBill', {account_id: id});
  expect(
    await countCallRoundTrips('paySavedBill', {
      ...buildConfirmation(agent),
      account_id: id,
      bill_id: payable.bill.id,
      amount_paise: payable.bill.due_paise,
    }),
  ).toBe(PAYMENT_ROUND_COUNT + 3);
});

test('a saved recharge takes 2 more round trips, to update its account', async () => {
  const {id} = await saveSampleSubscriber(agent, 'recharge');
  expect(
    await countCallRoundTrips('rechargeSavedAccount', {
      ...buildConfirmation(agent),
      service: 'recharge',
      account_id: id,
      amount_paise: 19_900,
    }),
  ).toBe(PAYMENT_ROUND_COUNT + 2);
});
