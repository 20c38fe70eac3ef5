import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';

import {expect} from '@playwright/test';

import {SECOND_MS} from '@contract';
import {requeryTransaction} from '@server/money/payments/requery';

import {createAppDriver} from './app-driver';
import {captureServerLog} from './capture-server-log';
import {removeConnectionApi} from './chromium';
import {assertIndexesDeclared} from './index-usage';
import {getMidnightDelayMs} from './ist-midnight';
import {serveFunctions} from './serve-functions';
import {createServerHelpers} from './server-helpers';
import {test as baseTest} from './shared-context';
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

/** Calls `verifyPin` as a session that has only the password. */
async function requestSessionToken(server, {id, pin}) {
  const claims = {uid: id, auth_time: Math.floor(Date.now() / SECOND_MS)};
  const {token} = await server.callAs(claims, 'verifyPin', {pin});
  return token;
}

/** Runs in the page. A skeleton or a spinner would make the browser draw 60 frames a second. */
function disableLoadingAnimations() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[role=progressbar], [role=progressbar] * {animation: none !important}',
  );
  document.adoptedStyleSheets.push(styleSheet);
}

/** Points the app in `page` at the test's own project and functions, and returns its driver. */
export async function connectApp(page, server) {
  const {projectId, functionsUrl} = server;
  await page.addInitScript(settings => (window.khidkiTestSettings = settings), {
    projectId,
    functionsUrl,
  });
  await removeConnectionApi(page);
  await page.addInitScript(disableLoadingAnimations);
  const driver = createAppDriver(page, functionsUrl);
  return {
    ...driver,
    /** A page's first sign-in starts at the Dashboard; a later one checks the password too. */
    async signIn(user) {
      if (page.url() !== 'about:blank') return driver.signIn(user);
      await page.goto(`/#${await requestSessionToken(server, user)}`);
      await driver.expectDashboard(user);
    },
  };
}

/**
 * Each test has an empty project, because the emulator keeps a closed page's listeners and
 * re-evaluates them on every write to their project. A console error fails the test.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, provide, testInfo) {
    const delayMs = getMidnightDelayMs(Date.now());
    testInfo.setTimeout(testInfo.timeout + delayMs);
    await setTimeout(delayMs);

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
    expect(errors).toEqual([]);
  },
});

export {expect};
