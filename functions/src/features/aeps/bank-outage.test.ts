import {findOutage, HEALTH_WINDOW_MS} from './bank-outage';

/** `outcomes` is oldest first: `F` is a failure and `S` a success. */
function buildAttempts(outcomes) {
  return [...outcomes].map((outcome, index) => ({
    reference: `KH${index}`,
    created_at: index,
    has_failed: outcome === 'F',
  }));
}

test.each([
  ['FFF', 3, 3],
  ['SSSSSSSFFF', 3, 10],
  ['SSFFFFSFFFFS', 8, 10],
])(
  '%s is an outage with %i of %i failed',
  (outcomes, failed_count, attempt_count) => {
    expect(findOutage(buildAttempts(outcomes), 100)).toEqual({
      failed_count,
      attempt_count,
    });
  },
);

test.each(['', 'FF', 'SFSSFSSFSF', 'FFFFFFFSSS'])(
  '%j is no outage',
  outcomes => {
    expect(findOutage(buildAttempts(outcomes), 100)).toBeNull();
  },
);

test('an attempt that is listed twice counts once', () => {
  const attempts = buildAttempts('FF');
  expect(findOutage([...attempts, ...attempts], 100)).toBeNull();
});

test('an attempt expires after HEALTH_WINDOW_MS', () => {
  expect(findOutage(buildAttempts('FFF'), HEALTH_WINDOW_MS)).toBeNull();
});
