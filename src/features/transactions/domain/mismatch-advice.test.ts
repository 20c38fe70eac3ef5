import {HOUR_MS, MINUTE_MS} from '@contract';

import {selectMismatchAdvice} from './mismatch-advice';

const MISMATCH = {
  customer_ref: '2346',
  biometric: 'fingerprint',
  failure: {reason: 'fingerprint_mismatch'},
  created_at: HOUR_MS,
};
const EARLIER_MISMATCH = {...MISMATCH, created_at: HOUR_MS - MINUTE_MS};

test.each([
  [0, 'first'],
  [1, 'second'],
  [2, 'repeated'],
])(
  'after %i earlier mismatches, the advice is %s',
  (earlierCount, expected) => {
    const history = [MISMATCH, ...Array(earlierCount).fill(EARLIER_MISMATCH)];
    expect(selectMismatchAdvice(MISMATCH, history)).toBe(expected);
  },
);

test.each([
  {customer_ref: '7058'},
  {failure: {reason: 'bank_down'}},
  {biometric: 'iris'},
  {created_at: 0},
])('an earlier attempt with %j is not counted', overrides => {
  expect(
    selectMismatchAdvice(MISMATCH, [{...EARLIER_MISMATCH, ...overrides}]),
  ).toBe('first');
});

test('an iris mismatch has its own advice', () => {
  expect(
    selectMismatchAdvice({...MISMATCH, biometric: 'iris'}, [EARLIER_MISMATCH]),
  ).toBe('iris');
});
