import {sumVisit} from './visit';

const HISTORY = ['success', 'pending', 'failed', 'reversed'].map(status => ({
  id: status,
  status,
  amount_paise: 100_000,
  charge_paise: 1000,
}));

test.each([
  [['success', 'pending'], 2, 202_000],
  [['success', 'failed', 'reversed'], 1, 101_000],
  [[], 0, 0],
])(
  'a visit of %j has %i payments and %i paise',
  (transactionIds, paymentCount, cashPaise) => {
    expect(sumVisit(transactionIds, HISTORY)).toEqual({
      paymentCount,
      cashPaise,
    });
  },
);
