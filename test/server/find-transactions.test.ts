import {
  matchesTransactionSearch,
  MINUTE_MS,
  SEARCH_PAGE_SIZE,
  transactionSearchSchema,
} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  createEngineAt,
  insertEnquiries,
} from '@test/support/dated-transactions';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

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

async function fetchAllPages(text) {
  const pages = [];
  let cursor = null;
  do {
    const page = await agent.call('findTransactions', {text, cursor});
    pages.push(page.transactions);
    cursor = page.next_cursor;
  } while (cursor);
  return pages;
}

test.each([
  ['last four digits', '0042'],
  ["a partner's repeated reference", '001234567890123456789'],
])(
  'paging by %s returns each of 65 simultaneous matches once',
  async (_description, text) => {
    await insertEnquiries(server, agent, '2027-03-01T10:00', 65);
    const ids = (await fetchAllPages(text)).flat().map(({id}) => id);
    expect(ids).toHaveLength(65);
    expect(new Set(ids).size).toBe(65);
  },
);

test('a full last page has no cursor', async () => {
  await insertEnquiries(server, agent, '2027-03-01T10:00', SEARCH_PAGE_SIZE);
  expect(await fetchAllPages('0042')).toHaveLength(1);
});

test('a date range includes both of its IST days and no other', async () => {
  const enquireAt = istTime =>
    createEngineAt(server, istTime).execute(agent, {
      service: 'aeps_be',
      amountPaise: 0,
    });
  await enquireAt('2027-03-01T23:59:59.999');
  const first = await enquireAt('2027-03-02T00:00');
  const last = await enquireAt('2027-03-03T23:59:59.999');
  await enquireAt('2027-03-04T00:00');

  const {transactions} = await agent.call('findTransactions', {
    text: '0042',
    from_day: '2027-03-02',
    to_day: '2027-03-03',
  });

  expect(transactions).toEqual([last, first]);
});

test.each([
  {from_day: '2027-03-02', to_day: '2027-03-01'},
  {from_day: '2027-02-30'},
  {cursor: [1, 'users/other']},
  {cursor: ['1', 'id']},
])('%j is refused as invalid input', async input => {
  const refusal = await getRefusal(
    agent.call('findTransactions', {text: '2346', ...input}),
  );
  expect(refusal.reason).toBe('invalid_input');
});
