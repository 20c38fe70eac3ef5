import {listPayoutPresets} from './payout';

test.each([
  [0, false, []],
  [750_050, false, [500_000, 750_050]],
  [750_050, true, [500_000, 750_000]],
  [500_050, true, [500_000]],
  [5_050, true, [5_050]],
])(
  'a balance of %i paise with requiresWholeRupees %s has the presets %j',
  (balancePaise, requiresWholeRupees, expected) => {
    expect(listPayoutPresets(balancePaise, requiresWholeRupees)).toEqual(
      expected,
    );
  },
);
