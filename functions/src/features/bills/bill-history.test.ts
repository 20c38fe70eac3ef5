import {DAY_MS} from '@contract';

import {buildBillHistory} from './bill-history';

const BILL = {bill_number: 'B-1', due_date: '2027-03-20', due_paise: 1000};
const NO_NUMBER = {bill_number: null};
const AMOUNT_ONLY = {bill_number: null, due_date: null};
const NEXT_CYCLE = {due_date: '2027-04-20'};

const buildPayment = (amount_paise = 100, changes = {}) => ({
  amount_paise,
  paid_at: 0,
  statement: {...BILL, ...changes},
});

describe('matching a payment to a bill', () => {
  const PAYMENTS = [{amount_paise: 100, paid_at: 0}];
  const SAME = {part_payments: PAYMENTS, unmatched_payments: []};
  const UNKNOWN = {part_payments: [], unmatched_payments: PAYMENTS};
  const EARLIER = {part_payments: [], unmatched_payments: []};

  test.each([
    ['an unchanged statement', 60, {}, {}, SAME],
    ['a moved due date', 10, {}, {due_date: '2027-03-31'}, SAME],
    [
      'a moved date and another amount',
      18,
      {},
      {due_date: '2027-03-31', due_paise: 1400},
      UNKNOWN,
    ],
    ['a respelled number', 1, {}, {bill_number: 'b 1'}, SAME],
    ['a reused number', 30, {}, NEXT_CYCLE, UNKNOWN],
    ['another number only', 30, {}, {bill_number: 'B-2'}, UNKNOWN],
    ['the next bill', 6, {}, {...NEXT_CYCLE, bill_number: 'B-2'}, UNKNOWN],
    ['the next bill', 7, {}, {...NEXT_CYCLE, bill_number: 'B-2'}, EARLIER],
    ['no number and a fee', 10, NO_NUMBER, {due_paise: 1050}, SAME],
    [
      'no number and a moved date',
      10,
      NO_NUMBER,
      {due_date: '2027-03-31'},
      UNKNOWN,
    ],
    ['no number and the next date', 8, NO_NUMBER, NEXT_CYCLE, UNKNOWN],
    ['no number and the next date', 30, NO_NUMBER, NEXT_CYCLE, EARLIER],
    ['only an equal amount', 6, AMOUNT_ONLY, {}, SAME],
    ['only an equal amount', 7, AMOUNT_ONLY, {}, UNKNOWN],
    ['only an equal amount', 28, AMOUNT_ONLY, {}, EARLIER],
    ['only another amount', 1, AMOUNT_ONLY, {due_paise: 1050}, UNKNOWN],
  ])('%s, %i days later', (_name, dayCount, paid, changes, expected) => {
    const payment = buildPayment(100, paid);
    const current = {...payment.statement, ...changes};
    expect(
      buildBillHistory([payment], current, dayCount * DAY_MS),
    ).toMatchObject(expected);
  });

  test.each([
    [26, UNKNOWN],
    [28, EARLIER],
  ])('no fetch, %i days later', (dayCount, expected) => {
    expect(
      buildBillHistory([buildPayment()], null, dayCount * DAY_MS),
    ).toMatchObject(expected);
  });
});

describe('the remainder', () => {
  test.each([
    ['has not deducted the payment', 1000, 700],
    ['has deducted the payment', 700, 700],
    ['has added a late fee', 1050, 750],
    ['has deducted it and added a fee', 750, 750],
    ['was also paid elsewhere', 200, 200],
  ])('after 300 of 1000, when the biller %s', (_name, due_paise, expected) => {
    expect(
      buildBillHistory([buildPayment(300)], {...BILL, due_paise}, 0)
        .remaining_paise,
    ).toBe(expected);
  });

  test('is zero after a reduced due amount was paid in full', () => {
    const payments = [buildPayment(300), buildPayment(200, {due_paise: 200})];
    expect(() =>
      buildBillHistory(payments, {...BILL, due_paise: 200}, 0),
    ).toThrow('bill_already_paid');
  });
});
