import {
  computeUnmatchedRemainder,
  createOrderAmountSchema,
  findPaymentBlocker,
} from './bill-order';

function buildOrder(amount_rule, history) {
  return {
    bill: {due_paise: 100_000, amount_rule},
    history: {remaining_paise: null, unmatched_payments: [], ...history},
  };
}

test.each([
  ['700', undefined],
  ['700.01', 'bill_amount_above_remainder'],
])('with ₹700 left, the amount %s has the error %s', (text, expected) => {
  const schema = createOrderAmountSchema(
    buildOrder('any', {remaining_paise: 70_000}),
  );
  expect(schema.safeParse(text).error?.issues[0].message).toBe(expected);
});

test.each([
  ['exact', 70_000, 'remainderNotAccepted'],
  ['exact', 100_000, null],
  ['at_most', 70_000, null],
])(
  'rule %s with %i paise left has the blocker %s',
  (rule, remaining_paise, expected) => {
    expect(findPaymentBlocker(buildOrder(rule, {remaining_paise}))).toBe(
      expected,
    );
  },
);

test.each([
  ['any', 30_000, 70_000],
  ['any', 100_000, null],
  ['exact', 30_000, null],
])(
  'rule %s after an unmatched payment of %i paise offers %s',
  (rule, amount_paise, expected) => {
    const order = buildOrder(rule, {unmatched_payments: [{amount_paise}]});
    expect(computeUnmatchedRemainder(order)).toBe(expected);
  },
);
