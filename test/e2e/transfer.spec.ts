import {generateRemitterMobile} from '@dev/seed/transfer.seed';
import {expect, test} from '@test/support/browser-test';

import {getDeviceEvent} from './flows/card-withdrawal';
import {
  confirmTransfer,
  createTransferShop,
  fillSentOtp,
  openRemitter,
  startTransfer,
  submitTransfer,
} from './flows/transfer';

async function fillAccount(app, accountNumber, repeatedNumber = accountNumber) {
  await app.fill('Account number', accountNumber);
  await app.fill('Account number again', repeatedNumber);
  await app.fill('IFSC', ' hdfc0000001 ');
  await app.expectText('HDFC Bank');
}

test(
  'an empty wallet blocks a ₹1,000 transfer with low balance',
  {tag: '@check-02'},
  async ({app, server}) => {
    const {agent, mobile} = await createTransferShop(server, 0);
    await app.signIn(agent);
    await startTransfer(app, mobile);
    await expect(app.getByRole('dialog', 'Low balance')).toContainText(
      'has ₹0 and is ₹1,010 short',
    );
    await app.auditScreen('transfer-low-balance');
    expect(await server.listTransactions(agent)).toEqual([]);
  },
);

test(
  'sending ₹1,000 from ₹2,000 shows a ₹10 charge and leaves ₹990 plus commission',
  {tag: '@check-03'},
  async ({app, server}) => {
    const {agent, mobile} = await createTransferShop(server);
    await app.signIn(agent);
    await startTransfer(app, mobile);
    await expect(app.getByRole('dialog', 'Money transfer')).toContainText(
      /SAMPLE HOLDER 89.*XXXX 6789.*Amount₹1,000Charge₹10Cash to collect₹1,010/,
    );
    await confirmTransfer(app, agent.pin);
    await expect(app.getByTestId('outcome')).toContainText('Collect ₹1,010');
    await app.auditScreen('transfer-receipt');
    await app.tap('Done');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹993');
  },
);

test(
  'a pending transfer that fails is reversed and the balance is restored',
  {tag: '@check-06'},
  async ({app, server}) => {
    const shop = await createTransferShop(server);
    await server.setPartnerSwitch(
      shop.agent,
      'next_transfer_outcome',
      'pending',
    );
    await app.signIn(shop.agent);
    await submitTransfer(app, shop);
    await expect(app.getByRole('heading', 'Wait')).toBeVisible();
    expect(await server.readBalance(shop.agent)).toBe(99_000);

    await server.settleLatest(shop.agent, 'failed');
    await expect(app.getByTestId('outcome')).toContainText('Return ₹1,010');
    await app.tap('Call the sender');
    await expect(getDeviceEvent(app)).toContainText(`tel:+91${shop.mobile}`);
    await app.auditScreen('receipt-late-failure');
    await app.tap('Customer has left');
    await app.expectText('Return ₹1,010 to the customer');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹2,000');
    expect((await server.listLedger(shop.agent)).at(-1)).toMatchObject({
      reason: 'reversal',
      type: 'credit',
      amount_paise: 101_000,
    });
  },
);

test('the PIN sheet fits a 320 × 640 screen, also with a wrong PIN message', async ({
  app,
  server,
}) => {
  const {agent, mobile} = await createTransferShop(server);
  await app.page.setViewportSize({width: 320, height: 640});
  await app.signIn(agent);
  await startTransfer(app, mobile);
  await confirmTransfer(app, '0000');
  await app.expectText('Wrong PIN. Tries left: 4.');
  await expect(app.getByRole('dialog', 'Money transfer')).toBeInViewport({
    ratio: 0.99,
  });
  await app.auditScreen('transfer-pin');
});

test('a new remitter registers, adds a beneficiary and sends by NEFT', async ({
  app,
  server,
}) => {
  const agent = await server.createUser({balancePaise: 200_000});
  const mobile = generateRemitterMobile();
  await app.signIn(agent);
  await openRemitter(app, `+91 ${mobile}`);
  await app.expectText('New sender');
  await app.auditScreen('transfer-new-remitter');
  await app.tap('Send OTP');
  await app.fill("Sender's name", 'Sample Sender');
  await app.expectNoText('ID document');
  await fillSentOtp(app, server, mobile);
  await app.tap('Register sender');
  await app.expectText('₹25,000 of ₹25,000 left');
  await app.auditScreen('transfer-no-beneficiaries');

  await app.tap('Add account');
  await fillAccount(app, '000123456721', '0001 2345 6712');
  await app.tap('Check name');
  await app.expectText('The two account numbers are different');
  await app.auditScreen('transfer-account-form');
  await app.fill('Account number', '000123456712');
  await app.expectNoText('The two account numbers are different');
  await app.tap('Check name');
  await app.expectText('SAMPLE HOLDER 12');
  await app.auditScreen('transfer-name-check');
  await app.tap('Yes, save account');

  await app.fill('Amount', '1,000');
  await app.tap(/^NEFT/, 'tab');
  await app.auditScreen('transfer-amount');
  await app.tap('Continue');
  await confirmTransfer(app, agent.pin);
  await expect(app.getByTestId('receipt')).toContainText(
    /XXXX 6712.*Sample Sender.*SAMPLE HOLDER 12.*HDFC Bank.*NEFT/,
  );
});

test('another shop sees the beneficiaries and the allowance only after an OTP', async ({
  app,
  server,
}) => {
  const {mobile} = await createTransferShop(server);
  const [remitterRef] = await server.db.collection('remitters').listDocuments();
  await remitterRef.update({monthly_limit_paise: 300_000});
  await app.signIn(await server.createUser());
  await openRemitter(app, mobile);
  await app.tap('Send OTP');
  await app.expectNoText(/Sample Sender|SAMPLE HOLDER/);
  await fillSentOtp(app, server, mobile);
  await app.tap('Check OTP');
  await app.tap(/^SAMPLE HOLDER 89/);
  await app.fill('Amount', '4000');
  await app.expectText('has only ₹3,000 left this month');
});

test('when the name check is down, an account can be saved as not verified', async ({
  app,
  server,
}) => {
  const {agent, mobile} = await createTransferShop(server);
  await server.setPartnerSwitch(agent, 'next_name_check', 'timeout');
  await app.signIn(agent);
  await openRemitter(app, mobile);
  await app.tap('Add account');
  await fillAccount(app, '000123456712');
  await app.tap('Check name');
  await app.tap('Continue without the check');
  await app.fill("Account holder's name", 'Sample Typed Name');
  await app.auditScreen('transfer-typed-name');
  await app.tap('Save account');
  await app.expectText('The bank has not confirmed this name');
  await app.tap('Back');
  await expect(app.getButton(/^Sample Typed Name/)).toContainText(
    'Not verified',
  );
  await app.auditScreen('transfer-beneficiaries');
});

test('a beneficiary is deleted after a confirmation', async ({app, server}) => {
  const {agent, mobile} = await createTransferShop(server);
  await app.signIn(agent);
  await openRemitter(app, mobile);
  await app.tap('Delete SAMPLE HOLDER 89');
  await app.tap('Delete');
  await app.expectText('No saved accounts');
});
