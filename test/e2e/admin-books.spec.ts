import {createAdmin} from '@test/support/admin';
import {test} from '@test/support/browser-test';

import {openConsoleEntry} from './flows/admin';

test.beforeEach(async ({app, server}) => {
  await app.signIn(await createAdmin(server));
});

test('a nightly check without differences is listed', async ({app, server}) => {
  await server.runJob('checkBooksNightly');
  await openConsoleEntry(app, 'Books check');
  await app.expectText(/The books balance.*Changed wallets: 1/);
  await app.auditScreen('admin-books');
});

test('Check now names the agent whose wallet differs, with both amounts and a link', async ({
  app,
  server,
}) => {
  const agent = await server.createUser({balancePaise: 50_000});
  const walletRef = server.db.doc(`wallets/${agent.id}`);
  await walletRef.update({balance_paise: 90_000});
  await openConsoleEntry(app, 'Books check');
  await app.tap('Check now');
  await app.expectText(
    /Sample Agent.*A wallet differs from its ledger.*₹500.*₹900/,
  );
  await app.expectText(walletRef.path);
  await app.auditScreen('admin-books-difference');
  await app.tap('Open ledger');
  await app.expectText('Bal. ₹500');
});
