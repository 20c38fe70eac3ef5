import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {createTransferShop} from '@test/e2e/flows/transfer';
import {countServerWrites} from '@test/support/count-operations';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent, beneficiary;

beforeEach(async () => {
  await server.seedSlabs();
  ({agent, beneficiary} = await createTransferShop(server, 1_000_000));
});

function countTransactionWrites(callName, input) {
  return countServerWrites(async () => {
    const {transaction} = await agent.call(callName, input);
    expect(transaction.status).toBe('success');
    expect(transaction.commission_paise).toBeGreaterThan(0);
  });
}

test('a transfer writes 16 documents', async () => {
  const input = buildTransferInput(agent, beneficiary.id);
  expect(await countTransactionWrites('sendTransfer', input)).toBe(16);
});

test('a withdrawal writes 13 documents', async () => {
  expect(await countTransactionWrites('aepsTxn', buildWithdrawalInput())).toBe(
    13,
  );
});
