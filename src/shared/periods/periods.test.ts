import {getLatestDay, shiftPeriod} from './periods';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-01', 1, '2027-02'],
  ['2027-03', -1, '2027-02'],
  ['2027-03-01', -1, '2027-02-28'],
])('%s shifted by %i is %s', (period, step, expected) => {
  expect(shiftPeriod(period, step)).toBe(expected);
});

test.each([
  ['2028-02', '2028-02-29'],
  ['2028-03', '2028-03-10'],
])('on 10 March 2028, the latest day of %s is %s', (month, expected) => {
  expect(getLatestDay(month, '2028-03-10')).toBe(expected);
});
