import {expect, test} from '@test/support/browser-test';

import {
  confirmTransfer,
  createTransferShop,
  openRemitter,
  startTransfer,
  submitTransfer,
} from './flows/transfer';

let shop, agent;

test.beforeEach(async ({app, server}) => {
  shop = await createTransferShop(server, 500_000);
  agent = shop.agent;
  await app.signIn(agent);
});

const expectSuccessReceipt = app =>
  expect(app.getByTestId('outcome')).toContainText('Collect ₹1,010');

/** Submits a transfer and returns its Playwright route, with the request not yet forwarded. */
async function submitHeldTransfer(app) {
  let heldRoute;
  await app.interceptNextCall('sendTransfer', route => {
    heldRoute = route;
  });
  await submitTransfer(app, shop);
  await expect.poll(() => heldRoute !== undefined).toBe(true);
  return heldRoute;
}

test('the right PIN after a wrong one sends the transfer', async ({app}) => {
  await startTransfer(app, shop.mobile);
  await confirmTransfer(app, '0000');
  await app.expectText('Wrong PIN');
  await confirmTransfer(app, agent.pin);
  await expectSuccessReceipt(app);
});

test('a slow call shows a pending state, then the receipt without waiting for the reply', async ({
  app,
}) => {
  const route = await submitHeldTransfer(app);
  await app.expectText('taking longer than usual');
  await app.auditScreen('checkout-slow');
  await route.fetch();
  await expectSuccessReceipt(app);
});

test('a slow call that the agent leaves is reported on the Dashboard', async ({
  app,
}) => {
  const route = await submitHeldTransfer(app);
  await app.tap('Tell me on the home screen');
  await app.expectText('Checking ₹1,010');
  await route.continue();
  await app.expectText('Do you hold ₹1,010?');
});

test('Check now settles a pending transfer', async ({app, server}) => {
  await server.setPartnerSwitch(
    agent,
    'next_transfer_outcome',
    'timeout_after',
  );
  await submitTransfer(app, shop);
  await app.tap('Check now');
  await app.expectText('₹1,010 went through');
  await app.auditScreen('receipt-went-through');
});

test('a lost reply ends on the receipt of the one transfer', async ({
  app,
  server,
}) => {
  await app.dropNextReply('sendTransfer');
  await submitTransfer(app, shop);
  await expectSuccessReceipt(app);
  expect(await server.listPartnerRecords(agent)).toHaveLength(1);
});

test('a lost request is sent again with the same client_ref', async ({
  app,
  server,
}) => {
  const route = await submitHeldTransfer(app);
  const {client_ref} = route.request().postDataJSON().data;
  await route.abort();
  await app.tap('Send again');
  await confirmTransfer(app, agent.pin);
  await expectSuccessReceipt(app);
  expect(await server.listTransactions(agent)).toMatchObject([{client_ref}]);
});

test('a slow request that arrives as the signal drops is not reported as unreceived', async ({
  app,
}) => {
  const route = await submitHeldTransfer(app);
  await app.expectText('taking longer than usual');
  await app.setOffline(true);
  await app.expectText('No internet');
  await route.fetch();
  await route.abort();
  await app.expectText('Checking what happened');
  await app.setOffline(false);
  await expectSuccessReceipt(app);
});

test('after the app is killed, a request that arrived is reported as sent', async ({
  app,
  server,
}) => {
  const route = await submitHeldTransfer(app);
  const input = route.request().postDataJSON().data;
  await app.page.goto('about:blank');
  await agent.call('sendTransfer', input);
  await app.page.goto('/');
  await app.enterPin(agent.pin);
  await app.expectText('Do you hold ₹1,010?');
  expect(await server.listPartnerRecords(agent)).toHaveLength(1);
});

test('after the app is killed, a request that did not arrive is cancelled for good', async ({
  app,
}) => {
  const route = await submitHeldTransfer(app);
  const input = route.request().postDataJSON().data;
  await app.restartAndUnlock(agent);
  await app.expectText('₹1,010 was not sent');
  await expect(agent.call('sendTransfer', input)).rejects.toThrow(
    'reference_cancelled',
  );
});

test('the same recipient and amount is sent again only after a warning', async ({
  app,
  server,
}) => {
  await submitTransfer(app, shop);
  await app.tap('Done');
  await startTransfer(app, shop.mobile);
  await app.expectText('Same as a moment ago');
  await app.auditScreen('checkout-duplicate');
  await app.tap('Yes, make another');
  await confirmTransfer(app, agent.pin);
  await expectSuccessReceipt(app);
  expect(await server.listPartnerRecords(agent)).toHaveLength(2);
});

test('a transfer confirmed while offline is not sent on reconnecting', async ({
  app,
  server,
}) => {
  await startTransfer(app, shop.mobile);
  await app.setOffline(true);
  await app.expectText('This service is off');
  await confirmTransfer(app, agent.pin);
  await app.expectText('Nothing was sent');
  await app.auditScreen('checkout-offline');
  await app.setOffline(false);
  await app.expectNoText('This service is off');

  // A later call completes a round trip, so a queued send would have left by then.
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Back');
  await openRemitter(app, '8000000001');
  await app.expectText('New sender');
  expect(await server.listTransactions(agent)).toEqual([]);
});
