import {DAY_MS} from '@contract';
import {buildDepositInput} from '@dev/seed/wallet.seed';
import {sumAccountChange} from '@server/money/journal/legs';
import {setUpFormat1Server} from '@test/support/format-1';
import {getRefusal} from '@test/support/test-server';

import {documents, ids} from './fixtures/format-1.json';

const {server, runMigration, callAs} = setUpFormat1Server();
const WALLET_PATH = `wallets/${ids.agent}`;

let logLines;

beforeEach(async () => {
  logLines = await runMigration();
});

const readTransaction = name =>
  server.readDocument(`transactions/${ids[name]}`);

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
    closing_paise: documents[WALLET_PATH].balance_paise,
    drawer_change_paise: transactions.reduce(
      (sum, {cash_paise}) => sum + cash_paise,
      0,
    ),
  });
});

test('a contradicted withdrawal is held until its review ends', async () => {
  expect((await server.readDocument(WALLET_PATH)).held_paise).toBe(100_400);
  await callAs('admin', 'resolveReview', {
    transaction_id: ids.contradictedWithdrawal,
    expected_status: 'success',
    resolution: 'mark_failed',
    reason: 'Sample reason',
  });
  expect(await server.readDocument(WALLET_PATH)).toMatchObject({
    held_paise: 0,
    balance_paise: documents[WALLET_PATH].balance_paise - 100_400,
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
    documents[WALLET_PATH].balance_paise + 300 + 29_900 + 100_400,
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
