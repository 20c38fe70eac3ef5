import {INCIDENTS} from './incidents';
import {runSimulation} from './simulate';

const OPERATION_COUNT = 100;
let report;

beforeAll(async () => {
  report = await runSimulation(1, OPERATION_COUNT);
});

test('a short run violates no invariant', () => {
  expect(report.violations).toEqual([]);
});

test('over a fifth of the operations meet a fault', () => {
  expect(report.faultedOperationCount).toBeGreaterThan(OPERATION_COUNT / 5);
});

test.each(Object.keys(INCIDENTS))('the incident %s takes effect', kind => {
  expect(report.faultCounts[kind]).toBe(1);
});

// Refusals are ignored, so an operation that is always refused would violate no invariant.
test.each([
  ['transactions/aeps_be', 'success'],
  ['transactions/aeps_cd', 'success'],
  ['transactions/aeps_cw', 'success'],
  ['transactions/aeps_ms', 'success'],
  ['transactions/bill', 'success'],
  ['transactions/dmt', 'success'],
  ['transactions/dth', 'success'],
  ['transactions/matm', 'success'],
  ['transactions/pan', 'success'],
  ['transactions/recharge', 'success'],
  ['transactions', 'failed'],
  ['topups', 'approved'],
  ['coupons', 'redeemed'],
  ['payouts', 'paid'],
  ['debts', 'recovered'],
  ['dues', 'lent'],
  ['dues', 'collected'],
  ['dues', 'repaid'],
  ['dues', 'restored'],
  ['withholdings', 'tax'],
  ['withholdings', 'deferral'],
])('some %s end as %s', (kind, status) => {
  expect(report.statusCounts[kind][status]).toBeGreaterThan(0);
});
