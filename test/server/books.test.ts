import {DAY_MS, HOUR_MS, istDay} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent, transaction;

beforeEach(async () => {
  await server.seedSlabs();
  admin = await server.createUser({role: 'admin'});
  agent = await server.createUser();
  ({transaction} = await agent.call('aepsTxn', buildWithdrawalInput()));
});

/** Runs `check` while the document at `path` has `changes`, then restores the document. */
async function runWithCorruption(path, changes, check) {
  const original = await server.readDocument(path);
  await server.db.doc(path).update(changes);
  const result = await check();
  await server.db.doc(path).set(original);
  return result;
}

const runNightlyCheckAfter = durationMs => {
  server.clock.advance(durationMs);
  return server.runJob('checkBooksNightly');
};

test.each([
  ['wallet_balance', () => `wallets/${agent.id}`, {balance_paise: 1}],
  [
    'ledger_chain',
    () => `ledger/${agent.id}_${transaction.id}_txn_credit`,
    {seq: 0},
  ],
  [
    'transaction_entries',
    () => `transactions/${transaction.id}`,
    {status: 'failed'},
  ],
  [
    'daily_totals',
    () => `dailyTotals/${agent.id}_${istDay(server.clock.now())}`,
    {'services.aeps_cw.success.count': 2},
  ],
])('reports %s', async (kind, getPath, changes) => {
  const {violations} = await runWithCorruption(getPath(), changes, () =>
    admin.call('checkBooks', {scope: 'all'}),
  );
  expect(violations).toContainEqual({kind, path: getPath()});
});

test('reports allowance', async () => {
  const fundedAgent = await server.createUser({balancePaise: 200_000});
  const remitter = await verifySampleRemitter(
    server.db,
    fundedAgent,
    '8123456700',
  );
  const beneficiary = await addSampleBeneficiary(fundedAgent, remitter.id);
  await fundedAgent.call(
    'sendTransfer',
    await buildTransferInput(fundedAgent, beneficiary.id, 100_000),
  );
  const path = `remitters/${remitter.id}`;
  const {violations} = await runWithCorruption(path, {used_by_month: {}}, () =>
    admin.call('checkBooks', {scope: 'all'}),
  );
  expect(violations).toEqual([{kind: 'allowance', path}]);
});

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
    path,
    {commission_paise: 1},
    () => runNightlyCheckAfter(DAY_MS),
  );
  expect(violations).toContainEqual({kind: 'transaction_entries', path});
});

test('a violation is reported again until it is repaired', async () => {
  const secondCheck = await runWithCorruption(
    `wallets/${agent.id}`,
    {balance_paise: 1},
    async () => {
      await runNightlyCheckAfter(DAY_MS);
      return runNightlyCheckAfter(DAY_MS);
    },
  );
  expect(secondCheck.violation_count).toBe(1);
});
