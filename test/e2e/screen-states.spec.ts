import {setTimeout as delay} from 'node:timers/promises';

import {expect, test} from '@test/support/browser-test';
import {MENUS} from '@test/support/menu-screens';

import {stallServers} from './flows/stall-servers';
import {createTransferShop, submitTransfer} from './flows/transfer';

const ADDED_LATENCY_MS = 1500;

const routeServerRequests = ({page}, handleRoute) =>
  page.route(url => url.origin !== new URL(page.url()).origin, handleRoute);
const getSkeleton = app => app.getByRole('progressbar', 'Loading');
const tapLink = (app, link) => app.tap(new RegExp(`^${link}`));

async function abortServerRequests(app) {
  await routeServerRequests(app, route => route.abort());
  // A route does not affect Firestore's open long poll; going offline closes it.
  await app.setOffline(true);
  await app.expectText('No internet');
  await app.setOffline(false);
  await app.expectNoText('No internet');
}

async function openMenu(app, server, {role, link}) {
  await app.signIn(await server.createUser({role}));
  await expect(getSkeleton(app)).toBeHidden();
  await app.expectNoText('…');
  if (link) await app.tap(link);
}

const STATES = {
  loaded: {
    async expectState(app, {text}) {
      await app.expectText(text);
      await expect(getSkeleton(app)).toBeHidden();
      await app.expectNoText(/Could not (load|reach|refresh)/);
    },
  },
  loading: {
    skipsPreloaded: true,
    setNetwork: stallServers,
    async expectState(app) {
      await expect(getSkeleton(app)).toBeVisible();
    },
  },
  failed: {
    skipsPreloaded: true,
    setNetwork: abortServerRequests,
    async expectState(app) {
      await expect(app.getButton('Try again')).toBeEnabled();
      await expect(getSkeleton(app)).toBeHidden();
    },
  },
  offline: {
    setNetwork: app => app.setOffline(true),
    async expectState(app) {
      await app.expectText('No internet');
      await expect(getSkeleton(app)).toBeHidden();
      await expect(app.getButton('Try again')).toBeHidden();
    },
  },
};

/** `test/native/screen-states.test.ts` checks the other states; the browser visits them for screenshots. */
const VISITED_STATES = process.env.SCREENSHOTS
  ? STATES
  : {loaded: STATES.loaded};

for (const menu of MENUS) {
  for (const [stateName, state] of Object.entries(VISITED_STATES)) {
    const screens = menu.screens.filter(
      ({isPreloaded}) => !(isPreloaded && state.skipsPreloaded),
    );

    test(`each screen of the ${menu.name} shows its ${stateName} state`, async ({
      app,
      server,
    }) => {
      await openMenu(app, server, menu);
      await state.setNetwork?.(app);

      for (const screen of screens) {
        await test.step(screen.link, async () => {
          await tapLink(app, screen.link);
          await state.expectState(app, screen);
          const slug = screen.link.toLowerCase().replaceAll(' ', '-');
          await app.auditScreen(`${stateName}-${menu.role}-${slug}`);
          await app.tap('Back');
        });
      }
    });
  }
}

test('Try again reconnects without waiting for the Firestore backoff', async ({
  app,
  server,
}) => {
  await openMenu(app, server, {role: 'retailer'});
  await abortServerRequests(app);
  await app.tap('PAN card');
  await app.expectText('Could not load');
  const resumeServers = await stallServers(app);

  await app.tap('Try again');
  await expect(getSkeleton(app)).toBeVisible();
  resumeServers();

  await app.expectText('No applications yet');
});

test('a screen that was opened offline loads on reconnection', async ({
  app,
  server,
}) => {
  await openMenu(app, server, {role: 'retailer'});
  await app.setOffline(true);
  await app.tap('PAN card');
  await app.expectText('This needs internet');

  await app.setOffline(false);

  await app.expectText('No applications yet');
});

test('a transfer is sent once with 1.5 s added to each request', async ({
  app,
  server,
}) => {
  const shop = await createTransferShop(server);
  await app.signIn(shop.agent);
  await routeServerRequests(app, async route => {
    await delay(ADDED_LATENCY_MS);
    await route.continue();
  });

  await submitTransfer(app, shop);

  await expect(app.getByTestId('outcome')).toContainText('Collect ₹1,010');
  await app.auditScreen('slow-transfer-receipt');
  await app.tap('Done');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹993');
  expect(await server.listTransactions(shop.agent)).toHaveLength(1);
});
