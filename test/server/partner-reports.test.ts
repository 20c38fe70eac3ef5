import {DAY_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildReportFile} from '@dev/seed/sample-files';
import {createAdmin} from '@test/support/admin';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent;

beforeEach(async () => {
  [admin, agent] = await Promise.all([
    createAdmin(server),
    server.createUser(),
  ]);
});

async function createWithdrawal(outcome = 'success') {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', outcome);
  return (await agent.call('aepsTxn', buildWithdrawalInput())).transaction;
}

const compareRows = (...rows) =>
  admin.call('comparePartnerReport', buildReportFile(rows));

test("a differing row is settled by the partner's new answer", async () => {
  const transaction = await createWithdrawal('pending');
  await server.setPartnerStatus(transaction, 'success');
  expect(await compareRows({...transaction, status: 'SUCCESS'})).toMatchObject({
    resolved_count: 1,
    differing: {count: 0},
  });
  expect(await server.readBalance(agent)).toBe(transaction.amount_paise);
});

test('a row that the partner does not confirm moves no money, and is listed', async () => {
  const transaction = await createWithdrawal('pending');
  const {differing} = await compareRows({...transaction, status: 'SUCCESS'});
  expect(differing.items).toMatchObject([
    {
      ours: {id: transaction.id, status: 'pending'},
      theirs: {status: 'success'},
    },
  ]);
  expect(await server.readBalance(agent)).toBe(0);
});

test('another amount is a difference', async () => {
  const {differing} = await compareRows({
    ...(await createWithdrawal()),
    amount_paise: 100,
  });
  expect(differing.items).toMatchObject([{theirs: {amount_paise: 100}}]);
});

test('an unknown reference and a second charge are only theirs', async () => {
  const transaction = await createWithdrawal();
  const {only_theirs} = await compareRows(
    {...transaction, reference: 'UNKNOWN1'},
    transaction,
    transaction,
  );
  expect(only_theirs.items.map(row => row.row_number)).toEqual([2, 4]);
});

test("only ours lists an omitted success of the report's days", async () => {
  await createWithdrawal();
  server.clock.advance(DAY_MS);
  await createWithdrawal('bank_down');
  const omitted = await createWithdrawal();
  const {only_ours} = await compareRows(await createWithdrawal());
  expect(only_ours.items).toMatchObject([{id: omitted.id}]);
});

test("a report without our reference is matched by the partner's", async () => {
  const {provider_ref} = await createWithdrawal();
  const text = `platformBillID,platformBillStatus,amountPaid,paymentDate\n${provider_ref},PAYMENT_SUCCESSFUL,1000,09/01/2027`;
  const file = {
    file_name: 'report.csv',
    base64: Buffer.from(text).toString('base64'),
  };
  expect(await admin.call('comparePartnerReport', file)).toMatchObject({
    services: ['aeps_cw'],
    differing: {count: 0},
    only_theirs: {count: 0},
  });
});
