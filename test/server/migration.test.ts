import {execFile} from 'node:child_process';
import {isDeepStrictEqual, promisify} from 'node:util';

import {DAY_MS, sumDailyTotals} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {PIN_HASH_COST} from '@server/access/pin';
import {sumAccountChange} from '@server/money/journal/legs';
import {createServerHelpers} from '@test/support/server-helpers';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

import {migrateDatabase} from '../../scripts/migration/migrate-database';
// The lasting documents that the handlers of commit cac199e wrote for the records named in `ids`.
import {billAccount, documents, ids} from './fixtures/format-1.json';

const server = setUpTestServer();
const AGENT_PATH = `wallets/${ids.agent}`;

function callAs(role, name, input = {}) {
  const claims = {
    uid: ids[role],
    auth_time: 0,
    pin_epoch: 0,
    admin: role === 'admin',
  };
  const productionCostServer = createServerHelpers({
    ...server.dependencies,
    pinHashCost: PIN_HASH_COST,
  });
  return productionCostServer.callAs(claims, name, {
    ...buildConfirmation({pin: '2580'}),
    ...input,
  });
}

const readTransaction = name =>
  server.readDocument(`transactions/${ids[name]}`);

async function runMigration(options = {}) {
  const lines = [];
  await migrateDatabase({
    ...server,
    isDryRun: false,
    log: line => lines.push(line),
    ...options,
  });
  return lines;
}

beforeEach(async () => {
  const batch = server.db.batch();
  for (const [path, data] of Object.entries(documents))
    batch.set(server.db.doc(path), data);
  await batch.commit();
  server.clock.set('2027-03-10T13:00:00+05:30');
});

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

describe('after the migration', () => {
  let logLines;

  beforeEach(async () => {
    logLines = await runMigration();
  });

  test('every document keeps every field, except those that it converts', async () => {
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

  test('corrected records have their true status', async () => {
    const transactions = await Promise.all(
      ['correctedTransfer', 'correctedPan', 'correctedWithdrawal'].map(
        readTransaction,
      ),
    );
    expect(transactions.map(({status}) => status)).toEqual([
      'success',
      'success',
      'reversed',
    ]);
  });

  test("an open payment's cash counts as collected", async () => {
    const {amount_paise, charge_paise, cash_paise} =
      await readTransaction('pendingTransfer');
    expect(cash_paise).toBe(amount_paise + charge_paise);
  });

  test('the agent is asked about the cash of an unacknowledged correction', async () => {
    expect(await readTransaction('correctedWithdrawal')).toMatchObject({
      cash_paise: null,
      needs_follow_up: true,
    });
  });

  test("the day close ends at the wallet's balance and the recorded cash", async () => {
    const transactions = await server.listTransactions({id: ids.agent});
    expect(
      await callAs('agent', 'getDayClose', {day: '2027-03-10'}),
    ).toMatchObject({
      closing_paise: documents[AGENT_PATH].balance_paise,
      drawer_change_paise: transactions.reduce(
        (sum, {cash_paise}) => sum + cash_paise,
        0,
      ),
    });
  });

  test('a contradicted withdrawal is held until its review ends', async () => {
    expect((await server.readDocument(AGENT_PATH)).held_paise).toBe(100_400);
    await callAs('admin', 'resolveReview', {
      transaction_id: ids.contradictedWithdrawal,
      expected_status: 'success',
      resolution: 'mark_failed',
      reason: 'Sample reason',
    });
    expect(await server.readDocument(AGENT_PATH)).toMatchObject({
      held_paise: 0,
      balance_paise: documents[AGENT_PATH].balance_paise - 100_400,
    });
  });

  test('the open items settle, which leaves nothing in transit', async () => {
    const answers = {
      pendingTransfer: 'success',
      pendingRecharge: 'failed',
      pendingWithdrawal: 'success',
    };
    for (const [name, status] of Object.entries(answers))
      await server.setPartnerStatus(await readTransaction(name), status);
    server.clock.advance(DAY_MS);
    await server.runJob('requeryTransactions');
    await callAs('admin', 'finishPayout', {
      payout_id: ids.claimedPayout,
      decision: 'paid',
      utr: '498765432109',
    });

    const legs = (await server.db.collection('journal').get()).docs.flatMap(
      entry => entry.get('legs'),
    );
    expect(sumAccountChange(legs, 'company:in_transit')).toBe(0);
    expect(await readTransaction('pendingTransfer')).toMatchObject({
      status: 'success',
      partner_id: 'sample-bank',
    });
    expect(await server.readBalance({id: ids.agent})).toBe(
      documents[AGENT_PATH].balance_paise + 300 + 29_900 + 100_400,
    );
  });

  test("a payout stays manual after its holder's name is approved", async () => {
    const payout_id = ids.claimedPayout;
    await callAs('admin', 'releasePayout', {payout_id});
    await callAs('admin', 'decidePayoutName', {
      payout_id,
      expected_status: 'unconfirmed',
      decision: 'approved',
    });
    expect(await server.readDocument(`payouts/${payout_id}`)).toMatchObject({
      status: 'pending',
      queue_reason: 'migrated',
      reference: null,
    });
  });

  test('a reference stored with its label cannot be claimed again', async () => {
    const request = callAs('agent', 'requestTopup', {
      ...buildDepositInput(),
      utr: '412345678901',
    });
    expect((await getRefusal(request)).reason).toBe('utr_used');
  });

  test('a waiting request for another spelling is reported and cannot be approved', async () => {
    const approval = callAs('admin', 'approveTopup', {
      topup_id: ids.duplicateTopup,
      decision: 'approved',
    });
    expect((await getRefusal(approval)).reason).toBe('utr_used');
    expect(logLines.join()).toContain(ids.duplicateTopup);
  });

  test('a paid bill stays paid', async () => {
    expect(
      (await getRefusal(callAs('agent', 'fetchBill', billAccount))).reason,
    ).toBe('bill_already_paid');
  });
});

test("a migrated user has the fields of their distributor's alerts", async () => {
  await runMigration();
  const {balance_paise} = await server.readDocument(AGENT_PATH);
  expect(balance_paise).toBeGreaterThan(100_000);
  expect(await server.readDocument(`users/${ids.agent}`)).toMatchObject({
    balance_level: 'sufficient',
    last_active_day: '2027-03-10',
  });
});

describe('commission from format 1', () => {
  beforeEach(() => runMigration());

  test('equals that of Reports, corrected transactions included', async () => {
    const {tax} = await server.readDocument(AGENT_PATH);
    const totals = await server.readDocument(
      `dailyTotals/${ids.agent}_2027-03-10`,
    );
    expect(sumDailyTotals([totals], 'success').commission_paise).toBe(2220);
    expect(tax.years[2026].months['2027-03'].commission_paise).toBe(2220);
  });

  test("counts toward the year's tax", async () => {
    await callAs('admin', 'updateSettings', {
      changes: {tds_threshold_paise: 2220},
    });
    const {transaction} = await callAs(
      'agent',
      'aepsTxn',
      buildWithdrawalInput(),
    );
    expect(transaction.tax_paise).toBe(52);
  });
});

/** Makes the fixture's approved top-up one that a format 1 distributor paid for. */
async function addFundingDistributor() {
  const topupPath = `topups/${ids.approvedTopup}`;
  const {amount_paise, decided_at: at} = documents[topupPath];
  const row = {user_id: 'lender', amount_paise, service: null, at};
  const additions = {
    [topupPath]: {...documents[topupPath], approver_id: 'lender'},
    'users/lender': {
      ...documents[`users/${ids.agent}`],
      id: 'lender',
      role: 'distributor',
      name: 'Sample Lender',
      pan: 'ZZZPZ9876Q',
    },
    'wallets/lender': {
      ...documents[AGENT_PATH],
      user_id: 'lender',
      balance_paise: 0,
      last_seq: 2,
      open_item_count: 0,
    },
    'ledger/opening': {
      ...row,
      id: 'opening',
      seq: 1,
      type: 'credit',
      reason: 'adjustment',
      ref_type: 'adjustment',
      ref_id: 'opening',
      balance_after_paise: amount_paise,
    },
    'ledger/funding': {
      ...row,
      id: 'funding',
      seq: 2,
      type: 'debit',
      reason: 'downline',
      ref_type: 'topup',
      ref_id: ids.approvedTopup,
      balance_after_paise: 0,
    },
  };
  for (const [path, data] of Object.entries(additions))
    await server.db.doc(path).set(data);
}

test('a migrated top-up between two agents names each to the other', async () => {
  await addFundingDistributor();
  await runMigration();
  const agentRows = await server.listLedger({id: ids.agent});
  const topup = await server.readDocument(`topups/${ids.approvedTopup}`);
  expect(agentRows.find(row => row.reason === 'topup').party.name).toBe(
    'Sample Lender',
  );
  expect((await server.readDocument('ledger/funding')).party.name).toBe(
    'Sample Agent',
  );
  expect(topup.requester.name).toBe('Sample Agent');
});

test("an active coupon is listed in its agent's profile", async () => {
  const coupon = {id: 'active', expires_at: server.clock.now() + DAY_MS};
  await server.db
    .doc('coupons/active')
    .set({...coupon, assigned_to: ids.agent, status: 'active'});
  await runMigration();
  const {unredeemed_coupons} = await server.readDocument(`users/${ids.agent}`);
  expect(unredeemed_coupons).toEqual([coupon]);
});
