import {DAY_MS, HOUR_MS} from '@contract';

import {getTransitionChanges} from './transition';

const NOW = 10 * 60_000;

const OUTCOMES = {
  success: {status: 'success', providerRef: 'P1'},
  pending: {status: 'pending'},
  failed: {status: 'failed', reason: 'declined'},
  reversed: {status: 'reversed', reason: 'declined'},
  unknown_reference: {status: 'unknown_reference'},
  partner_missing: {status: 'partner_missing'},
};

function applyOutcome(
  fields,
  outcomeName,
  {now = NOW, isWalletClosed = false, ...responseFields} = {},
) {
  const transaction = {
    service: 'dmt',
    transition_count: 0,
    provider_ref: null,
    payload: {},
    in_review: false,
    created_at: 0,
    send_by: 0,
    settled_at: null,
    next_check_at: null,
    ...fields,
  };
  const response = {
    outcome: OUTCOMES[outcomeName],
    source: 'requery',
    requestedAt: now,
    transitionCount: transaction.transition_count,
    ...responseFields,
  };
  return {
    ...transaction,
    ...getTransitionChanges(transaction, response, {now, isWalletClosed}),
  };
}

/** `review`: the status stays, and the record enters review. */
const QUERY_RESULTS = [
  // service, from, then the result of each of OUTCOMES
  ['dmt', 'initiated', 'success pending reversed reversed reversed review'],
  ['dmt', 'pending', 'success pending reversed reversed reversed review'],
  ['dmt', 'success', 'success success reversed reversed review success'],
  ['dmt', 'failed', 'review failed failed failed failed failed'],
  ['dmt', 'reversed', 'review reversed reversed reversed reversed reversed'],
  ...['aeps_cw', 'aeps_ms'].flatMap(service => [
    [service, 'initiated', 'success pending failed failed failed review'],
    [service, 'pending', 'success pending failed failed failed review'],
    [service, 'success', 'success success review review review success'],
    [service, 'failed', 'review failed failed failed failed failed'],
    [
      service,
      'reversed',
      'review reversed reversed reversed reversed reversed',
    ],
  ]),
];

test.each(QUERY_RESULTS)(
  'a status query of %s in %s gives %s',
  (service, status, expected) => {
    const results = Object.keys(OUTCOMES).map(outcomeName => {
      const next = applyOutcome({service, status}, outcomeName);
      return next.in_review ? 'review' : next.status;
    });
    expect(results.join(' ')).toBe(expected);
  },
);

test.each([
  ['dmt', 'pending', 'reversed'],
  ['dmt', 'success', 'reversed'],
  ['dmt', 'failed', 'failed'],
  ['dmt', 'reversed', 'reversed'],
  ...['aeps_cw', 'aeps_ms'].flatMap(service => [
    [service, 'pending', 'failed'],
    [service, 'success', 'reversed'],
    [service, 'failed', 'failed'],
    [service, 'reversed', 'reversed'],
  ]),
])(
  'an admin takes %s in %s to success or %s',
  (service, status, failedStatus) => {
    const decide = outcomeName =>
      applyOutcome({service, status, in_review: true}, outcomeName, {
        source: 'admin',
      });
    expect(decide('success')).toMatchObject({
      status: 'success',
      in_review: false,
    });
    expect(decide('failed')).toMatchObject({
      status: failedStatus,
      in_review: false,
    });
  },
);

test('an unknown reference after a provider_ref goes to review unrefunded', () => {
  expect(
    applyOutcome({status: 'pending', provider_ref: 'P1'}, 'unknown_reference'),
  ).toMatchObject({status: 'pending', review_reason: 'unknown_reference'});
});

test('an answer requested before the status was set only prompts another query', () => {
  expect(
    applyOutcome({status: 'success', transition_count: 1}, 'failed', {
      transitionCount: 0,
    }),
  ).toMatchObject({status: 'success', in_review: false, next_check_at: NOW});
});

test("a deleted account's refund goes to review", () => {
  expect(
    applyOutcome({status: 'success'}, 'reversed', {isWalletClosed: true}),
  ).toMatchObject({status: 'success', in_review: true});
});

test('a correction to success clears the failure', () => {
  const failure = {reason: 'bank_down', code: null};
  expect(
    applyOutcome({status: 'failed', failure}, 'success', {source: 'admin'})
      .failure,
  ).toBeNull();
});

test.each([
  ['IMPS', [1]],
  ['NEFT', [1, 3]],
])('a settled %s is rechecked after %j days', (transfer_mode, expectedDays) => {
  let transaction = applyOutcome(
    {status: 'pending', payload: {transfer_mode}},
    'success',
  );
  const days = [];
  while (transaction.next_check_at !== null) {
    days.push((transaction.next_check_at - NOW) / DAY_MS);
    transaction = applyOutcome(transaction, 'success', {
      now: transaction.next_check_at,
    });
  }
  expect(days).toEqual(expectedDays);
});

test('an early query does not replace the recheck', () => {
  const settled = applyOutcome({status: 'pending'}, 'success');
  expect(
    applyOutcome(settled, 'success', {now: NOW + HOUR_MS}).next_check_at,
  ).toBe(NOW + DAY_MS);
});

describe('a NEFT that an admin confirms after "unknown reference"', () => {
  const confirmed = applyOutcome(
    {
      status: 'success',
      payload: {transfer_mode: 'NEFT'},
      provider_ref: 'P1',
      settled_at: 0,
      in_review: true,
      review_reason: 'unknown_reference',
    },
    'success',
    {source: 'admin', now: DAY_MS},
  );

  test('keeps its third-day recheck', () => {
    expect(confirmed.next_check_at).toBe(3 * DAY_MS);
  });

  test.each([
    ['unknown_reference', 'success'],
    ['reversed', 'reversed'],
  ])(
    'takes %s at that recheck as %s, without a review',
    (outcomeName, status) => {
      expect(
        applyOutcome(confirmed, outcomeName, {now: 3 * DAY_MS}),
      ).toMatchObject({status, in_review: false});
    },
  );
});

test('a review ends when the partner withdraws its contradiction', () => {
  const contradicted = applyOutcome(
    {service: 'aeps_cw', status: 'success'},
    'reversed',
  );
  expect(applyOutcome(contradicted, 'success').in_review).toBe(false);
});

test("a confirming answer adds the partner's reference", () => {
  expect(applyOutcome({status: 'success'}, 'success').provider_ref).toBe('P1');
});

test('an agreement requested before the contradiction leaves the review open', () => {
  const contradicted = applyOutcome(
    {service: 'aeps_cw', status: 'success'},
    'reversed',
  );
  expect(
    applyOutcome(contradicted, 'success', {transitionCount: 0}).in_review,
  ).toBe(true);
});

test('a recheck reopens an earlier review reason that no admin overruled', () => {
  const lost = applyOutcome(
    {status: 'pending', provider_ref: 'P1'},
    'unknown_reference',
  );
  const settled = applyOutcome(lost, 'success');
  expect(
    applyOutcome(settled, 'unknown_reference', {now: settled.next_check_at})
      .in_review,
  ).toBe(true);
});
