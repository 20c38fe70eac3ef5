import {randomInt} from 'node:crypto';

import {formatIst, MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {runDevCommand} from '@dev/server/control';
import {expect, test} from '@test/support/browser-test';

import {fillRegistration} from './flows/registration';

async function submitPassword(app, {mobile, password}) {
  await app.fill('Mobile number', mobile);
  await app.fill('Password', password);
  await app.tap('Sign in');
}

test(
  'a fresh registration shows the KYC banner and locked tiles',
  {tag: '@check-01'},
  async ({app}) => {
    await fillRegistration(app, String(randomInt(8e9, 9e9)));
    await app.auditScreen('register');
    await app.tap('Register');
    await app.expectText('Choose a 4-digit PIN');
    await app.auditScreen('pin-set');
    await app.enterPin('7391');
    await app.enterPin('7391');

    await app.expectText('KYC is pending');
    await expect(app.getButton(/Aadhaar cash/)).toBeDisabled();
    await app.auditScreen('dashboard-kyc-pending');
  },
);

test('a wrong referral code is a field error', async ({app}) => {
  await fillRegistration(app, String(randomInt(8e9, 9e9)));
  await app.fill('Distributor code (optional)', 'NOSUCH');
  await app.tap('Register');
  await app.expectText('No distributor has this code');
});

test('an unreachable server offers a retry', async ({app, server}) => {
  await app.launch();
  await app.auditScreen('sign-in');
  await app.page.route(/signInWithPassword/, route => route.abort(), {
    times: 1,
  });
  await submitPassword(app, await server.createUser());
  await app.expectText('Could not reach Khidki');
  await app.auditScreen('sign-in-unreachable');
  await app.tap('Try again');
  await app.expectText('Enter your PIN');
});

test(
  'five wrong PINs lock the account for 30 minutes',
  {tag: '@check-07'},
  async ({app, server}) => {
    const agent = await server.createUser();
    await app.launch();
    await submitPassword(app, agent);
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await app.enterPin('1111');
      await app.expectText(`Tries left: ${remainingAttemptCount}`);
    }
    await app.enterPin('1111');
    await app.expectText('Account locked');

    const {locked_until} = await server.readDocument(`users/${agent.id}`);
    expect(Math.round((locked_until - Date.now()) / MINUTE_MS)).toBe(30);
    await app.expectText(
      `Locked until ${formatIst(locked_until, 'time', 'en')}`,
    );
    await app.auditScreen('pin-locked');

    // The time is saved on the phone, so it shows although the server does not answer.
    await app.dropNextRequest('getPinStatus');
    await app.page.reload();
    await app.expectText('Locked until');
  },
);

test('a restart asks for the PIN and not the password', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await app.signIn(agent);
  await app.restartAndUnlock(agent);
  await expect(app.getButton('Aadhaar cash')).toBeVisible();
});

test('five idle minutes ask for the PIN and keep a half-filled form', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await app.signIn(agent);
  await app.tap('Aadhaar cash');
  await app.fill('Aadhaar number', '2341');
  await app.page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await app.expectText('Enter your PIN');
  await app.auditScreen('lock');
  await app.enterPin(agent.pin);
  await expect(app.getByRole('textbox', 'Aadhaar number')).toHaveValue('2341');
});

test('locked and offline, only a summary of saved transactions is shown', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await agent.call('aepsTxn', buildWithdrawalInput());
  await app.signIn(agent);
  await expect.poll(app.dumpStorage).toContain('2346');
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);
  await app.page.route(/google\.firestore/, route => route.abort());
  await app.page.reload();
  await app.expectText('Enter your PIN');
  await app.setOffline(true);
  await expect(app.getByTestId('lock')).toContainText('+₹1,000');
  await expect(app.getByTestId('lock')).not.toContainText('2346');
  await app.auditScreen('lock-offline');
});

test('a PIN change on another phone signs this one out and wipes its data', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await app.signIn(agent);
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);
  await agent.call('setPin', {pin: '7391', current_pin: agent.pin});
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect.poll(app.dumpStorage).not.toContain(agent.shop_name);
});

test('the dev panel shows an SMS code in a phone-sized window', async ({
  app,
  server,
}) => {
  const {mobile} = await server.createUser();
  await server.callAs(undefined, 'sendPasswordOtp', {mobile});
  await app.page.route(/devControl$/, async route => {
    const result = await runDevCommand(
      server.dependencies,
      route.request().postDataJSON().data,
    );
    await route.fulfill({json: {result}});
  });
  await app.launch();
  await app.page.getByText('Dev panel').click();
  await expect(
    app.page.getByText(await server.readOtp(mobile), {exact: true}),
  ).toBeInViewport();
});
