import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {expect, test} from '@test/support/browser-test';

import {fillWithdrawal, submitWithdrawal} from './flows/withdrawal';

let agent;

test.beforeEach(async ({app, server}) => {
  agent = await server.createUser();
  await app.signIn(agent);
});

/** A withdrawal that succeeded after its receipt had said to wait. */
async function createOwedWithdrawal(amountPaise) {
  const {transaction} = await agent.call(
    'aepsTxn',
    buildWithdrawalInput(amountPaise),
  );
  await agent.call('reportCash', {
    transaction_id: transaction.id,
    status: 'pending',
  });
}

test.describe('a withdrawal that succeeds while its receipt is open @cash', () => {
  test.beforeEach(async ({app, server}) => {
    await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
    await submitWithdrawal(app);
    await expect(app.getByRole('heading', 'Wait')).toBeVisible();
  });

  test('is recorded by the main button, and can be undone', async ({
    app,
    server,
  }) => {
    await app.auditScreen('aeps-pending');
    await server.settleLatest(agent, 'success');
    await app.tap('I gave ₹1,000');
    await app.expectText(/^Given at \d+:\d\d/);
    await app.auditScreen('receipt-given');
    await app.tap('Undo');
    await expect(app.getByRole('heading', 'Give ₹1,000')).toBeVisible();
    await app.auditScreen('receipt-late-success');
  });

  test('is asked about if its answer did not arrive', async ({app, server}) => {
    await server.settleLatest(agent, 'success');
    await app.dropNextRequest('acknowledgeTransaction');
    await app.tap('I gave ₹1,000');
    await app.expectText('Could not reach Khidki');
    await expect(
      app.getByRole('heading', 'Did you give ₹1,000?'),
    ).toBeVisible();
    await app.tap('Back');
    await app.expectText('Did you give ₹1,000?');
  });

  test('stays on the Dashboard if the customer has left', async ({
    app,
    server,
  }) => {
    await server.settleLatest(agent, 'success');
    await app.tap('Customer has left');
    await app.expectText('You owe this customer ₹1,000');
    await app.auditScreen('dashboard-unfinished');
  });
});

test('a double tap settles one of two debts, and moves nothing @cash', async ({
  app,
  server,
}) => {
  await createOwedWithdrawal(100_000);
  await createOwedWithdrawal(200_000);
  await app.tap(/^Unfinished \(2\).*owe this customer ₹2,000.*₹3,000/);
  await app.auditScreen('unfinished');
  const {x, y} = await app.getButton('I gave ₹2,000').boundingBox();
  const otherButtonBox = await app.getButton('I gave ₹1,000').boundingBox();

  await app.page.mouse.click(x + 20, y + 20);
  await app.page.waitForTimeout(500);
  await app.page.mouse.click(x + 20, y + 20);

  await expect(app.getButton('Undo')).toBeEnabled();
  expect(await app.getButton('I gave ₹1,000').boundingBox()).toEqual(
    otherButtonBox,
  );
  expect(await server.listTransactions(agent)).toMatchObject([
    {cash_paise: -200_000},
    {cash_paise: 0},
  ]);
});

test("another phone's lost reply is asked about here @cash", async ({app}) => {
  await agent.call('aepsTxn', buildWithdrawalInput(220_000));
  await app.tap(/Did you give ₹2,200\?/);
  await app.auditScreen('unfinished-question');
  await app.tap('No');
  await expect(app.getButton('I gave ₹2,200')).toBeVisible();
});

test('a report that was queued offline reaches an open Day close @cash', async ({
  app,
}) => {
  await app.dropNextRequest('reportCash');
  await submitWithdrawal(app);
  await app.expectText('Give ₹1,000');
  await app.setOffline(true);
  await app.tap('Done');
  await app.tap('Day close');
  await app.page.unrouteAll();
  await app.setOffline(false);
  await expect(app.getByTestId('receipt')).toContainText(
    'Change in drawer-₹1,000',
  );
});

test.describe('an enquiry @cash', () => {
  test.beforeEach(async ({app}) => {
    await fillWithdrawal(app);
    await app.tap('Balance', 'tab');
  });

  test('shows the balance without scrolling on a small phone', async ({
    app,
  }) => {
    await app.page.setViewportSize({width: 320, height: 568});
    await app.tap(/Scan finger/);
    await expect(app.getByRole('heading', /^₹/)).toBeInViewport({ratio: 1});
    await app.auditScreen('receipt-balance');
  });

  test('whose reply is lost asks for another scan', async ({app}) => {
    await app.dropNextReply('aepsTxn');
    await app.tap(/Scan finger/);
    await expect(app.getByTestId('outcome')).toContainText(
      'The balance did not arrive',
    );
    await app.auditScreen('receipt-balance-missing');
    await app.tap('Scan again');
    await expect(app.getField('Aadhaar number')).toBeVisible();
  });
});
