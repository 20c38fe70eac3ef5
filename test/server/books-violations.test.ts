import {DAY_MS, HOUR_MS, istDay} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {runWithCorruption} from '@test/support/run-with-corruption';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent, transaction;

beforeEach(async () => {
  await server.seedSlabs();
  admin = await server.createUser({role: 'admin'});
  agent = await server.createUser();
  ({transaction} = await agent.call('aepsTxn', buildWithdrawalInput()));
});

const runNightlyCheckAfter = durationMs => {
  server.clock.advance(durationMs);
  return server.runJob('checkBooksNightly');
};

test.each([
  ['wallet_balance', () => `wallets/${agent.id}`, {balance_paise: 1}],
  ['wallet_hold', () => `wallets/${agent.id}`, {held_paise: 1}],
  ['wallet_debt', () => `wallets/${agent.id}`, {debt_paise: 1}],
  [
    'journal',
    () => `journal/transaction_${transaction.id}_1`,
    {
      legs: [
        {
          debit_account: 'company:bank',
          credit_account: 'income:charges',
          amount_paise: 1,
        },
      ],
    },
  ],
  [
    'ledger_chain',
    () => `ledger/${agent.id}_transaction_${transaction.id}_1_0`,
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
  const {violations} = await runWithCorruption(server, getPath(), changes, () =>
    admin.call('checkBooks', {scope: 'all'}),
  );
  expect(violations).toContainEqual(
    expect.objectContaining({kind, path: getPath(), user_id: agent.id}),
  );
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
  const {violations} = await runWithCorruption(
    server,
    path,
    {used_by_month: {}},
    () => admin.call('checkBooks', {scope: 'all'}),
  );
  expect(violations).toMatchObject([
    {kind: 'allowance', path, expected_paise: 100_000, actual_paise: 0},
  ]);
});

const RECORD_CREATORS = {
  async topup() {
    const {id} = await agent.call('requestTopup', buildDepositInput());
    await admin.call('approveTopup', {
      ...buildConfirmation(admin),
      topup_id: id,
      decision: 'approved',
    });
    return id;
  },
  async payout() {
    await addPayoutAccount(server.db, agent);
    return (await requestSamplePayout(agent, 10_000)).id;
  },
  async coupon() {
    const {id, code} = await admin.call('issueCoupon', {
      ...buildConfirmation(admin),
      user_id: agent.id,
      value_paise: 10_000,
      valid_day_count: 30,
    });
    await agent.call('redeemCoupon', {...buildConfirmation(agent), code});
    return id;
  },
  async adjustment() {
    const confirmation = buildConfirmation(admin);
    await admin.call('adjustWallet', {
      ...confirmation,
      user_id: agent.id,
      type: 'credit',
      amount_paise: 10_000,
      reason: 'Sample reason',
    });
    return `${admin.id}_${confirmation.client_ref}`;
  },
};

test.each(Object.entries(RECORD_CREATORS))(
  'the nightly check matches each %s to its entries',
  async (type, createRecord) => {
    await runNightlyCheckAfter(DAY_MS);
    const path = `${type}s/${await createRecord()}`;
    const {violations} = await runWithCorruption(
      server,
      path,
      {amount_paise: 1, value_paise: 1},
      () => runNightlyCheckAfter(DAY_MS),
    );
    expect(violations).toMatchObject([{kind: `${type}_entries`, path}]);
  },
);

test('a new ledger row without its journal entry is found', async () => {
  await runNightlyCheckAfter(HOUR_MS);
  const {id} = (await agent.call('aepsTxn', buildWithdrawalInput()))
    .transaction;
  await server.db.doc(`journal/transaction_${id}_1`).update({user_ids: []});
  const {violations} = await admin.call('checkBooks', {scope: 'changes'});
  await server.db
    .doc(`journal/transaction_${id}_1`)
    .update({user_ids: [agent.id]});
  expect(violations[0].kind).toBe('journal');
});

test('a wallet that cannot be checked is reported, and the check finishes', async () => {
  expect(
    await runWithCorruption(
      server,
      `wallets/${agent.id}`,
      {format_version: 1},
      () => admin.call('checkBooks', {scope: 'all'}),
    ),
  ).toMatchObject({is_finished: true, violations: [{kind: 'unchecked'}]});
});
