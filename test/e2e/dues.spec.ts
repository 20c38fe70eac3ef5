import {buildTermsRequestInput, sendOnCredit} from '@dev/seed/dues.seed';
import {expect, test} from '@test/support/browser-test';
import {createNetwork} from '@test/support/network';

/** Runs in the page. */
function startTapCount() {
  window.tapCount = 0;
  document.addEventListener('pointerdown', () => window.tapCount++, true);
}

test('@distributor money is sent on credit in 9 taps, and a collection survives a lost reply and is undone', async ({
  app,
  server,
}) => {
  const {distributor, retailer} = await createNetwork(server);
  await app.signIn(distributor);
  await app.page.evaluate(startTapCount);

  await app.tap('Send money');
  await app.expectText(retailer.mobile);
  await app.auditScreen('send-money');
  await app.tap(/^Sample Retailer/);
  await app.tap('₹5,000', 'radio');
  await app.auditScreen('send-amount');
  await app.tap('On credit');
  await app.enterPin(distributor.pin);
  await app.tap('Send ₹5,000 on credit');
  await app.expectText('The amount moved from your wallet');
  expect(await app.page.evaluate(() => window.tapCount)).toBe(9);
  expect(await server.readBalance(retailer)).toBe(500_000);
  await app.auditScreen('send-done');

  await app.tap('Done');
  await expect(app.getButton('Dues ₹5,000')).toBeVisible();
  await app.auditScreen('distributor-home-dues');
  await app.tap('Dues ₹5,000');
  await expect(app.getButton(/^Sample Retailer/)).toContainText('₹5,000');
  await app.auditScreen('dues');
  await app.tap(/^Sample Retailer/);
  await app.tap('Collected');
  await app.fill('Amount', '2,000');
  await app.auditScreen('dues-collect');
  await app.tap('Continue');
  await app.enterPin(distributor.pin);
  await app.dropNextReply('collectDues');
  await app.tap('Mark ₹2,000 collected');
  await app.expectText('Due ₹3,000');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹3,000');
  await app.auditScreen('dues-undo');

  await app.tap('Undo ₹2,000 collected');
  await app.enterPin(distributor.pin);
  await app.tap('Undo ₹2,000 collected');
  await app.expectText('Collection undone');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹5,000');
});

test('@distributor a retailer repays dues from the wallet, and asks for more credit without a UTR', async ({
  app,
  server,
}) => {
  const network = await createNetwork(server);
  const {distributor, retailer} = network;
  await sendOnCredit(network, 300_000);
  await app.signIn(retailer);

  await app.tap('Wallet');
  await expect(app.getButton(/^Top-up/)).toContainText('Sample Distributor');
  await app.auditScreen('wallet-dues');
  await app.tap(/^You owe Sample Distributor/);
  await app.tap('Repay from wallet');
  await app.tap('₹3,000', 'radio');
  await app.tap('Continue');
  await app.enterPin(retailer.pin);
  await app.tap('Repay ₹3,000');
  await app.expectText('Repaid from wallet');
  await app.auditScreen('dues-details');
  expect(await server.readBalance(distributor)).toBe(1_000_000);

  await app.tap('Back');
  await expect(app.getButton(/^Dues repaid/)).toContainText(
    'Sample Distributor',
  );
  await app.tap('Add money');
  await app.tap('Cash or credit', 'tab');
  await app.tap('₹2,000', 'radio');
  await app.tap('On credit', 'radio');
  await app.expectText('you owe them this amount');
  await app.auditScreen('topup-terms');
  await app.tap('Send request');
  await app.expectText('Request sent');
  await app.expectText('On credit');
});

test('@distributor a request names a retailer who has since moved', async ({
  app,
  server,
}) => {
  const {admin, distributor, retailer} = await createNetwork(server);
  await retailer.call(
    'requestTopup',
    buildTermsRequestInput(200_000, 'credit'),
  );
  await admin.call('moveRetailer', {
    pin: admin.pin,
    user_id: retailer.id,
    reason: 'Sample reason',
  });
  await app.signIn(distributor);

  await app.tap(/^Approvals/);
  await app.tap(/^Sample Retailer/);
  await app.expectText('no longer your retailer');
  await app.expectText(retailer.shop_name);
  await app.auditScreen('topup-review-moved');
  await app.tap('Approve');
  await app.enterPin(distributor.pin);
  await app.tap('Approve ₹2,000');
  await expect(app.getButton(/^Owes you/)).toContainText('₹2,000');
});
