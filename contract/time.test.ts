import {addDays, getIstDayStart, istDay} from './time';

test.each([
  ['2027-01-31T18:29:59.999Z', '2027-01-31'],
  ['2027-01-31T18:30:00.000Z', '2027-02-01'],
])('%s is on IST day %s', (instant, expected) => {
  expect(istDay(Date.parse(instant))).toBe(expected);
});

test('an IST day starts at 18:30 UTC on the day before', () => {
  expect(getIstDayStart('2027-02-01')).toBe(Date.parse('2027-01-31T18:30:00Z'));
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
