import {EMPTY_WALLET_TAX} from '@contract';

import {updateTaxYear} from './tax-sums';
import {computeWithholding} from './withholding';

const SETTINGS = {tds_percent: 2, tds_threshold_paise: 2_000_000};
const MARCH_END = Date.parse('2027-03-31T23:59:59.999+05:30');

function buildTax(commission_paise, tax_paise, deferred_paise = 0) {
  return updateTaxYear({...EMPTY_WALLET_TAX, deferred_paise}, 2026, () => ({
    prior: {commission_paise, tax_paise},
  }));
}

test.each([
  ['nothing at exactly the threshold', buildTax(1_999_000, 0), 0],
  ['the whole credit one paisa above it', buildTax(1_999_001, 0), 1000],
  ['the rest of the arrears', buildTax(2_099_000, 41_700), 300],
  ['the rate once the arrears are paid', buildTax(2_100_000, 42_000), 20],
  ['a liability that is rounded down', buildTax(2_100_049, 42_000), 20],
  ['nothing while too much was withheld', buildTax(2_100_000, 50_000), 0],
])('withholds %s', (_name, tax, expectedPaise) => {
  expect(computeWithholding(tax, SETTINGS, 1000, MARCH_END).taxPaise).toBe(
    expectedPaise,
  );
});

test('the threshold applies anew from 1 April IST', () => {
  const tax = buildTax(2_100_000, 0);
  expect(computeWithholding(tax, SETTINGS, 1000, MARCH_END + 1).taxPaise).toBe(
    0,
  );
});

test('deferred commission takes only what the tax leaves', () => {
  const tax = buildTax(2_100_000, 42_000, 5000);
  expect(computeWithholding(tax, SETTINGS, 1000, MARCH_END)).toMatchObject({
    taxPaise: 20,
    offsetPaise: 980,
  });
});
