import {getSlabFormDefaults, slabFormSchema} from './slab-form';

const VALUES = {
  service: 'dmt',
  type: 'percent',
  min_paise: '100',
  max_paise: '₹1,000',
  value: '0.35 %',
};

test('typed text parses to paise and a percentage', () => {
  expect(slabFormSchema.parse(VALUES)).toMatchObject({
    min_paise: 10_000,
    max_paise: 100_000,
    value: 0.35,
  });
});

test('a flat rate is typed in rupees and stored in paise', () => {
  expect(
    slabFormSchema.parse({...VALUES, type: 'flat', value: '9.60'}).value,
  ).toBe(960);
});

test.each([
  ['value', '0.355', 'amount_decimals'],
  ['value', '101', 'slab_percent_range'],
  ['value', '0,35', 'slab_percent_range'],
  ['max_paise', '99', 'slab_bounds_order'],
])('%s "%s" is rejected as %s', (field, text, code) => {
  expect(
    slabFormSchema.safeParse({...VALUES, [field]: text}).error.issues,
  ).toMatchObject([{path: [field], message: code}]);
});

test('the defaults of a slab parse back to that slab', () => {
  const slab = {
    service: 'matm',
    type: 'flat',
    min_paise: 300_001,
    max_paise: 1_000_000,
    value: 960,
  };
  expect(slabFormSchema.parse(getSlabFormDefaults('matm', slab))).toEqual(slab);
});
