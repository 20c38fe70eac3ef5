import {createAmountFormSchema} from './amount-form';

function parseAmount(text, limits) {
  const {data, error} = createAmountFormSchema(limits).safeParse({
    amount_paise: text,
  });
  return data?.amount_paise ?? error?.issues[0]?.message;
}

test.each([
  ['₹2,000/-', {duePaise: 200_000, spendablePaise: 200_000}, 200_000],
  ['2000.01', {duePaise: 200_000}, 'over_dues'],
  ['2000.01', {spendablePaise: 200_000}, 'over_spendable'],
  ['', {duePaise: 200_000}, 'required'],
  ['0', {}, 'amount_positive'],
])('parses %p within %j to %p', (text, limits, expected) => {
  expect(parseAmount(text, limits)).toBe(expected);
});
