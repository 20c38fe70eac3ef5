import {listEarningsPeriods} from './periods';

test('the periods continue into the previous year', () => {
  expect(listEarningsPeriods('2027-01-01').slice(0, 5)).toEqual([
    '2027-01-01',
    '2026-12-31',
    '2027-01',
    '2026-12',
    '2026-11',
  ]);
});
