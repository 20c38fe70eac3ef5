import {chromium} from '@playwright/test';

import accounts from '@dev/accounts.json';
import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {DEV_HOST} from '@dev/environment';
import {seedDevData} from '@dev/seed';
import {openRemitter} from '@test/e2e/flows/transfer';
import {fillWithdrawal} from '@test/e2e/flows/withdrawal';
import {createAppDriver} from '@test/support/app-driver';
import {getChromiumLaunchOptions} from '@test/support/chromium';
import {TEST_PORTS} from '@test/support/ports';
import {serveDevProjectPreview} from '@test/support/serve-preview-build';

const LAYOUT_DELAY_MS = 1000;

async function captureScreens(app) {
  const captureScreen = async name => {
    await app.page.waitForTimeout(LAYOUT_DELAY_MS);
    await app.page.screenshot({
      path: `docs/screenshots/${name}.png`,
      style: '#panel-toggle {display: none}',
    });
  };

  await app.signIn({...accounts.retailer, name: 'Sample Retailer'});
  await app.expectText('Successful');
  await captureScreen('dashboard');

  await fillWithdrawal(app);
  await captureScreen('withdrawal');
  await app.tap(/Scan finger/);
  await app.expectText('Give ₹1,000');
  await captureScreen('result');
  await app.tap('Done');

  await app.tap('Reports');
  await captureScreen('reports');
  await app.tap('Back');

  await openRemitter(app, '8123456789');
  await app.tap(/^SAMPLE HOLDER/);
  await app.tap('₹1,000', 'radio');
  await app.page.evaluate(() => window.khidkiDev.setLanguage('hi'));
  await app.tap('आगे बढ़ें');
  await app.enterPin(accounts.retailer.pin);
  await captureScreen('transfer');
}

runWithEmulators({ports: TEST_PORTS, functions: 'sequential'}, async () => {
  await Promise.all([serveDevProjectPreview(), seedDevData()]);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    baseURL: `http://${DEV_HOST}:${TEST_PORTS.app}`,
    viewport: {width: 360, height: 800},
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
  });
  await captureScreens(createAppDriver(page));
  await browser.close();
  return 0;
});
