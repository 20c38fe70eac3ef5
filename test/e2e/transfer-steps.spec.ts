import {generateRemitterMobile} from '@dev/seed/transfer.seed';
import {expect, test} from '@test/support/browser-test';

import {
  confirmTransfer,
  createTransferShop,
  fillSentOtp,
  openRemitter,
  startTransfer,
} from './flows/transfer';

test.describe('a step declared during a transfer', {tag: '@cash'}, () => {
  test('a declared ID document is asked for and kept nowhere', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser();
    const mobile = generateRemitterMobile();
    await app.signIn(agent);
    await openRemitter(app, mobile);
    await app.tap('Send OTP');
    await app.fill("Sender's name", 'Sample Sender');
    await fillSentOtp(app, server, mobile);
    await server.setPartnerSwitch(
      agent,
      'partner_steps',
      'remitter_id_document',
    );
    await app.tap('Register sender');
    await app.expectText("now also needs the sender's ID");
    await app.select('ID document', 'Voter ID');
    await app.fill('ID number', 'SMP1234567');
    await app.fill('Date of birth', '25121990');
    await app.fill('Address on the ID', 'Sample Street, Pune');
    await app.auditScreen('transfer-id-document');
    await app.tap('Register sender');
    await app.expectText('No saved accounts');
    expect(server.readLogs() + (await app.dumpStorage())).not.toContain(
      'SMP1234567',
    );
  });

  test('a declared transfer OTP can be corrected after a wrong one', async ({
    app,
    server,
  }) => {
    const {agent, mobile} = await createTransferShop(server);
    await app.signIn(agent);
    await startTransfer(app, mobile);
    await server.setPartnerSwitch(agent, 'partner_steps', 'transfer_otp');
    await confirmTransfer(app, agent.pin);
    await app.expectText(`Sent by SMS to ${mobile}`);
    const otp = await server.readOtp(mobile);
    await app.fill('OTP', otp === '000000' ? '000001' : '000000');
    await app.auditScreen('transfer-otp');
    await app.tap('Use this OTP');
    await confirmTransfer(app, agent.pin);
    await expect(app.getByRole('dialog', 'Not sent')).toContainText(
      'Wrong OTP',
    );

    await app.tap('Back');
    await app.tap('Continue');
    await app.fill('OTP', otp);
    await app.tap('Use this OTP');
    await confirmTransfer(app, agent.pin);
    await expect(app.getByTestId('outcome')).toContainText('Collect ₹1,010');
  });

  test('a declared location blocks the transfer until it is allowed', async ({
    app,
    server,
  }) => {
    const shop = await createTransferShop(server);
    await app.signIn(shop.agent);
    await app.setDeviceSwitch('location', 'denied');
    await startTransfer(app, shop.mobile);
    await server.setPartnerSwitch(
      shop.agent,
      'partner_steps',
      'agent_location',
    );
    await confirmTransfer(app, shop.agent.pin);
    await app.expectText('The bank needs your location');

    await app.setDeviceSwitch('location', 'granted');
    await app.tap('Back');
    await app.tap('Continue');
    await confirmTransfer(app, shop.agent.pin);
    await expect(app.getByTestId('outcome')).toContainText('Collect ₹1,010');
  });
});
