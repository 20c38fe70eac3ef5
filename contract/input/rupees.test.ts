import fc from 'fast-check';

import {formatRupees} from '../format';
import {MAX_AMOUNT_PAISE, rupeesSchema} from './rupees';

test.each([
  ['₹1,00,000', 10_000_000],
  ['100,000', 10_000_000],
  ['Rs. 500/-', 50_000],
  ['500 rs', 50_000],
  ['10.5', 1050],
  ['.5', 50],
  ['19.99', 1999],
  ['१०००', 100_000],
])('parses %j as %i paise', (text, expected) => {
  expect(rupeesSchema.parse(text)).toBe(expected);
});

test.each([
  ['', 'required'],
  ['10.555', 'amount_decimals'],
  ['1e3', 'amount_format'],
  ['.', 'amount_format'],
  ['10 50', 'amount_format'],
  ['-5', 'amount_positive'],
  ['0', 'amount_positive'],
  ['10,50', 'amount_commas'],
  ['99999999999999999', 'amount_too_large'],
])('rejects %j as %s', (text, expected) => {
  expect(rupeesSchema.safeParse(text).error.issues[0].message).toBe(expected);
});

test('parses every formatted amount back to its value', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: MAX_AMOUNT_PAISE}), amountPaise => {
      expect(rupeesSchema.parse(formatRupees(amountPaise))).toBe(amountPaise);
    }),
  );
});
