import {setTimeout as delay} from 'node:timers/promises';

import {expect, test} from '@test/support/browser-test';
import {TEST_PORTS} from '@test/support/ports';

import {stallServers} from './flows/stall-servers';
import {createTransferShop, submitTransfer} from './flows/transfer';

const ADDED_LATENCY_MS = 1500;

/**
 * `link`: the start of the name of the button that opens the screen.
 * `text`: shown once loaded. Admin lists hold other tests' rows, so theirs is a fixed label.
 * `isPreloaded`: the screen needs no data beyond what the Dashboard has loaded.
 */
const SCREENS_BY_ROLE = {
  retailer: [
    // Bank balance opens this screen too, but a parallel test pauses its tile.
    {link: 'Aadhaar cash', text: 'Aadhaar number'},
    {link: 'Recharge', text: 'Circle'},
    {link: 'DTH', text: 'Operator'},
    {link: 'PAN card', text: 'No applications yet'},
    {link: 'Wallet', text: 'No entries yet'},
    {link: 'Move to bank', text: 'Add your bank account'},
    {link: 'History', text: 'the receipt is kept here'},
    {link: 'Reports', text: 'No transactions in this period'},
    {link: 'Rate card', text: 'Charge: 1% of the amount'},
    {link: 'Support', text: 'No tickets yet'},
    {link: 'Day close', text: 'Cash taken in'},
    {link: 'Certificate', text: 'Print the PDF'},
    {link: 'Money transfer', text: "Sender's mobile", isPreloaded: true},
    {link: 'Micro ATM', text: 'Pair card reader', isPreloaded: true},
    {link: 'Bills', text: 'Type of bill', isPreloaded: true},
    {link: 'Devices', text: 'Slip printer', isPreloaded: true},
    {link: 'Profile', text: 'PAN number', isPreloaded: true},
  ],
  distributor: [
    {link: 'Approvals', text: 'No top-ups waiting'},
    {link: 'Downline', text: 'No retailers yet'},
  ],
  admin: [
    {link: 'Approvals', text: 'Top-ups'},
    {link: 'Review queue', text: 'Review queue'},
    {link: 'Payouts', text: 'To pay'},
    {link: 'Tickets', text: 'Answered'},
    {link: 'Users', text: /\d{10}/},
    {link: 'Coupons', text: 'Issue a coupon'},
    {link: 'Find by reference', text: 'Find a transaction', isPreloaded: true},
  ],
};

const CONSOLE_SCREENS = [
  {link: 'Commission slabs', text: '₹100 to ₹1,000'},
  {link: 'Books check', text: 'Check everything'},
  {link: 'Audit log', text: 'Audit log'},
  {link: 'Pause services', text: 'Money transfer', isPreloaded: true},
  {link: 'Company settings', text: 'Company name', isPreloaded: true},
];

const MENUS = [
  ...Object.entries(SCREENS_BY_ROLE).map(([role, screens]) => ({
    name: `${role} Dashboard`,
    role,
    screens,
  })),
  {
    name: 'console',
    role: 'admin',
    link: 'Admin console',
    screens: CONSOLE_SCREENS,
  },
];

const isServerUrl = url => Number(url.port) !== TEST_PORTS.app;
const getSkeleton = app => app.getByRole('progressbar', 'Loading');
const tapLink = (app, link) => app.tap(new RegExp(`^${link}`));

async function abortServerRequests(app) {
  await app.page.route(isServerUrl, route => route.abort());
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

for (const menu of MENUS) {
  for (const [stateName, state] of Object.entries(STATES)) {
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

test('the console opens the screens that the Dashboard also links to', async ({
  app,
  server,
}) => {
  await openMenu(app, server, {role: 'admin', link: 'Admin console'});
  const titles = [
    'Users',
    'Find a transaction',
    'Coupons',
    'Review queue',
    'Payouts',
    'Tickets',
  ];
  for (const title of titles) {
    await tapLink(app, title);
    await expect(app.getByRole('heading', title)).toBeVisible();
    await app.tap('Back');
  }
});

test('a slow load names the weak signal', async ({app, server}) => {
  await openMenu(app, server, {role: 'retailer'});
  await stallServers(app);
  await app.tap('Certificate');
  await app.expectText('Still loading. The signal may be weak.');
  await app.auditScreen('slow-load');
});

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
  await app.page.route(isServerUrl, async route => {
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
