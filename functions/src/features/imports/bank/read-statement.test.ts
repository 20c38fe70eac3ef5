import * as xlsx from '@e965/xlsx';

import {MAX_TABLE_ROW_COUNT} from '@contract';
import {TEXT_LAYOUTS} from '@test/support/bank-statements/text-layouts';
import {WORKBOOK_LAYOUTS} from '@test/support/bank-statements/workbook-layouts';
import {
  LAYOUT_TOTALS,
  writeStatement,
  writeWorkbook,
} from '@test/support/bank-statements/write-statement';

import {readStatement} from './read-statement';

const LAYOUTS = {...WORKBOOK_LAYOUTS, ...TEXT_LAYOUTS};
const HEADER = 'Date,Narration,Debit,Credit,Balance';
const FIRST_ROW = '09/01/2027,FIRST,,100.00,1100.00';

const readContent = content =>
  readStatement(Buffer.from(content).toString('base64'));
const readLines = (...lines) => readContent(lines.join('\n'));
const expectRefusal = (reading, details) =>
  expect(reading).rejects.toMatchObject({details});

function writeContainer(path, content, options) {
  const container = xlsx.CFB.utils.cfb_new();
  xlsx.CFB.utils.cfb_add(container, path, content);
  return xlsx.CFB.write(container, {type: 'buffer', ...options});
}

describe.each(Object.entries(LAYOUTS))('%s', (_, layout) => {
  test('gives its totals and its reference', async () => {
    const {totals, entries} = await readContent(writeStatement(layout));
    expect(totals).toEqual(LAYOUT_TOTALS);
    expect(entries.map(entry => entry.reference)).toEqual([
      '700912345678',
      null,
      null,
    ]);
  });

  test('is refused without its middle row', () =>
    expectRefusal(
      readContent(writeStatement(layout, ([first, , last]) => [first, last])),
      {
        reason: 'statement_balance_differs',
      },
    ));
});

test.each([
  'HDFC Excel',
  'ICICI corporate, detailed',
  'Axis corporate',
  'Kotak',
  'Canara',
  'IDFC First',
])('the printed totals of %s reveal a lost last row', name =>
  expectRefusal(
    readContent(writeStatement(LAYOUTS[name], rows => rows.slice(0, -1))),
    {
      reason: 'statement_total_differs',
    },
  ),
);

test('a wrong balance is refused with its row and both amounts', () =>
  expectRefusal(
    readLines(
      'Title',
      '',
      HEADER,
      FIRST_ROW,
      '09/01/2027,EDITED,,900.00,1200.00',
    ),
    {
      reason: 'statement_balance_differs',
      row: 5,
      expected_paise: 200_000,
      actual_paise: 120_000,
    },
  ));

test.each([
  [
    'a month-first date',
    '01/13/2027,LAST,,1.00,1101.00',
    {reason: 'file_cell_unreadable', value: '01/13/2027'},
  ],
  [
    'a decimal comma',
    '09/01/2027,LAST,,"1,00",1101.00',
    {reason: 'file_cell_unreadable', value: '1,00'},
  ],
  ['no date', ',LAST,,1.00,1101.00', {reason: 'file_row_incomplete'}],
  [
    'only a balance',
    '09/01/2027,LAST,,,1101.00',
    {reason: 'file_row_incomplete'},
  ],
  ['no amounts', '09/01/2027,LA', {reason: 'file_row_incomplete'}],
  [
    'a quote before the date',
    '"09/01/2027,LAST,,1.00,1101.00',
    {reason: 'file_quote_unclosed'},
  ],
  [
    'a quote before the narration',
    '09/01/2027,"LAST,,1.00,1101.00\n09/01/2027,X,,1.00,1102.00',
    {reason: 'file_quote_unclosed'},
  ],
])('a last row with %s is refused', (_, line, details) =>
  expectRefusal(readLines(HEADER, FIRST_ROW, line), {...details, row: 3}),
);

test('the balances reveal that one day is listed newest first', async () => {
  const {totals} = await readLines(
    HEADER,
    '09/01/2027,SECOND,,50.00,1150.00',
    FIRST_ROW,
  );
  expect(totals.closing_paise).toBe(115_000);
});

test.each(['-400.00', '400.00 Dr', '(400.00)'])(
  '%s is an overdrawn balance',
  async balance => {
    const {totals} = await readLines(
      HEADER,
      FIRST_ROW,
      `09/01/2027,RENT,1500.00,,${balance}`,
    );
    expect(totals.closing_paise).toBe(-40_000);
  },
);

test("Kotak's second Dr / Cr column is the side of the balance", async () => {
  const {totals} = await readLines(
    'Date,Description,Amount,Dr / Cr,Balance,Dr / Cr',
    '09-01-2027,IN,100,CR,400,DR',
  );
  expect(totals).toMatchObject({credit_paise: 10_000, closing_paise: -40_000});
});

test("beside two amount columns, Kotak's only Dr / Cr column is the side of the balance", async () => {
  const {totals} = await readLines(
    `${HEADER},Dr / Cr`,
    '09-01-2027,IN,,100,400,DR',
  );
  expect(totals.closing_paise).toBe(-40_000);
});

test('a cell written as ="text" keeps its commas', async () => {
  const {entries} = await readLines(
    HEADER,
    '="09/01/2027",="RENT,MAY",="",="1,000.00",="1,01,000.00"',
  );
  expect(entries).toMatchObject([
    {narration: 'RENT,MAY', creditPaise: 100_000, balancePaise: 10_100_000},
  ]);
});

test('a balance brought forward is no movement', async () => {
  const {totals} = await readLines(
    HEADER,
    '01/01/2027,B/F,,,1000.00',
    FIRST_ROW,
  );
  expect(totals).toMatchObject({credit_count: 1, first_day: '2027-01-09'});
});

test.each([
  ['utf8', ''],
  ['utf8', '\ufeff'],
  ['utf16le', '\ufeff'],
])('Hindi text survives %s (row %#)', async (encoding, byteOrderMark) => {
  const text = `${byteOrderMark}${HEADER}\n09/01/2027,राम,,1,1`;
  const {entries} = await readContent(Buffer.from(text, encoding));
  expect(entries[0].narration).toBe('राम');
});

test('a file without balances has no closing balance', async () => {
  const {totals} = await readLines(
    'Value Date,Narration,Debit,Credit',
    '09-Jan-2027,IN,,100',
  );
  expect(totals).toMatchObject({credit_paise: 10_000, closing_paise: null});
});

test('a statement continues on each sheet that repeats its header', async () => {
  const header = HEADER.split(',');
  const workbook = writeWorkbook(
    'xlsx',
    [['Notes']],
    [header, FIRST_ROW.split(',')],
    [header, ['10/01/2027', 'NEXT', '', 1, 1101]],
  );
  expect((await readContent(workbook)).totals.credit_count).toBe(2);
});

test.each([
  ['a PDF', '%PDF-1.7\n', 'file_is_pdf'],
  ['a picture', [0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 0], 'file_unreadable'],
  [
    'a truncated workbook',
    writeWorkbook('xlsx', [['A']]).subarray(0, 500),
    'file_unreadable',
  ],
  [
    'an encrypted workbook',
    writeContainer('/EncryptedPackage', Buffer.alloc(64)),
    'file_has_password',
  ],
  ['an empty file', '', 'statement_header_missing'],
  ['another table', 'Name,Mobile\nTest,9000000000', 'statement_header_missing'],
  ['a header alone', HEADER, 'file_has_no_rows'],
])('%s is refused', (_, content, reason) =>
  expectRefusal(readContent(content), {reason}),
);

test.each([1, 20_000])('%i rows above the limit are refused', excessCount =>
  expectRefusal(
    readContent(
      `Date,Narration,Debit,Credit${'\n09/01/2027,IN,,1'.repeat(MAX_TABLE_ROW_COUNT + excessCount)}`,
    ),
    {reason: 'file_too_many_rows'},
  ),
);
