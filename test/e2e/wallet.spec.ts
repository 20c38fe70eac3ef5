import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  addPayoutAccount,
  buildConfirmation,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {expect, test} from '@test/support/browser-test';

test('a ledger entry opens its receipt', async ({app, server}) => {
  const agent = await server.createUser({balancePaise: 12_345_650});
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  await app.signIn(agent);
  await app.tap('Wallet');
  await app.expectText('Bal. ₹1,24,456.50');
  await app.auditScreen('wallet-ledger');
  await app.tap(/^Commission/);
  await app.expectText(transaction.reference);
  await app.getButton('Share').scrollIntoViewIfNeeded();
  await app.auditScreen('receipt-actions');
});

test('offline, the ledger stays readable and Add money is disabled', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createUser({balancePaise: 50_000}));
  await app.tap('Wallet');
  await expect.poll(app.dumpStorage).toContain('balance_after_paise');
  await app.tap('Back');
  await app.setOffline(true);
  await app.tap('Wallet');
  await app.expectText('Bal. ₹500');
  await app.auditScreen('wallet-offline');
  await app.tap('Add money');
  await expect(app.getButton(/Show QR|Send request/)).toBeDisabled();
});

test('an admin issues a coupon and its agent redeems it', async ({
  app,
  server,
}) => {
  const admin = await server.createUser({role: 'admin', name: 'Sample Admin'});
  const agent = await server.createUser({name: 'Sample Coupon Agent'});
  await app.signIn(admin);
  await app.tap(/^Coupons/);
  await app.tap('Issue a coupon');
  await app.fill('Agent’s mobile number', `+91 ${agent.mobile}`);
  await app.expectText(agent.name);
  await app.tap('₹250', 'radio');
  await app.auditScreen('coupon-issue');
  await app.tap('Continue');
  await app.enterPin(admin.pin);
  await app.tap('Issue ₹250 coupon');
  await app.expectText(`₹250 · ${agent.name}`);
  await app.auditScreen('coupon-admin-list');

  await app.signIn(agent);
  await app.tap('Wallet');
  await app.tap('Coupons', 'tab');
  await app.auditScreen('wallet-coupons');
  await app.tap('Redeem');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹250');
  await app.tap('Ledger', 'tab');
  await app.tap(/^Coupon/);
  await app.expectText('Redeemed');
  await app.auditScreen('wallet-coupon-entry');
});

test("@cash open Coupons and Payouts lists show an admin's changes", async ({
  app,
  server,
}) => {
  const admin = await server.createUser({role: 'admin'});
  const agent = await server.createUser({balancePaise: 100_000});
  await addPayoutAccount(server.db, agent);
  const payout = await requestSamplePayout(agent, 40_000);
  await app.signIn(agent);
  await app.tap('Wallet');

  await app.tap('Coupons', 'tab');
  await app.expectText('No coupons');
  const {code} = await admin.call('issueCoupon', {
    ...buildConfirmation(admin),
    user_id: agent.id,
    value_paise: 10_000,
    valid_day_count: 30,
  });
  await app.expectText(code);

  await app.tap('To bank', 'tab');
  await expect(app.getButton(/₹400/)).toContainText('Waiting');
  await admin.call('claimPayout', {payout_id: payout.id});
  await expect(app.getButton(/₹400/)).toContainText('Being paid');
});
