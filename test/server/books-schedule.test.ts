import {DAY_MS, HOUR_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {commitAtomically} from '@server/db/commit-atomically';
import {startBooksCheck} from '@server/features/books/run-books-check';
import {createWallet} from '@server/money/journal/wallet';
import {runWithCorruption} from '@test/support/run-with-corruption';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent;

beforeEach(async () => {
  await server.seedSlabs();
  admin = await server.createUser({role: 'admin'});
  agent = await server.createUser();
  await agent.call('aepsTxn', buildWithdrawalInput());
});

const runNightlyCheckAfter = durationMs => {
  server.clock.advance(durationMs);
  return server.runJob('checkBooksNightly');
};

test('the nightly check skips wallets that did not change', async () => {
  await runNightlyCheckAfter(HOUR_MS);
  server.clock.advance(DAY_MS);
  await agent.call('aepsTxn', buildWithdrawalInput());
  expect(await runNightlyCheckAfter(HOUR_MS)).toMatchObject({
    wallet_count: 1,
    violation_count: 0,
  });
});

test('the nightly check covers an old transaction that settled late', async () => {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'timeout_after');
  const late = (await agent.call('aepsTxn', buildWithdrawalInput()))
    .transaction;
  await runNightlyCheckAfter(2 * DAY_MS);
  await server.runJob('requeryTransactions');
  const path = `transactions/${late.id}`;
  const {violations} = await runWithCorruption(
    server,
    path,
    {commission_paise: 1},
    () => runNightlyCheckAfter(DAY_MS),
  );
  expect(violations).toContainEqual(
    expect.objectContaining({kind: 'transaction_entries', path}),
  );
});

test('a violation is reported again until it is repaired', async () => {
  const secondCheck = await runWithCorruption(
    server,
    `wallets/${agent.id}`,
    {balance_paise: 1},
    async () => {
      await runNightlyCheckAfter(DAY_MS);
      return runNightlyCheckAfter(DAY_MS);
    },
  );
  expect(secondCheck.violation_count).toBe(1);
});

test("an idle wallet's violation stays after Check everything has found it", async () => {
  await runNightlyCheckAfter(DAY_MS);
  const {violations} = await runWithCorruption(
    server,
    `wallets/${agent.id}`,
    {balance_paise: 1},
    async () => {
      await admin.call('checkBooks', {scope: 'all'});
      return admin.call('checkBooks', {scope: 'changes'});
    },
  );
  expect(violations).toMatchObject([
    {user_id: agent.id, expected_paise: 100_400, actual_paise: 1},
  ]);
});

test('an idle wallet is checked within a week', async () => {
  await runNightlyCheckAfter(DAY_MS);
  const check = await runWithCorruption(
    server,
    `wallets/${agent.id}`,
    {balance_paise: 1},
    () => runNightlyCheckAfter(7 * DAY_MS),
  );
  expect(check.violation_count).toBe(1);
});

test('a check that runs out of time is finished by the schedule', async () => {
  await commitAtomically(server.dependencies, async commit => {
    for (let index = 0; index < 40; index++)
      createWallet(commit, `sample${index}`);
  });
  const {id, is_finished} = await startBooksCheck(
    server.dependencies,
    'changes',
    {durationMs: 0, maxRowCount: Infinity},
  );
  expect(is_finished).toBe(false);

  await Promise.all([
    server.runJob('resumeBooksChecks'),
    server.runJob('resumeBooksChecks'),
  ]);

  expect(await server.readDocument(`booksChecks/${id}`)).toMatchObject({
    is_finished: true,
    wallet_count: 42,
  });
});

test('a ledger above the budget is left to the schedule', async () => {
  const {id, is_finished} = await startBooksCheck(server.dependencies, 'all', {
    durationMs: HOUR_MS,
    maxRowCount: 1,
  });
  expect(is_finished).toBe(false);
  await server.runJob('resumeBooksChecks');
  expect((await server.readDocument(`booksChecks/${id}`)).is_finished).toBe(
    true,
  );
});
