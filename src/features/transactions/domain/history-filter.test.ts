import {isInRange, setRangeBound} from './history-filter';

const RANGE = {from_day: '2027-03-10', to_day: '2027-03-12'};

test.each([
  ['2027-03-09T23:59:59.999', false],
  ['2027-03-10T00:00:00.000', true],
  ['2027-03-12T23:59:59.999', true],
  ['2027-03-13T00:00:00.000', false],
])('isInRange at %s IST is %s', (istTime, expected) => {
  const transaction = {created_at: Date.parse(`${istTime}+05:30`)};
  expect(isInRange(transaction, RANGE)).toBe(expected);
});

test('setRangeBound keeps the other end, however long the range', () => {
  expect(setRangeBound(RANGE, 'from_day', '2024-01-01')).toEqual({
    ...RANGE,
    from_day: '2024-01-01',
  });
});

test.each([
  ['from_day', '2027-03-20'],
  ['to_day', '2027-03-01'],
])('moving %s past the other end selects one day', (bound, day) => {
  expect(setRangeBound(RANGE, bound, day)).toEqual({
    from_day: day,
    to_day: day,
  });
});
