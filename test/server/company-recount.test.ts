import {createAdmin} from '@test/support/admin';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const DAY_PATH = 'journalTotals/2027-03-10';
let admin, agent;

beforeEach(async () => {
  admin = await createAdmin(server);
  agent = await server.createUser({balancePaise: 50_000});
  await server.runJob('sumJournal');
});

const listViolations = async (scope = 'changes') =>
  (await admin.call('checkBooks', {scope})).violations;

const editTotals = path =>
  server.db.doc(path).update({'causes.opening.wallet.credit_paise': 90_000});

function moveEntryToBank() {
  return server.db.doc(`journal/opening_${agent.id}_0`).update({
    legs: [
      {
        debit_account: 'company:bank',
        credit_account: `wallet:${agent.id}`,
        amount_paise: 50_000,
      },
    ],
  });
}

test('an entry that is not counted yet is no difference', async () => {
  await server.createUser({balancePaise: 10_000});
  expect(await admin.call('checkBooks', {scope: 'all'})).toMatchObject({
    is_finished: true,
    violations: [],
  });
});

test.each([DAY_PATH, 'journalMonths/2027-03', 'journalTotals/all'])(
  'an edit of %s after a clean check is found',
  async path => {
    await listViolations();
    await editTotals(path);
    expect(await listViolations()).toContainEqual({
      kind: 'journal_totals',
      user_id: null,
      path,
      expected_paise: 50_000,
      actual_paise: 90_000,
    });
  },
);

test('a deleted day is found', async () => {
  await server.db.doc(DAY_PATH).delete();
  expect(await listViolations()).toMatchObject([
    {path: 'journalMonths/2027-03'},
    {path: 'journalTotals/all'},
  ]);
});

test('a difference is reported until it is repaired', async () => {
  await moveEntryToBank();
  await listViolations();
  expect(await listViolations()).toMatchObject([{path: DAY_PATH}]);
});

test('only a check of everything recounts a day whose totals are unchanged', async () => {
  await listViolations();
  await moveEntryToBank();
  expect(await listViolations('changes')).toEqual([]);
  expect(await listViolations('all')).toMatchObject([{path: DAY_PATH}]);
});
