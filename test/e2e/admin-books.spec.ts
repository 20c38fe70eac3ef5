import {createAdmin} from '@test/support/admin';
import {test} from '@test/support/browser-test';

import {openConsoleEntry} from './flows/admin';

test.beforeEach(async ({app, server}) => {
  await app.signIn(await createAdmin(server));
});

// A real check also covers the wallets of other tests, so it may not be clean.
test('a nightly check without differences is listed', async ({app, server}) => {
  const checkRef = server.db.collection('booksChecks').doc();
  await checkRef.set({
    id: checkRef.id,
    scope: 'changes',
    started_at: Date.now(),
    wallet_count: 4321,
    violation_count: 0,
    violations: [],
  });
  await openConsoleEntry(app, 'Books check');
  await app.expectText(/The books balance.*Changed wallets: 4321/);
  await app.auditScreen('admin-books');
});

test('Check now names a wallet that differs from its ledger', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  const walletRef = server.db.doc(`wallets/${agent.id}`);
  await walletRef.update({balance_paise: 100});
  await openConsoleEntry(app, 'Books check');
  await app.tap('Check now');
  await app.expectText('A wallet differs from its ledger');
  await app.expectText(walletRef.path);
  await app.auditScreen('admin-books-difference');
  await walletRef.update({balance_paise: 0});
});
