import {randomUUID} from 'node:crypto';

import {expect, test as baseTest} from '@playwright/test';

import {requeryTransaction} from '@server/money/payments/requery';

import {createAppDriver} from './app-driver';
import {captureServerLog} from './capture-server-log';
import {removeConnectionApi} from './chromium';
import {assertIndexesDeclared} from './index-usage';
import {serveFunctions} from './serve-functions';
import {createServerHelpers} from './server-helpers';
import {createTestDependencies} from './test-dependencies';
import {loadSecurityRules} from './test-emulators';

/** Chromium and the Firestore SDK log every refused or dropped request as an error. */
const NETWORK_ERROR =
  /^Failed to load resource|Could not reach Cloud Firestore backend/;

function createBrowserTestServer() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  // The Auth emulator signs every client in to its default project.
  const {auth} = createTestDependencies();
  const server = createServerHelpers({
    ...createTestDependencies({projectId}),
    auth,
  });
  return {
    ...server,
    projectId,
    /** Gives the user's newest transaction a final answer at the partner, and re-queries it as the schedule does. */
    async settleLatest(user, status) {
      const [transaction] = await server.listTransactions(user);
      await server.setPartnerStatus(transaction, status);
      return requeryTransaction(server.dependencies, transaction);
    },
  };
}

/** Points the app in `page` at the test's own project and functions, and returns its driver. */
export async function connectApp(page, {projectId, functionsUrl}) {
  await page.addInitScript(settings => (window.khidkiTestSettings = settings), {
    projectId,
    functionsUrl,
  });
  await removeConnectionApi(page);
  return createAppDriver(page, functionsUrl);
}

/**
 * Each test has an empty project, because the emulator keeps a closed page's listeners and
 * re-evaluates them on every write to their project. A console error fails the test.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, provide) {
    const server = createBrowserTestServer();
    await loadSecurityRules(server.projectId);
    const [{functionsUrl, close}] = await Promise.all([
      serveFunctions(server.dependencies),
      server.seedSlabs(),
    ]);
    const {readLogs, stopCapture} = captureServerLog();
    await provide({...server, functionsUrl, readLogs});
    stopCapture();
    close();
    await assertIndexesDeclared(server.projectId);
  },
  async app({page, server}, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await provide(await connectApp(page, server));
    // The next test reuses this context.
    await page.context().setOffline(false);
    expect(errors).toEqual([]);
  },
});

export {expect};
