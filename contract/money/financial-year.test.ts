import {
  getFinancialQuarter,
  getQuarterId,
  listQuarterMonths,
  listRecentQuarters,
} from './financial-year';

test.each([
  ['2027-03-31T23:59:59+05:30', '2026-27-Q4'],
  ['2027-04-01T00:00:00+05:30', '2027-28-Q1'],
  ['2027-07-01T00:00:00+05:30', '2027-28-Q2'],
  ['2027-12-31T23:59:59+05:30', '2027-28-Q3'],
])('%s is in %s', (time, expected) => {
  expect(getQuarterId(getFinancialQuarter(Date.parse(time)))).toBe(expected);
});

test('the fourth quarter is in the next calendar year', () => {
  expect(listQuarterMonths({year: 2026, quarter: 4})).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
});

test('recent quarters continue into the previous financial year', () => {
  const quarters = listRecentQuarters(Date.parse('2027-05-31T12:00+05:30'), 3);
  expect(quarters.map(getQuarterId)).toEqual([
    '2027-28-Q1',
    '2026-27-Q4',
    '2026-27-Q3',
  ]);
});
