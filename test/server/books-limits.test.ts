import {Transaction} from 'firebase-admin/firestore';

import {DAY_MS, HOUR_MS, istDay} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  SCHEDULED_BUDGET,
  startBooksCheck,
} from '@server/features/books/run-books-check';
import {readAtSnapshot} from '@server/money/books/snapshot';
import {setUpTestServer} from '@test/support/test-server';

/** A withdrawal adds two ledger rows. */
const ONE_ROW_BUDGET = {durationMs: HOUR_MS, maxRowCount: 1};

const server = setUpTestServer();
let agents;

beforeEach(async () => {
  await server.seedSlabs();
  agents = await Promise.all([server.createUser(), server.createUser()]);
  // The order in which a run checks them.
  agents.sort((left, right) => (left.id < right.id ? -1 : 1));
});
afterEach(() => jest.restoreAllMocks());

const withdrawAt = agent => agent.call('aepsTxn', buildWithdrawalInput());
const startCheck = (scope, budget) =>
  startBooksCheck(server.dependencies, scope, budget);

async function resumeCheck({id}) {
  await server.runJob('resumeBooksChecks');
  return server.readDocument(`booksChecks/${id}`);
}

/** Runs `onRead` before each snapshot read of the document at `path`. */
function interceptSnapshotRead(path, onRead) {
  const {get} = Transaction.prototype;
  return jest
    .spyOn(Transaction.prototype, 'get')
    .mockImplementation(function (target) {
      if (target.path === path) onRead();
      return get.call(this, target);
    });
}

const slowDownRead = path =>
  interceptSnapshotRead(path, () =>
    server.clock.advance(SCHEDULED_BUDGET.durationMs + 1),
  );

async function countWithdrawal() {
  await withdrawAt(agents[0]);
  await server.runJob('sumJournal');
  return `journalTotals/${istDay(server.clock.now())}`;
}

describe('a snapshot', () => {
  test('reads at a readTime, which outlasts a transaction', async () => {
    const transactionSpy = jest.spyOn(server.db, 'runTransaction');
    await readAtSnapshot(server.db, async () => {});
    expect(transactionSpy.mock.lastCall[1].readTime).toBeDefined();
  });

  test('has the writes before it, and none after it', async () => {
    const ref = server.db.doc('counters/sample');
    await ref.set({count: 1});
    const counters = await readAtSnapshot(server.db, async snapshot => {
      await ref.set({count: 2});
      return [await snapshot.get(ref), await snapshot.getAll(ref.parent)];
    });
    expect(counters).toEqual([{count: 1}, [{count: 1}]]);
  });
});

describe('a wallet above maxRowCount', () => {
  test('stops the run after the wallets before it', async () => {
    await withdrawAt(agents[1]);
    expect(await startCheck('all', ONE_ROW_BUDGET)).toMatchObject({
      is_finished: false,
      last_user_id: agents[0].id,
      violations: [],
    });
  });

  test('is left to the schedule if only its changes are above it', async () => {
    server.clock.advance(HOUR_MS);
    await server.runJob('checkBooksNightly');
    await withdrawAt(agents[0]);
    const check = await startCheck('changes', ONE_ROW_BUDGET);
    expect(check.is_finished).toBe(false);
    expect(await resumeCheck(check)).toMatchObject({
      is_finished: true,
      violations: [],
    });
  });

  test('of the largest budget is reported, and the check finishes', async () => {
    await withdrawAt(agents[0]);
    expect(
      await startCheck('all', {...ONE_ROW_BUDGET, isLargest: true}),
    ).toMatchObject({
      is_finished: true,
      wallet_count: 2,
      violations: [{kind: 'unchecked', user_id: agents[0].id}],
    });
  });

  test('of the largest budget still has its changes checked', async () => {
    const budget = {...ONE_ROW_BUDGET, isLargest: true};
    await withdrawAt(agents[0]);
    server.clock.advance(DAY_MS);
    await server.runJob('checkBooksNightly');
    await startCheck('all', budget);
    server.clock.advance(7 * DAY_MS);
    expect(await startCheck('changes', budget)).toMatchObject({
      wallet_count: 2,
      violations: [],
    });
  });
});

describe("the company's day", () => {
  test('that reaches the deadline is recounted by the next run', async () => {
    const readSpy = slowDownRead(await countWithdrawal());
    const check = await startCheck('all', SCHEDULED_BUDGET);
    expect(check.is_finished).toBe(false);
    readSpy.mockRestore();
    expect(await resumeCheck(check)).toMatchObject({
      is_finished: true,
      violations: [],
    });
  });

  test('that outlasts a whole run is reported, and the check finishes', async () => {
    const path = await countWithdrawal();
    slowDownRead(path);
    const check = await startCheck('all', SCHEDULED_BUDGET);
    await resumeCheck(check);
    expect(await resumeCheck(check)).toMatchObject({
      is_finished: true,
      violations: [{kind: 'unchecked', user_id: null, path}],
    });
  });

  test('whose read fails is reported, and the check finishes', async () => {
    const path = await countWithdrawal();
    interceptSnapshotRead(path, () => {
      throw new Error('Transaction is invalid or closed');
    });
    expect(await startCheck('all', SCHEDULED_BUDGET)).toMatchObject({
      is_finished: true,
      violations: [{kind: 'unchecked', user_id: null, path}],
    });
  });
});
