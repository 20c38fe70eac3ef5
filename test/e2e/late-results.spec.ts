import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {expect, test} from '@test/support/browser-test';

import {fillWithdrawal, submitWithdrawal} from './flows/withdrawal';

const LISTENER_URL = /Firestore\/Listen/;
const QUESTION_TEXT = 'Did you give ₹1,000?';
let agent;

test.beforeEach(async ({app, server}) => {
  agent = await server.createUser();
  await app.signIn(agent);
});

/** Blocks Firestore's listeners. Callables still work, and the phone still reports a connection. */
const blockListeners = app =>
  app.page.route(LISTENER_URL, route => route.abort());

/** Completes a withdrawal whose receipt opens while the app is in the background. */
async function withdrawInBackground(app) {
  await fillWithdrawal(app);
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
  });
  await app.tap(/Scan finger/);
  await app.expectText('Give ₹1,000');
}

async function submitPendingWithdrawal(app, server) {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
  await submitWithdrawal(app);
  await expect(app.getByRole('heading', 'Wait')).toBeVisible();
}

test('a result that arrives in the background is reported after a kill', async ({
  app,
}) => {
  await withdrawInBackground(app);
  await app.restartAndUnlock(agent);
  await app.expectText(QUESTION_TEXT);
});

test('a receipt that the agent has seen leaves no saved reference', async ({
  app,
}) => {
  await submitWithdrawal(app);
  await app.expectText('Give ₹1,000');
  await expect.poll(app.dumpStorage).not.toContain('clientRef');
});

test('a receipt that the agent closes at once raises no follow-up', async ({
  app,
  server,
}) => {
  await withdrawInBackground(app);
  await app.tap('Done');
  await expect.poll(app.dumpStorage).not.toContain('clientRef');
  await expect
    .poll(() => server.listTransactions(agent))
    .toMatchObject([{needs_follow_up: false, cash_paise: -100_000}]);
});

test('an unseen result waits for its own user across a sign-out', async ({
  app,
  server,
}) => {
  await withdrawInBackground(app);
  await app.signIn(await server.createUser({name: 'Sample Colleague'}));
  await app.expectNoText('₹1,000');
  await app.signIn(agent);
  await app.expectText(QUESTION_TEXT);
});

test('an unseen result stays on the Dashboard while listeners are down', async ({
  app,
}) => {
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);
  await blockListeners(app);
  // The restart also ends the listeners' open request.
  await app.restartAndUnlock(agent);
  await withdrawInBackground(app);
  const resolution = app.waitForCallResponse('resolveReference');
  await app.restartAndUnlock(agent);
  await resolution;
  await app.expectText('Checking ₹1,000');
});

test('a lost reply that is found after a minute waits for an answer @cash', async ({
  app,
}) => {
  await fillWithdrawal(app);
  await app.interceptNextCall('aepsTxn', async route => {
    await app.page.evaluate(() => {
      const {now} = Date;
      Date.now = () => now() + 61_000;
    });
    await route.fetch();
    await route.abort();
  });
  await app.tap(/Scan finger/);
  await app.tap('Customer has left');
  await app.expectText('You owe this customer ₹1,000');
});

test('Check now shows its answer while listeners are down', async ({
  app,
  server,
}) => {
  await blockListeners(app);
  await submitPendingWithdrawal(app, server);
  const [transaction] = await server.listTransactions(agent);
  await server.setPartnerStatus(transaction, 'success');
  await app.tap('Check now');
  await app.expectText('Give ₹1,000');
});

test('repeating a pending withdrawal asks first, after five other transactions too @cash', async ({
  app,
  server,
}) => {
  await submitPendingWithdrawal(app, server);
  await app.tap('Done');
  for (let index = 0; index < 5; index++)
    await agent.call('aepsTxn', buildWithdrawalInput(20_000));
  await app.signIn(agent);
  await app.expectText('Unfinished (6)');
  await submitWithdrawal(app);
  await app.expectText('An earlier one is pending');
  await app.auditScreen('checkout-open-duplicate');
});
