import {sumDayEarnings} from './day-earnings';

test("earnings include a distributor's nightly payment, and no top-up", () => {
  expect(sumDayEarnings({commission: 1000, earnings: 6000, topup: 500})).toBe(
    7000,
  );
});

test('earnings are what the wallet kept after tax', () => {
  expect(sumDayEarnings({commission: 2000, tax: -20, deferral: -20})).toBe(
    1960,
  );
});
