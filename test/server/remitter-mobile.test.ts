import {MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

import {migrateDatabase} from '../../scripts/migration/migrate-database';
import {documents, ids} from './fixtures/format-1.json';

const MOBILE = '8123456789';
const server = setUpTestServer();

async function sendTransferFrom(agent, mobile) {
  const remitter = await verifySampleRemitter(server.db, agent, mobile);
  const {id} = await addSampleBeneficiary(agent, remitter.id);
  return (await agent.call('sendTransfer', buildTransferInput(agent, id)))
    .transaction;
}

describe('a transfer', () => {
  const createAgent = () => server.createUser({balancePaise: 500_000});
  let agent, transfer;

  const findTransactions = async text =>
    (await agent.call('findTransactions', {text})).transactions;

  beforeEach(async () => {
    agent = await createAgent();
    transfer = await sendTransferFrom(agent, MOBILE);
  });

  test.each(['+91 81234 56789', '081234-56789', '८१२३४५६७८९'])(
    "is found by its remitter's mobile typed as %s",
    async text => {
      expect(await findTransactions(text)).toEqual([transfer]);
    },
  );

  test("is not found by another remitter's mobile", async () => {
    const otherTransfer = await sendTransferFrom(agent, '8123456780');
    expect(await findTransactions('8123456780')).toEqual([otherTransfer]);
  });

  test('by the same remitter at another shop is not found', async () => {
    server.clock.advance(MINUTE_MS);
    await sendTransferFrom(await createAgent(), MOBILE);
    expect(await findTransactions(MOBILE)).toEqual([transfer]);
  });

  test("gives its agent the remitter's mobile", async () => {
    expect(
      await agent.call('getRemitterMobile', {transaction_id: transfer.id}),
    ).toEqual({mobile: MOBILE});
  });

  test('does not store the mobile', async () => {
    const stored = await server.readDocument(`transactions/${transfer.id}`);
    expect(JSON.stringify(stored)).not.toContain(MOBILE);
  });
});

test('a withdrawal has no remitter', async () => {
  const agent = await server.createUser();
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  expect(
    await getRefusal(
      agent.call('getRemitterMobile', {transaction_id: transaction.id}),
    ),
  ).toEqual({reason: 'not_found'});
});

test('format 1 transfers are found by the mobile that they give', async () => {
  await Promise.all(
    Object.entries(documents).map(([path, data]) =>
      server.db.doc(path).set(data),
    ),
  );
  server.clock.set('2027-03-10T13:00:00+05:30');
  await migrateDatabase({...server, isDryRun: false, log: jest.fn()});
  const claims = {uid: ids.agent, auth_time: 0, pin_epoch: 0};

  const {mobile} = await server.callAs(claims, 'getRemitterMobile', {
    transaction_id: ids.pendingTransfer,
  });
  const {transactions} = await server.callAs(claims, 'findTransactions', {
    text: mobile,
  });

  expect(transactions.map(({id}) => id).sort()).toEqual(
    [ids.pendingTransfer, ids.correctedTransfer].sort(),
  );
});
