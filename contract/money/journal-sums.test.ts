import {getNetDebit, listClosingRows, listPeriodRows} from './journal-sums';

function buildTotals(period, depositPaise) {
  return {
    period,
    causes: {
      topup: {'company:bank': {debit_paise: depositPaise, credit_paise: 0}},
    },
  };
}

const MARCH = {
  days: [buildTotals('2027-03-01', 10), buildTotals('2027-03-31', 200)],
  laterMonths: [buildTotals('2027-04', 3000)],
  allTime: buildTotals('all', 3211),
};

test.each([
  ['2027-03', 210],
  ['2027-03-01', 10],
  ['2027-03-15', 0],
])('%s has deposits of %i paise', (period, expectedPaise) => {
  expect(getNetDebit(listPeriodRows(MARCH.days, period), 'company:bank')).toBe(
    expectedPaise,
  );
});

test.each([
  ['2027-03', 211],
  ['2027-03-15', 11],
  ['2027-03-31', 211],
])('%s closes with a balance of %i paise', (period, expectedPaise) => {
  expect(getNetDebit(listClosingRows(MARCH, period), 'company:bank')).toBe(
    expectedPaise,
  );
});
