import {PAGE_SIZE} from '@config/app.config';
import {SEARCH_PAGE_SIZE} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {expect, test} from '@test/support/browser-test';
import {insertEnquiries} from '@test/support/dated-transactions';

import {pickDay} from './flows/reports';
import {createTransferShop} from './flows/transfer';

const SEARCH_LABEL = 'Mobile, reference or last 4';
let agent, senderMobile, transfer, pendingTransfer;

const getRows = app =>
  app.page.getByRole('button', {name: /XXXX \d{4}/}).filter({visible: true});

async function scrollToRow(app, name) {
  await getRows(app).first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.getButton(name)).toBeVisible({timeout: 500});
  }).toPass();
}

test.beforeEach(async ({app, server}) => {
  const shop = await createTransferShop(server);
  agent = shop.agent;
  senderMobile = shop.mobile;
  const sendTransfer = amountPaise =>
    agent.call(
      'sendTransfer',
      buildTransferInput(agent, shop.beneficiary.id, amountPaise),
    );
  transfer = (await sendTransfer(70_000)).transaction;
  await server.setPartnerSwitch(agent, 'next_transfer_outcome', 'pending');
  pendingTransfer = (await sendTransfer(30_000)).transaction;
  await agent.call('aepsTxn', buildWithdrawalInput());
  await app.signIn(agent);
});

test('history is filtered by service and status', async ({app}) => {
  await app.tap('History');
  await expect(app.getField(SEARCH_LABEL)).toBeVisible();
  await expect(getRows(app)).toHaveCount(3);
  await app.auditScreen('history');
  await app.tap('Money transfer', 'radio');
  await expect(getRows(app)).toHaveCount(2);
  await app.tap('Pending', 'radio');
  await expect(getRows(app)).toHaveText([/₹300/]);
  await app.tap('All services', 'radio');
  await app.tap('Reversed', 'radio');
  await app.expectText('None of this kind');
});

test('scrolling loads the next page', async ({app}) => {
  for (let index = 0; index < PAGE_SIZE; index++)
    await agent.call('aepsTxn', buildWithdrawalInput());
  await app.tap('History');
  await scrollToRow(app, /₹700/);
});

test("@cash a transfer that is found by its sender's mobile shows its late failure", async ({
  app,
  server,
}) => {
  await app.tap('History');
  await expect(app.getField(SEARCH_LABEL)).toBeVisible();
  await app.fill(SEARCH_LABEL, `+91 ${senderMobile}`);
  await expect(getRows(app)).toHaveText([/₹300.*Pending/, /₹700/]);

  await server.setPartnerStatus(pendingTransfer, 'failed');
  await agent.call('checkTransaction', {transaction_id: pendingTransfer.id});

  await expect(getRows(app)).toHaveText([/₹300.*(Failed|Reversed)/, /₹700/]);
});

test('@cash a search pages to its oldest match, and dates narrow it', async ({
  app,
  server,
}) => {
  await insertEnquiries(server, agent, '2025-06-15T10:00', 1);
  await insertEnquiries(
    server,
    agent,
    '2025-07-20T10:00',
    SEARCH_PAGE_SIZE * 2,
  );
  await app.tap('History');
  await app.fill(SEARCH_LABEL, '0042');
  await app.tap('Pick dates', 'radio');
  await app.expectText('Not found on these dates');
  await pickDay(app, 'To', '2025-06-15');
  await expect(getRows(app)).toHaveText([/15 Jun 2025/]);
  await app.auditScreen('history-dates');

  await app.tap('All dates', 'radio');
  await expect(getRows(app).first()).toContainText('20 Jul 2025');
  await scrollToRow(app, /15 Jun 2025/);
});

test("the bank's reference finds the transaction, which opens its receipt", async ({
  app,
}) => {
  await app.tap('History');
  await app.fill(SEARCH_LABEL, '0000');
  await app.expectText('Not found');
  await app.auditScreen('history-not-found');
  await app.fill(SEARCH_LABEL, transfer.payload.bank_reference);
  await expect(getRows(app)).toHaveCount(1);
  await getRows(app).click();
  await expect(app.getByTestId('receipt')).toContainText(transfer.reference);
});

test('offline, history that was never opened shows the saved rows with their age and searches them', async ({
  app,
}) => {
  await expect(getRows(app)).toHaveCount(3);
  await app.setOffline(true);
  await app.tap('History');
  await app.expectText(/Saved on \d+ \w+, \d+:\d+/);
  await expect(getRows(app)).toHaveCount(3);
  await app.auditScreen('history-offline');
  await app.fill(SEARCH_LABEL, '6789');
  await expect(getRows(app)).toHaveCount(2);
});

test('saved history and its receipts are readable after a restart without Firestore', async ({
  app,
}) => {
  await expect.poll(app.dumpStorage).toMatch(/syncedUntil\W+\d/);
  // The profile is saved by a separate, throttled write.
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);
  await app.page.route(/google\.firestore/, route => route.abort());
  await app.restartAndUnlock(agent);
  await app.setOffline(true);
  await app.tap('History');
  await app.expectText('Saved on');
  await app.tap(/₹700/);
  await expect(app.getByTestId('receipt')).toContainText(transfer.reference);
});
