import {readStatement} from './read-statement';

const ROWS = [
  'Sl. No.,Date,Narration,Debit,Credit,Balance',
  '1,09/01/2027,IN,,100.00,1100.00',
];

const readWithFooter = (...lines) =>
  readStatement(Buffer.from([...ROWS, ...lines].join('\n')).toString('base64'));
const expectRefusal = (reading, details) =>
  expect(reading).rejects.toMatchObject({details});

describe.each([
  'Closing balance,as on 09-01-2027,INR,"1,100.00"',
  'Closing balance,09-01-2027,"1,100.00"',
  '"Closing balance as on 09/01/2027 INR 1,100.00"',
  'Closing balance as on 9 Jan 2027 10:15 :,"Rs.1,100.00"',
  'Closing Balance,="1,100.00"',
  ',,Page Total,0.00,100.00',
])('the printed total %s', footer => {
  test('is accepted if it agrees', async () => {
    expect((await readWithFooter(footer)).totals.credit_count).toBe(1);
  });

  test('is refused if it differs', () =>
    expectRefusal(readWithFooter(footer.replace('100.00', '200.00')), {
      reason: 'statement_total_differs',
      row: 3,
    }));
});

test('a correct page total does not excuse a wrong summary', () =>
  expectRefusal(
    readWithFooter(',,Page Total,0.00,100.00', 'Deposits:,200.00'),
    {
      reason: 'statement_total_differs',
      row: 4,
    },
  ));

test.each([
  ['a print time and page number', ',10/01/2027,10:15:00 Page 1 of 1'],
  [
    'an unclosed notice with a date and an amount',
    '"From 01-04-2026, a charge of Rs. 1,00,000.00 applies\nLegend :',
  ],
])('%s is ignored', async (_, footer) => {
  expect((await readWithFooter(footer)).totals.last_day).toBe('2027-01-09');
});

test.each([
  '2,10/01/2027,IN,,1,1101',
  '2,10/01/2027,IN,,INR 1.00,INR 1101.00',
  '2\t10/01/2027\tIN\t\t1.00\t1,101.00',
])('an unclosed notice that hides the row %j is refused', row =>
  expectRefusal(readWithFooter('"Notice', row), {
    reason: 'file_quote_unclosed',
  }),
);

test.each(['10/0', '10-Jan-202', '10 Jan 202'])(
  'a file that ends inside the date %s is refused',
  date =>
    expectRefusal(readWithFooter(`2,${date}`), {
      reason: 'file_row_incomplete',
      row: 3,
    }),
);
