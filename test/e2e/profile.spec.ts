import {randomInt} from 'node:crypto';

import {addPayoutAccount, requestSamplePayout} from '@dev/seed/wallet.seed';
import {expect, test} from '@test/support/browser-test';

async function openProfilePage(app, agent, rowTitle) {
  await app.signIn(agent);
  await app.tap('Profile');
  await app.tap(rowTitle);
}

async function fillOtp(app, server, mobile) {
  await app.expectText('Sent by SMS');
  await app.fill('OTP', await server.readOtp(mobile));
}

async function fillNewPin(app) {
  await app.fill('New PIN', '7391');
  await app.fill('New PIN again', '7391');
}

test('contact details can be edited', async ({app, server}) => {
  await openProfilePage(app, await server.createUser(), 'Contact details');
  await app.fill('Shop name', 'नमूना जन सेवा केंद्र');
  await app.auditScreen('profile-contact');
  await app.tap('Save');
  await app.expectText('Contact details saved');
  await app.expectText('नमूना जन सेवा केंद्र');
  await app.auditScreen('profile');
});

test('changing the password needs the current one', async ({app, server}) => {
  const agent = await server.createUser();
  await openProfilePage(app, agent, 'Change password');
  await app.fill('Current password', 'not the password');
  await app.fill('New password', 'a new password');
  await app.tap('Save');
  await app.expectText('Wrong password');
  await app.auditScreen('profile-password');
  await app.fill('Current password', agent.password);
  await app.tap('Save');
  await app.expectText('Password changed');
  await app.signIn({...agent, password: 'a new password'});
});

test('a changed PIN unlocks the same session', async ({app, server}) => {
  const agent = await server.createUser();
  await openProfilePage(app, agent, 'Change PIN');
  await app.fill('Current PIN', agent.pin);
  await fillNewPin(app);
  await app.tap('Save');
  await app.expectText('PIN changed');
  await app.restartAndUnlock({pin: '7391'});
});

test('signing out wipes the saved data', async ({app, server}) => {
  const agent = await server.createUser();
  await openProfilePage(app, agent, 'Sign out');
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);
  await app
    .getByRole('dialog', 'Sign out?')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect
    .poll(app.dumpStorage)
    .not.toMatch(new RegExp(`${agent.id}|${agent.mobile}`));
});

test(
  'a forgotten password is reset with an OTP and the PIN',
  {tag: '@recovery'},
  async ({app, server}) => {
    const agent = await server.createUser();
    await app.launch();
    await app.fill('Mobile number', agent.mobile);
    await app.tap('Forgot password');
    await app.auditScreen('recovery-mobile');
    await app.tap('Send OTP');
    await fillOtp(app, server, agent.mobile);
    await app.fill('Current PIN', agent.pin);
    await app.fill('New password', 'a new password');
    await app.auditScreen('recovery-password');
    await app.tap('Set password');
    await app.enterPin(agent.pin);
    await app.expectText('Wallet balance');
  },
);

test(
  'a forgotten PIN is reset with the password and an OTP',
  {tag: '@recovery'},
  async ({app, server}) => {
    const agent = await server.createUser();
    await app.signIn(agent);
    await app.page.reload();
    await app.tap('Forgot PIN');
    await app.fill('Password', agent.password);
    await app.tap('Send OTP');
    await fillOtp(app, server, agent.mobile);
    await fillNewPin(app);
    await app.auditScreen('recovery-pin');
    await app.tap('Set PIN');
    await expect(app.getButton('Aadhaar cash')).toBeVisible();
    await app.restartAndUnlock({pin: '7391'});
  },
);

test(
  'an added retailer sets their own password by OTP',
  {tag: '@recovery'},
  async ({app, server}) => {
    const distributor = await server.createUser({role: 'distributor'});
    const mobile = String(randomInt(8e9, 9e9));
    await distributor.call('addRetailer', {...distributor, mobile});
    await app.launch();
    await app.tap('First sign-in');
    await app.fill('Mobile number', mobile);
    await app.tap('Send OTP');
    await fillOtp(app, server, mobile);
    await app.fill('New password', 'my own password');
    await app.tap('Set password');
    await app.expectText('Choose a 4-digit PIN');
  },
);

test(
  'an account with a zero balance is deleted with the PIN, even if the reply is lost',
  {tag: '@deletion'},
  async ({app, server}) => {
    const agent = await server.createUser();
    await openProfilePage(app, agent, 'Delete account');
    await app.tap('Continue');
    await app.enterPin(agent.pin);
    await app.auditScreen('deletion-confirm');
    await app.dropNextReply('deleteAccount');
    await app.tap('Delete my account');
    await app.expectText('Your account was deleted');
    await expect(server.auth.getUser(agent.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  },
);

test(
  'a balance blocks deletion until all of it is moved to the bank',
  {tag: '@deletion'},
  async ({app, server}) => {
    const agent = await server.createUser({balancePaise: 123_450});
    await addPayoutAccount(server.db, agent);
    await openProfilePage(app, agent, 'Delete account');
    await expect(app.getButton('Move ₹1,234.50 to bank')).toBeVisible();
    await expect(app.getButton('Continue')).toBeDisabled();
    await app.auditScreen('deletion-blocked');

    await requestSamplePayout(agent, 123_450);
    await app.tap('Continue');
    await app.enterPin(agent.pin);
    await app.tap('Delete my account');
    await app.expectText('Your account is closing');
    await app.auditScreen('deletion-closing');
  },
);
