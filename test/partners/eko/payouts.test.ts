import {addPayoutAccount, requestSamplePayout} from '@dev/seed/wallet.seed';

import {
  enrolAgent,
  OPENING_PAISE,
  postCallback,
  readBalance,
  setUpEkoShop,
} from './eko-shop';
import {TX_STATUS} from './server/state';

const shop = setUpEkoShop();
const requestPayout = () => requestSamplePayout(shop.agent, 200_000);
let ekoAgent;

beforeEach(async () => {
  ekoAgent = await enrolAgent(shop);
  await addPayoutAccount(shop.server.db, shop.agent, {
    account_no: '000022225678',
    ifsc: 'SBIN0001234',
  });
});

test("a payout is paid with Eko's UTR", async () => {
  const payout = await requestPayout();
  expect(payout).toMatchObject({
    status: 'paid',
    utr: shop.eko.state.transactions[0].bank_ref_num,
  });
});

test('a second payout reuses the settlement account', async () => {
  await requestPayout();
  await requestPayout();
  expect(ekoAgent.accounts).toHaveLength(1);
});

test('a request with paise waits for an admin', async () => {
  expect(await requestSamplePayout(shop.agent, 200_050)).toMatchObject({
    status: 'pending',
    queue_reason: 'not_whole_rupees',
  });
});

test('a sweep leaves the paise of its surplus in the wallet', async () => {
  const {server, agent} = shop;
  const rule = {hour: 20, keep_paise: 500_050};
  await agent.call('setSweep', {pin: agent.pin, rule});
  server.clock.set('2027-03-10T20:00:00+05:30');
  await server.runJob('runSweeps');
  expect(await readBalance(shop)).toBe(500_100);
});

test('a callback refunds a payout that the bank has returned', async () => {
  await requestPayout();
  shop.eko.state.transactions[0].tx_status = TX_STATUS.refunded;
  await postCallback(shop);
  expect(await readBalance(shop)).toBe(OPENING_PAISE);
});

test("a payout above Eko's balance raises the admin's alert", async () => {
  shop.eko.state.balance = 0;
  await requestPayout();
  expect(await shop.server.readDocument('partnerAlerts/eko')).toBeDefined();
});

test('a balance with an exponent is read in paise', async () => {
  shop.eko.state.balance = 12_345_678.91;
  expect(await shop.server.partners.payouts.fetchBalance({})).toBe(
    1_234_567_891,
  );
});
