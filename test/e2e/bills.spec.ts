import {generateDigits} from '@dev/partners/network';
import {buildBillAccount, prepareBillPayment} from '@dev/seed/bills.seed';
import {expect, test} from '@test/support/browser-test';

import {payWithPin} from './flows/pin-payment';

async function fillBillAccount(app, category, fields) {
  await app.tap('Bills');
  await app.tap(category);
  await app.tap(/^Sample Maharashtra \D+ 1\b/);
  for (const [label, text] of Object.entries(fields))
    await app.fill(label, text);
  await app.fill("Customer's mobile", '8123456789');
}

async function fetchElectricityBill(app) {
  await fillBillAccount(app, 'Electricity', {
    'Consumer No.': generateDigits(12),
  });
  await app.tap('Fetch bill');
}

async function payGasBill(agent, amount_paise) {
  const account = {...buildBillAccount(), biller_id: 'gas-1'};
  const payment = await prepareBillPayment(agent, account);
  await agent.call('payBill', {...payment, amount_paise});
  return account;
}

test.describe('bills', {tag: '@bills'}, () => {
  let agent;

  test.beforeEach(async ({app, server}) => {
    agent = await server.createUser({balancePaise: 500_000});
    await app.signIn(agent);
  });

  test("the receipt of a fetched bill has the bill system's references", async ({
    app,
  }) => {
    await fetchElectricityBill(app);
    await expect(app.getByTestId('hero-figure')).toHaveText('₹842.50');
    await app.expectText('Due date');
    await app.auditScreen('bill-due');
    await app.tap('Pay bill');
    await app.auditScreen('bill-pin');
    await payWithPin(app, agent, '₹842.50');
    await expect(app.getByTestId('receipt')).toContainText(
      /Sample Customer.*Bill system referenceSample\d+Approval number\d{8}/,
    );
    await app.auditScreen('bill-receipt');
  });

  test("a search opens the biller's own form, which checks its fields", async ({
    app,
  }) => {
    await app.tap('Bills');
    await app.tap('Insurance');
    await app.expectText('Showing 30 of 4000');
    await app.auditScreen('billers');
    await app.fill('Search billers', 'bengal 487');
    await app.tap(/Sample West Bengal Life Insurance 487/);
    await app.fill('Policy Number', `${'1'.repeat(60)}!`);
    await app.tap('Fetch bill');
    await app.expectText('not in the form that the provider uses');
    await app.auditScreen('bill-form-invalid');
  });

  test('"Nothing is due" is shown until the account changes', async ({
    app,
    server,
  }) => {
    await server.setPartnerSwitch(agent, 'next_bill_fetch', 'nothing_due');
    await fetchElectricityBill(app);
    await app.expectText('Nothing is due');
    await app.auditScreen('bill-nothing-due');
    await app.fill('Consumer No.', '1');
    await app.expectNoText('Nothing is due');
  });

  test('an exact bill above the cash limit cannot be paid', async ({
    app,
    server,
  }) => {
    await server.setPartnerSwitch(agent, 'next_bill_fetch', 'over_cash_limit');
    await fetchElectricityBill(app);
    await app.expectText('above the ₹49,999 cash limit');
    await expect(app.getButton('Pay bill')).toBeHidden();
  });

  test("an amount outside the biller's rule is a field error", async ({
    app,
  }) => {
    await fillBillAccount(app, 'Water', {'Connection ID': 'ab 001234'});
    await app.tap('Fetch bill');
    await app.fill('Amount', '900');
    await app.tap('Pay bill');
    await app.expectText('does not take more than the amount due');
  });

  test('a failed payment can be tried again with the same bill', async ({
    app,
    server,
  }) => {
    await server.setPartnerSwitch(agent, 'next_bill_outcome', 'provider_down');
    await fetchElectricityBill(app);
    await app.tap('Pay bill');
    await payWithPin(app, agent, '₹842.50');
    await app.tap('Try again');
    await app.tap('Pay bill');
    await payWithPin(app, agent, '₹842.50');
    await app.expectText('Collect ₹842.50');
  });

  test(
    'a partly paid bill offers the remainder, and is refused once that is paid',
    {tag: '@cash'},
    async ({app}) => {
      const account = await payGasBill(agent, 30_000);
      const fields = {'Customer ID': account.values[0]};
      await fillBillAccount(app, 'Gas', fields);
      await app.tap('Fetch bill');
      await expect(app.getByTestId('hero-figure')).toHaveText('₹542.50');
      await expect(app.getByTestId('earlier-payments')).toContainText('₹300');
      await app.auditScreen('bill-partly-paid');
      await app.tap('Pay bill');
      await payWithPin(app, agent, '₹542.50');
      await app.tap('Done');

      await fillBillAccount(app, 'Gas', fields);
      await app.tap('Fetch bill');
      await app.expectText('This bill is already paid');
      await app.expectText('₹542.50 was paid on');
      await app.auditScreen('bill-already-paid');
      await app.fill('Customer ID', '1');
      await app.expectNoText('This bill is already paid');
    },
  );

  test(
    'paying without a fetch names the last payment and asks first',
    {tag: '@cash'},
    async ({app}) => {
      const account = await payGasBill(agent, 84_250);
      await fillBillAccount(app, 'Gas', {'Customer ID': account.values[0]});
      await app.tap('Pay without fetching');
      await app.expectText('₹842.50 was paid on');
      await app.fill('Amount', '900');
      await app.auditScreen('bill-recently-paid');
      await app.tap('Pay bill');
      await app.expectText('Is this a new bill?');
      await app.auditScreen('bill-confirmation');
      await app.tap('Yes, ₹900 is still due');
      await payWithPin(app, agent, '₹900');
      await app.expectText('Collect ₹900');
    },
  );

  test('an optional fetch can be skipped', async ({app}) => {
    await fillBillAccount(app, 'Gas', {'Customer ID': '00123456'});
    await app.tap('Pay without fetching');
    await app.expectText('has not confirmed these details');
    await app.auditScreen('bill-without-fetch');
  });

  test('a biller with no fetch takes a typed amount and becomes a recent biller', async ({
    app,
  }) => {
    await fillBillAccount(app, 'Broadband', {'User ID': 'sample.user'});
    await app.tap('Continue');
    await app.fill('Amount', '588.82');
    await app.tap('Pay bill');
    await payWithPin(app, agent, '₹588.82');
    await app.expectText('Collect ₹588.82');
    await app.tap('Done');
    await app.tap('Bills');
    await app.expectText('Recent billers');
    await expect(app.getButton(/Sample Maharashtra Fibre 1/)).toBeVisible();
    await app.auditScreen('bills');
  });
});
