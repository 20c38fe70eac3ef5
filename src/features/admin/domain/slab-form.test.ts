import {getSlabFormDefaults, slabFormSchema} from './slab-form';

const VALUES = {
  ...getSlabFormDefaults('dmt'),
  min_paise: '100',
  max_paise: '₹1,000',
  commission: {type: 'percent', value: '0.35 %'},
};

test('typed text parses to paise and a percentage', () => {
  expect(slabFormSchema.parse(VALUES)).toMatchObject({
    min_paise: 10_000,
    max_paise: 100_000,
    value: 0.35,
  });
});

test('a flat rate is typed in rupees and stored in paise', () => {
  const commission = {type: 'flat', value: '9.60'};
  expect(slabFormSchema.parse({...VALUES, commission}).value).toBe(960);
});

test('a rate that the partner charges is negative', () => {
  expect(
    slabFormSchema.parse({
      ...VALUES,
      partnerRate: {type: 'flat', value: '4'},
      partnerDirection: 'charges',
    }),
  ).toMatchObject({partner_type: 'flat', partner_value: -400});
});

test.each([
  ['commission', '0.355', 'amount_decimals'],
  ['commission', '101', 'slab_percent_range'],
  ['commission', '0,35', 'slab_percent_range'],
  ['share', '', 'required'],
  ['partnerRate', '-1', 'slab_percent_range'],
])('%s "%s" is rejected as %s', (field, value, code) => {
  expect(
    slabFormSchema.safeParse({...VALUES, [field]: {type: 'percent', value}})
      .error.issues,
  ).toMatchObject([{path: [field, 'value'], message: code}]);
});

test('an upper bound below the lower one is rejected', () => {
  expect(
    slabFormSchema.safeParse({...VALUES, max_paise: '99'}).error.issues,
  ).toMatchObject([{path: ['max_paise'], message: 'slab_bounds_order'}]);
});

test('the defaults of a slab parse back to that slab', () => {
  const slab = {
    service: 'dth',
    operator_id: 'dish-tv',
    operator_name: 'Dish TV',
    type: 'flat',
    min_paise: 300_001,
    max_paise: 1_000_000,
    value: 960,
    distributor_type: 'percent',
    distributor_value: 0.05,
    partner_type: 'flat',
    partner_value: -400,
  };
  expect(slabFormSchema.parse(getSlabFormDefaults('dth', slab))).toEqual(slab);
});
