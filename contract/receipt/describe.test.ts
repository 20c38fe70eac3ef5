import {describeReceipt} from './describe';

const REVIEW_NOTE = 'This result is being checked, and may change.';
const BILL_MARKS = {brand: {label: 'Brand'}, assurance: {label: 'Assured'}};

const describeTransaction = fields =>
  describeReceipt(
    {
      transaction: {
        amount_paise: 100_000,
        charge_paise: 0,
        created_at: 0,
        payload: {},
        ...fields,
      },
      shopName: 'Sample Store',
      billMarks: BILL_MARKS,
    },
    'en',
  );

test.each(['pending', 'success', 'failed'])(
  'a withdrawal in review with status %s has only the review note',
  status => {
    expect(
      describeTransaction({service: 'aeps_cw', status, in_review: true}).notes,
    ).toEqual([REVIEW_NOTE]);
  },
);

test('an unclaimed refund in review still tells the customer to come for it', () => {
  const {notes} = describeTransaction({
    service: 'dmt',
    status: 'pending',
    in_review: true,
    awaits_refund_otp: true,
  });
  expect(notes).toEqual([expect.stringContaining('come to this shop')]);
});

test.each([
  [false, 'Assured'],
  [true, 'Brand'],
])(
  'a successful bill with in_review %s has the mark %s',
  (in_review, label) => {
    expect(
      describeTransaction({service: 'bill', status: 'success', in_review}).mark,
    ).toEqual({label});
  },
);
