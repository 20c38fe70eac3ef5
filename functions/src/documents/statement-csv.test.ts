import {parseStatement} from '@test/support/statement-csv';

import {renderStatementCsv} from './statement-csv';
import {sumTransactions} from './statement-sums';

const TRANSFER = {
  service: 'dmt',
  status: 'success',
  amount_paise: 12_345_605,
  charge_paise: 1000,
  commission_paise: 315,
  customer_ref: '0042',
  reference: 'KHSAMPLE1',
  provider_ref: '001234567890123456789',
  payload: {},
  created_at: Date.parse('2027-03-10T00:05:00+05:30'),
};

function renderFile(overrides = {}, language = 'en') {
  const transactions = [{...TRANSFER, ...overrides}];
  return renderStatementCsv(transactions, {
    language,
    isFirstChunk: true,
    finalSums: sumTransactions(transactions),
  });
}

async function renderRow(overrides) {
  return parseStatement(await renderFile(overrides)).rows[0];
}

test('starts with a byte order mark, so that Excel reads Hindi', async () => {
  expect(await renderFile({}, 'hi')).toMatch(/^\ufeffतारीख,/);
});

test('a statement without transactions has the header and the totals row', async () => {
  const csv = await renderStatementCsv([], {
    language: 'en',
    isFirstChunk: true,
    finalSums: sumTransactions([]),
  });
  expect(parseStatement(csv)).toMatchObject({
    rows: [],
    totalsRow: {Date: 'Total', Amount: '0.00'},
  });
});

test('writes the date and time in IST', async () => {
  expect(await renderRow()).toMatchObject({
    Date: '2027-03-10',
    'Time (IST)': '12:05 AM',
  });
});

test('writes amounts as plain decimal numbers', async () => {
  expect(await renderRow()).toMatchObject({
    Amount: '123456.05',
    Charge: '10.00',
    Commission: '3.15',
  });
});

test('keeps digit-only references as text', async () => {
  expect(await renderRow()).toMatchObject({
    Customer: 'XXXX 0042',
    'Provider reference': '#001234567890123456789',
  });
});

test.each(['initiated', 'pending', 'failed', 'reversed'])(
  'keeps a transaction with status %s out of the summed columns',
  async status => {
    expect(await renderRow({status})).toMatchObject({
      Amount: '0.00',
      Charge: '0.00',
      Commission: '0.00',
      'Amount not counted': '123456.05',
    });
  },
);

test.each(['=SUM(A1)', '+A1', '-A1', '@A1'])(
  'escapes the formula %s',
  async name => {
    expect((await renderRow({payload: {beneficiary_name: name}})).Name).toBe(
      `'${name}`,
    );
  },
);

test('preserves commas, quotes and Hindi in a name', async () => {
  const name = 'नमूना, "Sample"';
  expect((await renderRow({payload: {beneficiary_name: name}})).Name).toBe(
    name,
  );
});

test.each(['Sample;=6*7;x', 'Sample\t=6*7'])(
  'quotes %p, which another delimiter would split',
  async name => {
    expect(await renderFile({payload: {beneficiary_name: name}})).toContain(
      `,"${name}",`,
    );
  },
);
