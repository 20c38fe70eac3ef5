import {findSlabGap} from './slab-gaps';

function findGap(service, lowerMaxPaise, upperMinPaise) {
  return findSlabGap(
    {service, max_paise: lowerMaxPaise},
    {service, min_paise: upperMinPaise},
  );
}

test('adjacent slabs have no gap', () => {
  expect(findGap('bill', 100_000, 100_001)).toBeNull();
});

test('a whole-rupee service has no gap between ₹1,000 and ₹1,001', () => {
  expect(findGap('dmt', 100_000, 100_100)).toBeNull();
});

test('a bill has a gap between ₹1,000 and ₹1,001', () => {
  expect(findGap('bill', 100_000, 100_100)).toEqual({
    min_paise: 100_001,
    max_paise: 100_099,
  });
});

test('a gap of a whole-rupee service has whole-rupee bounds', () => {
  expect(findGap('dmt', 100_000, 200_001)).toEqual({
    min_paise: 100_100,
    max_paise: 200_000,
  });
});
