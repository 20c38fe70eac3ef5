import {getCashState, getExpectedCashPaise} from '@contract';

import {ANSWER_STATUSES, getCashInstruction} from './cash-instruction';

function buildTransaction(service, status, cash_paise, fields = {}) {
  const price = {amount_paise: 1000, charge_paise: 0};
  return {
    ...price,
    service,
    status,
    cash_paise,
    ...fields,
  };
}

const DUE_CASES = [
  ['aeps_cw', 'success', 0, 'give_cash'],
  ['aeps_cw', 'reversed', -1000, 'recover_cash'],
  ['aeps_cw', 'failed', null, 'withhold_cash'],
  ['dmt', 'success', 0, 'collect_cash'],
  ['dmt', 'reversed', 1000, 'return_cash'],
];

test.each([
  ...DUE_CASES,
  ['aeps_cw', 'success', -1000, undefined],
  ['aeps_cw', 'success', null, 'ask_given'],
  ['aeps_cw', 'initiated', null, 'wait_to_give'],
  ['dmt', 'pending', null, 'ask_held'],
  ['dmt', 'pending', 1000, 'wait_for_result'],
  ['dmt', 'failed', 0, undefined],
])('%s in %s with cash %s gives %s', (service, status, cashPaise, expected) => {
  expect(
    getCashInstruction(buildTransaction(service, status, cashPaise))?.kind,
  ).toBe(expected);
});

test.each(DUE_CASES)(
  'the answer to %s in %s with cash %s settles it',
  (service, status, cashPaise) => {
    const transaction = buildTransaction(service, status, cashPaise);
    const [answer] = getCashInstruction(transaction).answers;
    const cash_paise = getExpectedCashPaise(
      transaction,
      ANSWER_STATUSES[answer],
    );
    expect(getCashState({...transaction, cash_paise})).toBe('settled');
  },
);

test.each([
  ['aeps_cw', 'success', 0, 'wait_for_review'],
  ['dmt', 'failed', 0, 'wait_for_review'],
])(
  '%s in review as %s moves no cash',
  (service, status, cashPaise, expected) => {
    const transaction = buildTransaction(service, status, cashPaise, {
      in_review: true,
    });
    expect(getCashInstruction(transaction).kind).toBe(expected);
  },
);

test('a returned payment that is corrected to success must be recovered', () => {
  const transaction = buildTransaction('dmt', 'success', 0, {
    review_reason: 'success_after_failure',
  });
  expect(getCashInstruction(transaction).kind).toBe('recover_cash');
});

test("a pending payment's uncollected cash can be recorded", () => {
  expect(
    getCashInstruction(buildTransaction('dmt', 'pending', 0)).answers,
  ).toEqual(['collected']);
});
