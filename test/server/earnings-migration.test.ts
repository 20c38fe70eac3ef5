import {sumDailyTotals} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {setUpFormat1Server} from '@test/support/format-1';

import {documents, ids} from './fixtures/format-1.json';

const {server, runMigration, callAs} = setUpFormat1Server();
const WALLET_PATH = `wallets/${ids.agent}`;

test("a migrated user has the fields of their distributor's alerts", async () => {
  await runMigration();
  const {balance_paise} = await server.readDocument(WALLET_PATH);
  expect(balance_paise).toBeGreaterThan(100_000);
  expect(await server.readDocument(`users/${ids.agent}`)).toMatchObject({
    balance_level: 'sufficient',
    last_active_day: '2027-03-10',
  });
});

describe('commission from format 1', () => {
  beforeEach(() => runMigration());

  test('equals that of Reports, corrected transactions included', async () => {
    const {tax} = await server.readDocument(WALLET_PATH);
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
      ...documents[WALLET_PATH],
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
