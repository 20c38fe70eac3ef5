import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {requestSamplePayout} from '@dev/seed/wallet.seed';
import {runSweepsNow} from '@dev/server/run-sweeps-now';
import {createAdmin} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';
import {createStuckPayout} from '@test/support/payouts';

import {confirmWithPin, openUser, submitReason} from './flows/admin';

let agent;

test.beforeEach(async ({server}, {testId}) => {
  agent = await server.createUser({
    name: `Example Agent ${parseInt(testId.slice(-4), 16)}`,
    shop_name: 'Example Store',
    balancePaise: 4_500_000,
  });
});

async function moveFiveThousandRupees(app) {
  await app.tap('₹5,000', 'radio');
  await app.tap('Continue');
  await confirmWithPin(app, agent, 'Move ₹5,000');
}

async function confirmWithReason(app, admin, title) {
  await app.tap(new RegExp(`^${title}`));
  await submitReason(app, 'Sample reason');
  await confirmWithPin(app, admin, title);
}

test.describe('instant payouts', {tag: '@payout'}, () => {
  test("a payout ends with the bank's UTR, and the evening sweep moves the rest", async ({
    app,
    server,
  }) => {
    await addOwnPayoutAccount(server.db, agent);
    await server.setPartnerSwitch(
      agent,
      'next_payout_outcome',
      'timeout_after',
    );
    await app.signIn(agent);
    await app.tap('Move to bank');
    await app.tap(/^Evening sweep.*Off/);
    await app.expectText('Keep in wallet');
    await app.auditScreen('payout-sweep');
    await app.tap('Continue');
    await confirmWithPin(app, agent, 'Save evening sweep');
    await expect(app.getButton(/At 8:00 PM, keep ₹5,000/)).toBeVisible();
    await app.expectText('Reaches your bank at once');
    await app.auditScreen('payout-instant-form');

    await moveFiveThousandRupees(app);
    await app.expectText('The bank has not answered yet');
    await app.tap('Check now');
    const [record] = await server.listPartnerRecords(agent);
    await app.expectText(record.payload.bank_reference);
    await app.auditScreen('payout-instant-paid');

    await app.tap('Back');
    await runSweepsNow(server.dependencies);
    await expect(app.getButton(/^Evening sweep.*₹35,000/)).toBeVisible();
    await expect(app.getByTestId('hero-figure')).toHaveText('₹5,000');
    await app.auditScreen('payout-sweep-report');
  });

  test("the evening sweep reports a saved account's merged bank", async ({
    app,
    server,
  }) => {
    await addOwnPayoutAccount(server.db, agent);
    await agent.call('setSweep', {
      pin: agent.pin,
      rule: {hour: 20, keep_paise: 0},
    });
    await server.db
      .doc(`payoutAccounts/${agent.id}`)
      .update({ifsc: 'SYNB0000445'});
    await runSweepsNow(server.dependencies);
    await app.signIn(agent);
    await app.expectText('This bank is now part of Canara Bank');
    await app.auditScreen('payout-sweep-skipped');
  });

  test("an unlike name waits, can be taken back, and is sent by an admin's one decision", async ({
    app,
    server,
  }) => {
    await app.signIn(agent);
    await app.tap('Move to bank');
    await app.tap('Add account');
    await app.fill('Account number', '000011114321');
    await app.fill('IFSC', 'SBIN0001234');
    await app.tap('Check name and send OTP');
    await app.tap('It is mine: let the company check');
    await app.expectText('SAMPLE HOLDER');
    await app.fill('OTP', await server.readOtp(agent.mobile));
    await app.tap('Save account');
    await app.expectText('This will wait for the company');
    await moveFiveThousandRupees(app);
    await app.tap('Take back this request');
    await app.tap('Yes, take it back');
    await app.expectText('You took this request back');

    await requestSamplePayout(agent, 500_000);
    const admin = await createAdmin(server);
    await app.signIn(admin);
    await app.tap(/^Payouts/);
    await app.tap(new RegExp(`^${agent.name}`));
    await app.expectText('Is this the agent’s own account?');
    await app.auditScreen('payout-name');
    await app.tap('Accept the name');
    await confirmWithPin(app, admin, 'Accept the name');
    await app.expectText('Closed on');
    expect(await server.listPartnerRecords(agent)).toMatchObject([
      {status: 'success'},
    ]);
  });

  test('an admin ends the review of an unanswered payout', async ({
    app,
    server,
  }) => {
    await addOwnPayoutAccount(server.db, agent);
    await createStuckPayout(server, agent, 500_000);
    const admin = await createAdmin(server);
    await app.signIn(admin);
    await app.tap(/^Payouts/);
    await app.tap('Stuck', 'tab');
    await app.tap(new RegExp(`^${agent.name}`));
    await app.expectText('no final answer in 30 minutes');
    await app.auditScreen('payout-review');
    await confirmWithReason(app, admin, 'Mark as failed');
    await app.expectText('Returned');
    expect(await server.readBalance(agent)).toBe(4_500_000);
  });

  test('a hold locks the services and leaves Support open', async ({
    app,
    server,
  }) => {
    const admin = await createAdmin(server);
    await app.signIn(admin);
    await openUser(app, agent);
    await confirmWithReason(app, admin, 'Put on hold');
    await app.expectText('Lift the hold');

    await app.signIn(agent);
    await app.expectText('The company has put your account on hold');
    await expect(app.getButton(/^Recharge/)).toBeDisabled();
    await app.auditScreen('dashboard-hold');
    await app.tap('Ask support');
    await expect(app.getByRole('heading', 'Support')).toBeVisible();
  });
});
