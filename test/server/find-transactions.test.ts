import {
  matchesTransactionSearch,
  MINUTE_MS,
  transactionSearchSchema,
} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent, transaction;

const withdrawCash = async () =>
  (await agent.call('aepsTxn', buildWithdrawalInput())).transaction;
const findTransactions = async (text, caller = agent) =>
  (await caller.call('findTransactions', {text})).transactions;

beforeEach(async () => {
  agent = await server.createUser();
  transaction = await withdrawCash();
});

test.each([
  [
    'our reference in lower case',
    () => ` ${transaction.reference.toLowerCase()} `,
  ],
  ["the partner's reference", () => transaction.provider_ref],
  [
    "the bank's reference in groups",
    () => transaction.payload.bank_reference.replace(/\d{4}/g, '$& '),
  ],
  [
    'a reference copied from a statement',
    () => `#${transaction.payload.bank_reference}`,
  ],
  ['the last four digits in Devanagari', () => '२३४६'],
  ['the masked number on the receipt', () => 'XXXX 2346'],
])(
  'the server and the offline search both match %s',
  async (_description, getText) => {
    expect(await findTransactions(getText())).toEqual([transaction]);
    expect(
      matchesTransactionSearch(
        transaction,
        transactionSearchSchema.parse(getText()),
      ),
    ).toBe(true);
  },
);

test('matches are ordered newest first', async () => {
  server.clock.advance(MINUTE_MS);
  const newer = await withdrawCash();
  expect(await findTransactions('2346')).toEqual([newer, transaction]);
});

test("another agent's transaction is not found", async () => {
  expect(
    await findTransactions(transaction.reference, await server.createUser()),
  ).toEqual([]);
});
