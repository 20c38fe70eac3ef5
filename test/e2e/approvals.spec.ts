import {randomInt, randomUUID} from 'node:crypto';

import {expect, test} from '@test/support/browser-test';
import {ensureCompanyUpiAddress} from '@test/support/company-upi';
import {createNetwork} from '@test/support/network';

import {requestManualTopup} from './flows/topup';

let admin, distributor, retailer;

test.beforeEach(async ({server}) => {
  ({admin, distributor, retailer} = await createNetwork(server));
});

const generateUtr = () => String(randomInt(1e11, 1e12));
const requestTopup = (amount_paise, overrides = {}) =>
  retailer.call('requestTopup', {
    client_ref: randomUUID(),
    mode: 'manual',
    utr: generateUtr(),
    amount_paise,
    ...overrides,
  });

async function openRequest(app, approver, rowName) {
  await app.signIn(approver);
  await app.tap(/^Approvals/);
  await app.tap(/^Top-ups/, 'tab');
  await app.tap(rowName);
}

test(
  'an approved manual top-up of ₹5,000 reaches the wallet and the ledger',
  {tag: '@check-09'},
  async ({app, server}) => {
    const utr = generateUtr();
    await app.signIn(retailer);
    const slip = {
      name: 'slip.png',
      mimeType: 'image/png',
      buffer: await app.page.screenshot(),
    };
    await requestManualTopup(app, {amount: 5000, utr, slip});

    await openRequest(app, distributor, new RegExp(utr));
    await expect(app.getButton(/Deposit slip/)).toBeVisible();
    await app.auditScreen('topup-review');
    await app.tap('Approve');
    await app.enterPin(distributor.pin);
    await app.auditScreen('topup-review-pin');
    await app.tap('Approve ₹5,000');
    await app.expectText('Top-up approved');
    expect(await server.readBalance(distributor)).toBe(500_000);

    await app.signIn(retailer);
    await app.tap('Wallet');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹5,000');
    await app.expectText('+₹5,000');
  },
);

test('the Dashboard counts new requests live', async ({app, server}) => {
  await app.signIn(distributor);
  await requestTopup(100_000);
  await server.createUser({parentId: distributor.id, kycStatus: 'pending'});
  await app.getButton('Approvals 2 waiting').scrollIntoViewIfNeeded();
  await app.auditScreen('dashboard-approvals');
  await app.tap(/^Approvals/);
  await expect(app.page.getByRole('tab')).toHaveText([
    'Top-ups (1)',
    'KYC (1)',
  ]);
});

test('the queue is live and oldest first', async ({app}) => {
  await app.signIn(distributor);
  await app.tap('Approvals');
  await app.expectText('No top-ups waiting');
  await app.auditScreen('approvals-empty');
  await requestTopup(200_000);
  await requestTopup(100_000);
  await expect(
    app.page.getByRole('button', {name: /Sample Retailer/}),
  ).toHaveText([/₹2,000/, /₹1,000/]);
  await app.auditScreen('approvals-topups');
});

test('a rejected top-up records the reason and leaves the queue', async ({
  app,
  server,
}) => {
  const {id} = await requestTopup(100_000);
  await openRequest(app, distributor, /Sample Retailer/);
  await app.tap('Reject');
  await app.tap('Money not received', 'radio');
  await app.auditScreen('topup-reject');
  await app.tap('Continue');
  await app.enterPin(distributor.pin);
  await app.tap('Reject ₹1,000');
  await app.tap('Done');
  await app.expectText('No top-ups waiting');
  expect(await server.readDocument(`topups/${id}`)).toMatchObject({
    status: 'rejected',
    reason: 'Money not received',
  });
});

test('a distributor who cannot fund an approval is led to a top-up', async ({
  app,
}) => {
  await requestTopup(1_200_000);
  await openRequest(app, distributor, /Sample Retailer/);
  await app.tap('Approve');
  await app.expectText('₹2,000 short');
  await app.auditScreen('topup-review-low-balance');
  await app.tap(/Add money/);
  await expect(app.getField('Amount')).toHaveValue('2000');
});

test("an admin approves a QR top-up with the statement's UTR, not the agent's", async ({
  app,
  server,
}) => {
  await ensureCompanyUpiAddress(server.db);
  const {id} = await requestTopup(731_900, {
    mode: 'online',
    utr: generateUtr(),
  });
  const utr = generateUtr();
  await openRequest(app, admin, /₹7,319/);
  await app.expectText('A QR proves no payment');
  await app.tap('Approve');
  await app.fill('UTR', utr);
  await app.tap('Continue');
  await app.enterPin(admin.pin);
  await app.tap('Approve ₹7,319');
  await app.expectText('Top-up approved');
  expect(await server.readDocument(`topups/${id}`)).toMatchObject({
    utr,
    decided_by: admin.id,
  });
});
