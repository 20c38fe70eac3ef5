import {expect, test} from '@test/support/browser-test';

import {getDeviceEvent} from './flows/card-withdrawal';

async function pairPrinter(app) {
  await app.tap('Pair printer');
  await app.tap(/^Sample Printer/);
  await app.expectText('Paired: Sample Printer');
}

test.describe('Devices', {tag: '@micro-atm'}, () => {
  let agent;

  test.beforeEach(async ({app, server}) => {
    agent = await server.createUser();
    await app.signIn(agent);
    await app.tap('Devices');
  });

  test('the scanner check names the problem until it is fixed', async ({
    app,
  }) => {
    await app.setDeviceSwitch('scanner', 'unplugged');
    await app.tap('Check scanner');
    await app.expectText('The scanner is not connected');
    await app.setDeviceSwitch('scanner', 'ready');
    await app.tap('Check scanner');
    await app.expectText('Ready: Sample RD Service');
    await app.auditScreen('devices');
  });

  test('a printer is remembered across a restart until it is forgotten', async ({
    app,
  }) => {
    await pairPrinter(app);
    await expect.poll(app.dumpStorage).toContain('Sample Printer');
    await app.restartAndUnlock(agent);
    await app.tap('Devices');
    await app.tap('Forget printer');
    await expect(app.getButton('Pair printer')).toBeVisible();
  });

  test('a test slip prints offline once Bluetooth is on again', async ({
    app,
  }) => {
    await pairPrinter(app);
    await app.setDeviceSwitch('bluetooth', 'off');
    await app.tap('Print a test slip');
    await app.expectText('Bluetooth is off');
    await app.auditScreen('devices-print-failed');
    await app.setDeviceSwitch('bluetooth', 'on');
    await app.setOffline(true);
    await app.tap('Print again');
    await expect(getDeviceEvent(app)).toContainText('Test slip');
  });

  test('a printer cannot be paired as the card reader', async ({app}) => {
    await app.tap('Pair card reader');
    await app.tap('Sample Printer');
    await app.expectText('That is not a card reader');
  });
});
