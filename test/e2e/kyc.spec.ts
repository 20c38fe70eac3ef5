import {randomInt} from 'node:crypto';

import {expect, test} from '@test/support/browser-test';
import {createNetwork} from '@test/support/network';

import {fillRegistration} from './flows/registration';
import {submitWithdrawal} from './flows/withdrawal';

async function openKycQueue(app, manager) {
  await app.signIn(manager);
  await app.tap(/^Approvals/);
  await app.tap(/^KYC/, 'tab');
}

async function approveInPerson(app) {
  await app.tap('Approve');
  await app.fill('Reason', 'Saw the PAN card and the shop');
  await app.tap('I checked, approve');
}

test('a new agent registers, is approved, and earns commission on a ₹1,000 withdrawal', async ({
  app,
  server,
}) => {
  const {distributor} = await createNetwork(server);
  const agent = {
    name: 'Sample Newcomer',
    mobile: String(randomInt(8e9, 9e9)),
    password: 'a long password',
    pin: '7391',
  };
  await fillRegistration(app, agent.mobile);
  await app.fill('Distributor code (optional)', distributor.referralCode);
  await app.tap('Register');
  await app.expectText('Choose a 4-digit PIN');
  await app.enterPin(agent.pin);
  await app.enterPin(agent.pin);
  await app.expectText('KYC is pending');

  await openKycQueue(app, distributor);
  await app.expectText(agent.name);
  await app.auditScreen('approvals-kyc');
  await app.tap(/Sample Newcomer/);
  await app.expectText('ABCPD1234Z');
  await app.auditScreen('kyc-review');
  await approveInPerson(app);
  await app.expectText('KYC approved');

  await app.signIn(agent);
  await submitWithdrawal(app);
  await app.expectText('Give ₹1,000');
  await expect(app.getByTestId('receipt')).toContainText(
    'Sample General Store',
  );
  await app.tap('Done');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹1,004');
  await app.expectText(/^₹4$/);
});

test('a rejected agent sees the reason, corrects the PAN and is reviewed again', async ({
  app,
  server,
}) => {
  const {distributor, retailer} = await createNetwork(server, {
    kycStatus: 'pending',
  });
  await openKycQueue(app, distributor);
  await app.tap(/Sample Retailer/);
  await app.tap('Reject');
  await app.fill('Reason', 'The PAN card shows another number');
  await app.tap('Reject KYC');
  await app.tap('Done');
  await app.expectText('No KYC waiting');

  await app.signIn(retailer);
  await app.expectText('The PAN card shows another number');
  await app.tap('Correct and resubmit');
  await app.auditScreen('kyc-resubmit');
  await app.fill('PAN number', 'abcpd5678z');
  await app.tap('Send for approval');
  await app.expectText('KYC is pending');

  await openKycQueue(app, distributor);
  await app.tap(/Sample Retailer/);
  await app.expectText('ABCPD5678Z');
});

test('an admin approves an agent who has no distributor', async ({
  app,
  server,
}) => {
  const admin = await server.createUser({role: 'admin'});
  const agent = await server.createUser({kycStatus: 'pending'});
  await openKycQueue(app, admin);
  await app.tap(new RegExp(agent.mobile));
  await approveInPerson(app);
  await app.expectText('KYC approved');
  await app.auditScreen('kyc-approved');
});
