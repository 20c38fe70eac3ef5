import {PAGE_SIZE} from '@config/app.config';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {expect, test} from '@test/support/browser-test';

import {createTransferShop} from './flows/transfer';

const SEARCH_LABEL = 'Reference or last 4 digits';
let agent, transfer;

const getRows = app =>
  app.page.getByRole('button', {name: /XXXX \d{4}/}).filter({visible: true});

test.beforeEach(async ({app, server}) => {
  const shop = await createTransferShop(server);
  agent = shop.agent;
  const sendTransfer = amountPaise =>
    agent.call(
      'sendTransfer',
      buildTransferInput(agent, shop.beneficiary.id, amountPaise),
    );
  transfer = (await sendTransfer(70_000)).transaction;
  await server.setPartnerSwitch(agent, 'next_transfer_outcome', 'pending');
  await sendTransfer(30_000);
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
  await getRows(app).first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.getButton(/₹700/)).toBeVisible({timeout: 500});
  }).toPass();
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
  await app.page.route(/google\.firestore/, route => route.abort());
  await app.restartAndUnlock(agent);
  await app.setOffline(true);
  await app.tap('History');
  await app.expectText('Saved on');
  await app.tap(/₹700/);
  await expect(app.getByTestId('receipt')).toContainText(transfer.reference);
});
