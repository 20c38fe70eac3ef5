import {formatIst, formatRupees} from './format';

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [100_000, '₹1,000'],
  [1_234_567_850, '₹1,23,45,678.50'],
  [-101_000, '-₹1,010'],
])('formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

test('formats a time in IST', () => {
  expect(formatIst(Date.parse('2027-01-31T18:35:00Z'), 'dateTime', 'en')).toBe(
    '1 Feb 2027, 12:05 AM',
  );
});

test('names the month in the given language', () => {
  expect(formatIst(Date.parse('2027-08-15'), 'month', 'hi')).toBe('अगस्त 2027');
});
