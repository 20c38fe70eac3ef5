import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {expect, test as baseTest} from '@playwright/test';

import {getEmulatorDirectory} from '@dev/emulators/run-with-emulators';
import {requeryTransaction} from '@server/money/requery';

import {createAppDriver} from './app-driver';
import {TEST_PORTS} from './ports';
import {createServerHelpers} from './server-helpers';
import {createTestDependencies} from './test-dependencies';

/** Chromium and the Firestore SDK log every refused or dropped request as an error. */
const NETWORK_ERROR =
  /^Failed to load resource|Could not reach Cloud Firestore backend/;

const CHANNEL_CLOSE_TIMEOUT_MS = 500;

/**
 * The emulator keeps a closed page's listeners and re-evaluates them on every
 * write, which slows later tests. A page that has no open channel sends no request.
 */
async function closeFirestoreChannel(page) {
  const isUnlistenResponse = response =>
    response.request().postData()?.includes('removeTarget');
  await Promise.allSettled([
    page.waitForResponse(isUnlistenResponse, {
      timeout: CHANNEL_CLOSE_TIMEOUT_MS,
    }),
    page.evaluate(() => window.khidkiDev.endSession()),
  ]);
  await Promise.allSettled([
    page.waitForResponse(/TYPE=terminate/, {timeout: CHANNEL_CLOSE_TIMEOUT_MS}),
    page.evaluate(() => window.khidkiDev.disconnectFirestore()),
  ]);
}

function createBrowserTestServer() {
  const server = createServerHelpers(createTestDependencies());
  return {
    ...server,
    /** Gives the user's newest transaction a final answer at the partner, and re-queries it as the schedule does. */
    async settleLatest(user, status) {
      const [transaction] = await server.listTransactions(user);
      await server.setPartnerStatus(transaction, status);
      return requeryTransaction(server.dependencies, transaction);
    },
    readLogs() {
      const directory = getEmulatorDirectory(TEST_PORTS);
      const logNames = readdirSync(directory).filter(name =>
        name.endsWith('.log'),
      );
      return logNames
        .map(name => readFileSync(path.join(directory, name), 'utf8'))
        .join('\n');
    },
  };
}

/** Browser tests share one project, so each creates its own users. A console error fails the test. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    ({}, provide) => provide(createBrowserTestServer()),
    {scope: 'worker'},
  ],
  async app({page}, provide) {
    // The headless shell does not fire its change event, so NetInfo must use `online` and `offline`.
    await page.addInitScript(() => delete Navigator.prototype.connection);
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await provide(createAppDriver(page));
    const testErrors = [...errors];
    // The next test reuses this context.
    await page.context().setOffline(false);
    await closeFirestoreChannel(page);
    expect(testErrors).toEqual([]);
  },
});

export {expect};
