import {createAdmin} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';

import {
  confirmWithPin,
  submitReason,
  openConsoleEntry,
  openUser,
} from './flows/admin';

let admin, agent;

test.beforeEach(async ({app, server}) => {
  admin = await createAdmin(server);
  agent = await server.createUser({balancePaise: 50_000});
  await app.signIn(admin);
  await openUser(app, agent);
});

test('an adjustment that is retried after a lost reply is posted once', async ({
  app,
}) => {
  await app.expectText('Joined');
  await app.auditScreen('admin-user');
  await app.tap('Adjust wallet');
  await app.tap('Take money', 'tab');
  await app.fill('Amount', '120.50');
  await app.auditScreen('admin-adjustment');
  await submitReason(app, 'Top-up credited twice');
  await app.dropNextReply('adjustWallet');
  await confirmWithPin(app, admin, 'Take ₹120.50');
  await app.expectText('Could not reach Khidki');
  await app.auditScreen('admin-adjustment-pin');
  await confirmWithPin(app, admin, 'Take ₹120.50');
  await app.expectText('Joined');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹379.50');
});

test('a promotion shows the referral code and appears in the audit log', async ({
  app,
  server,
}) => {
  await app.tap('Make distributor');
  await submitReason(app, 'Serves twelve shops');
  await confirmWithPin(app, admin, 'Make distributor');
  await app.expectText('They are now a distributor');
  await app.expectText(
    (await server.readDocument(`users/${agent.id}`)).referral_code,
  );

  await app.tap('Audit log');
  await expect(app.getByRole('article')).toContainText(
    new RegExp(
      `Made a distributor.*${admin.mobile}.*${agent.mobile}.*Serves twelve shops`,
    ),
  );
});

test('a retailer is moved to another distributor @deletion', async ({
  app,
  server,
}) => {
  const distributor = await server.createUser({role: 'distributor'});
  await app.tap('Change distributor');
  await app.fill("New distributor's referral code", distributor.referralCode);
  await app.expectText(distributor.mobile);
  await app.auditScreen('admin-move-retailer');
  await submitReason(app, 'The distributor is closing');
  await confirmWithPin(app, admin, 'Change distributor');
  await app.expectText('The distributor was changed');
  await app.expectText(distributor.mobile);
});

test('a credential reset tells the admin what the user does next', async ({
  app,
}) => {
  await app.tap('Reset password and PIN');
  await app.auditScreen('admin-reset');
  await submitReason(app, 'Identity checked by phone');
  await confirmWithPin(app, admin, 'Reset password and PIN');
  await app.expectText('tap "First sign-in"');
  await app.getButton('Disable account').scrollIntoViewIfNeeded();
  await app.auditScreen('admin-user-actions');
});

test('an admin overrules an approved KYC', async ({app}) => {
  await app.tap('Reject KYC');
  await app.fill('Reason', 'PAN does not match');
  await app.tap('Reject KYC');
  await app.expectText(/^KYC rejected$/);
  await expect(app.getButton('Approve KYC')).toBeVisible();
});

test('the console lists the audit records of all users', async ({app}) => {
  await admin.call('setUserStatus', {
    user_id: agent.id,
    status: 'disabled',
    reason: 'Shop closed',
  });
  await app.tap('Back');
  await app.fill('Name, shop or mobile', '');
  await app.auditScreen('admin-users');
  await app.tap('Back');
  await openConsoleEntry(app, 'Audit log');
  await expect(app.getByRole('article')).toContainText('By');
  await app.auditScreen('admin-audit');
});

test('an adjustment above the balance is listed as a debt', async ({app}) => {
  await app.tap('Adjust wallet');
  await app.tap('Take money', 'tab');
  await app.fill('Amount', '900');
  await submitReason(app, 'Deposit credited twice');
  await app.expectText('Becomes a debt');
  await confirmWithPin(app, admin, 'Take ₹900');
  await app.expectText('Owes the company');
  await app.auditScreen('admin-user-debt');
  await app.signIn(admin);
  await app.tap('Admin console');
  await app.tap(/^Debts/);
  await expect(app.getButton(/Sample Agent.*₹400/)).toBeVisible();
  await app.auditScreen('admin-debts');
});
