import {setPartnerSwitch} from '@dev/partners/switches';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {expect, test} from '@test/support/browser-test';

import {payWithPin} from './flows/pin-payment';
import {
  createTransferShop,
  openRemitter,
  submitTransfer,
} from './flows/transfer';

async function fillPersonalDetails(app) {
  await app.fill('Date of birth', '25121990');
  await app.fill('House and street', '7 Sample Lane');
  await app.fill('Village or town', 'Sample Town');
  await app.fill('District', 'Pune');
  await app.fill('PIN code', '411 001');
}

async function confirmOtp(app, server, mobile) {
  await expect(app.getButton('Confirm OTP')).toBeVisible();
  await app.fill('OTP', await server.readOtp(mobile));
  await app.tap('Confirm OTP');
}

test.describe("a real partner's steps", {tag: '@partners'}, () => {
  test('an agent enrols and completes eKYC before Aadhaar cash', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser();
    await server.setPartnerSwitch(agent, 'partner_onboarding', 'all');
    await app.signIn(agent);
    await app.tap('Aadhaar cash');
    await app.tap('Start');
    await fillPersonalDetails(app);
    await app.auditScreen('enrolment');
    await app.tap('Send to the bank');
    await app.fill('Your Aadhaar number', '2341 2341 2346');
    await app.select('Your bank', 'State Bank of India');
    await app.tap(/^I agree/, 'checkbox');
    await app.tap('Send OTP');
    await confirmOtp(app, server, agent.mobile);
    await app.expectText('Now scan your own finger');
    await app.auditScreen('agent-ekyc');
    await app.tap(/^Scan/);
    await app.tap('Continue');
    await expect(app.getField('Aadhaar number')).toBeVisible();
  });

  test("a sender completes eKYC, and adds an account with its holder's mobile", async ({
    app,
    server,
  }) => {
    const {agent, mobile} = await createTransferShop(server);
    await server.setPartnerSwitch(agent, 'partner_onboarding', 'remitter_ekyc');
    await app.signIn(agent);
    await openRemitter(app, mobile);
    await app.fill("Sender's Aadhaar number", '2341 2341 2346');
    await app.auditScreen('sender-ekyc');
    await fillPersonalDetails(app);
    await app.tap(/^The sender agrees/, 'checkbox');
    await app.tap('Scan finger');
    await confirmOtp(app, server, mobile);

    await app.tap('Add account');
    await server.setPartnerSwitch(
      agent,
      'partner_onboarding',
      'beneficiary_mobile',
    );
    await app.fill('Account number', '000022225678');
    await app.fill('Account number again', '000022225678');
    await app.fill('IFSC', 'SBIN0001234');
    await app.tap('Check name');
    await app.tap('Yes, save account');
    await app.fill("Account holder's mobile", '+91 82000 00001');
    await app.auditScreen('beneficiary-mobile');
    await app.tap('Yes, save account');
    await expect(app.getByRole('radio', '₹1,000')).toBeVisible();
  });

  test("Unfinished says to return the cash only after the sender's refund OTP", async ({
    app,
    server,
  }) => {
    const shop = await createTransferShop(server);
    await server.setPartnerSwitch(
      shop.agent,
      'next_transfer_outcome',
      'refund_pending',
    );
    await app.signIn(shop.agent);
    await submitTransfer(app, shop);
    await expect(app.getByTestId('outcome')).toContainText(
      'Refund needs an OTP',
    );
    await app.auditScreen('refund-held');
    await app.tap('Done');
    await app.tap(/^Unfinished/);
    await app.expectText("Its refund needs the sender's OTP");
    await app.tap('Send refund OTP');
    await confirmOtp(app, server, shop.mobile);
    await app.expectText('Return ₹1,010 to the customer');
  });

  test('a bill shows its fee before the PIN, and its receipt raises a complaint', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser({balancePaise: 100_000});
    await setPartnerSwitch(server.db, 'biller_terms', 'fee_list_and_payer');
    await setPartnerSwitch(server.db, 'bill_marks', 'sample');
    await app.signIn(agent);
    await expect(app.getByRole('img', 'Sample bill system')).toBeVisible();
    await app.auditScreen('dashboard-bill-mark');
    await app.tap(/Bills$/);
    await app.tap('Electricity');
    await app.tap(/^Sample Maharashtra Power 1\b/);
    await app.select('District', 'Sample North');
    await app.fill('Consumer No.', '000123456789');
    await app.fill("Customer's mobile", '8123456789');
    await app.fill("Payer's name", 'Sample Payer');
    await expect(app.getByRole('img', 'Sample bill system')).toBeVisible();
    await app.auditScreen('bill-drop-down');
    await app.tap('Fetch bill');
    await app.tap('Pay bill');
    await expect(app.getByRole('dialog', 'Bill payment')).toContainText(
      'Convenience fee₹5.90',
    );
    await payWithPin(app, agent, '₹848.40');
    await app.getByRole('img', 'Sample assured').scrollIntoViewIfNeeded();
    await app.auditScreen('bill-receipt-mark');

    await app.tap('Raise or track a complaint');
    await app.select('Problem', 'Paid twice');
    await app.fill('What happened', 'The customer also paid online');
    await app.auditScreen('bill-complaint-form');
    await app.tap('Send complaint');
    await app.expectText('In progress');
    await server.setPartnerSwitch(agent, 'bill_complaint', 'resolved');
    await app.tap('Check now');
    await app.expectText('Resolved');
    await app.auditScreen('bill-complaint');
  });

  test("the admin's home reports a partner's low balance until it is dismissed", async ({
    app,
    server,
  }) => {
    const agent = await server.createUser({balancePaise: 100_000});
    await server.setPartnerSwitch(
      agent,
      'next_bill_outcome',
      'partner_low_balance',
    );
    await agent.call('payBill', await prepareBillPayment(agent));
    await app.signIn(await server.createUser({role: 'admin'}));
    await app.expectText('Low balance at sample-bills');
    await app.auditScreen('partner-low-balance');
    await app.tap('I have added money');
    await app.expectNoText('Low balance at sample-bills');
  });
});
