import {randomInt} from 'node:crypto';

import {
  addPayoutAccount,
  buildConfirmation,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {expect, test} from '@test/support/browser-test';
import {createNetwork} from '@test/support/network';
import {createNoisePhoto} from '@test/support/noise-photo';

import {fillRegistration} from './flows/registration';

const TAG = {tag: '@identity'};

async function fillOtp(app, server, mobile) {
  await app.expectText(`Sent by SMS to ${mobile}`);
  await app.fill('OTP', await server.readOtp(mobile));
}

test(
  'an applicant corrects their mobile, adds photos, and is approved on that evidence',
  TAG,
  async ({app, server}) => {
    const {distributor, retailer} = await createNetwork(server, {
      kycStatus: 'pending',
    });
    const mobile = String(randomInt(8e9, 9e9));
    await app.signIn(retailer);
    await app.auditScreen('identity-banner');
    await app.tap('Verify mobile');
    await app.fill('Mobile number', mobile);
    await app.auditScreen('identity-mobile');
    await app.tap('Send OTP');
    await fillOtp(app, server, mobile);
    await app.tap('Verify mobile');
    await app.expectText(`You sign in with ${mobile}`);
    await app.tap('Done');

    await app.tap('Add photos');
    for (const label of ['PAN card', 'Shop with its signboard']) {
      await app.pickPhoto(label, createNoisePhoto());
      await expect(app.getButton(new RegExp(label))).toBeVisible();
    }
    await app.auditScreen('identity-photos');

    await app.signIn(distributor);
    await app.tap(/^Approvals/);
    await app.tap(/^KYC/, 'tab');
    await app.tap(/Sample Retailer/);
    await app.expectText('Mobile verified by OTP');
    await expect(app.getButton(/PAN card/)).toBeVisible();
    await app.auditScreen('identity-review');
    await app.tap('Approve');
    await app.expectText('KYC approved');

    await app.signIn({...retailer, mobile});
    await server.db
      .doc(`users/${retailer.id}`)
      .update({shop_name: 'State Bank of India Main Branch'});
    await app.tap('Certificate');
    await app.expectText('Shop details changed');
    await expect(app.getByTestId('certificate')).toContainText(
      retailer.shop_name,
    );
    await app.auditScreen('identity-certificate');
    await app.tap('Send for approval');
    await app.expectText('Without a photo');
    await app.tap('Send for approval');
    await app.expectText('Your change is waiting for approval');

    await app.signIn(distributor);
    await app.tap(/^Approvals/);
    await app.tap(/^KYC/, 'tab');
    await app.tap(/Shop change/);
    await app.expectText('The certificate says');
    await app.auditScreen('identity-shop-change');
  },
);

test(
  'the owner of a mobile claims it from a mistyped registration',
  TAG,
  async ({app, server}) => {
    const {mobile} = await server.createUser({kycStatus: 'pending'});
    await fillRegistration(app, mobile);
    await app.tap('Register');
    await app.expectText('Is this your number?');
    await app.auditScreen('identity-claim');
    await app.tap('It is mine, send OTP');
    await fillOtp(app, server, mobile);
    await app.tap('Register');
    await app.expectText('Choose a 4-digit PIN');
    await app.enterPin('7391');
    await app.enterPin('7391');
    await app.expectText('Namaste, Sample Newcomer');
  },
);

test(
  'an applicant whose mobile is claimed is told to register again',
  TAG,
  async ({app, server}) => {
    const applicant = await server.createUser({kycStatus: 'pending'});
    const owner = await server.createUser({kycStatus: 'pending'});
    const {mobile} = applicant;
    await app.signIn(applicant);
    await app.expectText('Verify mobile');
    await owner.call('sendMobileOtp', {mobile});
    await owner.call('verifyMobile', {
      mobile,
      otp: await server.readOtp(mobile),
    });
    await app.expectText('Register again with your own number');
  },
);

test(
  'after a lost request or reply, the app says which PIN and password work',
  TAG,
  async ({app, server}) => {
    const agent = await server.createUser();
    await server.db
      .doc('settings/business')
      .set({support_phone: '18000000000'}, {merge: true});
    await app.signIn(agent);
    await app.tap('Profile');
    await app.tap('Change PIN');
    await app.fill('Current PIN', agent.pin);
    await app.fill('New PIN', '7391');
    await app.fill('New PIN again', '7391');
    await app.dropNextRequest('setPin');
    await app.tap('Save');
    await app.expectText('Your PIN was not changed');
    await app.dropNextReply('setPin');
    await app.tap('Save');
    await app.expectText('Your PIN was changed');
    await app.tap('Contact support');
    await app.expectText('Call 18000000000');
    await app.auditScreen('identity-signed-out');

    await app.tap('Forgot password');
    await app.fill('Mobile number', agent.mobile);
    await app.tap('Send OTP');
    await fillOtp(app, server, agent.mobile);
    await app.fill('Current PIN', '7391');
    await app.fill('New password', 'a second password');
    await app.dropNextReply('resetPassword');
    await app.tap('Set password');
    await app.expectText('Your new password is set');
    await app.enterPin('7391');

    await app.tap('Profile');
    await app.tap('Change password');
    await app.fill('Current password', 'a second password');
    await app.fill('New password', 'a third password');
    await app.dropNextReply('changePassword');
    await app.tap('Save');
    await app.expectText('Your password was changed');
  },
);

test(
  'a closing account can cancel, and is told when it is deleted',
  TAG,
  async ({app, server}) => {
    const admin = await server.createUser({role: 'admin'});
    const agent = await server.createUser({balancePaise: 50_000});
    await addPayoutAccount(server.db, agent);
    const {id: payout_id} = await requestSamplePayout(agent, 50_000);
    await agent.call('deleteAccount', buildConfirmation(agent));

    await app.signIn(agent);
    await app.expectText('Your account is closing');
    await expect(app.getButton(/^Aadhaar cash/)).toBeDisabled();
    await app.auditScreen('identity-closing');
    await app.tap('Cancel deletion');
    await expect(app.getButton(/^Aadhaar cash/)).toBeEnabled();

    await agent.call('deleteAccount', buildConfirmation(agent));
    await app.expectText('Your account is closing');
    await admin.call('claimPayout', {payout_id});
    await admin.call('finishPayout', {
      ...buildConfirmation(admin),
      payout_id,
      decision: 'paid',
      utr: 'SAMPLE000001',
    });
    await server.runJob('finishDeletions');
    await app.expectText('Your account was deleted');
  },
);
