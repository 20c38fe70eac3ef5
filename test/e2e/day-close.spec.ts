import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {expect, test} from '@test/support/browser-test';

import {getDeviceEvent} from './flows/card-withdrawal';
import {createAgentWithHistory, getLastMonth, pickDay} from './flows/reports';

test("a chosen day's drawer and wallet figures add up", async ({
  app,
  server,
}) => {
  await app.signIn(await createAgentWithHistory(server));
  await app.tap('Day close');
  await pickDay(app, 'Day', `${getLastMonth().month}-15`);
  await expect(app.getByTestId('receipt')).toContainText(
    [
      'Cash taken in₹0',
      'Cash paid out-₹3,510',
      'Change in drawer-₹3,510',
      'Opening wallet₹2,692.98',
      'Withdrawals+₹2,500',
      'Payments and charges-₹299',
      'Commission earned+₹7',
      'Refunds+₹1,010',
      'Top-ups+₹2,000',
      'Closing wallet₹7,910.98',
    ].join(''),
  );
  await app.expectText('Drawer should be down by');
  await app.auditScreen('day-close');
  await app
    .getByTestId('receipt')
    .getByText('For your own records')
    .scrollIntoViewIfNeeded();
  await app.auditScreen('day-close-end');
});

test("today's day close follows a withdrawal from pending to the drawer", async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await app.signIn(agent);
  await app.tap('Day close');
  const receipt = app.getByTestId('receipt');
  await expect(receipt).toContainText('Change in drawer₹0');

  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
  await agent.call('aepsTxn', buildWithdrawalInput(100_000));
  await expect(receipt).toContainText(/\(1\)₹1,000/);

  const {id} = await server.settleLatest(agent, 'success');
  await agent.call('acknowledgeTransaction', {
    transaction_id: id,
    status: 'success',
  });
  await expect(receipt).toContainText('Change in drawer-₹1,000');
  await expect(receipt).not.toContainText('(1)');
});

test("today's day close is shared as an image", async ({app, server}) => {
  await app.signIn(await server.createUser());
  await app.tap('Day close');
  await app.tap('Share');
  const {name} = await app.download('Share picture');
  expect(name).toMatch(/^day-close-\d{4}-\d\d-\d\d\.png$/);
});

test("today's day close is printed", async ({app, server}) => {
  await app.signIn(await server.createUser({balancePaise: 50_000}));
  await app.tap('Day close');
  await app.tap('Print');
  await app.tap(/^Sample Printer/);
  await expect(getDeviceEvent(app)).toContainText(/Closing wallet\D+500/);
});

test('offline, saved figures are marked as not refreshed', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createUser({balancePaise: 50_000}));
  await app.tap('Day close');
  await app.expectText('Opening wallet');
  await app.tap('Back');
  await app.setOffline(true);
  await app.tap('Day close');
  await app.expectText('Could not refresh.');
  await expect(app.getByTestId('receipt')).toContainText('Closing wallet₹500');
  await app.auditScreen('day-close-offline');
});

test('offline, saved figures survive a later transaction', async ({
  app,
  server,
}) => {
  const agent = await server.createUser({balancePaise: 50_000});
  await app.signIn(agent);
  await app.tap('Day close');
  await app.expectText('Opening wallet');
  await app.tap('Back');
  await agent.call('aepsTxn', buildWithdrawalInput(100_000));
  await app.expectText('Did you give ₹1,000?');
  await app.setOffline(true);
  await app.tap('Day close');
  await app.expectText('Could not refresh.');
  await expect(app.getByTestId('receipt')).toContainText('Closing wallet₹500');
});
