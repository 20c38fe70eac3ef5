import {addPrivateRates} from '../money/slab-rates';
import {findSlabLoss, listSlabExamples} from './admin-slab-margin';

function buildTransferSlab(overrides) {
  return addPrivateRates({
    service: 'dmt',
    min_paise: 10_000,
    max_paise: 500_000,
    type: 'percent',
    value: 0.7,
    ...overrides,
  });
}

test("the margin is the charge and the partner's rate, less the commission and the share", () => {
  const slab = buildTransferSlab({
    distributor_value: 0.05,
    partner_type: 'flat',
    partner_value: -400,
  });
  expect(listSlabExamples(slab).at(-1)).toEqual({
    amount_paise: 500_000,
    charge_paise: 5000,
    commission_paise: 3500,
    share_paise: 250,
    partner_rate_paise: -400,
    margin_paise: 850,
  });
});

test('the examples use amounts that the service accepts', () => {
  const slab = buildTransferSlab({min_paise: 300_001, max_paise: 9_000_000});
  expect(listSlabExamples(slab).map(({amount_paise}) => amount_paise)).toEqual([
    300_100, 500_000,
  ]);
});

test('a loss is found where the charge leaves its minimum, though both ends gain', () => {
  const slab = buildTransferSlab({partner_type: 'flat', partner_value: -400});
  expect(findSlabLoss(slab)).toEqual({amount_paise: 100_000, loss_paise: 100});
});

test('a margin of zero is not a loss', () => {
  expect(findSlabLoss(buildTransferSlab({value: 1}))).toBeNull();
});
