import {getPresetRange, moveRangeEnd, moveRangeStart} from './day-ranges';

const MARCH = {from_day: '2027-03-01', to_day: '2027-03-31'};

test.each([
  ['today', '2027-01-08', '2027-01-08', '2027-01-08'],
  ['lastSevenDays', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['financialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01', '2027-04-01'],
])('%s on %s is %s to %s', (preset, today, from_day, to_day) => {
  expect(getPresetRange(preset, today)).toEqual({from_day, to_day});
});

test('a start after the end moves the end', () => {
  expect(moveRangeStart(MARCH, '2027-04-05').to_day).toBe('2027-04-05');
});

test('an end before the start moves the start', () => {
  expect(moveRangeEnd(MARCH, '2027-02-05').from_day).toBe('2027-02-05');
});

test('a range is limited to 366 days from the end that was chosen', () => {
  expect(moveRangeStart(MARCH, '2025-01-01').to_day).toBe('2026-01-01');
  expect(moveRangeEnd(MARCH, '2030-01-01').from_day).toBe('2029-01-01');
});
