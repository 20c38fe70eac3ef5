import {
  addPayoutAccount,
  buildDepositInput,
  requestSamplePayout,
  SAMPLE_PAYOUT_ACCOUNT,
} from '@dev/seed/wallet.seed';
import {expect, test} from '@test/support/browser-test';

const {account_no: accountNumber, ifsc} = SAMPLE_PAYOUT_ACCOUNT;

let agent;

test.beforeEach(async ({server}, {testId}) => {
  agent = await server.createUser({
    name: `Sample Agent ${testId.slice(-5)}`,
    balancePaise: 1_250_000,
  });
});

async function requestPayout(server) {
  await addPayoutAccount(server.db, agent);
  return requestSamplePayout(agent, 500_000);
}

/** Opens the agent's payout as a new admin, who is returned. */
async function openPayoutAsAdmin(app, server) {
  const admin = await server.createUser({role: 'admin', name: 'Sample Admin'});
  await app.signIn(admin);
  await app.tap(/^Payouts/);
  await app.expectText(agent.name);
  await app.auditScreen('payout-queue');
  await app.tap(new RegExp(`^${agent.name}`));
  return admin;
}

async function claimNewPayout(app, server) {
  await requestPayout(server);
  const admin = await openPayoutAsAdmin(app, server);
  await app.tap('Claim to pay');
  await app.expectText(accountNumber);
  return admin;
}

test.describe('move to bank', {tag: '@payout'}, () => {
  test('an agent adds an account with an OTP and is debited on request', async ({
    app,
    server,
  }) => {
    await app.signIn(agent);
    await app.tap('Move to bank');
    await app.tap('Add account');
    await app.fill('Account number', accountNumber);
    await app.fill('IFSC', ifsc.toLowerCase());
    await app.auditScreen('payout-account');
    await app.tap('Check name and send OTP');
    await app.expectText('SAMPLE HOLDER');
    await app.fill('OTP', await server.readOtp(agent.mobile));
    await app.auditScreen('payout-otp');
    await app.tap('Save account');
    await app.tap('₹5,000', 'radio');
    await app.auditScreen('payout-form');
    await app.tap('Continue');
    await app.enterPin(agent.pin);
    await app.tap('Move ₹5,000');
    await app.expectText('has left your wallet');
    await app.auditScreen('payout-details');
    await app.tap('Back');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹7,500');
    expect(await app.dumpStorage()).not.toContain(accountNumber);
  });

  test(
    'a request whose reply is lost opens by itself',
    {tag: '@cash'},
    async ({app, server}) => {
      await addPayoutAccount(server.db, agent);
      await app.signIn(agent);
      await app.tap('Move to bank');
      await app.fill('Amount', '20000');
      await app.tap('Continue');
      await app.expectText('only ₹12,500 to move');
      await app.fill('Amount', '2000');
      await app.tap('Continue');
      await app.dropNextReply('requestPayout');
      await app.enterPin(agent.pin);
      await app.tap('Move ₹2,000');
      await app.expectText('has left your wallet');
      expect(await server.readBalance(agent)).toBe(1_050_000);
    },
  );

  test('the admin who claims it records the UTR, which the agent sees', async ({
    app,
    server,
  }) => {
    const admin = await claimNewPayout(app, server);
    const {utr} = buildDepositInput();
    await app.auditScreen('payout-claimed');
    await app.fill('UTR', utr);
    await app.tap('Continue');
    await app.enterPin(admin.pin);
    await app.tap('Record ₹5,000 as paid');
    await app.expectText('Closed on');
    await app.tap('Back');
    await app.tap('Finished', 'tab');
    await expect(
      app.getButton(new RegExp(`^${agent.name}.*Paid`)),
    ).toBeVisible();

    await app.signIn(agent);
    await app.tap('Wallet');
    await app.tap('To bank', 'tab');
    await app.tap(/^XXXX 4321.*Paid/);
    await app.expectText(utr);
  });

  test('a rejection returns the money with the reason', async ({
    app,
    server,
  }) => {
    const admin = await claimNewPayout(app, server);
    await app.tap('Reject', 'tab');
    await app.fill('Reason', 'Account is frozen');
    await app.tap('Continue');
    await app.enterPin(admin.pin);
    await app.tap('Reject and return ₹5,000');
    await app.expectText('Reason: Account is frozen');

    await app.signIn(agent);
    await expect(app.getByTestId('hero-figure')).toHaveText('₹12,500');
    await app.expectText('₹5,000 did not reach your bank');
    await app.auditScreen('dashboard-payout-refund');
    await app.tap('Got it');
    await app.expectNoText('did not reach your bank');
    await app.tap('Wallet');
    await app.tap(/^Reversal/);
    await app.expectText('Reason: Account is frozen');
  });

  test("taking over a disabled admin's claim warns of a double payment", async ({
    app,
    server,
  }) => {
    const {id} = await requestPayout(server);
    const claimer = await server.createUser({
      role: 'admin',
      name: 'Sample Claimer',
    });
    await claimer.call('claimPayout', {payout_id: id});
    await server.db.doc(`users/${claimer.id}`).update({status: 'disabled'});
    await openPayoutAsAdmin(app, server);
    await app.expectText('Sample Claimer claimed this');
    await app.auditScreen('payout-held');
    await app.tap('Take over');
    await app.tap('Yes, take over');
    await app.expectText(accountNumber);
    await app.expectText('may have paid this already');
  });
});
