import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent, withdrawal;

const readWallet = () => server.readDocument(`wallets/${agent.id}`);
const getReason = async call => (await getRefusal(call)).reason;
const deleteAccount = () =>
  agent.call('deleteAccount', buildConfirmation(agent));

async function contradictWithdrawal() {
  await server.setPartnerStatus(withdrawal, 'reversed');
  await admin.call('requeryTransaction', {transaction_id: withdrawal.id});
}

async function correctWithdrawal() {
  await contradictWithdrawal();
  await resolveReviewAs(server, admin, withdrawal, 'mark_failed');
}

async function finishPayout({id}, decision) {
  await admin.call('claimPayout', {payout_id: id});
  return admin.call('finishPayout', {
    ...buildConfirmation(admin),
    payout_id: id,
    decision,
    utr: '412345678901',
    reason: 'Sample reason',
  });
}

beforeEach(async () => {
  await server.seedSlabs();
  [admin, agent] = await Promise.all([
    createAdmin(server),
    server.createUser({role: 'distributor'}),
  ]);
  await addPayoutAccount(server.db, agent);
  withdrawal = (await agent.call('aepsTxn', buildWithdrawalInput()))
    .transaction;
});

describe('an amount that an open review may take back', () => {
  beforeEach(contradictWithdrawal);

  test('can be neither paid out nor spent', async () => {
    expect(await getReason(requestSamplePayout(agent, 10_000))).toBe(
      'amount_held',
    );
    expect(
      await getReason(agent.call('recharge', buildRechargeInput(agent.pin))),
    ).toBe('amount_held');
  });

  test('is released when the admin confirms the status', async () => {
    await resolveReviewAs(server, admin, withdrawal, 'mark_success');
    expect(await readWallet()).toMatchObject({
      balance_paise: 100_400,
      held_paise: 0,
      open_item_count: 0,
    });
  });
});

describe('a correction that exceeds the wallet', () => {
  let payout;

  beforeEach(async () => {
    payout = await requestSamplePayout(agent, 70_000);
    await correctWithdrawal();
  });

  test('takes what is there and records the rest as a debt', async () => {
    expect(await readWallet()).toMatchObject({
      balance_paise: 0,
      debt_paise: 70_000,
      debt_transaction_ids: [withdrawal.id],
    });
  });

  test('is repaid from the next credit, with a ledger row', async () => {
    await agent.call('aepsTxn', buildWithdrawalInput());
    expect(await readWallet()).toMatchObject({
      balance_paise: 30_400,
      debt_paise: 0,
      debt_transaction_ids: [],
    });
    expect((await server.listLedger(agent)).at(-1)).toMatchObject({
      reason: 'recovery',
      type: 'debit',
      amount_paise: 70_000,
    });
  });

  test('stops a payout, funding a retailer and deletion', async () => {
    const retailer = await server.createUser({parentId: agent.id});
    const topup = await retailer.call('requestTopup', buildDepositInput());
    const calls = [
      requestSamplePayout(agent, 10_000),
      agent.call('approveTopup', {
        ...buildConfirmation(agent),
        topup_id: topup.id,
        decision: 'approved',
      }),
      deleteAccount(),
    ];
    expect(await Promise.all(calls.map(getReason))).toEqual(
      Array(3).fill('debt_outstanding'),
    );
  });

  test('stops the payout that was already waiting, whose rejection repays the debt', async () => {
    expect(await getReason(finishPayout(payout, 'paid'))).toBe(
      'payout_blocked',
    );
    await finishPayout(payout, 'rejected');
    expect(await readWallet()).toMatchObject({balance_paise: 0, debt_paise: 0});
  });
});

function adjustWallet(type, amount_paise, options = {}) {
  return admin.call('adjustWallet', {
    ...buildConfirmation(admin),
    user_id: agent.id,
    type,
    amount_paise,
    reason: 'Sample reason',
    ...options,
  });
}

test('a confirmed debit adjustment above the balance becomes a debt', async () => {
  await adjustWallet('debit', 150_400, {allows_debt: true});
  expect(await readWallet()).toMatchObject({
    balance_paise: 0,
    debt_paise: 50_000,
    debt_transaction_ids: [],
  });
});

describe('a correction after the account was deleted', () => {
  beforeEach(async () => {
    await finishPayout(await requestSamplePayout(agent, 100_400), 'paid');
    await deleteAccount();
    await correctWithdrawal();
  });

  test('is recorded as its debt', async () => {
    expect(await readWallet()).toMatchObject({
      closure: 'closed',
      balance_paise: 0,
      debt_paise: 100_400,
    });
  });

  test('is settled by an adjustment', async () => {
    await adjustWallet('credit', 100_400);
    expect(await readWallet()).toMatchObject({balance_paise: 0, debt_paise: 0});
  });
});
