import {SAMPLE_PLANS} from '@dev/partners/recharge-catalogue';

import {listPlanCategories, searchPlans} from './plans';

test("categories keep the partner's order", () => {
  expect(listPlanCategories(SAMPLE_PLANS.recharge)).toEqual([
    'Unlimited',
    'Data',
    'Talktime',
    'Yearly',
  ]);
});

test.each([
  ['₹3,599', [359_900]],
  ['२९९', [29_900]],
  ['84 days', [85_900]],
  ['30gb', [21_900]],
  ['TALK', [1000, 10_000]],
  ['roaming', []],
])('searching for %s finds the plans priced %j', (query, expectedPrices) => {
  const plans = searchPlans(SAMPLE_PLANS.recharge, query);
  expect(plans.map(plan => plan.amount_paise)).toEqual(expectedPrices);
});
