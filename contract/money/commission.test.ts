import {commissionFor, findSlab} from './commission';

test.each([
  [90_000, {type: 'percent', value: 0.35}, 315],
  [19_999, {type: 'percent', value: 1}, 199],
  [500_000, {type: 'flat', value: 1300}, 1300],
  [100_000, undefined, 0],
])(
  'commission on %i paise with slab %j is %i paise',
  (amountPaise, slab, expected) => {
    expect(commissionFor(amountPaise, slab)).toBe(expected);
  },
);

test.each([
  [99, false],
  [100, true],
  [200, true],
  [201, false],
])('slab bounds are inclusive: %i matches is %s', (amountPaise, expected) => {
  expect(
    findSlab([{min_paise: 100, max_paise: 200}], amountPaise) !== undefined,
  ).toBe(expected);
});
