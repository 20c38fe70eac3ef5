import {DAY_MS, MAX_PIN_FAILURES, MINUTE_MS, PIN_LOCK_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {expect, test} from '@test/support/browser-test';

import {confirmWithPin, submitReason} from './flows/admin';
import {createTransferShop, fillSentOtp, openRemitter} from './flows/transfer';

const OPTIONS = {tag: '@identity'};

test(
  'a lock from another phone is shown, and the Dashboard is live again after it',
  OPTIONS,
  async ({app, server}) => {
    const agent = await server.createUser();
    await app.signIn(agent);
    for (let index = 0; index < MAX_PIN_FAILURES; index++)
      await expect(agent.call('verifyPin', {pin: '1111'})).rejects.toThrow();

    // After a restart, the rules deny every listener.
    await app.page.reload();
    await app.expectText('Account locked');

    // The saved wallet lacks this credit, so ₹100 proves the restarted listener's first snapshot.
    const admin = await server.createUser({role: 'admin'});
    await admin.call('adjustWallet', {
      ...buildConfirmation(admin),
      user_id: agent.id,
      type: 'credit',
      amount_paise: 10_000,
      allows_debt: false,
      reason: 'Sample reason',
    });

    await server.db.doc(`users/${agent.id}`).update({locked_until: Date.now()});
    await app.page.clock.setSystemTime(Date.now() + PIN_LOCK_MS + MINUTE_MS);
    await app.enterPin(agent.pin);
    await expect(app.getByTestId('lock')).toBeHidden();
    await expect(app.getByTestId('hero-figure')).toHaveText('₹100');
    await app.expectText('No transactions yet');
    await agent.call('aepsTxn', buildWithdrawalInput());
    await expect(app.getByTestId('hero-figure')).toHaveText('₹1,104');
  },
);

test(
  'an admin follows a split withdrawal to its evidence, and limits the agent',
  OPTIONS,
  async ({app, server}) => {
    const admin = await server.createUser({role: 'admin'});
    const agent = await server.createUser();
    await agent.call('aepsTxn', buildWithdrawalInput(300_000));
    await agent.call('aepsTxn', buildWithdrawalInput(200_000));
    await server.runJob('scanAepsTransactions');

    await app.signIn(admin);
    await app.tap('Risk alerts: 1');
    await app.expectText('Cash amount split up');
    await app.auditScreen('risk-alerts');
    await app.tap(/^Cash amount split up/);
    await app.expectText('₹3,000');
    await app.auditScreen('risk-alert');
    await app.tap(/₹3,000/);
    await app.expectText('18.52, 73.85');
    await app.tap('Back');

    await app.tap(new RegExp(agent.mobile));
    await app.tap(/^Daily withdrawal limit/);
    await app.tap('₹50,000', 'radio');
    await app.auditScreen('aeps-daily-limit');
    await submitReason(app, 'Splits withdrawals');
    await confirmWithPin(app, admin, 'Save');
    await expect(app.getButton(/^Daily withdrawal limit/)).toContainText(
      '₹50,000',
    );
    await app.tap('Back');

    await app.tap('Mark as checked');
    await app.tap('Action taken', 'radio');
    await app.tap('Mark as checked');
    await app.expectText('Nothing to check');
  },
);

test(
  'an idle agent asks for approval, and AEPS opens when it is given',
  OPTIONS,
  async ({app, server}) => {
    const admin = await server.createUser({role: 'admin'});
    const agent = await server.createUser();
    await server.db
      .doc(`users/${agent.id}`)
      .update({'kyc_approval.approved_at': Date.now() - 100 * DAY_MS});

    await app.signIn(agent);
    await app.tap('Aadhaar cash');
    await app.expectText('Fresh approval needed');
    await app.auditScreen('aeps-idle');
    await app.tap('Ask for approval');
    await app.expectText('Request sent');
    await admin.call('approveAeps', {
      pin: admin.pin,
      user_id: agent.id,
      reason: 'Visited the shop',
    });
    await expect(app.getField('Aadhaar number')).toBeVisible();
  },
);

test(
  "the new holder of a sender's number starts without saved accounts",
  OPTIONS,
  async ({app, server}) => {
    const {agent, mobile} = await createTransferShop(server);
    await app.signIn(agent);
    await openRemitter(app, mobile);
    await app.tap('Number has a new owner?');
    await app.auditScreen('transfer-new-holder');
    await app.tap('Send OTP');
    await app.fill("Sender's name", 'Sample Newcomer');
    await fillSentOtp(app, server, mobile);
    await app.tap('Register sender');
    await app.expectText('No saved accounts');
    await app.expectText('Sample Newcomer');
  },
);
