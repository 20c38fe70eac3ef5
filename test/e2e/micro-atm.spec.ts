import {SAMPLE_CARD, SAMPLE_ISSUER_RESPONSE} from '@dev/devices/sample-card';
import {SCAN_DURATION_MS} from '@services/bluetooth/scan';
import {expect, test} from '@test/support/browser-test';

import {
  enterCardAmount,
  getDeviceEvent,
  startCardWithdrawal,
} from './flows/card-withdrawal';

test.describe('Micro ATM', {tag: '@micro-atm'}, () => {
  let agent;

  test.beforeEach(async ({app, server}) => {
    agent = await server.createUser();
    await app.signIn(agent);
  });

  test('a withdrawal says to give the cash, prints a slip and credits the wallet', async ({
    app,
  }) => {
    await startCardWithdrawal(app);
    await app.expectText('Give ₹1,000');
    await app.tap('Print');
    await app.tap(/^Sample Printer/);
    await expect(getDeviceEvent(app)).toContainText(
      /Rs\.1,000\s+SUCCESSFUL.*Card\s+XXXX 4321/s,
    );
    await app.expectText('Sent to the printer');
    await app.auditScreen('matm-printed');
    await app.tap('Done');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹1,003.20');
  });

  test(
    'a newly declared location is added without a second card entry',
    {tag: '@cash'},
    async ({app, server}) => {
      await app.interceptNextCall('matmTxn', async route => {
        await server.setPartnerSwitch(agent, 'partner_steps', 'agent_location');
        await route.continue();
      });
      await startCardWithdrawal(app);
      await app.expectText('Give ₹1,000');
      expect(await server.listTransactions(agent)).toHaveLength(1);
    },
  );

  test('Firestore, the logs and the app hold no card data', async ({
    app,
    server,
  }) => {
    await startCardWithdrawal(app);
    await app.expectText('Give ₹1,000');
    await expect.poll(app.dumpStorage).toContain('terminal_id');
    const storedText = [
      await server.dumpFirestore(),
      server.readLogs(),
      await app.dumpStorage(),
    ].join();
    const secrets = [...Object.values(SAMPLE_CARD), SAMPLE_ISSUER_RESPONSE];
    expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
  });

  test('a build without a reader driver offers Aadhaar cash', async ({app}) => {
    await app.setDeviceSwitch('card_reader_driver', 'missing');
    await app.tap('Micro ATM');
    await app.expectText('Card readers are not supported yet');
    await app.auditScreen('matm-no-driver');
    await app.tap('Open Aadhaar cash');
    await app.expectText('Aadhaar banking');
  });

  test('refused Bluetooth shows how to allow it', async ({app}) => {
    await app.setDeviceSwitch('bluetooth', 'denied');
    await enterCardAmount(app);
    await app.expectText('allow Nearby devices');
    await app.auditScreen('matm-bluetooth-denied');
    await app.tap('Open settings');
    await expect(getDeviceEvent(app)).toHaveText('Opened app settings');
    await app.setDeviceSwitch('bluetooth', 'on');
    await app.tap('Search again');
    await app.expectText('Sample Reader');
    await app.auditScreen('matm-pairing');
  });

  test('an empty scan explains itself', async ({app}) => {
    await app.restartWithFakeClock(agent);
    await app.setDeviceSwitch('card_reader', 'switched_off');
    await app.setDeviceSwitch('printer', 'switched_off');
    await enterCardAmount(app);
    await expect(async () => {
      await app.page.clock.fastForward(SCAN_DURATION_MS);
      await expect(app.getText('Nothing found nearby')).toBeVisible({
        timeout: 500,
      });
    }).toPass();
    await app.auditScreen('matm-empty-scan');
  });

  test('Cancel stops the reader and sends nothing', async ({app, server}) => {
    await app.setDeviceSwitch('card_reader', 'waits_for_pin');
    await startCardWithdrawal(app);
    await app.expectText('Customer enters the PIN');
    await app.auditScreen('matm-prompt');
    await app.tap('Cancel');
    await expect(getDeviceEvent(app)).toHaveText('Reader shows Cancelled');
    expect(await server.listTransactions(agent)).toEqual([]);
    await app.expectNoText('Customer enters the PIN');
    await app.auditScreen('matm-form');
  });

  for (const state of ['disconnects_at_card', 'disconnects_at_pin']) {
    test(`reader state ${state} sends nothing and can be retried`, async ({
      app,
      server,
    }) => {
      await app.setDeviceSwitch('card_reader', state);
      await startCardWithdrawal(app);
      await app.expectText('The card reader disconnected');
      expect(await server.listTransactions(agent)).toEqual([]);
      await app.auditScreen('matm-disconnected');
      await app.setDeviceSwitch('card_reader', 'ready');
      await app.tap('Try again');
      await app.expectText('Give ₹1,000');
    });
  }

  for (const state of [
    'card_refuses',
    'disconnects_before_approval',
    'disconnects_after_approval',
  ]) {
    test(`reader state ${state} ends in a reversal`, async ({app, server}) => {
      await app.setDeviceSwitch('card_reader', state);
      await startCardWithdrawal(app);
      await app.expectText('Do not give cash');
      expect(await server.listPartnerRecords(agent)).toMatchObject([
        {status: 'reversed'},
      ]);
    });
  }

  test('a lost authorisation reply ends in a reversal', async ({
    app,
    server,
  }) => {
    await app.dropNextReply('matmTxn');
    await startCardWithdrawal(app);
    await app.expectText('cancelled at the bank');
    expect(await server.listPartnerRecords(agent)).toMatchObject([
      {status: 'reversed'},
    ]);
  });

  test('a lost authorisation request can be sent again', async ({app}) => {
    await app.dropNextRequest('matmTxn');
    await startCardWithdrawal(app);
    await app.tap('Send again');
    await app.expectText('Give ₹1,000');
  });

  test('a refused card answer is shown as pending and followed up', async ({
    app,
    server,
  }) => {
    await app.interceptNextCall('finishMatmTxn', route =>
      route.continue({postData: {data: {name: 'finishMatmTxn'}}}),
    );
    await startCardWithdrawal(app);
    await expect(app.getByRole('heading', 'Wait')).toBeVisible();
    await expect
      .poll(() => server.listTransactions(agent))
      .toMatchObject([{status: 'pending', needs_follow_up: true}]);
  });
});
