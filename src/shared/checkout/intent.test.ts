import {MINUTE_MS} from '@contract';

import {
  computeShortfallPaise,
  findDuplicateKind,
  includeLastResult,
} from './intent';

const NOW = 10 * MINUTE_MS;
const INTENT = {
  service: 'dmt',
  amountPaise: 100_000,
  chargePaise: 1000,
  customerNumber: '000123456789',
};
const TRANSACTION = {
  id: 'first',
  service: 'dmt',
  amount_paise: 100_000,
  charge_paise: 1000,
  cash_paise: 101_000,
  customer_ref: '6789',
  status: 'success',
  created_at: NOW - MINUTE_MS,
  settled_at: NOW - MINUTE_MS,
  updated_at: NOW - MINUTE_MS,
};
const REFERENCE = {service: 'dmt', totalPaise: 101_000, status: 'unresolved'};

test('the same recipient and amount within two minutes is a duplicate', () => {
  expect(findDuplicateKind(INTENT, [TRANSACTION], [], NOW)).toBe('recent');
});

test.each([
  ['success', null],
  ['pending', 'open'],
])(
  'within a visit, repeating a transaction whose status is %s gives %s',
  (status, expectedKind) => {
    const intent = {...INTENT, visit: {transactionIds: [TRANSACTION.id]}};
    expect(findDuplicateKind(intent, [{...TRANSACTION, status}], [], NOW)).toBe(
      expectedKind,
    );
  },
);

test('a pending transaction is a duplicate after two minutes too', () => {
  const pending = {...TRANSACTION, status: 'pending', created_at: 0};
  expect(findDuplicateKind(INTENT, [pending], [], NOW)).toBe('open');
});

test('an old success whose cash is unknown is a duplicate', () => {
  const unfinished = {...TRANSACTION, cash_paise: null, created_at: 0};
  expect(findDuplicateKind(INTENT, [unfinished], [], NOW)).toBe('unfinished');
});

test.each([
  {created_at: NOW - 2 * MINUTE_MS},
  {customer_ref: '0000'},
  {amount_paise: 50_000},
  {status: 'failed'},
  {status: 'reversed'},
])('a transaction with %j is not a duplicate', overrides => {
  expect(
    findDuplicateKind(INTENT, [{...TRANSACTION, ...overrides}], [], NOW),
  ).toBeNull();
});

test('an unresolved request for the same total is a duplicate', () => {
  expect(findDuplicateKind(INTENT, [], [REFERENCE], NOW)).toBe('open');
});

test('the last result is included before the live list has it', () => {
  expect(includeLastResult([], TRANSACTION)).toEqual([TRANSACTION]);
});

test('the last result takes a newer status from the live list', () => {
  const reversed = {...TRANSACTION, status: 'reversed', updated_at: NOW};
  expect(includeLastResult([reversed], TRANSACTION)).toMatchObject([
    {status: 'reversed'},
  ]);
});

test('the shortfall includes the charge', () => {
  const wallet = {
    held_paise: 0,
    debt_paise: 0,
    balance_paise: 100_000,
    updated_at: TRANSACTION.settled_at,
  };
  expect(computeShortfallPaise(INTENT, wallet, TRANSACTION)).toBe(1000);
});

test('a wallet that predates the last result reports no shortfall', () => {
  const wallet = {
    held_paise: 0,
    debt_paise: 0,
    balance_paise: 0,
    updated_at: TRANSACTION.settled_at - 1,
  };
  expect(computeShortfallPaise(INTENT, wallet, TRANSACTION)).toBe(0);
});
