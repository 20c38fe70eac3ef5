import {execFile} from 'node:child_process';
import {isDeepStrictEqual, promisify} from 'node:util';

import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {setUpFormat1Server} from '@test/support/format-1';
import {getRefusal} from '@test/support/test-server';

import {documents} from './fixtures/format-1.json';

const {server, runMigration, callAs} = setUpFormat1Server();

test('money calls are refused until `npm run migrate` has run', async () => {
  const withdraw = () => callAs('agent', 'aepsTxn', buildWithdrawalInput());
  expect(await getRefusal(withdraw())).toEqual({reason: 'migration_required'});

  await promisify(execFile)('npm', [
    'run',
    'migrate',
    '--',
    '--project',
    server.projectId,
  ]);

  expect((await withdraw()).transaction.status).toBe('success');
});

test('a dry run and a second run both write nothing', async () => {
  const original = await server.dumpFirestore();
  await runMigration({isDryRun: true});
  expect(await server.dumpFirestore()).toBe(original);

  await runMigration();
  const migrated = await server.dumpFirestore();
  await runMigration();
  expect(await server.dumpFirestore()).toBe(migrated);
});

test('runs that are interrupted at each commit in turn end with balanced books', async () => {
  let isFinished = false;
  for (let allowedCommitCount = 1; !isFinished; allowedCommitCount++) {
    let commitCount = 0;
    const now = () => {
      if (++commitCount > allowedCommitCount) throw new Error('Interrupted');
      return server.clock.now();
    };
    isFinished = await runMigration({clock: {now}}).then(
      () => true,
      () => allowedCommitCount > 50,
    );
  }
  expect(await server.listBooksViolations()).toEqual([]);
});

test('every document keeps every field, except those that it converts', async () => {
  await runMigration();
  const changedFields = new Set();
  for (const [path, data] of Object.entries(documents)) {
    const migrated = (await server.readDocument(path)) ?? {};
    for (const [field, value] of Object.entries(data)) {
      if (
        !isDeepStrictEqual(
          structuredClone(migrated[field]),
          structuredClone(value),
        )
      )
        changedFields.add(`${path.split('/')[0]}.${field}`);
    }
  }
  expect([...changedFields].sort()).toEqual([
    'billClaims.transaction_id',
    'dailyTotals.services',
    'ledger.ref_id',
    'ledger.ref_type',
    'ledger.service',
    'panApplications.next_check_at',
    'panApplications.payment_failure',
    'panApplications.payment_status',
    'panApplications.status',
    'remitters.used_by_month',
    'remitters.used_paise',
    'transactions.failure',
    'transactions.is_corrected',
    'transactions.needs_follow_up',
    'transactions.next_check_at',
    'transactions.status',
    'transactions.updated_at',
    'wallets.open_item_count',
  ]);
});
