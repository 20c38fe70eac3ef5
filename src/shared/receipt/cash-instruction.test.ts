import {getCashInstruction} from './cash-instruction';

test.each([
  ['aeps_cw', 'success', 'give_cash'],
  ['aeps_cw', 'failed', 'withhold_cash'],
  ['aeps_cw', 'initiated', 'wait_to_give'],
  ['dmt', 'success', 'collect_cash'],
  ['dmt', 'reversed', 'return_cash'],
  ['dmt', 'pending', 'wait_for_result'],
])('%s with status %s gives %s', (service, status, expectedKind) => {
  expect(getCashInstruction({service, status, in_review: false}).kind).toBe(
    expectedKind,
  );
});

test.each([
  ['aeps_cw', 'success', 'wait_to_give'],
  ['dmt', 'reversed', 'wait_for_result'],
])(
  '%s with a contradicted status %s gives %s',
  (service, status, expectedKind) => {
    expect(getCashInstruction({service, status, in_review: true}).kind).toBe(
      expectedKind,
    );
  },
);
