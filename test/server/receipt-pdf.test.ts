import {describeReceipt, PAYLOAD_FIELDS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {readPdfPages, readPdfText} from '@test/support/pdf-text';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent;
let transaction;

beforeEach(async () => {
  agent = await server.createUser();
  ({transaction} = await agent.call('aepsTxn', buildWithdrawalInput()));
});

const fetchPdf = (language = 'en', user = agent) =>
  user.call('getReceiptPdf', {transaction_id: transaction.id, language});

test('the PDF holds exactly the receipt description', async () => {
  const {sections, footer} = describeReceipt(
    {transaction, shopName: agent.shop_name},
    'en',
  );
  const rowText = sections
    .flat()
    .map(({label, value}) => `${label} ${value}`)
    .join(' ');
  expect(readPdfText(await fetchPdf())).toBe(
    `Khidki Aadhaar withdrawal Sample Seva Kendra ₹1,000 Successful ${rowText} ${footer}`,
  );
});

test("the PDF carries the company's name", async () => {
  await server.db
    .doc('settings/business')
    .set({company_name: 'Sample Pay'}, {merge: true});
  expect(readPdfText(await fetchPdf())).toContain('A service of Sample Pay');
});

test('the PDF follows the requested language', async () => {
  expect(readPdfText(await fetchPdf('hi'))).toContain('₹1,000 सफल');
});

test('the longest shop name is printed in full', async () => {
  const shop_name = 'W'.repeat(120);
  await server.db.doc(`users/${agent.id}`).update({shop_name});
  expect(readPdfText(await fetchPdf()).replaceAll(' ', '')).toContain(
    shop_name,
  );
});

test('rows that overflow continue on a second page', async () => {
  const payload = Object.fromEntries(
    PAYLOAD_FIELDS.map(field => [field, 'Sample '.repeat(17)]),
  );
  await server.db.doc(`transactions/${transaction.id}`).update({payload});
  expect(
    readPdfPages(await fetchPdf())
      .slice(1)
      .join(' '),
  ).toContain(transaction.reference);
});

test("another agent's transaction is not found", async () => {
  expect(
    await getRefusal(fetchPdf('en', await server.createUser())),
  ).toMatchObject({reason: 'not_found'});
});
