import {buildConfirmation} from '@dev/seed/wallet.seed';
import {
  moveToCompany,
  sendPendingRecharge,
  sendRecharge,
  settleAs,
  SHARE_PAISE,
} from '@test/support/earnings';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, distributor, retailer;

beforeEach(async () => {
  await server.seedSlabs();
  admin = await server.createUser({role: 'admin'});
  distributor = await server.createUser({role: 'distributor'});
  retailer = await server.createUser({
    parentId: distributor.id,
    balancePaise: 100_000,
  });
});

const deleteAccount = user =>
  user.call('deleteAccount', buildConfirmation(user));

async function emptyWallet(user) {
  await admin.call('adjustWallet', {
    ...buildConfirmation(admin),
    user_id: user.id,
    type: 'debit',
    amount_paise: await server.readBalance(user),
    reason: 'Sample reason',
  });
}

test('a share that is not yet counted blocks deletion', async () => {
  await sendRecharge(retailer);
  await moveToCompany(admin, retailer);
  expect(await getRefusal(deleteAccount(distributor))).toEqual({
    reason: 'earnings_unsettled',
  });
});

test('negative earnings block deletion', async () => {
  const transaction = await sendRecharge(retailer);
  await server.runJob('payEarnings');
  await settleAs(server, transaction, 'reversed');
  await server.runJob('sumJournal');
  const {blockers} = await distributor.call('listDeletionBlockers', {});
  expect(blockers).toContain('earnings_unsettled');
});

test('a share that arrives after deletion goes to the company', async () => {
  const transaction = await sendPendingRecharge(server, retailer);
  await moveToCompany(admin, retailer);
  await deleteAccount(distributor);
  await settleAs(server, transaction, 'success');
  await server.runJob('payEarnings');
  await server.runJob('sumJournal');
  expect(
    (await server.readDocument('journalTotals/all')).causes.earnings,
  ).toEqual({
    earnings: {debit_paise: SHARE_PAISE, credit_paise: 0},
    'expense:distributor_shares': {debit_paise: 0, credit_paise: SHARE_PAISE},
  });
});

test('the company bears a reversal that arrives after deletion', async () => {
  const transaction = await sendRecharge(retailer);
  await server.runJob('payEarnings');
  await emptyWallet(distributor);
  await moveToCompany(admin, retailer);
  await deleteAccount(distributor);
  await settleAs(server, transaction, 'reversed');
  await server.runJob('payEarnings');
  expect(await server.readDocument(`earnings/${distributor.id}`)).toMatchObject(
    {balance_paise: 0, forfeited_paise: -SHARE_PAISE},
  );
});

test("a deleted retailer's earnings stay without their name", async () => {
  await sendRecharge(retailer);
  await server.runJob('sumJournal');
  await emptyWallet(retailer);
  await deleteAccount(retailer);
  expect(
    await server.readDocument(
      `retailerEarnings/${distributor.id}_2027-03_${retailer.id}`,
    ),
  ).toMatchObject({name: '', shop_name: '', share_paise: SHARE_PAISE});
});
