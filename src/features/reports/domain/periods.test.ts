import {SERVICES, ZERO_TOTALS} from '@contract';

import {listPeriodTotals} from './periods';

const RANGE = {from_day: '2027-03-29', to_day: '2027-04-01'};
const DAYS = [
  ['2027-03-29', 'dmt', 100],
  ['2027-03-31', 'bill', 20],
  ['2027-04-01', 'dmt', 3],
].map(([day, service, amount_paise]) => ({
  day,
  services: {[service]: {success: {...ZERO_TOTALS, count: 1, amount_paise}}},
}));

function listAmounts(grouping, services = SERVICES) {
  return listPeriodTotals(DAYS, RANGE, grouping, services).map(
    ({totals}) => totals.amount_paise,
  );
}

test('a day without transactions is a zero period', () => {
  expect(listAmounts('day')).toEqual([100, 0, 20, 3]);
});

test('days are summed by calendar month', () => {
  expect(listAmounts('month')).toEqual([120, 3]);
});

test('only the selected services count', () => {
  expect(listAmounts('month', ['bill'])).toEqual([20, 0]);
});
