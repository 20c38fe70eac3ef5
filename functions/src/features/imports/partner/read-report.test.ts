import {readReport} from './read-report';

const MONEYART_HEADER =
  'ClientRef,OperatorRef,OrderId,Amount,Status,TransactionDate,ServiceName';

const readLines = (...lines) =>
  readReport(Buffer.from(lines.join('\n')).toString('base64'));

test.each([
  [
    'Fingpay',
    'Merchant Transaction Id,Fingpay Transaction Id,Response Rrn,Transaction Amount,Requested Timestamp,Status Message',
    'REF1,p1,700912345678,1000.0,2027-01-09 10:15:00,Request Completed',
  ],
  [
    'Airtel',
    'Date,Time,APB_TXN_id,Partner_txn_id,RRN,Transaction Amount,Original Amount,Transaction Type,Description',
    '09-01-2027,10:15,p1,REF1,700912345678,1005.90,1000,DR,IMPS',
  ],
  [
    'Moneyart',
    MONEYART_HEADER,
    'REF1,OP1,p1,"1,000",SUCCESS,09/01/2027 10:15 AM,Prepaid',
  ],
])('the report of %s is read', async (_, header, line) => {
  expect(await readLines(header, line, 'Total,,,1000')).toEqual([
    {
      row_number: 2,
      reference: 'REF1',
      provider_ref: 'p1',
      day: '2027-01-09',
      amount_paise: 100_000,
      status: 'success',
    },
  ]);
});

test.each([
  ['Insufficient funds', 'failed'],
  ['Unsuccessful', 'failed'],
  ['In Process', 'pending'],
  ['Refund pending', 'pending'],
  ['Refunded', 'reversed'],
])('the status "%s" means %s', async (text, expected) => {
  const [row] = await readLines(
    MONEYART_HEADER,
    `REF1,,,10,${text},09/01/2027`,
  );
  expect(row.status).toBe(expected);
});

test('a malformed amount is refused with its row', () =>
  expect(
    readLines(MONEYART_HEADER, 'REF1,,,1O0,SUCCESS,09/01/2027'),
  ).rejects.toMatchObject({
    details: {reason: 'file_cell_unreadable', row: 2, value: '1O0'},
  }));

test('a settlement summary is not a transaction report', () =>
  expect(
    readLines('Reference Number,Created Date,Transaction Amount,Status'),
  ).rejects.toMatchObject({
    details: {reason: 'report_header_missing'},
  }));
