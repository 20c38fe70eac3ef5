import {randomInt} from 'node:crypto';

import {PAGE_SIZE} from '@config/app.config';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {connectApp, expect, test} from '@test/support/browser-test';
import {createNetwork} from '@test/support/network';

import {fillAgentDetails} from './flows/registration';

let distributor, retailer;

test.beforeEach(async ({app, server}) => {
  ({distributor, retailer} = await createNetwork(server));
  await app.signIn(distributor);
});

/** From Downline, fills Add retailer and returns the new mobile. */
async function fillNewRetailer(app) {
  const mobile = String(randomInt(8e9, 9e9));
  await app.tap('Add retailer');
  await fillAgentDetails(app, mobile);
  return mobile;
}

test(
  'an added retailer appears in the downline and has parent_id set',
  {tag: '@check-12'},
  async ({app, server}) => {
    await app.tap('Downline');
    const mobile = await fillNewRetailer(app);
    await app.auditScreen('downline-add');
    await app.tap('Add to downline');
    await app.expectText(`They get an OTP on ${mobile}`);
    await app.auditScreen('downline-added');
    await app.tap('Back');
    await expect(app.getButton(/Sample Newcomer/)).toContainText('KYC pending');
    await app.auditScreen('downline');

    const {user_id} = await server.readDocument(`mobiles/${mobile}`);
    expect(await server.readDocument(`users/${user_id}`)).toMatchObject({
      parent_id: distributor.id,
    });
  },
);

test('a retry after a lost reply reports the retailer as added', async ({
  app,
}) => {
  await app.tap('Downline');
  await fillNewRetailer(app);
  await app.dropNextReply('addRetailer');
  await app.tap('Add to downline');
  await app.expectText('Could not reach Khidki');
  await app.tap('Add to downline');
  await app.expectText('Retailer added');
});

test('a retailer shows their live volume, activity and report', async ({
  app,
}) => {
  await retailer.call('aepsTxn', buildWithdrawalInput(100_000));
  await app.tap('Downline');
  await expect(app.getButton(/Sample Retailer.*₹1,000/)).toBeVisible();
  await retailer.call('aepsTxn', buildWithdrawalInput(250_000));
  await app.tap(/Sample Retailer.*₹3,500/);
  await expect(app.getByTestId('hero-figure')).toHaveText('₹3,500');
  await app.expectText('+₹2,500');
  await app.auditScreen('downline-retailer');
  await app.tap('Full report');
  await app.expectNoText('Recent activity');
  await app.expectText('₹3,500');
});

test('the shared invitation has the referral code', async ({app}) => {
  await app.tap('Downline');
  const {content} = await app.download('Share referral code');
  expect(content.toString()).toContain(distributor.referralCode);
});

test('search finds a retailer beyond the first page by words or a pasted mobile', async ({
  app,
  server,
}) => {
  const shopNames = ['Seva Point', 'Retailer Point'];
  await Promise.all(
    Array.from({length: PAGE_SIZE}, (_, index) =>
      server.createUser({
        parentId: distributor.id,
        shop_name: shopNames[index % 2],
      }),
    ),
  );
  const rows = app.page.getByRole('button', {name: /^Sample/});
  const {mobile} = retailer;
  await app.tap('Downline');

  for (const searchText of [
    'seva retail',
    `+91 ${mobile.slice(0, 5)} ${mobile.slice(5)}`,
  ]) {
    await app.fill('Search', 'kendra point');
    await app.expectText('No retailer found');
    await app.fill('Search', searchText);
    await expect(rows).toHaveText([/Sample Retailer/]);
  }
});

test('disabling signs a retailer out and blocks sign-in until they are enabled', async ({
  app,
  browser,
  server,
}) => {
  const retailerPage = await browser.newPage();
  const retailerApp = await connectApp(retailerPage, server);
  await retailerApp.signIn(retailer);

  await app.tap('Downline');
  await app.tap(/Sample Retailer/);
  await app.tap('Disable account');
  await app.fill('Reason', 'Shop closed');
  await app.auditScreen('downline-disable');
  await app.tap('Disable now');

  await retailerApp.expectText('This account is disabled');
  await retailerPage.reload();
  await retailerApp.fill('Mobile number', retailer.mobile);
  await retailerApp.fill('Password', retailer.password);
  await retailerApp.tap('Sign in');
  await retailerApp.expectText('This account is disabled');

  await app.tap('Enable account');
  await expect(app.getButton('Disable account')).toBeVisible();
  await retailerApp.tap('Sign in');
  await retailerApp.enterPin(retailer.pin);
  await retailerApp.expectText('Namaste, Sample Retailer');
  await retailerPage.close();
});
