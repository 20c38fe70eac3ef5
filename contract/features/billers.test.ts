import {computeBillFee} from './billers';

const fee_bands = [
  {min_paise: 100_000, flat_paise: 118, basis_points: 59},
  {min_paise: 10_000, flat_paise: 590, basis_points: 0},
];

test.each([
  [9999, 0],
  [10_000, 590],
  [99_999, 590],
  [100_000, 708],
  [100_169, 708],
])('the fee for %i paise is %i', (amountPaise, expectedPaise) => {
  expect(computeBillFee({fee_bands}, amountPaise)).toBe(expectedPaise);
});
