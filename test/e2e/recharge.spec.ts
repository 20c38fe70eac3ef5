import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {expect, test} from '@test/support/browser-test';

import {payWithPin} from './flows/pin-payment';

let agent;

test.beforeEach(async ({app, server}) => {
  agent = await server.createUser({balancePaise: 200_000});
  await app.signIn(agent);
});

async function startRecharge(app, number = '8123456789') {
  await app.tap('Recharge');
  await app.fill('Mobile number', number);
}

/** Delays the next detection until the returned function is called. */
async function delayNextDetection(app) {
  let route;
  await app.interceptNextCall('detectOperator', intercepted => {
    route = intercepted;
  });
  return async () => {
    await route.continue();
    await (await route.request().response()).finished();
  };
}

test.describe('recharge', {tag: '@bills'}, () => {
  test('a prepaid plan is paid to the detected operator', async ({app}) => {
    await startRecharge(app, '+91 81234 56789');
    await app.tap('Data', 'radio');
    await app.auditScreen('recharge-plans');
    await app.tap(/^₹69/);
    await app.auditScreen('recharge-pin');
    await payWithPin(app, agent, '₹69');
    await app.expectText('Collect ₹69');
    await expect(app.getByTestId('receipt')).toContainText(
      /6789.*Jio.*Maharashtra.*Operator reference/,
    );
  });

  test('a search finds a plan of another category', async ({app}) => {
    await startRecharge(app);
    await app.tap('Search plans');
    await app.fill('Search plans', '30gb');
    await app.auditScreen('recharge-plan-search');
    await app.tap(/^₹219/);
    await payWithPin(app, agent, '₹219');
    await app.expectText('Collect ₹219');
  });

  test('a typed amount works when detection and plans fail', async ({
    app,
    server,
  }) => {
    await server.setPartnerSwitch(agent, 'operator_detection', 'unreachable');
    await server.setPartnerSwitch(agent, 'recharge_plans', 'unreachable');
    await startRecharge(app);
    await app.expectText('Could not find the operator');
    await app.select('Operator', 'BSNL');
    await app.select('Circle', 'Bihar and Jharkhand');
    await app.expectText('Plans did not load');
    await app.fill('Amount', '155');
    await app.auditScreen('recharge-typed');
    await app.tap('Recharge ₹155');
    await payWithPin(app, agent, '₹155');
    await expect(app.getByTestId('receipt')).toContainText(/BSNL.*Bihar/);
  });

  test(
    "a late detection keeps the agent's own choice, until the number changes",
    {tag: '@cash'},
    async ({app}) => {
      const releaseDetection = await delayNextDetection(app);
      await startRecharge(app);
      await app.select('Operator', 'Vi');
      await releaseDetection();
      await app.expectText('seems to be on Jio');
      await expect(app.getButton('Operator: Vi')).toBeVisible();
      await app.select('Circle', 'Bihar and Jharkhand');
      await app.fill('Mobile number', '9123456789');
      await expect(app.getButton('Operator: Airtel')).toBeVisible();
      await expect(app.getButton(/^Circle: Maharashtra/)).toBeVisible();
    },
  );

  test('a late detection does not apply to another number', async ({app}) => {
    const releaseDetection = await delayNextDetection(app);
    await startRecharge(app);
    await app.expectText('Finding the operator');
    await app.fill('Mobile number', '9123456789');
    await expect(app.getButton('Operator: Airtel')).toBeVisible();
    await releaseDetection();
    await app.tap(/^₹199/);
    await app.expectText('Airtel, Maharashtra');
  });

  test('a postpaid number is paid as a fetched bill', async ({app}) => {
    // The agent's number is random, so no other test has paid its bill.
    await startRecharge(app, agent.mobile);
    await app.tap('Postpaid', 'tab');
    await app.tap('Find the bill');
    await app.tap('Sample Vi Postpaid');
    await app.tap('Fetch bill');
    await app.expectText('Sample Customer');
    await app.auditScreen('postpaid-bill');
    await app.tap('Pay bill');
    await payWithPin(app, agent, '₹842.50');
    await app.expectText('Collect ₹842.50');
  });

  test('a DTH id is checked again when the operator changes', async ({app}) => {
    await app.tap('DTH');
    await app.select('Operator', 'Tata Play');
    await app.fill('Subscriber ID', '1234567890');
    await app.select('Operator', 'Airtel Digital TV');
    await app.expectText('not in the form that the provider uses');
    await app.auditScreen('dth-invalid');
  });

  test('a DTH recharge keeps the leading zero', async ({app}) => {
    await app.tap('DTH');
    await app.select('Operator', 'Dish TV');
    await app.fill('Subscriber ID', '012 3456 7890');
    await app.tap(/^₹249/);
    await app.expectText('01234567890');
    await payWithPin(app, agent, '₹249');
    await app.expectText('Collect ₹249');
  });

  test('a screen first opened offline works after reconnecting', async ({
    app,
  }) => {
    await app.setOffline(true);
    await app.tap('Recharge');
    await app.expectText('This service is off');
    await app.setOffline(false);
    await app.fill('Mobile number', '8123456789');
    await expect(app.getButton('Operator: Jio')).toBeVisible();
  });
});

test(
  'in airplane mode, Recharge is disabled and history is visible',
  {tag: '@check-08'},
  async ({app}) => {
    await agent.call('recharge', buildRechargeInput(agent.pin));
    await app.expectText('₹299');
    await app.setOffline(true);
    await app.tap('Recharge');
    await app.expectText('No internet. This service is off');
    await expect(app.getField('Mobile number')).toBeEditable();
    await expect(app.getButton('Recharge')).toBeDisabled();
    await app.auditScreen('recharge-offline');

    await app.tap('Back');
    await app.tap('History');
    await expect(app.getByRole('heading', 'History')).toBeVisible();
    await expect(app.getButton(/₹299/)).toBeVisible();
  },
);
