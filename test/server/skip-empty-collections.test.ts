import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {listBooksViolations} from '@test/support/server-helpers';
import {skipEmptyCollections} from '@test/support/skip-empty-collections';
import {createManualClock} from '@test/support/manual-clock';
import {closeTestServer, createTestServer} from '@test/support/test-server';

let server;

beforeEach(async () => {
  server = createTestServer(createManualClock());
  const [agent] = await Promise.all([server.createUser(), server.seedSlabs()]);
  await agent.call('aepsTxn', buildWithdrawalInput());
});
afterEach(() => closeTestServer(server));

test.each([
  'dailyTotals',
  'journal',
  'ledger',
  'transactions',
  'transactionTerms',
])(
  'the books check after each test reports an emptied %s as the full check does',
  async collectionId => {
    await server.db.recursiveDelete(server.db.collection(collectionId));
    const expectedViolations = await listBooksViolations(server.db);

    const violations = await listBooksViolations(
      await skipEmptyCollections(server.db),
    );

    expect(violations).not.toEqual([]);
    expect(new Set(violations)).toEqual(new Set(expectedViolations));
  },
);
