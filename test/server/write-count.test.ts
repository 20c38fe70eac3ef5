import {WriteBatch} from 'firebase-admin/firestore';

import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {createTransferShop} from '@test/e2e/flows/transfer';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent, beneficiary;

beforeEach(async () => {
  await server.seedSlabs();
  ({agent, beneficiary} = await createTransferShop(server, 1_000_000));
});

afterEach(() => jest.restoreAllMocks());

/** The path of every document write that `sendRequest` causes, the stand-ins' own apart. */
async function listWrittenPaths(sendRequest) {
  const spies = ['create', 'set', 'update', 'delete'].map(method =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  const {transaction} = await sendRequest();
  expect(transaction.status).toBe('success');
  expect(transaction.commission_paise).toBeGreaterThan(0);
  return spies
    .flatMap(spy => spy.mock.calls.map(([ref]) => ref.path))
    .filter(path => !path.startsWith('dev'));
}

test('a transfer writes 16 documents', async () => {
  expect(
    await listWrittenPaths(() =>
      agent.call('sendTransfer', buildTransferInput(agent, beneficiary.id)),
    ),
  ).toHaveLength(16);
});

test('a withdrawal writes 13 documents', async () => {
  expect(
    await listWrittenPaths(() => agent.call('aepsTxn', buildWithdrawalInput())),
  ).toHaveLength(13);
});
