import {recordBankOutcomes} from '@test/support/bank-outage';
import {expect, test} from '@test/support/browser-test';
import {countTaps} from '@test/support/count-taps';

import {payWithPin} from './flows/pin-payment';
import {createAgentWithSavedBill, paySavedBill} from './flows/saved-bill';
import {
  confirmTransfer,
  createTransferShop,
  submitTransfer,
} from './flows/transfer';
import {fillWithdrawal} from './flows/withdrawal';

test.describe('a faster counter', {tag: '@counter'}, () => {
  test('an outage that starts while the form is open is shown before the scan of a deposit', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser({balancePaise: 200_000});
    await app.signIn(agent);
    await fillWithdrawal(app);
    await app.tap('Deposit', 'tab');
    await app.tap('₹3,000', 'radio');
    await app.expectText('To scan, add ₹1,000 to your wallet');
    await app.tap('₹1,000', 'radio');
    await app.auditScreen('aeps-deposit');

    await recordBankOutcomes(server, Array(3).fill('bank_down'));
    await app.tap('Scan to deposit ₹1,000');
    await app.expectText('This bank is having trouble: 3 of the last 3 failed');
    await expect(
      app.getByRole('radiogroup', 'Most used banks').getByRole('radio').last(),
    ).toHaveText(/State Bank of India.*3 of the last 3 failed/);
    await app.auditScreen('aeps-outage');

    await app.tap('Scan to deposit ₹1,000');
    await payWithPin(app, agent, '₹1,000');
    await app.expectText('Collect ₹1,000');
    await expect(app.getByTestId('receipt')).toContainText('Aadhaar deposit');
  });

  test('each mismatch has new advice, and iris and the card keep the amount', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser();
    await server.setPartnerSwitch(agent, 'partner_steps', 'aeps_iris');
    const scanWithMismatch = async (buttonName, expectedAdvice) => {
      await server.setPartnerSwitch(
        agent,
        'next_aeps_outcome',
        'fingerprint_mismatch',
      );
      await app.getByRole('checkbox', /customer agrees/).check();
      await app.tap(buttonName);
      await app.expectText(expectedAdvice);
    };
    await app.signIn(agent);
    await fillWithdrawal(app);
    await scanWithMismatch(/Scan finger/, 'try another finger');
    await app.tap('Scan again');
    await scanWithMismatch(/Scan finger/, 'No match again');
    await app.tap('Scan again');
    await scanWithMismatch(/Scan finger/, 'too worn to match');
    await app.auditScreen('aeps-worn-fingers');

    await app.tap('Scan the eye instead');
    await app.expectText('Scan eye for ₹1,000');
    await app.auditScreen('aeps-iris');
    await scanWithMismatch('Scan eye for ₹1,000', 'The eye did not match');
    await app.tap('Use a card for ₹1,000');
    await app.expectText('Micro ATM');
    await expect(app.getField('Amount')).toHaveValue('1000');
  });

  test("last month's bill takes nine taps", async ({app, server}) => {
    const agent = await createAgentWithSavedBill(server);
    await app.signIn(agent);
    expect(
      await countTaps(app, () => paySavedBill(app, agent, app.auditScreen)),
    ).toBe(9);
  });

  test('a mobile is saved with consent, recharged again in nine taps, and removed', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser({balancePaise: 200_000});
    await app.signIn(agent);
    await app.tap('Recharge');
    await app.fill('Mobile number', '8123456789');
    await app.fill('Amount', '21');
    await app.tap(/agrees to save/, 'checkbox');
    await app.auditScreen('recharge-save-consent');
    await app.tap('Recharge ₹21');
    await payWithPin(app, agent, '₹21');
    await app.tap('Done');

    const tapCount = await countTaps(app, async () => {
      await app.tap('Recharge');
      await app.tap('Saved accounts');
      await app.tap(/^81XXXX6789/);
      await app.expectText('Search plans');
      await expect(app.getField('Amount')).toHaveValue('21');
      await app.auditScreen('saved-recharge');
      await app.tap(/^₹299/);
      await payWithPin(app, agent, '₹299');
      await app.expectText('Collect ₹299');
    });
    expect(tapCount).toBe(9);
    await app.tap('Done');

    await app.tap('Recharge');
    await app.tap('Saved accounts');
    await app.tap('Remove 81XXXX6789');
    await app.tap('Remove');
    await app.expectText('Nothing is saved yet');
    await app.auditScreen('saved-accounts-empty');
  });

  test('Send more keeps the sender and totals their cash', async ({
    app,
    server,
  }) => {
    const shop = await createTransferShop(server, 300_000);
    await app.signIn(shop.agent);
    await submitTransfer(app, shop);
    await app.tap('Send more');
    await app.expectText('₹24,000 of ₹25,000 left');
    await expect(app.getByTestId('transfer-total')).toContainText('₹1,010');
    await app.auditScreen('transfer-send-more');
    await app.tap(/^SAMPLE HOLDER 89/);
    await app.tap('₹1,000', 'radio');
    await app.expectText('₹2,020');
    await app.tap('Continue');
    await confirmTransfer(app, shop.agent.pin);
    await app.expectText('Collect ₹1,010');
    await expect(app.getByTestId('transfer-total')).toContainText('₹2,020');
    await app.auditScreen('transfer-total');
  });
});
